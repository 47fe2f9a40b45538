import type {ReactionSource, ReactionValue} from '@porchnote/contracts';
import {pgTable, primaryKey, text, uuid} from 'drizzle-orm/pg-core';
import {users} from './accounts';
import {isoTimestamp, NOW} from './columns';
import {listings} from './listings';

export const reactions = pgTable(
  'reactions',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    listingId: text()
      .notNull()
      .references(() => listings.id),
    value: text().$type<ReactionValue>().notNull(),
    source: text().$type<ReactionSource>().notNull(),
    /** The board item that announced this value, if one was posted. */
    feedbackItemId: uuid(),
    updatedAt: isoTimestamp().notNull().default(NOW),
  },
  table => [primaryKey({columns: [table.userId, table.listingId]})],
);
