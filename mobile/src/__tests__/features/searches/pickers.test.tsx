import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Modal} from 'react-native';
import {
  BOARD_ID,
  buildAgent,
  buildListing,
  buildSavedSearch,
  enterText,
  pressControl,
  renderApp,
} from '../../support';
import {
  buildBoardList,
  buildListingPage,
  createPendingResponse,
  FIRST_BOARD,
  waitForLastRequest,
} from '../listings/helpers';

const listing = buildListing();

async function openPicker(actionName, responses) {
  const app = await renderApp({
    user: buildAgent(),
    link: `porchnote://board/${BOARD_ID}`,
    responses: {
      listCollaborations: buildBoardList(FIRST_BOARD),
      createBoardItem: createPendingResponse,
      getListingBatch: createPendingResponse,
      listBoardHomes: createPendingResponse,
      ...responses,
    },
  });
  await pressControl('Add to the board');
  await pressControl(actionName);
  // The action runs on iOS's dismiss event, which Jest's Modal never sends.
  screen
    .UNSAFE_getAllByType(Modal)
    .forEach(modal => fireEvent(modal, 'dismiss'));
  return app;
}

function waitForPickerToClose() {
  return waitFor(() =>
    expect(screen.queryAllByText(/^Share a/)).toHaveLength(0),
  );
}

test('a picked listing is shown on the board with no request awaited', async () => {
  await openPicker('Share a home', {searchListings: buildListingPage(listing)});
  await pressControl(listing.address);
  await waitForPickerToClose();
  expect(await screen.findByText(listing.address)).toBeVisible();
});

test('a listing can be picked by its MLS number', async () => {
  const place = {
    label: listing.address,
    listingId: listing.id,
    lat: 1,
    lng: 1,
    bbox: [0, 0, 2, 2],
  };
  const {server} = await openPicker('Share a home', {
    searchPlaces: {places: [place]},
  });
  await enterText(/MLS/, listing.mlsNumber);
  await pressControl(listing.address);
  await waitForLastRequest(server, 'createBoardItem', {
    body: {kind: 'listing', listingId: listing.id},
  });
});

test('a pending search item shows the private search', async () => {
  const savedSearch = buildSavedSearch();
  await openPicker('Share a search', {
    listSavedSearches: ({querystring}) => ({
      savedSearches: querystring.collaborationId ? [] : [savedSearch],
    }),
  });
  await pressControl(savedSearch.name);
  await waitForPickerToClose();
  expect(await screen.findByText(savedSearch.name)).toBeVisible();
});
