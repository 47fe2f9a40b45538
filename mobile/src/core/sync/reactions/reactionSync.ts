import {selectUser} from '@core/session';
import {endpoints, type ReactionValue} from '@porchnote/contracts';
import type {ReactionChange, ReactionEntry} from '../queue/queueEntry';
import {selectQueueEntries} from '../queue/queueSlice';
import {appendEntry, removeEntries} from '../queue/queueStorage';
import type {SyncContext} from '../syncContext';
import type {SyncState} from '../syncState';
import {
  replaceReactions,
  selectConfirmedReactions,
  type ConfirmedReactions,
} from './reactionsSlice';

const CACHE_KEY = 'reactions';

function selectReactionEntries(
  state: SyncState,
  listingId: string,
): ReactionEntry[] {
  return selectQueueEntries(state)
    .filter(entry => entry.type === 'reaction')
    .filter(entry => entry.listingId === listingId);
}

/** The user's reaction, including a change that is still queued. */
export function selectReaction(
  state: SyncState,
  listingId: string,
): ReactionValue | null {
  const pendingEntry = selectReactionEntries(state, listingId)
    .filter(entry => !entry.failureCode)
    .at(-1);
  return pendingEntry
    ? pendingEntry.value
    : (selectConfirmedReactions(state)[listingId] ?? null);
}

export function setReaction(
  sync: SyncContext,
  change: ReactionChange,
): Promise<void> {
  return sync.queueMutex(async () => {
    // The new value makes these obsolete. An attempted entry stays, so that requests remain in order.
    const obsoleteEntries = selectReactionEntries(
      sync.getState(),
      change.listingId,
    ).filter(entry => entry.failureCode || entry.attemptCount === 0);
    await appendEntry(sync, {type: 'reaction', ...change});
    await removeEntries(sync, obsoleteEntries);
  });
}

function saveReactions(
  sync: SyncContext,
  reactions: ConfirmedReactions,
): Promise<void> {
  sync.dispatch(replaceReactions(reactions));
  return sync.storage.writeCache(CACHE_KEY, reactions);
}

export async function restoreReactions(sync: SyncContext): Promise<void> {
  sync.dispatch(
    replaceReactions(
      (await sync.storage.readCache<ConfirmedReactions>(CACHE_KEY)) ?? {},
    ),
  );
}

export async function deliverReaction(
  sync: SyncContext,
  {listingId, value, source, collaborationId}: ReactionChange,
): Promise<void> {
  await sync.api.callEndpoint(endpoints.setReaction, {
    params: {listingId},
    body: {value, source, collaborationId},
  });
  await saveReactions(sync, {
    ...selectConfirmedReactions(sync.getState()),
    [listingId]: value,
  });
}

async function fetchReactions(sync: SyncContext): Promise<void> {
  const initialReactions = selectConfirmedReactions(sync.getState());
  const {reactions} = await sync.api.callEndpoint(endpoints.listReactions, {});
  const mayBeStale =
    selectConfirmedReactions(sync.getState()) !== initialReactions;
  await (mayBeStale
    ? fetchReactions(sync)
    : saveReactions(
        sync,
        Object.fromEntries(
          reactions.map(({listingId, value}) => [listingId, value]),
        ),
      ));
}

export async function refreshReactions(sync: SyncContext): Promise<void> {
  if (selectUser(sync.getState())?.role === 'client') {
    await sync.runCoalesced('refreshReactions', () => fetchReactions(sync));
  }
}
