import {endpoints} from '@porchnote/contracts';
import {and, eq} from 'drizzle-orm';
import type {HttpServer, ServerContext} from '../../context';
import {notifications} from '../../database/schema';
import {requireRow} from '../../errors';
import {isVisibleTo, listNotifications, markNotificationsRead} from './queries';

export function registerNotificationRoutes(
  api: HttpServer,
  {database}: ServerContext,
): void {
  api.route({
    ...endpoints.listNotifications,
    async handler({session, query}) {
      const page = await listNotifications(database, session.userId, query);
      return {notifications: page.rows, nextCursor: page.nextCursor};
    },
  });

  api.route({
    ...endpoints.markNotificationRead,
    async handler({session, params: {notificationId}}, reply) {
      const hasRequestedId = eq(notifications.id, notificationId);
      const [row] = await database
        .select({type: notifications.type})
        .from(notifications)
        .where(and(hasRequestedId, isVisibleTo(session.userId)));
      const {type} = requireRow(row, `Notification ${notificationId}`);
      if (type !== 'board_update') {
        await markNotificationsRead(database, hasRequestedId);
      }
      return reply.status(204).send(null);
    },
  });
}
