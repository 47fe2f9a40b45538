import type {BoardChanges, BoardItem} from '@porchnote/contracts';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** One contiguous range of items, in ascending sequenceNumber, that ends at the newest item of `boardRevision`. */
export type LoadedBoard = BoardChanges;

interface BoardsState {
  openBoardId: string | null;
  boards: Record<string, LoadedBoard>;
  /** The error code of each board whose latest catch-up failed. `not_found` means that it was deleted. */
  errorCodes: Record<string, string>;
}

type BoardAction<Payload> = PayloadAction<{collaborationId: string} & Payload>;

const initialState: BoardsState = {
  openBoardId: null,
  boards: {},
  errorCodes: {},
};

export function getFirstSequenceNumber(board: LoadedBoard | undefined): number {
  return board?.items[0]?.sequenceNumber ?? 1;
}

function mergeItem(board: LoadedBoard, item: BoardItem): void {
  const index = item.sequenceNumber - getFirstSequenceNumber(board);
  const isOlderThanRange = index < 0;
  if (
    !isOlderThanRange &&
    item.revision > (board.items[index]?.revision ?? 0)
  ) {
    board.items[index] = item;
  }
}

// boardSync.ts decides whether a response may be applied; these reducers only apply it.
export const boardsSlice = createSlice({
  name: 'boards',
  initialState,
  reducers: {
    openBoard(state, {payload: collaborationId}: PayloadAction<string>) {
      state.openBoardId = collaborationId;
    },
    closeBoard(state, {payload: collaborationId}: PayloadAction<string>) {
      if (state.openBoardId === collaborationId) {
        state.openBoardId = null;
      }
    },
    replaceBoard(
      state,
      {
        payload: {collaborationId, items, boardRevision},
      }: BoardAction<LoadedBoard>,
    ) {
      state.boards[collaborationId] = {items, boardRevision};
    },
    applyChanges(state, {payload}: BoardAction<BoardChanges>) {
      const board = state.boards[payload.collaborationId];
      if (board) {
        [...payload.items]
          .sort((first, second) => first.sequenceNumber - second.sequenceNumber)
          .forEach(item => mergeItem(board, item));
        board.boardRevision = payload.boardRevision;
      }
    },
    prependItems(state, {payload}: BoardAction<{items: BoardItem[]}>) {
      state.boards[payload.collaborationId]?.items.unshift(...payload.items);
    },
    removeBoard(state, {payload: collaborationId}: PayloadAction<string>) {
      delete state.boards[collaborationId];
    },
    setBoardError(state, {payload}: BoardAction<{errorCode: string}>) {
      state.errorCodes[payload.collaborationId] = payload.errorCode;
    },
    clearBoardError(state, {payload: collaborationId}: PayloadAction<string>) {
      delete state.errorCodes[collaborationId];
    },
  },
  selectors: {
    selectOpenBoardId: state => state.openBoardId,
    selectBoard: (state, collaborationId: string) =>
      state.boards[collaborationId],
    selectHasOlderItems: (state, collaborationId: string) =>
      getFirstSequenceNumber(state.boards[collaborationId]) > 1,
    selectBoardErrorCode: (state, collaborationId: string) =>
      state.errorCodes[collaborationId],
  },
});

export const {
  applyChanges,
  clearBoardError,
  closeBoard,
  openBoard,
  prependItems,
  removeBoard,
  replaceBoard,
  setBoardError,
} = boardsSlice.actions;
export const {
  selectBoard,
  selectBoardErrorCode,
  selectHasOlderItems,
  selectOpenBoardId,
} = boardsSlice.selectors;
