import type {
  ActivityEvent,
  ClientPlatform,
  ReactionValue,
} from '@porchnote/contracts';
import {index, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {users} from './accounts';
import {isoTimestamp, NOW} from './columns';
import {contacts} from './contacts';

export const activityEvents = pgTable(
  'activity_events',
  {
    id: uuid().primaryKey().defaultRandom(),
    contactId: uuid()
      .notNull()
      .references(() => contacts.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    type: text().$type<ActivityEvent['type']>().notNull(),
    platform: text().$type<ClientPlatform>().notNull(),
    listingId: text(),
    reactionValue: text().$type<ReactionValue>(),
    at: isoTimestamp().notNull().default(NOW),
  },
  table => [
    index('activity_events_contact_idx').on(
      table.contactId,
      table.at,
      table.id,
    ),
  ],
);
