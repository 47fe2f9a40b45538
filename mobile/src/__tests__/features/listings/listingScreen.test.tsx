import {useListing} from '@features/listings';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  BOARD_ID,
  buildAgent,
  buildClient,
  buildListing,
  enterText,
  pressControl,
  renderApp,
  renderAppHook,
  SERVER_URL,
} from '../../support';
import {
  buildBoardList,
  createPendingResponse,
  FIRST_BOARD,
  waitForLastRequest,
} from './helpers';

const LISTING_ID = 'NWM-1';
const NOTE_LABEL = 'Note about this home';

function renderListing({
  user = buildClient(),
  fields = {},
  responses = {},
} = {}) {
  return renderApp({
    user,
    link: `porchnote://listing/${LISTING_ID}`,
    responses: {
      getListingBatch: {listings: [buildListing({id: LISTING_ID, ...fields})]},
      listCollaborations: buildBoardList(FIRST_BOARD),
      createBoardItem: createPendingResponse,
      ...responses,
    },
  });
}

test('the listing office is credited', async () => {
  await renderListing();
  expect(await screen.findByText('Listed by Alder Realty')).toBeVisible();
});

test('a withdrawn listing is reported as unavailable', async () => {
  await renderListing({responses: {getListingBatch: {listings: []}}});
  expect(await screen.findByText('No longer available')).toBeVisible();
});

test('an agent has no reaction buttons', async () => {
  await renderListing({user: buildAgent()});
  await screen.findByText('Add to board');
  expect(screen.queryByLabelText('Like')).toBeNull();
});

test('a video that fails offers a retry', async () => {
  await renderListing({fields: {videoUrl: 'https://videos.example/1.mp4'}});
  fireEvent(await screen.findByTestId('video-player'), 'error');
  await pressControl('Retry');
  expect(await screen.findByTestId('video-player')).toBeVisible();
});

test('the tour link opens outside the app', async () => {
  const {device} = await renderListing({
    fields: {tourUrl: 'https://tours.example/1'},
  });
  await pressControl('Open video or tour', 'link');
  expect(device.links.openedUrls).toEqual(['https://tours.example/1']);
});

test('the shared text has the address, price and link', async () => {
  const {device} = await renderListing();
  await pressControl('Share');
  expect(device.shareSheet.sharedTexts).toEqual([
    `12 Alder St, Seattle, WA 98103 · $500,000\n${SERVER_URL}/listing/NWM-1`,
  ]);
});

test("a client's view and share are each recorded once", async () => {
  const {server} = await renderListing();
  await pressControl('Share');
  await waitForLastRequest(server, 'recordListingActivity', {
    body: {type: 'share'},
  });
  expect(
    server.getRequests('recordListingActivity').map(({body}) => body.type),
  ).toEqual(['view', 'share']);
});

test('a cancelled share is not recorded', async () => {
  const {server, device} = await renderListing();
  device.shareSheet.isCancelled = true;
  await pressControl('Share');
  // A share activity would be requested before this item.
  await pressControl('Add to board');
  await waitForLastRequest(server, 'createBoardItem', {
    body: {kind: 'listing'},
  });
  expect(
    server.getRequests('recordListingActivity').map(({body}) => body.type),
  ).toEqual(['view']);
});

test("an agent's view is not recorded", async () => {
  const {server} = await renderListing({user: buildAgent()});
  await screen.findByText('Add to board');
  expect(server.getRequests('recordListingActivity')).toEqual([]);
});

test('one tap adds the listing to the only board', async () => {
  const {server} = await renderListing();
  await pressControl('Add to board');
  await waitForLastRequest(server, 'createBoardItem', {
    params: {collaborationId: BOARD_ID},
    body: {kind: 'listing', listingId: LISTING_ID},
  });
});

test('a user without a board is told how to get one', async () => {
  await renderListing({responses: {listCollaborations: buildBoardList()}});
  await pressControl('Add to board');
  expect(
    await screen.findByText(/Open your agent’s invite link/),
  ).toBeVisible();
});

test('a note is posted with its listing', async () => {
  const {server} = await renderListing();
  await enterText(NOTE_LABEL, ' How old is the roof? ');
  await pressControl('Post note');
  await waitForLastRequest(server, 'createBoardItem', {
    body: {kind: 'note', listingId: LISTING_ID, text: 'How old is the roof?'},
  });
});

test('a note that cannot be queued stays in its field', async () => {
  const {device} = await renderListing();
  await enterText(NOTE_LABEL, 'Big yard');
  device.storage.maxTotalBytes = 0;
  await pressControl('Post note');
  await screen.findByText(/Couldn’t save to this phone/);
  expect(await screen.findByDisplayValue('Big yard')).toBeVisible();
});

test('leaving with an unposted note asks first', async () => {
  await renderListing();
  await enterText(NOTE_LABEL, 'Big yard');
  await pressControl('Back');
  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});

test('the mortgage payment follows a typed rate', async () => {
  await renderListing();
  await enterText('Interest rate (%)', '5%');
  expect(
    await screen.findByLabelText('Principal and interest: $2,147'),
  ).toBeVisible();
});

test('an invalid mortgage field shows the cause', async () => {
  await renderListing();
  await enterText('Term (years)', '3');
  expect(await screen.findByText('Enter 5 to 40 years.')).toBeVisible();
});

test('a half-typed mortgage field shows its error only after the blur', async () => {
  await renderListing();
  const field = await screen.findByLabelText('Term (years)');
  fireEvent(field, 'focus');
  fireEvent.changeText(field, '1');
  expect(screen.queryByText('Enter 5 to 40 years.')).toBeNull();
  fireEvent(field, 'blur');
  expect(await screen.findByText('Enter 5 to 40 years.')).toBeVisible();
});

test('listings that mount together are loaded by one request', async () => {
  const listings = [buildListing(), buildListing()];
  const {server, runtime} = await renderApp({
    user: buildAgent(),
    responses: {getListingBatch: {listings}},
  });

  const result = renderAppHook(runtime, () => [
    useListing(listings[0].id).data,
    useListing(listings[1].id).data,
  ]);

  await waitFor(() => expect(result.current).toEqual(listings));
  expect(server.getRequests('getListingBatch')).toHaveLength(1);
});
