import {endpoints} from '@porchnote/contracts';
import {beforeEach, expect, test} from 'vitest';
import {listings} from '../../../server/src/database/schema';
import {createClient, createListing} from '../../support/fixtures';
import {startTestServer} from '../../support/testServer';

const server = await startTestServer();
const client = await createClient(server);

beforeEach(async () => {
  await server.database.delete(listings);
});

async function searchListings(querystring) {
  const page = await client.callEndpoint(endpoints.searchListings, {
    querystring,
  });
  return {
    ids: page.listings.map(listing => listing.id),
    nextCursor: page.nextCursor,
  };
}

test.each([
  [
    {statuses: ['active', 'coming_soon']},
    {status: 'coming_soon'},
    {status: 'sold'},
  ],
  [{types: ['condo']}, {type: 'condo'}, {type: 'house'}],
  [{minPrice: 400_000}, {price: 400_000}, {price: 399_999}],
  [{maxPrice: 400_000}, {price: 400_000}, {price: 400_001}],
  [{minBeds: 3}, {beds: 3}, {beds: 2}],
  [{minBaths: 2.5}, {baths: 2.5}, {baths: null}],
  [{bbox: [-123, 47, -122, 48]}, {lng: -122}, {lng: -121.9}],
  [{bbox: [-123, 47, -122, 48]}, {lat: 47}, {lat: 48.1}],
  [{bbox: [170, 47, -170, 48]}, {lng: -176}, {lng: -122}],
  [{}, {lat: null, lng: null}, {isAvailable: false}],
])(
  'filters %j match %j and not %j',
  async (filters, matchingFields, otherFields) => {
    const listing = await createListing(server, matchingFields);
    await createListing(server, otherFields);

    expect((await searchListings(filters)).ids).toEqual([listing.id]);
  },
);

test('a minimum of 0 matches a listing without room counts', async () => {
  const listing = await createListing(server, {beds: null, baths: null});

  expect((await searchListings({minBeds: 0, minBaths: 0})).ids).toEqual([
    listing.id,
  ]);
});

test('results are sorted newest first', async () => {
  await createListing(server, {id: 'a', updatedAt: '2025-02-01T00:00:00.000Z'});
  await createListing(server, {id: 'b', updatedAt: '2025-01-01T00:00:00.000Z'});

  expect((await searchListings({})).ids).toEqual(['a', 'b']);
});

test('pages are sorted across the degrees of longitude that bbox touches', async () => {
  const updatedAt = '2025-01-01T00:00:00.000Z';
  const longitudes = {a: -122.1, b: -121.9, c: -121.8, d: -122.2};
  for (const [id, lng] of Object.entries(longitudes)) {
    await createListing(server, {id, lng, updatedAt});
  }
  const querystring = {bbox: [-122.5, 47, -121.5, 48], limit: 2};

  const firstPage = await searchListings(querystring);
  const secondPage = await searchListings({
    ...querystring,
    cursor: firstPage.nextCursor,
  });

  expect(firstPage.ids).toEqual(['d', 'c']);
  expect(secondPage).toEqual({ids: ['b', 'a'], nextCursor: null});
});

test('paging through equal timestamps is not shifted by a new listing', async () => {
  for (const id of 'abc') {
    await createListing(server, {id, updatedAt: '2025-01-01T00:00:00.000Z'});
  }
  const firstPage = await searchListings({limit: 2});
  await createListing(server);

  const secondPage = await searchListings({
    limit: 2,
    cursor: firstPage.nextCursor,
  });

  expect([firstPage.ids, secondPage]).toEqual([
    ['c', 'b'],
    {ids: ['a'], nextCursor: null},
  ]);
});

test.each([
  {bbox: '1,2,3'},
  {minPrice: 'cheap'},
  {statuses: 'haunted'},
  {limit: 101},
  {cursor: 'abc'},
])('the query %j answers 400', async querystring => {
  const response = await client.sendRequest(endpoints.searchListings, {
    querystring,
  });

  expect(response.status).toBe(400);
});

test('a listing is read by an id that needs URL encoding', async () => {
  await createListing(server, {id: 'NW/12 #3', price: 625_000});

  const listing = await client.callEndpoint(endpoints.getListing, {
    params: {listingId: 'NW/12 #3'},
  });

  expect(listing.price).toBe(625_000);
});

test('a withdrawn listing answers 404', async () => {
  const {id} = await createListing(server, {isAvailable: false});

  const response = await client.sendRequest(endpoints.getListing, {
    params: {listingId: id},
  });

  expect(response.status).toBe(404);
});

test('a batch leaves out withdrawn and unknown listings', async () => {
  await createListing(server, {id: 'available'});
  await createListing(server, {id: 'withdrawn', isAvailable: false});

  const batch = await client.callEndpoint(endpoints.getListingBatch, {
    querystring: {ids: ['available', 'withdrawn', 'unknown']},
  });

  expect(batch.listings).toMatchObject([{id: 'available'}]);
});
