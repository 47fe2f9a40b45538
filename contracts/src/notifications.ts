import {z} from 'zod';
import {noContentResponse, type Endpoint} from './endpoint';
import {
  countSchema,
  idSchema,
  nextCursorSchema,
  pageQuerySchema,
  timestampSchema,
} from './fields';

export const pushMessageSchema = z.object({
  id: idSchema,
  type: z.enum(['board_update', 'listing_alert', 'invite_joined']),
  /** What a tap opens; `refId` is its id. */
  refType: z.enum(['collaboration', 'listing', 'saved_search']),
  refId: z.string(),
  title: z.string(),
  body: z.string(),
  /** Grows with each update that alerts. An update with an unchanged count is silent, and 0 has never alerted. */
  alertCount: countSchema,
});
export type PushMessage = z.infer<typeof pushMessageSchema>;

const notificationSchema = pushMessageSchema.extend({
  userId: idSchema,
  /** True when the board is muted or the user turned this type off: it is listed, but not displayed by the system. */
  isMuted: z.boolean(),
  readAt: timestampSchema.nullable(),
  updatedAt: timestampSchema,
});
export type UserNotification = z.infer<typeof notificationSchema>;

export const notificationEndpoints = {
  listNotifications: {
    method: 'GET',
    url: '/notifications',
    access: 'user',
    schema: {
      summary: 'List notifications, latest update first',
      querystring: pageQuerySchema.extend({
        state: z.enum(['all', 'unread']).default('all'),
      }),
      response: {
        200: z.object({
          notifications: z.array(notificationSchema),
          nextCursor: nextCursorSchema,
        }),
      },
    },
  },
  markNotificationRead: {
    method: 'PUT',
    url: '/notifications/:notificationId/read',
    access: 'user',
    schema: {
      summary:
        "Mark a notification as read; a board_update follows the board's read cursor instead",
      params: z.object({notificationId: idSchema}),
      response: noContentResponse,
    },
  },
} as const satisfies Record<string, Endpoint>;
