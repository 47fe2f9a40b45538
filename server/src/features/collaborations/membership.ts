import {and, eq, sql, type Placeholder, type SQL} from 'drizzle-orm';
import type {QueryExecutor, Transaction} from '../../database/connection';
import {boardMembers, collaborations} from '../../database/schema';
import {requireRow} from '../../errors';

export type CollaborationRow = typeof collaborations.$inferSelect;

/** Matches the undeleted `collaborations` rows of which `userId` is a member. */
export function isOpenBoardOf(userId: string | Placeholder): SQL {
  return sql`(${collaborations.deletedAt} is null and
    (${collaborations.agentId} = ${userId} or ${collaborations.clientUserId} = ${userId}))`;
}

/** Matches one member's `board_members` row. */
export function isMemberRow(
  userId: string | null,
  collaborationId: string,
): SQL {
  return sql`(${boardMembers.collaborationId} = ${collaborationId} and ${boardMembers.userId} = ${userId})`;
}

/** Returns the collaboration, or throws 404 if it is deleted or `userId` is not a member. */
export async function requireMembership(
  executor: QueryExecutor,
  userId: string,
  collaborationId: string,
): Promise<CollaborationRow> {
  const [collaboration] = await executor
    .select()
    .from(collaborations)
    .where(and(eq(collaborations.id, collaborationId), isOpenBoardOf(userId)));
  return requireRow(collaboration, `Collaboration ${collaborationId}`);
}

/** Takes the row lock that serializes all changes to a board. Throws 404 if the row does not match `condition`. */
export async function lockCollaboration(
  transaction: Transaction,
  collaborationId: string,
  condition?: SQL,
): Promise<CollaborationRow> {
  const [collaboration] = await transaction
    .select()
    .from(collaborations)
    .where(and(eq(collaborations.id, collaborationId), condition))
    .for('no key update');
  return requireRow(collaboration, `Collaboration ${collaborationId}`);
}
