import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {sql} from 'drizzle-orm';
import {afterAll, beforeEach} from 'vitest';
import {runListingJob} from '../../server/src/features/listings/listingJob';
import {startTestServer} from './testServer';

export function createResoRecord(fields = {}) {
  return {
    ListingKey: randomUUID(),
    ModificationTimestamp: '2025-06-01T12:00:00.000Z',
    StandardStatus: 'Active',
    PropertyType: 'Residential',
    ListPrice: 500_000,
    UnparsedAddress: '12 Alder St',
    City: 'Seattle',
    StateOrProvince: 'WA',
    PostalCode: '98103',
    Latitude: 47.661234,
    Longitude: -122.341234,
    BedroomsTotal: 3,
    ...fields,
  };
}

function createInitialState() {
  // `pageHandlers` maps a page number, from 1, to a function that sends that page's response.
  return {records: [], pageSize: 2, requests: [], pageHandlers: {}};
}

function sendPage(stub, url, response) {
  const pageNumber = Number(url.searchParams.get('page') ?? 1);
  if (stub.pageHandlers[pageNumber]) {
    return stub.pageHandlers[pageNumber](response);
  }
  const modifiedSince = / ge (\S+)/.exec(url.searchParams.get('$filter'))?.[1];
  const records = stub.records.filter(
    record => !modifiedSince || record.ModificationTimestamp >= modifiedSince,
  );
  const endIndex = pageNumber * stub.pageSize;
  const nextUrl = new URL(url);
  nextUrl.searchParams.set('page', String(pageNumber + 1));
  response.end(
    JSON.stringify({
      value: records.slice(endIndex - stub.pageSize, endIndex),
      '@odata.nextLink': endIndex < records.length ? nextUrl : undefined,
    }),
  );
}

/** Starts a RESO server whose records and faults a test sets. Its state is reset before each test. */
export async function startResoStub() {
  const httpServer = createServer().listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const stub = {
    url: `http://127.0.0.1:${httpServer.address().port}/Property`,
    ...createInitialState(),
  };
  httpServer.on('request', (request, response) => {
    const url = new URL(request.url, stub.url);
    stub.requests.push({
      query: Object.fromEntries(url.searchParams),
      headers: request.headers,
    });
    sendPage(stub, url, response);
  });

  beforeEach(() => {
    Object.assign(stub, createInitialState());
  });
  afterAll(() => httpServer.close().closeAllConnections());
  return stub;
}

/** Starts a test server whose listing feed is a stub. Each test begins before the first import. */
export async function startServerWithResoStub() {
  const stub = await startResoStub();
  const server = await startTestServer({
    variables: {LISTING_FEED_URL: stub.url},
  });
  beforeEach(async () => {
    await server.database.execute(sql`
      delete from reactions; delete from listings; delete from listing_areas;
      delete from listing_sync_state; delete from saved_searches`);
  });
  /** Replaces the stub's records and runs the listing job. */
  function syncRecords(...recordFields) {
    stub.records = recordFields.map(createResoRecord);
    return runListingJob(server.context);
  }
  return {server, stub, syncRecords};
}
