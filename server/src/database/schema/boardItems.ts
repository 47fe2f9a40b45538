import type {
  BoardItem,
  BoardItemKind,
  MediaDetails,
  ReactionValue,
} from '@porchnote/contracts';
import {isNotNull, sql, type SQL} from 'drizzle-orm';
import {
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
  type PgColumn,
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
    /** The text and the file name, folded by `foldForSearch`. */
    searchText: text(),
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
    // These are partial, so that sending a message writes to none of them.
    index('board_items_kind_idx')
      .on(table.collaborationId, table.kind, table.sequenceNumber)
      .where(sql`${table.kind} <> 'message'`),
    index('board_items_listing_idx')
      .on(table.collaborationId, table.listingId, table.sequenceNumber)
      .where(isNotNull(table.listingId)),
    index('board_items_share_idx')
      .on(table.collaborationId, table.createdAt, table.listingId)
      .where(sql`${table.kind} = 'listing'`),
    index('board_items_media_idx')
      .on(table.mediaKey)
      .where(isNotNull(table.mediaKey)),
  ],
);

function formatIsoTime(column: PgColumn): SQL {
  return sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/**
 * The current `board_items` row in the API's shape. PostgreSQL builds it, because Node parses
 * one JSON value for a page much faster than it decodes each column of each row.
 */
export const BOARD_ITEM_JSON = sql<BoardItem>`(
  select row_to_json(item) from (
    select
      board_items.id,
      board_items.collaboration_id as "collaborationId",
      board_items.author_id as "authorId",
      board_items.kind,
      board_items.sequence_number as "sequenceNumber",
      board_items.revision,
      board_items.text,
      board_items.listing_id as "listingId",
      board_items.saved_search_id as "savedSearchId",
      board_items.media_key as "mediaKey",
      board_items.media_mime as "mediaMime",
      board_items.media,
      board_items.reply_to_item_id as "replyToItemId",
      board_items.reaction_value as "reactionValue",
      ${formatIsoTime(boardItems.createdAt)} as "createdAt",
      ${formatIsoTime(boardItems.editedAt)} as "editedAt",
      ${formatIsoTime(boardItems.deletedAt)} as "deletedAt"
  ) item
)`;
