import type {PushMessage} from '@porchnote/contracts';
import {sql} from 'drizzle-orm';
import {
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {users} from './accounts';
import {isoTimestamp, NOW} from './columns';

export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    type: text().$type<PushMessage['type']>().notNull(),
    refType: text().$type<PushMessage['refType']>().notNull(),
    refId: text().notNull(),
    /** The board whose deletion hides this row. */
    collaborationId: uuid(),
    title: text().notNull(),
    body: text().notNull(),
    alertCount: integer().notNull().default(1),
    readAt: isoTimestamp(),
    updatedAt: isoTimestamp().notNull().default(NOW),
  },
  table => [
    uniqueIndex('notifications_board_key')
      .on(table.userId, table.collaborationId)
      .where(sql`${table.type} = 'board_update'`),
    index('notifications_user_idx').on(table.userId),
  ],
);
