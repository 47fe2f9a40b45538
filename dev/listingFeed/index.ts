import {fileURLToPath} from 'node:url';
import fastifyStatic from '@fastify/static';
import Fastify, {type FastifyInstance} from 'fastify';
import {z} from 'zod';
import {
  formatListingKey,
  generateRecord,
  parseListingIndex,
  type ResoRecord,
} from './generateRecord';
import {pictureSchema, renderPicture} from './pictures/renderPicture';

const PAGE_SIZE = 500;
const FIRST_MODIFIED_AT_MS = Date.parse('2025-01-01T00:00:00Z');
const MODIFICATION_INTERVAL_MS = 60_000;

const pageQuerySchema = z.object({
  $filter: z.string().default(''),
  $skiptoken: z.coerce.number().int().min(0).catch(0),
});

interface ListingFeedOptions {
  /** 0, the default, selects a free port. */
  port?: number;
  listingCount?: number;
  seed?: number;
}

export interface DevListingFeed {
  /** The value for LISTING_FEED_URL. The value for LISTING_RATING_FIELD is "Rating". */
  url: string;
  /** Adds an active listing with the RESO fields in `overrides`, and returns its ListingKey. */
  publishListing(overrides?: ResoRecord): string;
  updateListing(listingKey: string, changes: ResoRecord): void;
  stop(): Promise<void>;
}

async function registerMediaRoutes(server: FastifyInstance): Promise<void> {
  await server.register(fastifyStatic, {
    root: fileURLToPath(new URL('static', import.meta.url)),
  });
  server.get('/photos/:scene/:variant.jpg', async (request, reply) => {
    const picture = pictureSchema.safeParse(request.params);
    if (!picture.success) {
      return reply.callNotFound();
    }
    return reply
      .type('image/jpeg')
      .header('Cache-Control', 'max-age=86400')
      .send(await renderPicture(picture.data));
  });
}

/** Starts a RESO Web API server. It generates each record on request, and keeps only the changes in memory. */
export async function startListingFeed({
  port = 0,
  listingCount = 2000,
  seed = 1,
}: ListingFeedOptions = {}): Promise<DevListingFeed> {
  const server = Fastify({forceCloseConnections: true});
  const changesByIndex = new Map<number, ResoRecord>();
  let recordCount = listingCount;

  function getChangedFields(index: number): ResoRecord {
    const ModificationTimestamp = new Date(
      FIRST_MODIFIED_AT_MS + index * MODIFICATION_INTERVAL_MS,
    ).toISOString();
    return changesByIndex.get(index) ?? {ModificationTimestamp};
  }

  function updateListing(listingKey: string, changes: ResoRecord): void {
    const index = parseListingIndex(listingKey);
    if (!(index >= 0 && index < recordCount)) {
      throw new Error(`No record has ListingKey ${listingKey}`);
    }
    changesByIndex.set(index, {
      ...changesByIndex.get(index),
      ModificationTimestamp: new Date().toISOString(),
      ...changes,
    });
  }

  server.get('/Property', request => {
    const {$filter, $skiptoken} = pageQuerySchema.parse(request.query);
    const modifiedSince =
      /ModificationTimestamp ge (\S+)/.exec($filter)?.[1] ?? '';
    const value: ResoRecord[] = [];
    let index = $skiptoken;
    for (; index < recordCount && value.length < PAGE_SIZE; index++) {
      const changedFields = getChangedFields(index);
      if (String(changedFields.ModificationTimestamp) >= modifiedSince) {
        value.push({
          ...generateRecord(seed, index, server.listeningOrigin),
          ...changedFields,
        });
      }
    }
    const nextLink = `${server.listeningOrigin}/Property?$filter=${encodeURIComponent($filter)}&$skiptoken=${index}`;
    return {
      value,
      '@odata.nextLink': index < recordCount ? nextLink : undefined,
    };
  });
  await registerMediaRoutes(server);
  await server.listen({host: '127.0.0.1', port});

  return {
    url: `${server.listeningOrigin}/Property`,
    publishListing(overrides) {
      // The suffix keeps the key new to a database that outlives this process.
      const listingKey = `${formatListingKey(recordCount++)}-${Date.now()}`;
      updateListing(listingKey, {
        ListingKey: listingKey,
        StandardStatus: 'Active',
        InternetAddressDisplayYN: true,
        ...overrides,
      });
      return listingKey;
    },
    updateListing,
    stop: () => server.close(),
  };
}
