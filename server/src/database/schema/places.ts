import type {BoundingBox} from '@porchnote/contracts';
import {
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
} from 'drizzle-orm/pg-core';

const placeColumns = {
  searchKey: text().notNull(),
  label: text().notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
};

/** The cities and ZIP codes of the United States. */
export const gazetteerPlaces = pgTable(
  'gazetteer_places',
  {...placeColumns, population: integer().notNull()},
  table => [
    index('gazetteer_places_search_idx').on(
      table.searchKey.op('text_pattern_ops'),
    ),
  ],
);

/** The cities and neighborhoods that have listings. Each sync rebuilds it. */
export const listingAreas = pgTable(
  'listing_areas',
  {
    ...placeColumns,
    bbox: doublePrecision().array().$type<BoundingBox>().notNull(),
    kind: text().$type<'city' | 'neighborhood'>().notNull(),
    listingCount: integer().notNull(),
  },
  table => [
    index('listing_areas_search_idx').on(
      table.searchKey.op('text_pattern_ops'),
    ),
    index('listing_areas_size_idx').on(table.kind, table.listingCount),
  ],
);
