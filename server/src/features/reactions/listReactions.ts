import type {ReactionPage} from '@porchnote/contracts';
import {and, eq, gt} from 'drizzle-orm';
import type {QueryExecutor} from '../../database/connection';
import {reactions} from '../../database/schema';

export async function listReactions(
  executor: QueryExecutor,
  userId: string,
  {afterRevision, limit}: {afterRevision: number; limit: number},
): Promise<ReactionPage> {
  const rows = await executor
    .select({
      listingId: reactions.listingId,
      value: reactions.value,
      revision: reactions.revision,
    })
    .from(reactions)
    .where(
      and(eq(reactions.userId, userId), gt(reactions.revision, afterRevision)),
    )
    .orderBy(reactions.revision)
    .limit(limit + 1);
  const pageRows = rows.slice(0, limit);
  return {
    reactions: pageRows.map(({listingId, value}) => ({listingId, value})),
    revision: pageRows.at(-1)?.revision ?? afterRevision,
    hasMore: rows.length > limit,
  };
}
