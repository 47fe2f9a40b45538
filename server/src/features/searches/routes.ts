import {endpoints} from '@porchnote/contracts';
import type {HttpServer, ServerContext} from '../../context';
import {requireMembership} from '../collaborations/membership';
import {
  createSavedSearch,
  deleteSavedSearch,
  getSavedSearch,
  listBoardSearches,
  listUserSearches,
  updateSavedSearch,
} from './queries';

export function registerSavedSearchRoutes(
  api: HttpServer,
  {database}: ServerContext,
): void {
  api.route({
    ...endpoints.createSavedSearch,
    async handler({session, body}, reply) {
      return reply
        .status(201)
        .send(await createSavedSearch(database, session.userId, body));
    },
  });

  api.route({
    ...endpoints.listSavedSearches,
    async handler({session, query: {collaborationId}}) {
      if (!collaborationId) {
        return {savedSearches: await listUserSearches(database, session)};
      }
      await requireMembership(database, session.userId, collaborationId);
      return {
        savedSearches: await listBoardSearches(database, collaborationId),
      };
    },
  });

  api.route({
    ...endpoints.getSavedSearch,
    handler: ({session, params}) =>
      getSavedSearch(database, session.userId, params.savedSearchId),
  });

  api.route({
    ...endpoints.updateSavedSearch,
    handler: ({session, params, body}) =>
      updateSavedSearch(database, session.userId, params.savedSearchId, body),
  });

  api.route({
    ...endpoints.deleteSavedSearch,
    async handler({session, params}, reply) {
      await deleteSavedSearch(database, session.userId, params.savedSearchId);
      return reply.status(204).send(null);
    },
  });
}
