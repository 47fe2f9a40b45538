import type {MediaKind} from '@porchnote/contracts';
import {integer, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {users} from './accounts';
import {isoTimestamp, NOW} from './columns';

export const media = pgTable('media', {
  key: uuid().primaryKey(),
  ownerId: uuid()
    .notNull()
    .references(() => users.id),
  kind: text().$type<MediaKind>().notNull(),
  mime: text().notNull(),
  fileName: text().notNull(),
  byteCount: integer().notNull(),
  width: integer(),
  height: integer(),
  createdAt: isoTimestamp().notNull().default(NOW),
});
