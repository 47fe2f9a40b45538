import type {ListingStatus, PropertyType} from '@porchnote/contracts';
import {
  boolean,
  doublePrecision,
  integer,
  pgTable,
  text,
} from 'drizzle-orm/pg-core';
import {isoTimestamp, NOW} from './columns';

export const listings = pgTable('listings', {
  id: text().primaryKey(),
  /** False once the listing feed withdraws the listing or forbids its display. */
  isAvailable: boolean().notNull().default(true),
  mlsNumber: text(),
  status: text().$type<ListingStatus>().notNull(),
  price: doublePrecision().notNull(),
  address: text().notNull(),
  lat: doublePrecision(),
  lng: doublePrecision(),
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
  updatedAt: isoTimestamp().notNull().default(NOW),
});
