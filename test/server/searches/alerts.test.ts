import {randomUUID} from 'node:crypto';
import {endpoints} from '@porchnote/contracts';
import {beforeEach, describe, expect, test} from 'vitest';
import {createBoard} from '../../support/fixtures';
import {startServerWithResoStub} from '../../support/resoStub';

const {server, stub, syncRecords} = await startServerWithResoStub();

let board;
beforeEach(async () => {
  board = await createBoard(server);
  for (const member of [board.agent, board.client]) {
    await member.callEndpoint(endpoints.setPushToken, {
      body: {pushToken: member.id},
    });
  }
});

function createSearch(fields = {}, owner = board.client) {
  return owner.callEndpoint(endpoints.createSavedSearch, {
    body: {name: 'Homes', filters: {}, alertsOn: true, ...fields},
  });
}

function updateSearch({id}, body, owner = board.client) {
  return owner.callEndpoint(endpoints.updateSavedSearch, {
    params: {savedSearchId: id},
    body,
  });
}

function shareSearch({id}, author = board.client) {
  return author.callEndpoint(endpoints.createBoardItem, {
    params: board.params,
    body: {id: randomUUID(), kind: 'search', savedSearchId: id},
  });
}

async function failSyncOnSecondPage(...recordFields) {
  stub.pageHandlers[2] = response => response.writeHead(500).end();
  await expect(syncRecords(...recordFields)).rejects.toThrow('status 500');
  stub.pageHandlers = {};
}

function getAlertPushes() {
  return server.senders.push.messages.filter(
    push => push.type === 'listing_alert',
  );
}

test('the first import alerts nobody, also when it is interrupted', async () => {
  const records = [...'abc'].map(ListingKey => ({ListingKey}));
  await createSearch();

  await failSyncOnSecondPage(...records);
  await syncRecords(...records);
  await syncRecords(...records);

  expect(getAlertPushes()).toEqual([]);
});

describe('after the first import', () => {
  beforeEach(() => syncRecords({ListingKey: 'old'}));

  test('acceptance check 12: a new matching listing sends one push that opens it', async () => {
    await createSearch();

    await syncRecords({ListingKey: 'new', SubdivisionName: 'Ballard'});

    expect(getAlertPushes()).toMatchObject([
      {
        pushToken: board.client.id,
        refType: 'listing',
        refId: 'new',
        title: 'Homes',
        body: 'For sale: $500,000 · 3 bd · Ballard',
      },
    ]);
  });

  test('a listing alerts only if it passes every filter', async () => {
    const filters = {
      statuses: ['active'],
      types: ['house'],
      minPrice: 10,
      maxPrice: 600_000,
      minBeds: 3,
      minBaths: 2,
      bbox: [-123, 47, -122, 48],
    };
    const mismatches = [
      {StandardStatus: 'Pending'},
      {PropertySubType: 'Condominium'},
      {ListPrice: 9},
      {ListPrice: 600_001},
      {BedroomsTotal: 2},
      {BathroomsFull: 1},
      {Latitude: 46},
    ];
    await createSearch({filters});

    await syncRecords(
      ...[...mismatches, {ListingKey: 'match'}].map(fields => ({
        BathroomsFull: 2,
        ...fields,
      })),
    );

    expect(getAlertPushes()).toMatchObject([{refId: 'match'}]);
  });

  test('forty matches make one push that opens the search', async () => {
    const search = await createSearch();

    await syncRecords(...Array(40).fill({}));

    expect(getAlertPushes()).toMatchObject([
      {
        refType: 'saved_search',
        refId: search.id,
        body: '40 new or updated homes',
      },
    ]);
  });

  test('a late listing with an old timestamp alerts once over repeated runs', async () => {
    const record = {
      ListingKey: 'late',
      ModificationTimestamp: '2025-06-01T11:00:00.000Z',
    };
    await createSearch();

    await syncRecords(record);
    await syncRecords(record);

    expect(getAlertPushes()).toMatchObject([{refId: 'late'}]);
  });

  test.each([{ListPrice: 480_000}, {StandardStatus: 'Pending'}])(
    'the change %j alerts',
    async changes => {
      await createSearch();

      await syncRecords({ListingKey: 'old', ...changes});

      expect(getAlertPushes()).toMatchObject([{refId: 'old'}]);
    },
  );

  test('a listing that returns to the market alerts', async () => {
    await createSearch();

    await syncRecords({ListingKey: 'old', StandardStatus: 'Hold'});
    await syncRecords({ListingKey: 'old'});

    expect(getAlertPushes()).toMatchObject([{refId: 'old'}]);
  });

  test('a photo-only change alerts nobody', async () => {
    await createSearch();

    await syncRecords({
      ListingKey: 'old',
      ModificationTimestamp: new Date().toISOString(),
      Media: [{MediaURL: 'https://media.example/1.jpg'}],
    });

    expect(getAlertPushes()).toEqual([]);
  });

  test('the pages that a failed sync stored alert', async () => {
    await createSearch();

    await failSyncOnSecondPage({}, {}, {});

    expect(getAlertPushes()).toMatchObject([{body: '2 new or updated homes'}]);
  });

  test("a board's search alerts the client and not its owner", async () => {
    const search = await createSearch({}, board.agent);
    await shareSearch(search, board.agent);
    await updateSearch(search, {alertsOn: false}, board.agent);

    await syncRecords({});

    expect(getAlertPushes()).toMatchObject([{pushToken: board.client.id}]);
  });

  test('a private search and its board copy make one push', async () => {
    const item = await shareSearch(await createSearch());

    await syncRecords({}, {});

    expect(getAlertPushes()).toMatchObject([{refId: item.savedSearchId}]);
  });

  test("a deleted board's search alerts nobody", async () => {
    const search = await createSearch();
    await shareSearch(search);
    await updateSearch(search, {alertsOn: false});
    await board.agent.callEndpoint(endpoints.deleteCollaboration, {
      params: board.params,
    });

    await syncRecords({});

    expect(getAlertPushes()).toEqual([]);
  });

  test('a disliked listing does not alert', async () => {
    await createSearch();
    await board.client.callEndpoint(endpoints.setReaction, {
      params: {listingId: 'old'},
      body: {value: 'dislike', source: 'feed'},
    });

    await syncRecords({ListingKey: 'old', ListPrice: 480_000});

    expect(getAlertPushes()).toEqual([]);
  });

  test('turning alerts on does not alert for earlier listings', async () => {
    const search = await createSearch({alertsOn: false});
    await syncRecords({});

    await updateSearch(search, {alertsOn: true});
    await syncRecords();

    expect(getAlertPushes()).toEqual([]);
  });
});
