import {endpoints} from '@porchnote/contracts';
import {expect, openLink, postItem, test} from './support';

async function openListing({stack, openPhone}, resoFields) {
  const listingId = await stack.publishListing(resoFields);
  const page = await openPhone(await stack.createClient(), {
    link: `porchnote://listing/${listingId}`,
  });
  await expect(page.getByText('About this home', {exact: true})).toBeVisible();
  return page;
}

function buildMedia(stack, MediaCategory, path) {
  return {MediaCategory, MediaURL: new URL(path, stack.listingFeed.url).href};
}

test('acceptance check 6: a like on the map is active in the feed and posted to the board', async ({
  stack,
  openPhone,
}) => {
  const board = await stack.createBoard();
  const {places} = await board.client.callEndpoint(endpoints.searchPlaces, {
    querystring: {query: 'Spokane, WA'},
  });
  const listingId = await stack.publishListing({
    ListPrice: 432_000,
    Latitude: places[0].lat,
    Longitude: places[0].lng,
  });
  await postItem(board.agent, board, {kind: 'listing', listingId});
  const page = await openPhone(board.client);
  const likeButton = page.getByRole('button', {name: 'Like', exact: true});

  await page.getByRole('tab', {name: 'Search'}).click();
  await page.getByRole('searchbox').fill('spokane');
  await page.getByRole('button', {name: 'Spokane, WA', exact: true}).click();
  await page.getByRole('button', {name: 'Home for $432k'}).click();
  await likeButton.click();
  await page.getByRole('tab', {name: 'Feed'}).click();
  await page.getByRole('button', {name: '$432,000'}).click();

  await expect(page.getByRole('button', {name: 'Add to board'})).toBeVisible();
  await expect(likeButton).toHaveAttribute('aria-selected', 'true');
  await openLink(page, `porchnote://board/${board.id}`);
  await expect(page.getByText(/You liked/)).toBeVisible();
});

test('acceptance check 7: $500,000 with the defaults is $2,528 of principal and interest', async ({
  stack,
  openPhone,
}) => {
  const page = await openListing(
    {stack, openPhone},
    {ListPrice: 500_000, TaxAnnualAmount: null, AssociationFee: null},
  );

  await expect(page.getByLabel('Principal and interest')).toContainText(
    '$2,528',
  );
});

test('acceptance check 8: a listing with a video URL shows the player', async ({
  stack,
  openPhone,
}) => {
  const page = await openListing(
    {stack, openPhone},
    {Media: [buildMedia(stack, 'Video', '/walkthrough.mp4')]},
  );

  await expect(page.getByTestId('video-player')).toBeVisible();
});

test('acceptance check 8: a listing without a video URL shows no player', async ({
  stack,
  openPhone,
}) => {
  const page = await openListing({stack, openPhone}, {Media: []});

  await expect(page.getByTestId('video-player')).toHaveCount(0);
});

test('a swipe moves the gallery to the next photo', async ({
  stack,
  openPhone,
}) => {
  const Media = ['house', 'kitchen'].map(scene =>
    buildMedia(stack, 'Photo', `/photos/${scene}/1.jpg`),
  );
  const page = await openListing({stack, openPhone}, {Media});
  const gallery = page.getByRole('slider', {name: 'Photos'});
  await expect(gallery.locator('img')).toHaveCount(2);

  // A synthetic drag right after the screen opens does not always register.
  await expect(async () => {
    await gallery.dragTo(gallery, {
      sourcePosition: {x: 350, y: 100},
      targetPosition: {x: 20, y: 100},
      steps: 20,
    });
    await expect(gallery).toHaveText('2 of 2', {timeout: 2000});
  }).toPass();
});
