import {sql} from 'drizzle-orm';
import {expect, test, vi} from 'vitest';
import {listings, listingSyncState} from '../../../server/src/database/schema';
import {runListingJob} from '../../../server/src/features/listings/listingJob';
import {
  createResoRecord,
  startServerWithResoStub,
} from '../../support/resoStub';

const {server, stub, syncRecords} = await startServerWithResoStub();

const PAGE_FAULTS = {
  'a connection reset': response => response.destroy(),
  'status 500': response => response.writeHead(500).end(),
  'a long rate limit': response =>
    response.writeHead(429, {'Retry-After': '3600'}).end(),
  'truncated JSON': response => response.end('{"value": [{'),
};

async function runFullPass(...recordFields) {
  await server.database
    .update(listingSyncState)
    .set({lastFullPassAt: '2020-01-01T00:00:00.000Z'});
  await syncRecords(...recordFields);
}

function selectAvailableListings() {
  return server.database
    .select()
    .from(listings)
    .where(sql`is_available`)
    .orderBy(listings.id);
}

async function selectAvailableIds() {
  return (await selectAvailableListings()).map(listing => listing.id);
}

test.each(Object.keys(PAGE_FAULTS))(
  'after %s on page 3, the next run completes the sync',
  async faultName => {
    await syncRecords({ListingKey: 'a'});
    // The newest records come first, so a position that advanced with each page would skip the last two.
    const records = [...'bcdefg'].map((ListingKey, index) => ({
      ListingKey,
      ModificationTimestamp: `2025-07-${20 - index}T00:00:00.000Z`,
    }));
    stub.pageHandlers[3] = PAGE_FAULTS[faultName];
    await expect(syncRecords(...records)).rejects.toThrow('LISTING_FEED_URL');
    expect(await selectAvailableIds()).toEqual([...'abcde']);
    stub.pageHandlers = {};

    await syncRecords(...records);

    expect(await selectAvailableIds()).toEqual([...'abcdefg']);
  },
);

test('a later run requests the changes since two hours before the newest record', async () => {
  await syncRecords({ModificationTimestamp: '2025-06-01T12:00:00.000Z'});

  await syncRecords();

  expect(stub.requests.at(-1).query.$filter).toBe(
    'ModificationTimestamp ge 2025-06-01T10:00:00.000Z',
  );
});

test('equal timestamps across page and run boundaries lose no record', async () => {
  await syncRecords({ListingKey: 'a'});

  await syncRecords(...[...'abcde'].map(ListingKey => ({ListingKey})));

  expect(await selectAvailableIds()).toEqual([...'abcde']);
});

test('a timestamp in the future does not hide later changes', async () => {
  await syncRecords({
    ListingKey: 'a',
    ModificationTimestamp: '2999-01-01T00:00:00.000Z',
  });

  await syncRecords({
    ListingKey: 'b',
    ModificationTimestamp: new Date().toISOString(),
  });

  expect(await selectAvailableIds()).toEqual(['a', 'b']);
});

test('the full pass stores a late record that is older than the overlap', async () => {
  await syncRecords({ListingKey: 'a'});

  await runFullPass(
    {ListingKey: 'a'},
    {ListingKey: 'b', ModificationTimestamp: '2019-01-01T00:00:00.000Z'},
  );

  expect(await selectAvailableIds()).toEqual(['a', 'b']);
});

test('a listing that two consecutive full passes omit is withdrawn', async () => {
  await syncRecords({ListingKey: 'a'}, {ListingKey: 'b'});

  await runFullPass({ListingKey: 'a'});
  await runFullPass({ListingKey: 'a'});

  expect(await selectAvailableIds()).toEqual(['a']);
});

test('omissions that are not consecutive withdraw nothing', async () => {
  await syncRecords({ListingKey: 'a'});

  await runFullPass();
  await runFullPass({ListingKey: 'a'});
  await runFullPass();

  expect(await selectAvailableIds()).toEqual(['a']);
});

test('a withdrawal takes effect although the record has no price', async () => {
  await syncRecords({ListingKey: 'a'});

  await syncRecords({
    ListingKey: 'a',
    StandardStatus: 'Withdrawn',
    ListPrice: null,
  });

  expect(await selectAvailableIds()).toEqual([]);
});

test('an invalid record is logged and skipped', async () => {
  const logger = {warn: vi.fn()};
  stub.records = [
    createResoRecord({ListingKey: 'a', ListPrice: 'call'}),
    createResoRecord({ListingKey: 'b'}),
    null,
  ];

  await runListingJob({...server.context, logger});

  expect(await selectAvailableIds()).toEqual(['b']);
  expect(logger.warn.mock.calls.map(([fields]) => fields.listingId)).toEqual([
    'a',
    null,
  ]);
});

test('text that PostgreSQL cannot store does not stop the sync', async () => {
  await syncRecords({
    PublicRemarks: 'Sun\0ny\ud800',
    UnparsedAddress: '1 Elm\0St',
  });

  expect(await selectAvailableListings()).toMatchObject([
    {description: 'Sunny'},
  ]);
});

test('of duplicates within a page, the later modification is stored', async () => {
  await syncRecords(
    {
      ListingKey: 'a',
      ListPrice: 2,
      ModificationTimestamp: '2025-06-02T00:00:00.000Z',
    },
    {
      ListingKey: 'a',
      ListPrice: 1,
      ModificationTimestamp: '2025-06-01T00:00:00.000Z',
    },
  );

  expect(await selectAvailableListings()).toMatchObject([{price: 2}]);
});

test('a second run waits in the database until the first has ended', async () => {
  const pendingResponses = [];
  stub.pageHandlers[1] = response => pendingResponses.push(response);
  const waitingLocks = sql`select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'`;

  const runs = Promise.all([syncRecords(), syncRecords()]);

  await expect
    .poll(async () => (await server.database.execute(waitingLocks)).rowCount)
    .toBe(1);
  await expect.poll(() => stub.requests.length).toBe(1);
  stub.pageHandlers = {};
  pendingResponses[0].end('{"value": []}');
  await runs;
  expect(stub.requests).toHaveLength(2);
});

test('the abort signal ends a run that waits for the source', async () => {
  const abortController = new AbortController();
  stub.pageHandlers[1] = () => abortController.abort();

  await expect(
    runListingJob(server.context, {signal: abortController.signal}),
  ).rejects.toThrow('AbortError');
});
