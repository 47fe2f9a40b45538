import type {ListingFilters} from '@porchnote/contracts';
import {boolean, index, jsonb, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {users} from './accounts';
import {collaborations} from './collaborations';
import {isoTimestamp, NOW} from './columns';

export const savedSearches = pgTable(
  'saved_searches',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    collaborationId: uuid().references(() => collaborations.id),
    name: text().notNull(),
    filters: jsonb().$type<ListingFilters>().notNull(),
    areaLabel: text(),
    alertsOn: boolean().notNull(),
    lastCheckedAt: isoTimestamp().notNull().default(NOW),
    createdAt: isoTimestamp().notNull().default(NOW),
  },
  table => [
    index('saved_searches_owner_idx').on(table.ownerId),
    index('saved_searches_collaboration_idx').on(table.collaborationId),
  ],
);
