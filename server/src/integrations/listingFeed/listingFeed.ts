import type {Listing} from '@porchnote/contracts';

export interface FeedListing extends Omit<Listing, 'updatedAt'> {
  hasStreetAddress: boolean;
  /** With its state, as in "Seattle, WA". */
  city: string | null;
  neighborhood: string | null;
}

export interface ListingChange {
  listingId: string;
  /** The source's modification time in epoch milliseconds, or 0 if the record has none. */
  modifiedAtMs: number;
  /** Null when the listing must not be shown. */
  listing: FeedListing | null;
}

export interface InvalidRecord {
  listingId: string | null;
  reason: string;
}

export interface ListingFeedPage {
  changes: ListingChange[];
  invalidRecords: InvalidRecord[];
}

export interface ListingFeed {
  /** Changes when the operator configures another source. */
  id: string;
  /** Reads the records modified at or after `modifiedSince`, or all records if it is null. */
  readPages(
    modifiedSince: Date | null,
    signal?: AbortSignal,
  ): AsyncIterable<ListingFeedPage>;
}

/** The source is unreachable, refuses or answers with something other than a page. The message is one sentence. */
export class ListingFeedError extends Error {}
