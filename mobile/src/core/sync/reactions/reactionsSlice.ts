import type {ReactionValue} from '@porchnote/contracts';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export interface ConfirmedReactions {
  /** The values that the server has confirmed, by listing id. */
  values: Record<string, ReactionValue | null>;
  /** `values` includes every change up to this revision. */
  revision: number;
}

export const EMPTY_REACTIONS: ConfirmedReactions = {values: {}, revision: 0};

export const reactionsSlice = createSlice({
  name: 'reactions',
  initialState: EMPTY_REACTIONS,
  reducers: {
    replaceReactions: (_state, {payload}: PayloadAction<ConfirmedReactions>) =>
      payload,
  },
  selectors: {selectConfirmedReactions: state => state},
});

export const {replaceReactions} = reactionsSlice.actions;
export const {selectConfirmedReactions} = reactionsSlice.selectors;
