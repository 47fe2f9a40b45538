import type {NotificationSettings, Role, User} from '@porchnote/contracts';
import {
  index,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {isoTimestamp, NOW} from './columns';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    role: text().$type<Role>().notNull(),
    name: text().notNull(),
    email: text(),
    phone: text(),
    authProvider: text().$type<User['authProvider']>().notNull(),
    passwordHash: text(),
    oidcIssuer: text(),
    oidcSubject: text(),
    notificationSettings: jsonb()
      .$type<NotificationSettings>()
      .notNull()
      .default({
        boardUpdates: true,
        listingAlerts: true,
        inviteJoined: true,
        unreadEmails: true,
      }),
    createdAt: isoTimestamp().notNull().default(NOW),
    deletedAt: isoTimestamp(),
  },
  table => [
    uniqueIndex('users_email_key').on(table.email),
    uniqueIndex('users_oidc_identity_key').on(
      table.oidcIssuer,
      table.oidcSubject,
    ),
  ],
);

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    tokenHash: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    pushToken: text(),
    createdAt: isoTimestamp().notNull().default(NOW),
    expiresAt: isoTimestamp().notNull(),
  },
  table => [
    uniqueIndex('sessions_token_hash_key').on(table.tokenHash),
    uniqueIndex('sessions_push_token_key').on(table.pushToken),
    index('sessions_user_idx').on(table.userId),
  ],
);

export const passwordResets = pgTable(
  'password_resets',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    expiresAt: isoTimestamp().notNull(),
  },
  table => [index('password_resets_user_idx').on(table.userId)],
);
