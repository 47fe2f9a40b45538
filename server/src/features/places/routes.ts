import {endpoints} from '@porchnote/contracts';
import type {HttpServer, ServerContext} from '../../context';
import {searchPlaces} from './searchPlaces';

export function registerPlaceRoutes(
  api: HttpServer,
  {database}: ServerContext,
): void {
  api.route({
    ...endpoints.searchPlaces,
    handler: async ({query}) => ({
      places: await searchPlaces(database, query.query),
    }),
  });
}
