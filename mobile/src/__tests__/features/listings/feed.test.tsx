import {act, fireEvent, screen} from '@testing-library/react-native';
import {Image} from 'react-native';
import {
  buildClient,
  buildListing,
  buildServerConfig,
  pressControl,
  renderApp,
} from '../../support';
import {
  buildBoardList,
  buildListingPage,
  createPendingResponse,
  FIRST_BOARD,
} from './helpers';

const listing = buildListing();

function renderFeed(responses = {}) {
  return renderApp({
    user: buildClient(),
    responses: {
      listCollaborations: buildBoardList(FIRST_BOARD),
      getFeed: buildListingPage(listing),
      ...responses,
    },
  });
}

test('an empty feed says that nothing is shared', async () => {
  await renderFeed({getFeed: buildListingPage()});
  expect(
    await screen.findByText("Your agent hasn't shared anything yet."),
  ).toBeVisible();
});

test('a client without a board is offered to paste an invite link', async () => {
  await renderFeed({
    getFeed: buildListingPage(),
    listCollaborations: buildBoardList(),
  });
  expect(
    await screen.findByRole('button', {name: 'Paste invite link'}),
  ).toBeVisible();
});

test('an unconfigured listing feed is explained', async () => {
  await renderFeed({
    getFeed: buildListingPage(),
    getServerConfig: buildServerConfig({isListingFeedAvailable: false}),
  });
  expect(
    await screen.findByText('Listings aren’t connected yet'),
  ).toBeVisible();
});

test('only a supplied rating is shown', async () => {
  await renderFeed({
    getFeed: buildListingPage(listing, buildListing({rating: 4.5})),
  });
  expect(await screen.findByLabelText(/^Rated/)).toHaveTextContent(/4\.5/);
});

test('a photo that fails to load is replaced by a placeholder', async () => {
  await renderFeed();
  await screen.findByText(listing.address);
  fireEvent(screen.UNSAFE_getByType(Image), 'error');
  expect(
    await screen.findByText('Photo unavailable', {includeHiddenElements: true}),
  ).toBeOnTheScreen();
});

test('a card opens its listing with no request awaited', async () => {
  await renderFeed({getListingBatch: createPendingResponse});
  await pressControl(listing.address);
  expect(await screen.findByText(listing.description)).toBeVisible();
});

test('the feed is read from the cache after an offline restart', async () => {
  const app = await renderFeed();
  await screen.findByText(listing.address);
  await app.setOnline(false);
  await app.restartApp();
  expect(await screen.findByText(listing.address)).toBeVisible();
});

test('deleting the board empties the feed', async () => {
  const {server} = await renderFeed();
  await screen.findByText(listing.address);
  server.responses.listCollaborations = buildBoardList();
  server.responses.getFeed = buildListingPage();
  await act(async () =>
    server.emitEvent('collab:update', {collaborationId: FIRST_BOARD.id}),
  );
  expect(await screen.findByText(/hasn't shared anything/)).toBeVisible();
});
