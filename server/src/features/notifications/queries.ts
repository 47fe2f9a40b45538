import {
  idSchema,
  timestampSchema,
  type UserNotification,
} from '@porchnote/contracts';
import {and, desc, isNull, sql, type SQL} from 'drizzle-orm';
import {z} from 'zod';
import type {QueryExecutor} from '../../database/connection';
import {createPage, parseCursor, type Page} from '../../database/pagination';
import {notifications, NOW} from '../../database/schema';
import {IS_NOTIFICATION_MUTED} from './pushes';

// A statement takes at most 65,535 parameters.
const INSERT_BATCH_SIZE = 1000;

export type NewNotification = typeof notifications.$inferInsert;
export type NotificationRow = typeof notifications.$inferSelect;

/** Matches the notifications of `userId`, without those of deleted boards. */
export function isVisibleTo(userId: string): SQL {
  // A scalar subquery is an index lookup per row. For NOT EXISTS, the planner scans every collaboration.
  return sql`(${notifications.userId} = ${userId} and (
    select collaborations.deleted_at from collaborations where collaborations.id = notifications.collaboration_id
  ) is null)`;
}

/** Matches the one `board_update` row of a user and a board. */
export function isBoardNotification(
  userId: string | null,
  collaborationId: string,
): SQL {
  return sql`(${notifications.type} = 'board_update' and ${notifications.userId} = ${userId}
    and ${notifications.collaborationId} = ${collaborationId})`;
}

export async function insertNotifications(
  executor: QueryExecutor,
  rows: NewNotification[],
): Promise<NotificationRow[]> {
  const storedRows: NotificationRow[] = [];
  for (let index = 0; index < rows.length; index += INSERT_BATCH_SIZE) {
    const batch = rows.slice(index, index + INSERT_BATCH_SIZE);
    storedRows.push(
      ...(await executor.insert(notifications).values(batch).returning()),
    );
  }
  return storedRows;
}

export async function markNotificationsRead(
  executor: QueryExecutor,
  condition: SQL,
): Promise<void> {
  await executor
    .update(notifications)
    .set({readAt: NOW})
    .where(and(condition, isNull(notifications.readAt)));
}

export async function listNotifications(
  executor: QueryExecutor,
  userId: string,
  {
    cursor,
    limit,
    state,
  }: {cursor?: string; limit: number; state: 'all' | 'unread'},
): Promise<Page<UserNotification>> {
  const sortKey = parseCursor(cursor, z.tuple([timestampSchema, idSchema]));
  const rows = await executor
    .select({
      id: notifications.id,
      userId: notifications.userId,
      type: notifications.type,
      refType: notifications.refType,
      refId: notifications.refId,
      title: notifications.title,
      body: notifications.body,
      alertCount: notifications.alertCount,
      isMuted: IS_NOTIFICATION_MUTED,
      readAt: notifications.readAt,
      updatedAt: notifications.updatedAt,
    })
    .from(notifications)
    .where(
      and(
        isVisibleTo(userId),
        state === 'unread' ? isNull(notifications.readAt) : undefined,
        sortKey &&
          sql`(${notifications.updatedAt}, ${notifications.id}) < ${sortKey}`,
      ),
    )
    .orderBy(desc(notifications.updatedAt), desc(notifications.id))
    .limit(limit + 1);
  return createPage(rows, limit, row => [row.updatedAt, row.id]);
}
