import type {
  BoardItemKind,
  MediaDetails,
  ReactionValue,
} from '@porchnote/contracts';
import {
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {users} from './accounts';
import {collaborations} from './collaborations';
import {isoTimestamp, NOW} from './columns';
import {media} from './media';

export const boardItems = pgTable(
  'board_items',
  {
    id: uuid().primaryKey(),
    collaborationId: uuid()
      .notNull()
      .references(() => collaborations.id),
    authorId: uuid()
      .notNull()
      .references(() => users.id),
    kind: text().$type<BoardItemKind>().notNull(),
    sequenceNumber: integer().notNull(),
    revision: integer().notNull(),
    text: text(),
    listingId: text(),
    savedSearchId: uuid(),
    mediaKey: uuid().references(() => media.key),
    mediaMime: text(),
    media: jsonb().$type<MediaDetails>(),
    replyToItemId: uuid(),
    reactionValue: text().$type<ReactionValue>(),
    createdAt: isoTimestamp().notNull().default(NOW),
    editedAt: isoTimestamp(),
    deletedAt: isoTimestamp(),
  },
  table => [
    uniqueIndex('board_items_sequence_key').on(
      table.collaborationId,
      table.sequenceNumber,
    ),
    index('board_items_revision_idx').on(table.collaborationId, table.revision),
  ],
);
