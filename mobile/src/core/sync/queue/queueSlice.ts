import {
  createAction,
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {isItemEntry, type QueueEntry} from './queueEntry';

interface QueueState {
  /** In ascending position. Each entry is on the disk before it is here. */
  entries: QueueEntry[];
  /** From 0 to 1, by entry id. */
  uploadProgress: Record<string, number>;
}

const initialState: QueueState = {entries: [], uploadProgress: {}};

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    upsertEntries(state, {payload}: PayloadAction<QueueEntry[]>) {
      const entriesById = new Map(
        [...state.entries, ...payload].map(entry => [entry.id, entry]),
      );
      state.entries = [...entriesById.values()].sort(
        (first, second) => first.position - second.position,
      );
    },
    dropEntries(state, {payload: entryIds}: PayloadAction<string[]>) {
      state.entries = state.entries.filter(
        entry => !entryIds.includes(entry.id),
      );
      entryIds.forEach(entryId => delete state.uploadProgress[entryId]);
    },
    setUploadProgress(
      state,
      {payload}: PayloadAction<{entryId: string; fraction: number}>,
    ) {
      state.uploadProgress[payload.entryId] = payload.fraction;
    },
  },
  selectors: {
    selectQueueEntries: state => state.entries,
    selectItemEntries: (state, itemId: string) =>
      state.entries
        .filter(isItemEntry)
        .filter(entry => entry.itemId === itemId),
    selectUploadProgress: (state, entryId: string) =>
      state.uploadProgress[entryId] ?? 0,
  },
});

export const {dropEntries, setUploadProgress, upsertEntries} =
  queueSlice.actions;
export const {selectItemEntries, selectQueueEntries, selectUploadProgress} =
  queueSlice.selectors;

export const requestFlush = createAction('queue/requestFlush');

/** The failed entries that wait for the user's Retry or Delete. */
export const selectFailedEntries = createSelector(
  [selectQueueEntries],
  entries => {
    const deletedItemIds = new Set(
      entries.flatMap(entry => (entry.type === 'delete' ? entry.itemId : [])),
    );
    const isDiscarded = (entry: QueueEntry): boolean =>
      isItemEntry(entry) &&
      entry.type !== 'delete' &&
      deletedItemIds.has(entry.itemId);
    return entries.filter(
      entry => entry.failureCode !== null && !isDiscarded(entry),
    );
  },
);
