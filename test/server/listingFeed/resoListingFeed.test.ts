import {expect, test} from 'vitest';
import {createResoListingFeed} from '../../../server/src/integrations/listingFeed/resoListingFeed';
import {createResoRecord, startResoStub} from '../../support/resoStub';

const stub = await startResoStub();
const otherOriginStub = await startResoStub();

async function readListingIds(options = {}, modifiedSince = null) {
  const listingIds = [];
  for await (const page of createResoListingFeed({
    url: stub.url,
    ...options,
  }).readPages(modifiedSince)) {
    listingIds.push(...page.changes.map(change => change.listingId));
  }
  return listingIds;
}

function answerWithNextLink(nextLink) {
  stub.pageHandlers[1] = response =>
    response.end(JSON.stringify({value: [], '@odata.nextLink': nextLink}));
}

test('the next link is followed until it is absent', async () => {
  stub.records = [...'abcde'].map(ListingKey => createResoRecord({ListingKey}));

  expect(await readListingIds()).toEqual([...'abcde']);
});

test('each page request carries the bearer token', async () => {
  stub.records = [...'abc'].map(ListingKey => createResoRecord({ListingKey}));

  await readListingIds({token: 'secret'});

  expect(stub.requests.map(request => request.headers.authorization)).toEqual([
    'Bearer secret',
    'Bearer secret',
  ]);
});

test("the operator's $filter is combined with the modification filter", async () => {
  await readListingIds(
    {url: `${stub.url}?$filter=City eq 'Kent' or City eq 'Burien'`},
    new Date('2025-06-01'),
  );

  expect(stub.requests[0].query.$filter).toBe(
    "(City eq 'Kent' or City eq 'Burien') and ModificationTimestamp ge 2025-06-01T00:00:00.000Z",
  );
});

test('an empty query option removes its default', async () => {
  await readListingIds({url: `${stub.url}?$expand=`});

  expect(stub.requests[0].query).toEqual({$orderby: 'ListingKey'});
});

test('status 400 names the query options that can be removed', async () => {
  stub.pageHandlers[1] = response => response.writeHead(400).end();

  await expect(readListingIds()).rejects.toThrow('"$expand=" or "$orderby="');
});

test('a relative next link is resolved against its page', async () => {
  stub.records = [...'abc'].map(ListingKey => createResoRecord({ListingKey}));
  answerWithNextLink('Property?page=2');

  expect(await readListingIds()).toEqual(['c']);
});

test('a next link to another origin is not requested', async () => {
  answerWithNextLink(otherOriginStub.url);

  await expect(readListingIds({token: 'secret'})).rejects.toThrow(
    'outside its origin',
  );
  expect(otherOriginStub.requests).toEqual([]);
});

test('a redirect is not followed', async () => {
  stub.pageHandlers[1] = response =>
    response.writeHead(302, {Location: otherOriginStub.url}).end();

  await expect(readListingIds({token: 'secret'})).rejects.toThrow('status 302');
  expect(otherOriginStub.requests).toEqual([]);
});

test('a cycle of next links is an error', async () => {
  answerWithNextLink('?page=1');

  await expect(readListingIds()).rejects.toThrow('earlier page');
});

test('a rate-limited page is requested again after Retry-After', async () => {
  stub.records = [...'abc'].map(ListingKey => createResoRecord({ListingKey}));
  stub.pageHandlers[2] = response => {
    stub.pageHandlers = {};
    response.writeHead(429, {'Retry-After': '0'}).end();
  };

  expect(await readListingIds()).toEqual([...'abc']);
});

test('a persistent rate limit fails after three retries', async () => {
  stub.pageHandlers[1] = response =>
    response.writeHead(429, {'Retry-After': '0'}).end();

  await expect(readListingIds()).rejects.toThrow('status 429');
  expect(stub.requests).toHaveLength(4);
});

test('a response whose body stalls times out', async () => {
  stub.pageHandlers[1] = response => response.write('{"value": [');

  await expect(readListingIds({timeoutMs: 50})).rejects.toThrow(
    'did not answer within 50 ms',
  );
});
