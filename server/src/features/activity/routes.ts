import {endpoints, idSchema, timestampSchema} from '@porchnote/contracts';
import {and, desc, eq, getTableColumns, sql} from 'drizzle-orm';
import {z} from 'zod';
import type {HttpServer, ServerContext} from '../../context';
import {createPage, parseCursor} from '../../database/pagination';
import {activityEvents, listings} from '../../database/schema';
import {getContact} from '../contacts/queries';

const sortKeySchema = z.tuple([timestampSchema, idSchema]);

export function registerActivityRoutes(
  api: HttpServer,
  {database}: ServerContext,
): void {
  api.route({
    ...endpoints.listActivityEvents,
    async handler({session, params, query}) {
      await getContact(database, session.userId, params.contactId);
      const sortKey = parseCursor(query.cursor, sortKeySchema);
      const events = await database
        .select({
          ...getTableColumns(activityEvents),
          listingAddress: listings.address,
        })
        .from(activityEvents)
        .leftJoin(
          listings,
          and(
            eq(listings.id, activityEvents.listingId),
            eq(listings.isAvailable, true),
          ),
        )
        .where(
          and(
            eq(activityEvents.contactId, params.contactId),
            sortKey &&
              sql`(${activityEvents.at}, ${activityEvents.id}) < (${sortKey[0]}, ${sortKey[1]})`,
          ),
        )
        .orderBy(desc(activityEvents.at), desc(activityEvents.id))
        .limit(query.limit + 1);
      const page = createPage(events, query.limit, ({at, id}) => [at, id]);
      return {events: page.rows, nextCursor: page.nextCursor};
    },
  });
}
