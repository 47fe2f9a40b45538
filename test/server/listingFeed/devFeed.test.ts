import sharp from 'sharp';
import {afterAll, expect, test} from 'vitest';
import {startListingFeed} from '../../../dev/listingFeed';
import {createResoListingFeed} from '../../../server/src/integrations/listingFeed/resoListingFeed';

const devFeed = await startListingFeed({listingCount: 600});
afterAll(() => devFeed.stop());

async function readListings(modifiedSince) {
  const listings = [];
  for await (const page of createResoListingFeed({url: devFeed.url}).readPages(
    modifiedSince,
  )) {
    listings.push(...page.changes.map(change => change.listing));
  }
  return listings;
}

const generatedListings = await readListings(null);

test('the production adapter accepts every generated record', () => {
  expect(new Set(generatedListings.map(listing => listing.id)).size).toBe(600);
});

test('a request for changes returns the updated and published listings', async () => {
  const modifiedSince = new Date();
  devFeed.updateListing(generatedListings[7].id, {ListPrice: 111_000});
  const publishedId = devFeed.publishListing({ListPrice: 222_000});

  expect(await readListings(modifiedSince)).toMatchObject([
    {id: generatedListings[7].id, price: 111_000},
    {id: publishedId, price: 222_000},
  ]);
});

test('a photo URL serves a JPEG', async () => {
  const response = await fetch(generatedListings[0].photos[0]);

  expect(await sharp(await response.arrayBuffer()).metadata()).toMatchObject({
    format: 'jpeg',
    width: 1200,
  });
});

test('the video URL supports Range', async () => {
  const {videoUrl} = generatedListings.find(listing => listing.videoUrl);

  const response = await fetch(videoUrl, {headers: {Range: 'bytes=4-7'}});

  expect([response.status, await response.text()]).toEqual([206, 'ftyp']);
});
