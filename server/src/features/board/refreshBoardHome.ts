import {sql} from 'drizzle-orm';
import type {QueryExecutor} from '../../database/connection';

/** Derives one `board_homes` row from the listing's items, of which at most one is feedback. The caller holds the board's lock. */
export async function refreshBoardHome(
  executor: QueryExecutor,
  collaborationId: string,
  listingId: string,
): Promise<void> {
  const isOfHome = sql`collaboration_id = ${collaborationId} and listing_id = ${listingId}`;
  await executor.execute(sql`delete from board_homes where ${isOfHome}`);
  await executor.execute(sql`
    insert into board_homes (collaboration_id, listing_id, last_sequence_number, score)
    select collaboration_id, listing_id, max(sequence_number),
      sum(case reaction_value when 'like' then 1 when 'dislike' then -1 else 0 end)
    from board_items
    where ${isOfHome}
    group by collaboration_id, listing_id`);
}
