import {formatPublicLink} from '@porchnote/contracts';
import {and, eq, sql} from 'drizzle-orm';
import type {ServerContext} from '../../context';
import {boardMembers, NOW} from '../../database/schema';
import type {Email} from '../../integrations/email';
import type {JobDefinition} from '../../jobs/job';

type UnreadBoard = {
  collaborationId: string;
  userId: string;
  email: string;
  senderName: string;
  lastSequenceNumber: number;
};

const UNREAD_BOARDS_QUERY = sql`
  select
    collaborations.id as "collaborationId",
    recipient.id as "userId",
    recipient.email,
    notifications.title as "senderName",
    collaborations.last_sequence_number as "lastSequenceNumber"
  from notifications
  join board_members member using (collaboration_id, user_id)
  join collaborations on collaborations.id = member.collaboration_id
  join users recipient on recipient.id = member.user_id
  where notifications.type = 'board_update' and notifications.read_at is null
    and collaborations.deleted_at is null
    and not member.is_muted
    and recipient.email is not null
    and (recipient.notification_settings -> 'unreadEmails')::boolean
    and coalesce(member.last_email_attempt_at, '-infinity') <= now() - interval '1 hour'
    and (
      select item.created_at from board_items item
      where item.collaboration_id = member.collaboration_id
        and item.sequence_number > greatest(member.last_read_sequence_number, member.last_emailed_sequence_number)
        and item.author_id <> member.user_id and item.kind <> 'feedback' and item.deleted_at is null
      order by item.sequence_number limit 1
    ) <= now() - interval '5 minutes'
`;

function formatUnreadEmail(
  publicUrl: string,
  {collaborationId, email, senderName}: UnreadBoard,
): Email {
  return {
    to: email,
    subject: `${senderName} sent you a message on Porchnote`,
    text: [
      `You have an unread message from ${senderName}.`,
      `Read it: ${formatPublicLink(publicUrl, 'board', collaborationId)}`,
      'Replies to this email are not delivered. You can turn these emails off in Porchnote, under Profile.',
    ].join('\n\n'),
  };
}

async function sendUnreadEmails({
  config,
  database,
  integrations: {emailSender},
  logger,
}: ServerContext): Promise<void> {
  if (!emailSender) {
    return;
  }
  const {rows} = await database.execute<UnreadBoard>(UNREAD_BOARDS_QUERY);
  for (const board of rows) {
    const {collaborationId, userId, lastSequenceNumber} = board;
    const isRecipient = and(
      eq(boardMembers.collaborationId, collaborationId),
      eq(boardMembers.userId, userId),
    );
    // The attempt is stored first, so that neither a crash nor a refusal exceeds one email an hour.
    await database
      .update(boardMembers)
      .set({lastEmailAttemptAt: NOW})
      .where(isRecipient);
    try {
      await emailSender.sendEmail(formatUnreadEmail(config.PUBLIC_URL, board));
      await database
        .update(boardMembers)
        .set({lastEmailedSequenceNumber: lastSequenceNumber})
        .where(isRecipient);
    } catch (error) {
      logger.error(
        {err: error, collaborationId},
        'Unread-message email failed',
      );
    }
  }
}

export const unreadEmailJob = {
  name: 'send_unread_emails',
  schedule: '* * * * *',
  run: sendUnreadEmails,
} satisfies JobDefinition;
