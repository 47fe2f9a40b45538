import {selectIsAppActive, type deviceStateSlice} from '@core/device';
import type {sessionSlice} from '@core/session';
import {boardsSlice, selectOpenBoardId} from './board/boardsSlice';
import {draftsSlice} from './board/draftsSlice';
import {connectionSlice} from './connection/connectionSlice';
import {queueSlice} from './queue/queueSlice';
import {reactionsSlice} from './reactions/reactionsSlice';
import {readCursorsSlice} from './readState/readCursorsSlice';
import {hydrationSlice} from './storage/hydrationSlice';

/** The slices that belong to one login session. */
export const SYNC_SLICES = [
  boardsSlice,
  connectionSlice,
  draftsSlice,
  hydrationSlice,
  queueSlice,
  reactionsSlice,
  readCursorsSlice,
] as const;

type ReadSlice =
  (typeof SYNC_SLICES)[number] | typeof deviceStateSlice | typeof sessionSlice;

export type SyncState = {
  [Slice in ReadSlice as Slice['reducerPath']]: ReturnType<
    Slice['getInitialState']
  >;
};

/** The board that the user can see now. */
export function selectVisibleBoardId(state: SyncState): string | null {
  return selectIsAppActive(state) ? selectOpenBoardId(state) : null;
}
