import type {
  Collaboration,
  InviteChannel,
  MemberState,
} from '@porchnote/contracts';
import {isNull} from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {users} from './accounts';
import {isoTimestamp, NOW} from './columns';
import {contacts} from './contacts';

export const collaborations = pgTable(
  'collaborations',
  {
    id: uuid().primaryKey().defaultRandom(),
    agentId: uuid()
      .notNull()
      .references(() => users.id),
    contactId: uuid()
      .notNull()
      .references(() => contacts.id),
    clientUserId: uuid().references(() => users.id),
    memberState: text().$type<MemberState>().notNull().default('invited'),
    inviteChannel: text().$type<InviteChannel>().notNull(),
    inviteDeliveryState: text()
      .$type<Collaboration['inviteDeliveryState']>()
      .notNull(),
    inviteToken: text().notNull(),
    invitedAt: isoTimestamp().notNull().default(NOW),
    joinedAt: isoTimestamp(),
    deletedAt: isoTimestamp(),
    lastActivityAt: isoTimestamp().notNull().default(NOW),
    boardRevision: integer().notNull().default(0),
    lastSequenceNumber: integer().notNull().default(0),
    // Stored so that a list of boards counts no items. They change only under this row's lock.
    agentUnreadCount: integer().notNull().default(0),
    clientUnreadCount: integer().notNull().default(0),
  },
  table => [
    uniqueIndex('collaborations_open_contact_key')
      .on(table.contactId)
      .where(isNull(table.deletedAt)),
    uniqueIndex('collaborations_invite_token_key').on(table.inviteToken),
    index('collaborations_contact_idx').on(table.contactId),
    index('collaborations_agent_idx').on(table.agentId),
    index('collaborations_client_idx').on(table.clientUserId),
  ],
);

/** The agent's row is created with the collaboration, and the client's on joining. */
export const boardMembers = pgTable(
  'board_members',
  {
    collaborationId: uuid()
      .notNull()
      .references(() => collaborations.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    lastReadSequenceNumber: integer().notNull().default(0),
    isMuted: boolean().notNull().default(false),
    /** The last item that an unread-message email has announced. */
    lastEmailedSequenceNumber: integer().notNull().default(0),
    lastEmailAttemptAt: isoTimestamp(),
  },
  table => [primaryKey({columns: [table.collaborationId, table.userId]})],
);
