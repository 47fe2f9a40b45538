import {endpoints} from '@porchnote/contracts';
import {expect, test} from 'vitest';
import {createClient, createListing} from '../../support/fixtures';
import {startTestServer} from '../../support/testServer';

const server = await startTestServer();
const client = await createClient(server);

const HOUSE_BBOX = [-122.4, 47.5, -122.2, 47.7];
await Promise.all([
  ...Array.from({length: 400}, (_, index) =>
    createListing(server, {
      lat: 47.505 + Math.floor(index / 20) / 100,
      lng: -122.395 + (index % 20) / 100,
    }),
  ),
  createListing(server, {lat: null, lng: null}),
  createListing(server, {isAvailable: false}),
  createListing(server, {id: 'townhouse-1', type: 'townhouse', lat: 47.6001}),
  createListing(server, {id: 'townhouse-2', type: 'townhouse', lat: 47.6002}),
  createListing(server, {
    id: 'condo-1',
    type: 'condo',
    lat: 47.612345,
    price: 300_000,
  }),
  createListing(server, {
    id: 'condo-2',
    type: 'condo',
    lat: 47.612345,
    price: 400_000,
  }),
]);

async function listPins(querystring) {
  return (await client.callEndpoint(endpoints.listMapPins, {querystring})).pins;
}

test.each([
  [undefined, 400],
  [[-180, -90, 180, 90], 400],
  [[170, 40, -120, 50], 400],
  [HOUSE_BBOX, 400],
  [[-122.4, 47.5, -122.3, 47.6], 100],
  [[0, 0, 0, 0], 0],
])(
  'at most 60 pins in bbox %j count all %d matches',
  async (bbox, expectedCount) => {
    const pins = await listPins({bbox, types: ['house']});

    expect(pins.length).toBeLessThanOrEqual(60);
    expect(pins.reduce((total, pin) => total + pin.listingCount, 0)).toBe(
      expectedCount,
    );
  },
);

test('few matches get one pin each, however near they are', async () => {
  const pins = await listPins({types: ['townhouse']});

  expect(pins.map(pin => pin.listingId).sort()).toEqual([
    'townhouse-1',
    'townhouse-2',
  ]);
});

test('listings at one position share a pin with their lowest price', async () => {
  expect(await listPins({types: ['condo']})).toMatchObject([
    {listingCount: 2, listingId: null, price: 300_000},
  ]);
});

test("a search of a pin's bbox returns the listings at its position", async () => {
  const [{bbox}] = await listPins({types: ['condo']});

  const page = await client.callEndpoint(endpoints.searchListings, {
    querystring: {bbox},
  });

  expect(page.listings.map(listing => listing.id).sort()).toEqual([
    'condo-1',
    'condo-2',
  ]);
});
