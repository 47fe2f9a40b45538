import type {Preferences, VoiceNote} from '@porchnote/contracts';
import {index, integer, jsonb, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {users} from './accounts';
import {isoTimestamp, NOW} from './columns';
import {contacts} from './contacts';
import {media} from './media';

export const voiceNotes = pgTable(
  'voice_notes',
  {
    id: uuid().primaryKey(),
    agentId: uuid()
      .notNull()
      .references(() => users.id),
    contactId: uuid()
      .notNull()
      .references(() => contacts.id, {onDelete: 'cascade'}),
    audioKey: uuid()
      .notNull()
      .references(() => media.key),
    durationSec: integer().notNull(),
    state: text().$type<VoiceNote['state']>().notNull(),
    transcript: text(),
    extracted: jsonb().$type<Preferences>(),
    createdAt: isoTimestamp().notNull().default(NOW),
  },
  table => [
    index('voice_notes_contact_idx').on(table.contactId),
    index('voice_notes_audio_idx').on(table.audioKey),
  ],
);
