import {z} from 'zod';
import {boardItemSchema, collaborationParamsSchema} from './board';
import {noContentResponse, type Endpoint} from './endpoint';
import {
  countSchema,
  idSchema,
  nextCursorSchema,
  pageQuerySchema,
  timestampSchema,
} from './fields';

export const memberStateSchema = z.enum(['invited', 'member']);
export type MemberState = z.infer<typeof memberStateSchema>;

export const inviteChannelSchema = z.enum(['email', 'sms']);
export type InviteChannel = z.infer<typeof inviteChannelSchema>;

/** A collaboration as the requesting member sees it. */
export const collaborationSchema = z.object({
  id: idSchema,
  agentId: idSchema,
  contactId: idSchema,
  clientUserId: idSchema.nullable(),
  memberState: memberStateSchema,
  inviteChannel: inviteChannelSchema,
  /** The result of the latest send; `not_configured` means that the server has no sender for the channel. */
  inviteDeliveryState: z.enum(['sent', 'failed', 'not_configured']),
  /** Null once the client has joined. */
  inviteUrl: z.string().nullable(),
  invitedAt: timestampSchema,
  joinedAt: timestampSchema.nullable(),
  lastActivityAt: timestampSchema,
  boardRevision: countSchema,
  unreadCount: countSchema,
  lastReadSequenceNumber: countSchema,
  isMuted: z.boolean(),
  /** The newest undeleted item. */
  lastItem: boardItemSchema.nullable(),
  otherMember: z.object({
    name: z.string(),
    phone: z.string().nullable(),
    lastReadSequenceNumber: countSchema,
    isAccountDeleted: z.boolean(),
  }),
});
export type Collaboration = z.infer<typeof collaborationSchema>;

export const collaborationEndpoints = {
  listCollaborations: {
    method: 'GET',
    url: '/collaborations',
    access: 'user',
    schema: {
      summary: 'List open collaborations, latest activity first',
      querystring: pageQuerySchema,
      response: {
        200: z.object({
          collaborations: z.array(collaborationSchema),
          nextCursor: nextCursorSchema,
          /** The sum of `unreadCount` over every page. */
          totalUnreadCount: countSchema,
        }),
      },
    },
  },
  getCollaboration: {
    method: 'GET',
    url: '/collaborations/:collaborationId',
    access: 'user',
    schema: {
      summary: 'Get a collaboration',
      params: collaborationParamsSchema,
      response: {200: collaborationSchema},
    },
  },
  deleteCollaboration: {
    method: 'DELETE',
    url: '/collaborations/:collaborationId',
    access: 'agent',
    schema: {
      summary: 'Hide a collaboration from both members',
      params: collaborationParamsSchema,
      response: noContentResponse,
    },
  },
  setBoardMuted: {
    method: 'PUT',
    url: '/collaborations/:collaborationId/mute',
    access: 'user',
    schema: {
      summary: "Set the member's mute setting",
      params: collaborationParamsSchema,
      body: z.object({isMuted: z.boolean()}),
      response: noContentResponse,
    },
  },
} as const satisfies Record<string, Endpoint>;
