import type {BoardHome} from '@porchnote/contracts';
import {sql} from 'drizzle-orm';
import type {QueryExecutor} from '../../database/connection';
import {BOARD_ITEM_JSON} from '../../database/schema';
import {requireMembership} from '../collaborations/membership';
import type {BoardRequest} from './queries';

const LATEST_REACTION = sql`(array_agg(reaction_value order by sequence_number desc) filter (where kind = 'feedback'))[1]`;

/** Lists liked homes, then those without a reaction, then disliked ones; in each group, the latest mention comes first. */
export async function listHomes(
  executor: QueryExecutor,
  {userId, collaborationId}: BoardRequest,
): Promise<BoardHome[]> {
  await requireMembership(executor, userId, collaborationId);
  const {rows} = await executor.execute<BoardHome>(sql`
    select listing_id as "listingId", ${LATEST_REACTION} as "reactionValue",
      coalesce(json_agg(${BOARD_ITEM_JSON} order by sequence_number) filter (where kind = 'note'), '[]') as notes
    from board_items
    where collaboration_id = ${collaborationId} and listing_id is not null
    group by listing_id
    order by array_position(array['like', null, 'dislike'], ${LATEST_REACTION}), max(sequence_number) desc`);
  return rows;
}
