import {screen} from '@testing-library/react-native';
import {
  BOARD_ID,
  buildBoardItem,
  buildClient,
  buildListing,
  buildSavedSearch,
} from '../../support';
import {
  buildItems,
  chooseAttachAction,
  expectRequestBodies,
  pressButton,
  renderBoard,
} from './boardSupport';

const ALDER = buildListing();
const BIRCH = buildListing({
  address: '7 Birch Ave, Seattle, WA 98107',
  price: 640_000,
});
const LISTING_FIELDS = {kind: 'listing', text: null, listingId: ALDER.id};
const SAVED_SEARCH = buildSavedSearch();
const SEARCH_FIELDS = {
  kind: 'search',
  text: null,
  savedSearchId: SAVED_SEARCH.id,
};

function buildHomePage(homes) {
  return {homes, nextCursor: null, homeCount: homes.length, likedCount: 1};
}

function renderWithListings({responses, ...options}) {
  return renderBoard({
    ...options,
    responses: {getListingBatch: {listings: [ALDER, BIRCH]}, ...responses},
  });
}

test("the agent's listing card shows the price, the status and the client's reaction", async () => {
  await renderWithListings({
    items: buildItems(LISTING_FIELDS),
    responses: {
      listBoardHomes: buildHomePage([
        {listingId: ALDER.id, reactionValue: 'like', notes: []},
      ]),
    },
  });

  await screen.findByText('Liked');
  expect(screen.getByTestId('itemRow')).toHaveTextContent(/\$500,000Active/);
});

test('a listing card shows the reaction to a home outside the first page of homes', async () => {
  const home = {listingId: ALDER.id, reactionValue: 'dislike', notes: []};
  await renderWithListings({
    items: buildItems(LISTING_FIELDS),
    responses: {
      listBoardHomes: ({querystring: {listingIds}}) =>
        buildHomePage(listingIds?.includes(ALDER.id) ? [home] : []),
    },
  });

  expect(await screen.findByText('Disliked')).toBeOnTheScreen();
});

test('a reaction on a listing card names its board', async () => {
  const {server} = await renderWithListings({
    user: buildClient(),
    items: buildItems(LISTING_FIELDS),
  });
  server.holdResponses('setReaction');

  await pressButton('Like');

  await expectRequestBodies(server, 'setReaction', [
    {value: 'like', source: 'board', collaborationId: BOARD_ID},
  ]);
});

test("a listing card opens the listing's details offline", async () => {
  const {setOnline} = await renderWithListings({
    items: buildItems(LISTING_FIELDS),
  });
  await screen.findByText('$500,000');
  await setOnline(false);

  await pressButton(/\$500,000/);

  expect(await screen.findByText(ALDER.description)).toBeOnTheScreen();
});

test('a withdrawn listing is no longer available', async () => {
  await renderWithListings({
    items: buildItems({...LISTING_FIELDS, listingId: 'withdrawn'}),
  });

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});

test('a note shows its home', async () => {
  await renderWithListings({
    items: buildItems({kind: 'note', listingId: BIRCH.id}),
  });

  expect(await screen.findByText(BIRCH.address)).toBeOnTheScreen();
});

test('a feedback run is folded until it is tapped', async () => {
  await renderWithListings({
    items: buildItems(
      {kind: 'feedback', listingId: ALDER.id, reactionValue: 'like'},
      {kind: 'feedback', listingId: BIRCH.id, reactionValue: 'dislike'},
    ),
  });
  expect(screen.queryByText(/Carl liked/)).toBeNull();

  await pressButton('Carl reacted to 2 homes');

  expect(await screen.findByText('Carl liked 12 Alder St')).toBeOnTheScreen();
  expect(
    await screen.findByText('Carl disliked 7 Birch Ave'),
  ).toBeOnTheScreen();
});

test('a search card opens its results', async () => {
  await renderBoard({
    items: buildItems(SEARCH_FIELDS),
    responses: {
      listSavedSearches: {savedSearches: [SAVED_SEARCH]},
      getSavedSearch: SAVED_SEARCH,
      searchListings: {listings: [BIRCH], nextCursor: null},
    },
  });

  await pressButton(/Ballard houses/);

  expect(await screen.findByText('$640,000')).toBeOnTheScreen();
});

test('the card of a deleted search says so', async () => {
  await renderBoard({items: buildItems(SEARCH_FIELDS)});

  expect(await screen.findByText('This search was deleted')).toBeOnTheScreen();
});

test.each([
  ['Share a home', /\$500,000/, {kind: 'listing', listingId: ALDER.id}],
  [
    'Share a search',
    /Ballard houses/,
    {kind: 'search', savedSearchId: SAVED_SEARCH.id},
  ],
])('"%s" posts the chosen row', async (actionName, rowName, expectedBody) => {
  const {server} = await renderWithListings({
    responses: {
      searchListings: {listings: [ALDER], nextCursor: null},
      listSavedSearches: {savedSearches: [SAVED_SEARCH]},
    },
  });

  await chooseAttachAction(actionName);
  await pressButton(rowName);

  await expectRequestBodies(server, 'createBoardItem', [expectedBody]);
});

test('one tap on the board lists its homes with their reactions and notes', async () => {
  const homes = [
    {
      listingId: BIRCH.id,
      reactionValue: 'like',
      notes: [buildBoardItem({kind: 'note', text: 'New roof'})],
    },
    {listingId: ALDER.id, reactionValue: 'dislike', notes: []},
  ];
  await renderWithListings({responses: {listBoardHomes: buildHomePage(homes)}});

  await pressButton(/2 on this board · 1 liked/);

  await screen.findByText(ALDER.address);
  expect(
    screen.getAllByText(/Seattle|iked$|roof/).map(text => text.props.children),
  ).toEqual([BIRCH.address, 'Liked', 'New roof', ALDER.address, 'Disliked']);
});
