// These types are the offline queue's stored format. A change needs a new QUEUE_FORMAT_VERSION and a migration.
import type {
  MediaDetails,
  MediaKind,
  NewBoardItem,
  ReactionSource,
  ReactionValue,
} from '@porchnote/contracts';

export const QUEUE_FORMAT_VERSION = 1;

export interface Attachment extends MediaDetails {
  kind: MediaKind;
  relativePath: string;
  /** Null until the upload completes. */
  mediaKey: string | null;
}

export interface ItemContent {
  kind: NewBoardItem['kind'];
  text?: string | null;
  listingId?: string;
  savedSearchId?: string;
  replyToItemId?: string | null;
}

export interface ReactionChange {
  listingId: string;
  /** The resulting value, never a toggle, so that a repeated request changes nothing. */
  value: ReactionValue | null;
  source: ReactionSource;
  collaborationId: string | null;
}

export type QueueOperation =
  | {
      type: 'send';
      collaborationId: string;
      itemId: string;
      authorId: string;
      content: ItemContent;
      draftId?: string;
    }
  | {type: 'edit'; collaborationId: string; itemId: string; text: string}
  | {type: 'delete'; collaborationId: string; itemId: string}
  | ({type: 'reaction'} & ReactionChange)
  | {
      type: 'voiceNote';
      voiceNoteId: string;
      contactId: string;
      durationSec: number;
    };

export interface EntryState {
  /** Orders the queue. */
  position: number;
  attachment: Attachment | null;
  /** Saved before each attempt. */
  attemptCount: number;
  /** The errors that count towards MAX_ENTRY_ERROR_COUNT. */
  errorCount: number;
  /** The error code of a failed entry, which waits for the user; null while the entry is pending. */
  failureCode: string | null;
}

export type QueueEntry = QueueOperation &
  EntryState & {
    formatVersion: typeof QUEUE_FORMAT_VERSION;
    id: string;
    /** Entries with the same key are sent one at a time, in order. */
    partitionKey: string;
    createdAt: string;
  };

export type ItemEntry = Extract<QueueEntry, {itemId: string}>;
export type SendEntry = Extract<QueueEntry, {type: 'send'}>;
export type ReactionEntry = Extract<QueueEntry, {type: 'reaction'}>;
export type VoiceNoteEntry = Extract<QueueEntry, {type: 'voiceNote'}>;

export function isItemEntry(entry: QueueEntry): entry is ItemEntry {
  return 'itemId' in entry;
}

/** A photo that the server could not decode is sent as a file. */
export function getItemKind({
  attachment,
  content,
}: SendEntry): ItemContent['kind'] {
  return attachment?.kind === 'file' ? 'file' : content.kind;
}
