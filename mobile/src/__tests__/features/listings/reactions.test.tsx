import {screen} from '@testing-library/react-native';
import {
  buildClient,
  buildListing,
  buildSavedSearch,
  pressControl,
  renderApp,
} from '../../support';
import {
  buildBoardList,
  buildListingPage,
  FIRST_BOARD,
  SECOND_BOARD,
  waitForLastRequest,
} from './helpers';

const listing = buildListing();
const TWO_BOARDS = buildBoardList(FIRST_BOARD, SECOND_BOARD);

function renderClient(responses = {}) {
  return renderApp({
    user: buildClient(),
    responses: {
      getFeed: buildListingPage(listing),
      listCollaborations: buildBoardList(FIRST_BOARD),
      setReaction: ({params, body}) => ({...params, value: body.value}),
      ...responses,
    },
  });
}

test('a reaction goes to the only board', async () => {
  const {server} = await renderClient();
  await pressControl('Dislike');
  await waitForLastRequest(server, 'setReaction', {
    params: {listingId: listing.id},
    body: {value: 'dislike', source: 'feed', collaborationId: FIRST_BOARD.id},
  });
});

test('an offline like shows on the card and on the listing', async () => {
  const {setOnline} = await renderClient();
  await screen.findByText(listing.address);
  await setOnline(false);
  await pressControl('Like');
  await screen.findByRole('button', {name: 'Like', selected: true});
  await pressControl(listing.address);
  await screen.findByText(listing.description);
  expect(screen.getByRole('button', {name: 'Like'})).toBeSelected();
});

test('a client with several boards picks the one that gets the feedback', async () => {
  const {server} = await renderClient({listCollaborations: TWO_BOARDS});
  await pressControl('Like');
  await pressControl(/Bea Broker/);
  await waitForLastRequest(server, 'setReaction', {
    body: {value: 'like', collaborationId: SECOND_BOARD.id},
  });
});

test('a second tap clears the reaction without asking for a board', async () => {
  const {server} = await renderClient({
    listCollaborations: TWO_BOARDS,
    listReactions: {
      reactions: [{listingId: listing.id, value: 'like'}],
      revision: 1,
      hasMore: false,
    },
  });
  await screen.findByRole('button', {name: 'Like', selected: true});
  await pressControl('Like');
  await waitForLastRequest(server, 'setReaction', {body: {value: null}});
});

test("a reaction in the results of a board's search goes to that board", async () => {
  const savedSearch = buildSavedSearch({collaborationId: SECOND_BOARD.id});
  const {server} = await renderClient({
    listCollaborations: TWO_BOARDS,
    listSavedSearches: {savedSearches: [savedSearch]},
    getSavedSearch: savedSearch,
    searchListings: buildListingPage(listing),
  });
  await pressControl('Saved', 'tab');
  await pressControl(savedSearch.name);
  await pressControl('Like');
  await waitForLastRequest(server, 'setReaction', {
    body: {source: 'results', collaborationId: SECOND_BOARD.id},
  });
});
