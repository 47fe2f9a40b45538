import {selectUser} from '@core/session';
import {endpoints, type ReactionValue} from '@porchnote/contracts';
import type {ReactionChange, ReactionEntry} from '../queue/queueEntry';
import {selectQueueEntries} from '../queue/queueSlice';
import {appendEntry, removeEntries} from '../queue/queueStorage';
import type {SyncContext} from '../syncContext';
import type {SyncState} from '../syncState';
import {
  EMPTY_REACTIONS,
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
    : (selectConfirmedReactions(state).values[listingId] ?? null);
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
      (await sync.storage.readCache<ConfirmedReactions>(CACHE_KEY)) ??
        EMPTY_REACTIONS,
    ),
  );
}

export async function deliverReaction(
  sync: SyncContext,
  {listingId, value, source, collaborationId}: ReactionChange,
): Promise<void> {
  // Another phone's later change may be fetched before this response arrives. Restoring `revision` fetches it again.
  const {revision} = selectConfirmedReactions(sync.getState());
  await sync.api.callEndpoint(endpoints.setReaction, {
    params: {listingId},
    body: {value, source, collaborationId},
  });
  const {values} = selectConfirmedReactions(sync.getState());
  await saveReactions(sync, {
    values: {...values, [listingId]: value},
    revision,
  });
}

async function fetchReactions(sync: SyncContext): Promise<void> {
  const initialReactions = selectConfirmedReactions(sync.getState());
  const {reactions, revision, hasMore} = await sync.api.callEndpoint(
    endpoints.listReactions,
    {querystring: {afterRevision: initialReactions.revision}},
  );
  const mayBeStale =
    selectConfirmedReactions(sync.getState()) !== initialReactions;
  if (!mayBeStale && reactions.length > 0) {
    const changedValues = Object.fromEntries(
      reactions.map(({listingId, value}) => [listingId, value]),
    );
    await saveReactions(sync, {
      values: {...initialReactions.values, ...changedValues},
      revision,
    });
  }
  if (mayBeStale || hasMore) {
    await fetchReactions(sync);
  }
}

export async function refreshReactions(sync: SyncContext): Promise<void> {
  if (selectUser(sync.getState())?.role === 'client') {
    await sync.runCoalesced('refreshReactions', () => fetchReactions(sync));
  }
}
