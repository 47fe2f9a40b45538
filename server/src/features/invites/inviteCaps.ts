import {count, eq, lt, not, sql, type SQL} from 'drizzle-orm';
import type {QueryExecutor, Transaction} from '../../database/connection';
import {inviteSends} from '../../database/schema';
import {acquireTransactionLock} from '../../database/transactionLock';
import {ApiError} from '../../errors';

// Anyone can sign up as an agent, and the operator pays for each message.
export const DAILY_INVITE_CAPS = {destination: 5, agent: 100, server: 2000};

const isSendExpired = lt(inviteSends.sentAt, sql`now() - interval '1 day'`);

function countWhere(condition: SQL): SQL<number> {
  return sql`count(*) filter (where ${condition})`.mapWith(Number);
}

/** Counts one message against the caps and returns the reservation's id, or throws `invite_limit_reached`. */
export async function reserveInviteSend(
  transaction: Transaction,
  agentId: string,
  destination: string,
): Promise<string> {
  await acquireTransactionLock(transaction, 'invite_caps');
  const [sendCounts] = await transaction
    .select({
      destination: countWhere(eq(inviteSends.destination, destination)),
      agent: countWhere(eq(inviteSends.agentId, agentId)),
      server: count(),
    })
    .from(inviteSends)
    .where(not(isSendExpired));
  for (const scope of ['destination', 'agent', 'server'] as const) {
    if (sendCounts![scope] >= DAILY_INVITE_CAPS[scope]) {
      throw new ApiError(
        'invite_limit_reached',
        `The cap of ${DAILY_INVITE_CAPS[scope]} invites per ${scope} in 24 hours is reached`,
      );
    }
  }
  const [reservation] = await transaction
    .insert(inviteSends)
    .values({agentId, destination})
    .returning({id: inviteSends.id});
  return reservation!.id;
}

export async function releaseInviteSend(
  executor: QueryExecutor,
  reservationId: string,
): Promise<void> {
  await executor.delete(inviteSends).where(eq(inviteSends.id, reservationId));
}

export async function deleteExpiredInviteSends(
  executor: QueryExecutor,
): Promise<void> {
  await executor.delete(inviteSends).where(isSendExpired);
}
