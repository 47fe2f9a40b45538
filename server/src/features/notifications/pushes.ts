import type {PushMessage} from '@porchnote/contracts';
import {sql} from 'drizzle-orm';
import type {ServerContext} from '../../context';
import {notifications} from '../../database/schema';
import type {PushRecipient} from '../../integrations/push';

export interface Push {
  message: PushMessage;
  recipients: PushRecipient[];
}

/** True if the user of the current `notifications` row muted its board or turned its type off. */
export const IS_NOTIFICATION_MUTED = sql<boolean>`(
  (
    select board_members.is_muted from board_members
    where board_members.collaboration_id = notifications.collaboration_id
      and board_members.user_id = notifications.user_id
  ) is true or not (
    select users.notification_settings -> case notifications.type
      when 'board_update' then 'boardUpdates'
      when 'listing_alert' then 'listingAlerts'
      when 'invite_joined' then 'inviteJoined'
    end
    from users where users.id = notifications.user_id
  )::boolean
)`;

/** The push for the current `notifications` row. A muted row has no recipients. */
export const PUSH_JSON = sql<Push>`json_build_object(
  'message', json_build_object(
    'id', notifications.id,
    'type', notifications.type,
    'refType', notifications.ref_type,
    'refId', notifications.ref_id,
    'title', notifications.title,
    'body', notifications.body,
    'alertCount', notifications.alert_count
  ),
  'recipients', array(
    select json_build_object('sessionId', sessions.id, 'pushToken', sessions.push_token)
    from sessions
    where sessions.user_id = notifications.user_id and sessions.push_token is not null
      and sessions.expires_at > now() and not ${IS_NOTIFICATION_MUTED}
  )
)`;

/** Starts the delivery and does not wait for it. A failure is only logged: the app also reads the stored row. */
export function dispatchPush(
  {pushSender, logger}: ServerContext,
  {message, recipients}: Push,
): void {
  for (const recipient of recipients) {
    pushSender.sendPush(recipient, message).catch(error => {
      logger.error({err: error, notificationId: message.id}, 'Push failed');
    });
  }
}

/** Pushes stored notifications, except muted ones. Call it after the commit. */
export async function sendPushes(
  context: ServerContext,
  storedNotifications: {id: string}[],
): Promise<void> {
  const ids = storedNotifications.map(({id}) => id);
  const rows = await context.database
    .select({push: PUSH_JSON})
    .from(notifications)
    .where(sql`${notifications.id} = any(${sql.param(ids)})`);
  for (const {push} of rows) {
    dispatchPush(context, push);
  }
}
