import {z} from 'zod';
import {collaborationSchema, inviteChannelSchema} from './collaborations';
import {contactParamsSchema} from './contacts';
import type {Endpoint} from './endpoint';
import {tokenSchema} from './fields';

/** Counted from `invitedAt`, which each send renews. */
export const INVITE_VALIDITY_DAYS = 14;

const inviteParamsSchema = z.object({inviteToken: tokenSchema});

export const inviteEndpoints = {
  inviteContact: {
    method: 'POST',
    url: '/contacts/:contactId/invite',
    access: 'agent',
    schema: {
      summary: 'Create the collaboration if none is open, and send its invite',
      params: contactParamsSchema,
      body: z.object({channel: inviteChannelSchema}),
      response: {200: collaborationSchema},
    },
  },
  getInvite: {
    method: 'GET',
    url: '/invites/:inviteToken',
    access: 'public',
    schema: {
      summary: 'Look up an invite without using it',
      params: inviteParamsSchema,
      response: {200: z.object({agentName: z.string()})},
    },
  },
  joinInvite: {
    method: 'POST',
    url: '/invites/:inviteToken/join',
    access: 'client',
    schema: {
      summary: "Join an invite's collaboration",
      params: inviteParamsSchema,
      response: {200: collaborationSchema},
    },
  },
} as const satisfies Record<string, Endpoint>;
