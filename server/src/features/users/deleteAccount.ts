import {and, eq, inArray, isNull, notInArray, or} from 'drizzle-orm';
import type {ServerContext} from '../../context';
import type {Transaction} from '../../database/connection';
import {
  activityEvents,
  boardItems,
  boardMembers,
  collaborations,
  contacts,
  media,
  notifications,
  NOW,
  passwordResets,
  reactions,
  savedSearches,
  sessions,
  users,
  voiceNotes,
} from '../../database/schema';
import {deleteSessions, disconnectSessions} from '../auth/sessions';
import {deleteUnreferencedMedia} from '../media/queries';
import {publishProfileChange} from './publishProfileChange';

const ERASED_PROFILE = {name: 'Deleted account', email: null, phone: null};

/** The row stays, because board items refer to their author. */
async function eraseUser(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  await transaction
    .update(users)
    .set({
      ...ERASED_PROFILE,
      passwordHash: null,
      oidcIssuer: null,
      oidcSubject: null,
      deletedAt: NOW,
    })
    .where(eq(users.id, userId));
  for (const table of [
    passwordResets,
    reactions,
    activityEvents,
    notifications,
  ]) {
    await transaction.delete(table).where(eq(table.userId, userId));
  }
  await transaction
    .delete(savedSearches)
    .where(
      and(
        eq(savedSearches.ownerId, userId),
        isNull(savedSearches.collaborationId),
      ),
    );
}

/** The other members' notifications have the user's name in their title. */
async function eraseNameFromNotifications(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const boardIds = transaction
    .select({id: collaborations.id})
    .from(collaborations)
    .where(
      or(
        eq(collaborations.agentId, userId),
        eq(collaborations.clientUserId, userId),
      ),
    );
  const isOfOwnBoard = inArray(notifications.collaborationId, boardIds);
  await transaction
    .delete(notifications)
    .where(and(isOfOwnBoard, eq(notifications.type, 'invite_joined')));
  await transaction
    .update(notifications)
    .set({title: ERASED_PROFILE.name})
    .where(and(isOfOwnBoard, eq(notifications.type, 'board_update')));
}

/** A board that nobody joined is the agent's private data. */
async function deleteUnjoinedBoards(
  transaction: Transaction,
  agentId: string,
): Promise<void> {
  const boards = await transaction
    .select({id: collaborations.id})
    .from(collaborations)
    .where(
      and(
        eq(collaborations.agentId, agentId),
        eq(collaborations.memberState, 'invited'),
      ),
    )
    .for('update');
  const boardIds = boards.map(board => board.id);
  for (const table of [boardItems, boardMembers, savedSearches]) {
    await transaction
      .delete(table)
      .where(inArray(table.collaborationId, boardIds));
  }
  await transaction
    .delete(collaborations)
    .where(inArray(collaborations.id, boardIds));
}

/** A contact that a collaboration refers to stays as an empty row. */
async function eraseContacts(
  transaction: Transaction,
  agentId: string,
): Promise<void> {
  const isOwnContact = eq(contacts.agentId, agentId);
  const boardContactIds = transaction
    .select({id: collaborations.contactId})
    .from(collaborations)
    .where(eq(collaborations.agentId, agentId));
  await transaction.delete(voiceNotes).where(eq(voiceNotes.agentId, agentId));
  await transaction
    .delete(activityEvents)
    .where(inArray(activityEvents.contactId, boardContactIds));
  await transaction
    .delete(contacts)
    .where(and(isOwnContact, notInArray(contacts.id, boardContactIds)));
  await transaction
    .update(contacts)
    .set({...ERASED_PROFILE, tags: [], preferences: {}})
    .where(isOwnContact);
}

export async function deleteAccount(
  context: ServerContext,
  userId: string,
): Promise<void> {
  const {database, integrations, sockets} = context;
  const {sessionIds, mediaKeys} = await database.transaction(
    async transaction => {
      await eraseUser(transaction, userId);
      await eraseNameFromNotifications(transaction, userId);
      await deleteUnjoinedBoards(transaction, userId);
      await eraseContacts(transaction, userId);
      return {
        sessionIds: await deleteSessions(
          transaction,
          eq(sessions.userId, userId),
        ),
        mediaKeys: await deleteUnreferencedMedia(
          transaction,
          eq(media.ownerId, userId),
        ),
      };
    },
  );
  disconnectSessions(sockets, sessionIds);
  await integrations.mediaStorage.removeFiles(mediaKeys);
  await publishProfileChange(context, userId);
}
