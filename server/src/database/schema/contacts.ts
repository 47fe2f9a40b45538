import type {Preferences} from '@porchnote/contracts';
import {jsonb, pgTable, text, uniqueIndex, uuid} from 'drizzle-orm/pg-core';
import {users} from './accounts';
import {isoTimestamp, NOW} from './columns';

export const contacts = pgTable(
  'contacts',
  {
    id: uuid().primaryKey().defaultRandom(),
    agentId: uuid()
      .notNull()
      .references(() => users.id),
    name: text().notNull(),
    email: text(),
    phone: text(),
    tags: text().array().notNull().default([]),
    preferences: jsonb().$type<Preferences>().notNull().default({}),
    userId: uuid().references(() => users.id),
    createdAt: isoTimestamp().notNull().default(NOW),
  },
  table => [
    uniqueIndex('contacts_email_key').on(table.agentId, table.email),
    uniqueIndex('contacts_phone_key').on(table.agentId, table.phone),
  ],
);
