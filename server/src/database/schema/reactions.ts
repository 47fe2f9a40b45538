import type {ReactionSource, ReactionValue} from '@porchnote/contracts';
import {
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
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
    /** Null once cleared. The row stays, so that the user's other phones learn of the change. */
    value: text().$type<ReactionValue>(),
    source: text().$type<ReactionSource>().notNull(),
    /** The board item that announced this value, if one was posted. */
    feedbackItemId: uuid(),
    /** Each change gets a higher value than all of the user's rows have. */
    revision: integer().notNull(),
    updatedAt: isoTimestamp().notNull().default(NOW),
  },
  table => [
    primaryKey({columns: [table.userId, table.listingId]}),
    uniqueIndex('reactions_revision_key').on(table.userId, table.revision),
  ],
);
