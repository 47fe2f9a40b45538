import {randomUUID} from 'node:crypto';
import type {
  ClientPlatform,
  ReactionSource,
  ReactionValue,
} from '@porchnote/contracts';
import {and, eq, sql, type SQL} from 'drizzle-orm';
import type {Transaction} from '../../database/connection';
import {
  boardItems,
  listings,
  NOW,
  reactions,
  users,
} from '../../database/schema';
import {requireRow} from '../../errors';
import {recordActivity} from '../activity/recordActivity';
import type {BoardChange} from '../board/events';
import {insertBoardItem, type ItemIdentity} from '../board/insertBoardItem';
import {deleteBoardItem} from '../board/updateBoardItem';
import {findTargetBoardId} from '../listings/targetBoard';

interface ReactionRequest {
  userId: string;
  listingId: string;
  value: ReactionValue | null;
  source: ReactionSource;
  collaborationId?: string | null;
  platform: ClientPlatform;
}

interface CurrentReaction {
  value: ReactionValue | null;
  feedbackItem: Omit<ItemIdentity, 'authorId'> | null;
}

function isReactionRow({userId, listingId}: ReactionRequest): SQL | undefined {
  return and(eq(reactions.userId, userId), eq(reactions.listingId, listingId));
}

/** Throws 404 for an unknown listing. A withdrawn one is accepted, because the request may have been queued offline. */
async function lockReaction(
  transaction: Transaction,
  request: ReactionRequest,
): Promise<CurrentReaction> {
  // The reaction's row may not exist yet, so the user's row serializes concurrent requests.
  await transaction
    .select({id: users.id})
    .from(users)
    .where(eq(users.id, request.userId))
    .for('no key update');
  const [current] = await transaction
    .select({
      value: reactions.value,
      feedbackItem: {
        id: boardItems.id,
        collaborationId: boardItems.collaborationId,
      },
    })
    .from(listings)
    .leftJoin(reactions, isReactionRow(request))
    .leftJoin(boardItems, eq(boardItems.id, reactions.feedbackItemId))
    .where(eq(listings.id, request.listingId));
  return requireRow(current, `Listing ${request.listingId}`);
}

async function postFeedbackItem(
  transaction: Transaction,
  {
    userId,
    listingId,
    value,
    platform,
    collaborationId: namedBoardId,
  }: ReactionRequest,
): Promise<BoardChange | undefined> {
  const collaborationId = await findTargetBoardId(
    transaction,
    userId,
    namedBoardId,
  );
  if (!collaborationId) {
    return undefined;
  }
  const feedback = {collaborationId, listingId, reactionValue: value};
  const change = await insertBoardItem(transaction, {
    ...feedback,
    id: randomUUID(),
    authorId: userId,
    kind: 'feedback',
  });
  await recordActivity(transaction, {
    ...feedback,
    userId,
    platform,
    type: 'reaction',
  });
  return change;
}

/** Returns the board changes to publish after the commit. */
export async function setReaction(
  transaction: Transaction,
  request: ReactionRequest,
): Promise<BoardChange[]> {
  const {userId, listingId, value, source} = request;
  const current = await lockReaction(transaction, request);
  if (current.value === value) {
    return [];
  }
  const deletion =
    current.feedbackItem &&
    (await deleteBoardItem(transaction, {...current.feedbackItem, listingId}));
  const insertion = value && (await postFeedbackItem(transaction, request));

  const changes = {
    value,
    source,
    feedbackItemId: insertion?.item.id ?? null,
    revision: sql`(select coalesce(max(revision), 0) + 1 from reactions where user_id = ${userId})`,
    updatedAt: NOW,
  };
  await transaction
    .insert(reactions)
    .values({userId, listingId, ...changes})
    .onConflictDoUpdate({
      target: [reactions.userId, reactions.listingId],
      set: changes,
    });
  return [deletion, insertion].flatMap(change => change ?? []);
}
