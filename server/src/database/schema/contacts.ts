import type {Preferences} from '@porchnote/contracts';
import {sql, type SQL, type SQLWrapper} from 'drizzle-orm';
import {
  index,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {users} from './accounts';
import {isoTimestamp, NOW} from './columns';

/** Returns `name` in lower case, without accents and apostrophes. */
export function foldName(name: SQLWrapper | string): SQL {
  return sql`lower(regexp_replace(normalize(${name}, NFKD), '[\\u0300-\\u036F''‘’]', '', 'g'))`;
}

export const contacts = pgTable(
  'contacts',
  {
    id: uuid().primaryKey().defaultRandom(),
    agentId: uuid()
      .notNull()
      .references(() => users.id),
    name: text().notNull(),
    /** Orders the list and is what a search matches. */
    foldedName: text()
      .notNull()
      .generatedAlwaysAs(foldName(sql`name`)),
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
    index('contacts_name_idx').on(table.agentId, table.foldedName, table.id),
  ],
);
