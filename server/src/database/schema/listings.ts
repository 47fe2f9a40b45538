import type {ListingStatus, PropertyType} from '@porchnote/contracts';
import {sql} from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
} from 'drizzle-orm/pg-core';
import {isoTimestamp, NOW} from './columns';

export const listings = pgTable(
  'listings',
  {
    id: text().primaryKey(),
    /** False once the listing feed withdraws the listing or forbids its display. */
    isAvailable: boolean().notNull().default(true),
    mlsNumber: text(),
    status: text().$type<ListingStatus>().notNull(),
    price: doublePrecision().notNull(),
    address: text().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    /** A column and not an index expression, because the planner ignores the statistics of a partial index. */
    longitudeBand: integer().generatedAlwaysAs(sql`floor(lng)`),
    beds: integer(),
    baths: doublePrecision(),
    sqft: integer(),
    type: text().$type<PropertyType>().notNull(),
    taxAnnual: doublePrecision(),
    hoaMonthly: doublePrecision(),
    photos: text().array().notNull().default([]),
    videoUrl: text(),
    tourUrl: text(),
    description: text().notNull().default(''),
    officeName: text(),
    rating: doublePrecision(),
    /** With its state, as in "Seattle, WA". */
    city: text(),
    neighborhood: text(),
    // The place search compares its query with these four normalized keys.
    cityKey: text(),
    neighborhoodKey: text(),
    addressKey: text(),
    mlsKey: text(),
    /** The number of consecutive full passes in which the listing feed omitted this listing. */
    missedPassCount: integer().notNull().default(0),
    updatedAt: isoTimestamp().notNull().default(NOW),
  },
  table => {
    // All search indexes hold every filtered column, so that any search is an index-only scan.
    // Numbers precede text where possible, because a column after a variable-width one is slower to read.
    const {id, updatedAt, lat, lng, price, beds, baths, type, status} = table;
    const filteredColumns = [price, beds, baths, lat, lng, type, status];
    return [
      index('listings_recency_idx')
        .on(updatedAt, id, ...filteredColumns)
        .where(sql`${table.isAvailable}`),
      index('listings_band_recency_idx')
        .on(table.longitudeBand, updatedAt, id, ...filteredColumns)
        .where(sql`${table.isAvailable}`),
      index('listings_position_idx')
        .on(lat, lng, price, beds, baths, type, status, updatedAt, id)
        .where(sql`${table.isAvailable}`),
      index('listings_address_idx').on(table.addressKey.op('text_pattern_ops')),
      index('listings_mls_idx').on(table.mlsKey),
    ];
  },
);

/** One row, which exists once the first import from a listing feed is complete. */
export const listingSyncState = pgTable('listing_sync_state', {
  feedId: text().primaryKey(),
  /** Every change up to this `ModificationTimestamp` is stored. Null while the listing feed has no record. */
  syncedUntil: isoTimestamp(),
  lastFullPassAt: isoTimestamp().notNull(),
});
