import type {BoardReadEvent} from '@porchnote/contracts';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** The last read sequenceNumber by collaboration id. */
export type ReadCursors = Record<string, number>;

export interface ReadCursorsState {
  /** What the user has read on this phone. */
  local: ReadCursors;
  /** The part of `local` that the server has acknowledged. */
  confirmed: ReadCursors;
  otherMember: ReadCursors;
}

type CursorAdvance = Omit<BoardReadEvent, 'userId'> & {
  cursorName: keyof ReadCursorsState;
};

const initialState: ReadCursorsState = {
  local: {},
  confirmed: {},
  otherMember: {},
};

export const readCursorsSlice = createSlice({
  name: 'readCursors',
  initialState,
  reducers: {
    replaceReadCursors: (_state, {payload}: PayloadAction<ReadCursorsState>) =>
      payload,
    advanceReadCursor(
      state,
      {
        payload: {cursorName, collaborationId, lastReadSequenceNumber},
      }: PayloadAction<CursorAdvance>,
    ) {
      const cursors = state[cursorName];
      cursors[collaborationId] = Math.max(
        cursors[collaborationId] ?? 0,
        lastReadSequenceNumber,
      );
    },
  },
  selectors: {
    selectReadCursors: state => state,
    selectLocalReadCursors: state => state.local,
  },
});

export const {advanceReadCursor, replaceReadCursors} = readCursorsSlice.actions;
export const {selectLocalReadCursors, selectReadCursors} =
  readCursorsSlice.selectors;
