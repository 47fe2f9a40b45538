import type {ReactionValue} from '@porchnote/contracts';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** The values that the server has confirmed, by listing id. */
export type ConfirmedReactions = Record<string, ReactionValue | null>;

export const reactionsSlice = createSlice({
  name: 'reactions',
  initialState: {} as ConfirmedReactions,
  reducers: {
    replaceReactions: (_state, {payload}: PayloadAction<ConfirmedReactions>) =>
      payload,
  },
  selectors: {selectConfirmedReactions: state => state},
});

export const {replaceReactions} = reactionsSlice.actions;
export const {selectConfirmedReactions} = reactionsSlice.selectors;
