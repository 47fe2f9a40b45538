import {
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {collaborations} from './collaborations';

/** Derived from `board_items`, so that a page of homes aggregates no items. `refreshBoardHome` maintains it. */
export const boardHomes = pgTable(
  'board_homes',
  {
    collaborationId: uuid()
      .notNull()
      .references(() => collaborations.id, {onDelete: 'cascade'}),
    listingId: text().notNull(),
    /** 1 for a like, -1 for a dislike and 0 for no reaction. */
    score: integer().notNull(),
    lastSequenceNumber: integer().notNull(),
  },
  table => [
    primaryKey({columns: [table.collaborationId, table.listingId]}),
    index('board_homes_order_idx').on(
      table.collaborationId,
      table.score,
      table.lastSequenceNumber,
    ),
  ],
);
