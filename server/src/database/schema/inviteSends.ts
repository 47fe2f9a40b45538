import {pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {users} from './accounts';
import {isoTimestamp, NOW} from './columns';

/** What the daily invite caps count. The server's cap keeps the table small, so it needs no index. */
export const inviteSends = pgTable('invite_sends', {
  id: uuid().primaryKey().defaultRandom(),
  agentId: uuid()
    .notNull()
    .references(() => users.id),
  /** An email or an E.164 phone. */
  destination: text().notNull(),
  sentAt: isoTimestamp().notNull().default(NOW),
});
