import {endpoints} from '@porchnote/contracts';
import type {HttpServer, ServerContext} from '../../context';
import {getRequestPlatform} from '../../plugins/authentication';
import {publishBoardChange} from '../board/events';
import {listReactions} from './listReactions';
import {setReaction} from './setReaction';

export function registerReactionRoutes(
  api: HttpServer,
  context: ServerContext,
): void {
  const {database} = context;

  api.route({
    ...endpoints.setReaction,
    async handler(request) {
      const {session, body, params} = request;
      const changes = await database.transaction(transaction =>
        setReaction(transaction, {
          ...body,
          ...params,
          userId: session.userId,
          platform: getRequestPlatform(request),
        }),
      );
      for (const change of changes) {
        publishBoardChange(context, change);
      }
      return {listingId: params.listingId, value: body.value};
    },
  });

  api.route({
    ...endpoints.listReactions,
    handler: ({session, query}) =>
      listReactions(database, session.userId, query),
  });
}
