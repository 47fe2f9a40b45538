import type {User} from '@porchnote/contracts';
import {and, eq, gt, inArray, type SQL} from 'drizzle-orm';
import type {ServerContext} from '../../context';
import type {Database} from '../../database/connection';
import {NOW, passwordResets, sessions, users} from '../../database/schema';
import {hashToken} from '../../tokens';
import {userColumns} from './accounts';
import {hashPassword} from './passwords';
import {deleteSessions, disconnectSessions} from './sessions';

function matchValidReset(resetToken: string): SQL | undefined {
  return and(
    eq(passwordResets.tokenHash, hashToken(resetToken)),
    gt(passwordResets.expiresAt, NOW),
  );
}

export async function isResetTokenValid(
  database: Database,
  resetToken: string,
): Promise<boolean> {
  return (
    (await database.$count(passwordResets, matchValidReset(resetToken))) > 0
  );
}

/** Sets the password, and ends the user's sessions and reset links. Returns undefined for an expired or used `resetToken`. */
export async function resetPassword(
  {database, sockets}: ServerContext,
  resetToken: string,
  password: string,
): Promise<User | undefined> {
  const passwordHash = await hashPassword(password);
  const result = await database.transaction(async transaction => {
    const tokenOwner = transaction
      .select({userId: passwordResets.userId})
      .from(passwordResets)
      .where(matchValidReset(resetToken));
    const [reset] = await transaction
      .delete(passwordResets)
      .where(inArray(passwordResets.userId, tokenOwner))
      .returning({userId: passwordResets.userId});
    if (!reset) {
      return {sessionIds: []};
    }
    const [user] = await transaction
      .update(users)
      .set({passwordHash})
      .where(eq(users.id, reset.userId))
      .returning(userColumns);
    const isOwnSession = eq(sessions.userId, reset.userId);
    return {user, sessionIds: await deleteSessions(transaction, isOwnSession)};
  });
  disconnectSessions(sockets, result.sessionIds);
  return result.user;
}
