import {formatPublicLink} from '@porchnote/contracts';
import {eq, lt, sql} from 'drizzle-orm';
import {z} from 'zod';
import type {ServerContext} from '../../context';
import {NOW, passwordResets, sessions, users} from '../../database/schema';
import type {JobDefinition} from '../../jobs/job';
import {generateToken, hashToken} from '../../tokens';
import {deleteExpiredInviteSends} from '../invites/inviteCaps';
import {deleteSessions, disconnectSessions} from './sessions';

const SSO_INSTRUCTIONS =
  'Your Porchnote account has no password, because you created it with single sign-on. Open Porchnote and sign in that way.';

async function createResetInstructions(
  {config, database}: ServerContext,
  userId: string,
): Promise<string> {
  const resetToken = generateToken();
  await database.insert(passwordResets).values({
    tokenHash: hashToken(resetToken),
    userId,
    expiresAt: sql`now() + interval '1 hour'`,
  });
  const link = formatPublicLink(
    config.PUBLIC_URL,
    'reset-password',
    resetToken,
  );
  return `Choose a new Porchnote password here: ${link}\n\nThe link works once, for the next hour.`;
}

export const sendPasswordResetJob: JobDefinition = {
  name: 'send_password_reset',
  async run(context, payload) {
    const {email} = z.object({email: z.string()}).parse(payload);
    const [user] = await context.database
      .select({id: users.id, authProvider: users.authProvider})
      .from(users)
      .where(eq(users.email, email));
    if (!user) {
      return;
    }
    const instructions =
      user.authProvider === 'password'
        ? await createResetInstructions(context, user.id)
        : SSO_INSTRUCTIONS;
    await context.integrations.emailSender?.sendEmail({
      to: email,
      subject: 'Reset your Porchnote password',
      text: `${instructions}\n\nIf you did not ask for this, you can ignore this message.`,
    });
  },
};

export const deleteExpiredRowsJob: JobDefinition = {
  name: 'delete_expired_rows',
  schedule: '41 * * * *',
  async run({database, sockets}) {
    disconnectSessions(
      sockets,
      await deleteSessions(database, lt(sessions.expiresAt, NOW)),
    );
    await database
      .delete(passwordResets)
      .where(lt(passwordResets.expiresAt, NOW));
    await deleteExpiredInviteSends(database);
  },
};
