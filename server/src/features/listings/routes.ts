import {endpoints} from '@porchnote/contracts';
import type {HttpServer, ServerContext} from '../../context';
import {getRequestPlatform} from '../../plugins/authentication';
import {recordActivity} from '../activity/recordActivity';
import {getClientFeed} from './clientFeed';
import {findListings, getListing, searchListings} from './listingQueries';
import {listMapPins} from './mapPins';
import {findTargetBoardId} from './targetBoard';

export function registerListingRoutes(
  api: HttpServer,
  {database}: ServerContext,
): void {
  api.route({
    ...endpoints.searchListings,
    handler: ({query}) => searchListings(database, query),
  });

  api.route({
    ...endpoints.listMapPins,
    handler: async ({query}) => ({pins: await listMapPins(database, query)}),
  });

  api.route({
    ...endpoints.getListingBatch,
    handler: async ({query}) => ({
      listings: await findListings(database, query.ids),
    }),
  });

  api.route({
    ...endpoints.getListing,
    handler: ({params}) => getListing(database, params.listingId),
  });

  api.route({
    ...endpoints.getFeed,
    handler: ({session, query}) =>
      getClientFeed(database, session.userId, query),
  });

  api.route({
    ...endpoints.recordListingActivity,
    async handler(request, reply) {
      const {userId} = request.session;
      const {type, collaborationId} = request.body;
      const listing = await getListing(database, request.params.listingId);
      await recordActivity(database, {
        userId,
        type,
        platform: getRequestPlatform(request),
        listingId: listing.id,
        collaborationId:
          type === 'share'
            ? await findTargetBoardId(database, userId, collaborationId)
            : collaborationId,
      });
      return reply.status(204).send(null);
    },
  });
}
