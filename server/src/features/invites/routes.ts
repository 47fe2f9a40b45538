import {endpoints} from '@porchnote/contracts';
import type {HttpServer, ServerContext} from '../../context';
import {isExemptFromLimits} from '../../plugins/rateLimit';
import {getCollaboration} from '../collaborations/queries';
import {acceptInvite, publishJoin} from './acceptInvite';
import {findInvite, throwInviteExpired} from './pendingInvites';
import {sendInvite} from './sendInvite';

const INVITE_RATE_LIMIT = {max: 120, timeWindow: '5 minutes'};

export function registerInviteRoutes(
  api: HttpServer,
  context: ServerContext,
): void {
  const {config, database} = context;

  api.route({
    ...endpoints.inviteContact,
    config: {rateLimit: INVITE_RATE_LIMIT},
    async handler({session, params, body, ip}) {
      const collaborationId = await sendInvite(context, {
        agentId: session.userId,
        agentName: session.userName,
        contactId: params.contactId,
        channel: body.channel,
        isExemptFromCaps: isExemptFromLimits(config, ip),
      });
      return getCollaboration(context, session.userId, collaborationId);
    },
  });

  api.route({
    ...endpoints.getInvite,
    config: {rateLimit: INVITE_RATE_LIMIT},
    handler: async ({params}) =>
      (await findInvite(database, params.inviteToken)) ?? throwInviteExpired(),
  });

  api.route({
    ...endpoints.joinInvite,
    config: {rateLimit: INVITE_RATE_LIMIT},
    async handler({session, params}) {
      const client = {id: session.userId, name: session.userName};
      const join = await database.transaction(transaction =>
        acceptInvite(transaction, params.inviteToken, client),
      );
      await publishJoin(context, join);
      return getCollaboration(context, client.id, join.collaboration.id);
    },
  });
}
