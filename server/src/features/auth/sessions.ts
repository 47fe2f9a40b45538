import type {ClientPlatform, Session, User} from '@porchnote/contracts';
import {eq, sql, type SQL} from 'drizzle-orm';
import type {Database, QueryExecutor} from '../../database/connection';
import {sessions} from '../../database/schema';
import {acquireTransactionLock} from '../../database/transactionLock';
import {getSessionRoom, type SocketServer} from '../../plugins/sockets';
import {generateToken, hashToken} from '../../tokens';
import {recordActivity} from '../activity/recordActivity';

const SESSION_EXPIRY = sql`now() + interval '90 days'`;

export async function startSession(
  executor: QueryExecutor,
  user: User,
  platform: ClientPlatform,
): Promise<Session> {
  const sessionToken = generateToken();
  await executor.insert(sessions).values({
    tokenHash: hashToken(sessionToken),
    userId: user.id,
    expiresAt: SESSION_EXPIRY,
  });
  await recordActivity(executor, {userId: user.id, type: 'login', platform});
  return {sessionToken, user};
}

/**
 * Moves `pushToken` to the session and extends the session's expiry. The app registers on each
 * start, which makes the expiry slide without a write on other requests.
 */
export function registerPushToken(
  database: Database,
  sessionId: string,
  pushToken: string,
): Promise<void> {
  return database.transaction(async transaction => {
    await acquireTransactionLock(transaction, `push_token:${pushToken}`);
    await transaction
      .update(sessions)
      .set({pushToken: null})
      .where(eq(sessions.pushToken, pushToken));
    await transaction
      .update(sessions)
      .set({pushToken, expiresAt: SESSION_EXPIRY})
      .where(eq(sessions.id, sessionId));
  });
}

/** Returns the ids to pass to disconnectSessions after the commit. */
export async function deleteSessions(
  executor: QueryExecutor,
  condition: SQL,
): Promise<string[]> {
  const rows = await executor
    .delete(sessions)
    .where(condition)
    .returning({id: sessions.id});
  return rows.map(row => row.id);
}

export function disconnectSessions(
  sockets: SocketServer,
  sessionIds: string[],
): void {
  for (const sessionId of sessionIds) {
    sockets.in(getSessionRoom(sessionId)).disconnectSockets(true);
  }
}
