import type {BoardHome, BoardHomePage} from '@porchnote/contracts';
import {and, eq, inArray, sql} from 'drizzle-orm';
import {z} from 'zod';
import type {QueryExecutor} from '../../database/connection';
import {createPage, parseCursor} from '../../database/pagination';
import {BOARD_ITEM_JSON, boardHomes} from '../../database/schema';
import {requireRow} from '../../errors';
import {isOpenBoardOf} from '../collaborations/membership';
import type {BoardRequest} from './snapshot';

const SORT_KEY_SCHEMA = z.tuple([z.int32(), z.int32()]);

interface HomesRequest extends BoardRequest {
  cursor?: string;
  limit: number;
  listingIds?: string[];
}

type HomesRow = Pick<BoardHomePage, 'homeCount' | 'likedCount'> & {
  entries: {home: BoardHome; sortKey: number[]}[];
};

/** Lists liked homes, then those without a reaction, then disliked ones; in each group, the latest mention comes first. */
export async function listHomes(
  executor: QueryExecutor,
  {userId, collaborationId, cursor, limit, listingIds}: HomesRequest,
): Promise<BoardHomePage> {
  const sortKey = parseCursor(cursor, SORT_KEY_SCHEMA);
  const isRequested = and(
    eq(boardHomes.collaborationId, collaborationId),
    listingIds && inArray(boardHomes.listingId, listingIds),
  );
  const {rows} = await executor.execute<HomesRow>(sql`
    with page as (
      select * from board_homes
      where ${and(isRequested, sortKey && sql`(score, last_sequence_number) < ${sortKey}`)}
      order by score desc, last_sequence_number desc
      limit ${limit + 1}
    ), counts as (
      select count(*)::integer as "homeCount", count(*) filter (where score = 1)::integer as "likedCount"
      from board_homes where ${isRequested}
    )
    select counts.*, array_to_json(array(
      select json_build_object(
        'sortKey', array[score, last_sequence_number],
        'home', json_build_object(
          'listingId', page.listing_id,
          'reactionValue', case score when 1 then 'like' when -1 then 'dislike' end,
          'notes', array(
            select ${BOARD_ITEM_JSON} from board_items
            where collaboration_id = ${collaborationId} and listing_id = page.listing_id and kind = 'note'
            order by sequence_number
          )
        )
      )
      from page order by score desc, last_sequence_number desc
    )) as entries
    from collaborations, counts
    where collaborations.id = ${collaborationId} and ${isOpenBoardOf(userId)}`);
  const {entries, ...counts} = requireRow(
    rows[0],
    `Collaboration ${collaborationId}`,
  );
  const page = createPage(entries, limit, entry => entry.sortKey);
  return {
    homes: page.rows.map(entry => entry.home),
    nextCursor: page.nextCursor,
    ...counts,
  };
}
