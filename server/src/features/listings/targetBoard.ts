import {and, eq} from 'drizzle-orm';
import type {QueryExecutor} from '../../database/connection';
import {collaborations} from '../../database/schema';
import {isOpenBoardOf} from '../collaborations/membership';

/**
 * Returns the board that learns of a client's reaction or share: the named one, else their only one.
 * A named board that is deleted gives null and never another board, which would belong to another agent.
 */
export async function findTargetBoardId(
  executor: QueryExecutor,
  clientUserId: string,
  namedBoardId?: string | null,
): Promise<string | null> {
  const [board, otherBoard] = await executor
    .select({id: collaborations.id})
    .from(collaborations)
    .where(
      and(
        isOpenBoardOf(clientUserId),
        namedBoardId ? eq(collaborations.id, namedBoardId) : undefined,
      ),
    )
    .limit(2);
  return board && !otherBoard ? board.id : null;
}
