import {endpoints} from '@porchnote/contracts';
import {expect, test} from 'vitest';
import {runListingJob} from '../../../server/src/features/listings/listingJob';
import {createClient} from '../../support/fixtures';
import {createResoRecord, startResoStub} from '../../support/resoStub';
import {startTestServer} from '../../support/testServer';

const stub = await startResoStub();
const server = await startTestServer({variables: {LISTING_FEED_URL: stub.url}});
const client = await createClient(server);

stub.records = [
  {
    ListingKey: 'condo',
    ListingId: 'NWM2201234',
    UnparsedAddress: '1540 NW 56th St #302',
    SubdivisionName: 'Ballard',
  },
  {
    ListingKey: 'withheld',
    UnparsedAddress: '77 Secret Ln',
    InternetAddressDisplayYN: false,
    Latitude: 47.701234,
  },
  {ListingKey: 'withdrawn', UnparsedAddress: '88 Gone Rd'},
  {ListingKey: 'no-position', UnparsedAddress: '99 New Way', Latitude: null},
  {City: 'Portland', StateOrProvince: 'ME', Latitude: 43.66, Longitude: -70.26},
].map(createResoRecord);
await runListingJob(server.context);
stub.records[2].StandardStatus = 'Withdrawn';
await runListingJob(server.context);

async function searchPlaces(query) {
  return (
    await client.callEndpoint(endpoints.searchPlaces, {querystring: {query}})
  ).places;
}

async function searchLabels(query) {
  return (await searchPlaces(query)).map(place => place.label);
}

test.each([
  ['st paul', 'Saint Paul, MN'],
  ['Saint Paul, MN', 'Saint Paul, MN'],
  ['St. Paul, Nebraska', 'Saint Paul, NE'],
  ['san jose', 'San Jose, CA'],
  ['  SAN JOSÉ ', 'San Jose, CA'],
  ['new york', 'New York City, NY'],
  ['New York, NY, USA', 'New York City, NY'],
  ['washington dc', 'Washington, D.C.'],
  ['coeur d’alene', "Coeur d'Alene, ID"],
  ['ft worth', 'Fort Worth, TX'],
  ['seat', 'Seattle, WA'],
  ['02134', 'Allston, MA 02134'],
  ['Seattle, WA 98103-1234', 'Seattle, WA 98103'],
  ['ballard', 'Ballard, Seattle, WA'],
  ['ballard wa', 'Ballard, Seattle, WA'],
])('the first result for %j is %s', async (query, expectedLabel) => {
  expect((await searchLabels(query))[0]).toBe(expectedLabel);
});

test('a city near the listings ranks above a larger one of the same name', async () => {
  expect((await searchLabels('des moines')).slice(0, 2)).toEqual([
    'Des Moines, WA',
    'Des Moines, IA',
  ]);
});

test('a city with listings appears once', async () => {
  expect(await searchLabels('seattle')).toEqual(['Seattle, WA']);
});

test('without a query, cities are sorted by their listing count', async () => {
  expect(await searchLabels(undefined)).toEqual([
    'Seattle, WA',
    'Portland, ME',
  ]);
});

test("a neighborhood's bbox holds its listings", async () => {
  const [{bbox}] = await searchPlaces('ballard');

  const page = await client.callEndpoint(endpoints.searchListings, {
    querystring: {bbox},
  });

  expect(page.listings).toMatchObject([{id: 'condo'}]);
});

test('the bbox of a city with one listing extends 0.04 degrees around it', async () => {
  const [{bbox}] = await searchPlaces('Portland, ME');

  expect(bbox).toEqual(
    [-70.3, 43.62, -70.22, 43.7].map(degrees => expect.closeTo(degrees)),
  );
});

test.each([
  '1540 NW 56th St',
  '1540 56th',
  '1540 northwest 56th stre',
  '1540 N.W. 56th Street Apt 302, Seattle WA',
  '1540 NW 56th St, Seattle, Washington 98103',
  'NWM2201234',
  '2201234',
  'MLS# 2201234',
])('%j finds the listing', async query => {
  expect((await searchPlaces(query))[0].listingId).toBe('condo');
});

test('a listing without a position is found by its address', async () => {
  expect(await searchPlaces('99 new way')).toMatchObject([
    {listingId: 'no-position'},
  ]);
});

test('a withheld address is not found', async () => {
  expect(await searchPlaces('77 Secret Ln')).toEqual([]);
});

test('a bbox around the true position of a withheld address matches nothing', async () => {
  const page = await client.callEndpoint(endpoints.searchListings, {
    querystring: {bbox: [-122.342, 47.701, -122.341, 47.702]},
  });

  expect(page.listings).toEqual([]);
});

test('a withdrawn listing is not found', async () => {
  expect(await searchPlaces('88 Gone Rd')).toEqual([]);
});

test.each(['%', '.*', '(((', '🏠', 'z '.repeat(99)])(
  '%j finds nothing',
  async query => {
    expect(await searchPlaces(query)).toEqual([]);
  },
);
