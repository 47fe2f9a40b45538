import {screen, waitFor} from '@testing-library/react-native';
import {
  BOARD_ID,
  buildAgent,
  buildClient,
  buildErrorResponse,
  buildSavedSearch,
  enterText,
  pressControl,
  renderApp,
} from '../../support';
import {
  buildBoardList,
  createPendingResponse,
  FIRST_BOARD,
  waitForLastRequest,
} from '../listings/helpers';

const RIVERSIDE = {
  label: 'Riverside, CA',
  lat: 34,
  lng: -117.4,
  bbox: [-117.5, 33.9, -117.3, 34.1],
};
const savedSearch = buildSavedSearch();

async function renderSavedSearches({
  user = buildAgent(),
  search = savedSearch,
  responses = {},
} = {}) {
  const app = await renderApp({
    user,
    responses: {
      listCollaborations: buildBoardList(FIRST_BOARD),
      listSavedSearches: {savedSearches: [search]},
      getSavedSearch: search,
      createSavedSearch: ({body}) => buildSavedSearch(body),
      updateSavedSearch: ({body}) => ({...search, ...body}),
      deleteSavedSearch: null,
      createBoardItem: createPendingResponse,
      searchPlaces: {places: [RIVERSIDE]},
      ...responses,
    },
  });
  await pressControl('Saved', 'tab');
  return app;
}

async function openNewSearch(options) {
  const app = await renderSavedSearches(options);
  await pressControl('New saved search');
  return app;
}

async function openStoredSearch({search = savedSearch, responses = {}} = {}) {
  const app = await renderSavedSearches({search, responses});
  await pressControl(search.name);
  await pressControl('Edit search');
  return app;
}

describe('name', () => {
  test('a search without filters is numbered', async () => {
    await openNewSearch();
    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Search 2');
  });

  test('the default follows the filters and area', async () => {
    await openNewSearch();
    await pressControl('Beds: 3+', 'radio');
    await enterText('Max price', '600k');
    await pressControl('Area: Anywhere');
    await pressControl(RIVERSIDE.label);
    expect(
      await screen.findByDisplayValue('3 bd · Riverside · ≤ $600k'),
    ).toBeVisible();
  });

  test('a stored default name still follows the filters', async () => {
    await openStoredSearch({
      search: buildSavedSearch({name: '2 bd', filters: {minBeds: 2}}),
    });
    await pressControl('Beds: 4+', 'radio');
    expect(await screen.findByDisplayValue('4 bd')).toBeVisible();
  });

  test('a typed name survives a filter change', async () => {
    await openNewSearch();
    await enterText('Name', 'Near school');
    await pressControl('Beds: 3+', 'radio');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Near school');
  });

  test.each([
    [' ', 'This is required.'],
    ['x'.repeat(61), 'This is too long.'],
  ])('%p is refused with %p', async (name, expectedMessage) => {
    await openNewSearch();
    await enterText('Name', name);
    await pressControl('Save');
    expect(await screen.findByText(expectedMessage)).toBeVisible();
  });
});

test('a search without a status is refused', async () => {
  await openNewSearch();
  await pressControl('Active', 'checkbox');
  await pressControl('Coming Soon', 'checkbox');
  await pressControl('Save');
  expect(await screen.findByText('Choose at least one status.')).toBeVisible();
});

test("a filter's error is repeated with its label outside the scroll view", async () => {
  await openNewSearch();
  await enterText('Min price', '900k');
  await enterText('Max price', '600k');
  await pressControl('Save');
  expect(
    await screen.findByText('Max price: This is below the minimum.'),
  ).toBeVisible();
});

test('lowering the minimum price clears the error of the maximum', async () => {
  await openNewSearch();
  await enterText('Min price', '900k');
  await enterText('Max price', '600k');
  await pressControl('Save');
  await screen.findByText('This is below the minimum.');
  await enterText('Min price', '500k');
  await waitFor(() =>
    expect(screen.queryAllByText(/below the minimum/)).toHaveLength(0),
  );
});

test('the list shows a new search before it is refetched', async () => {
  const {server} = await openNewSearch();
  server.holdResponses('listSavedSearches');
  await enterText('Name', 'Near school');
  await pressControl('Save');
  expect(
    await screen.findByRole('button', {name: 'Near school'}),
  ).toBeVisible();
});

test('a failed save shows the error and keeps the input', async () => {
  const {server} = await openNewSearch();
  await enterText('Name', 'Near school');
  server.setReachable(false);
  await pressControl('Save');
  expect(await screen.findByText(/Can’t reach Porchnote/)).toBeVisible();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Near school');
});

test('leaving with unsaved changes asks first', async () => {
  await openNewSearch();
  await enterText('Max price', '600k');
  await pressControl('Back');
  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});

test('"Share to board" saves the search and posts it', async () => {
  const createdSearch = buildSavedSearch();
  const {server} = await openNewSearch({
    responses: {createSavedSearch: createdSearch},
  });
  await pressControl('Share to board');
  await waitForLastRequest(server, 'createBoardItem', {
    params: {collaborationId: BOARD_ID},
    body: {kind: 'search', savedSearchId: createdSearch.id},
  });
});

test('a client shares a search from the list', async () => {
  const {server} = await renderSavedSearches({user: buildClient()});
  await pressControl('Share Ballard houses to board');
  await waitForLastRequest(server, 'createBoardItem', {
    body: {kind: 'search', savedSearchId: savedSearch.id},
  });
});

test('alerts can be turned off', async () => {
  const {server} = await openStoredSearch();
  await pressControl('Listing alerts', 'switch');
  await pressControl('Save');
  await waitForLastRequest(server, 'updateSavedSearch', {
    params: {savedSearchId: savedSearch.id},
    body: {
      name: savedSearch.name,
      filters: savedSearch.filters,
      alertsOn: false,
    },
  });
});

test('the results follow an edit of their search', async () => {
  const {server} = await openStoredSearch();
  await enterText('Max price', '750k');
  await pressControl('Save');
  await waitForLastRequest(server, 'searchListings', {
    querystring: {maxPrice: 750_000},
  });
});

test("the other member's edit reaches the untouched fields of an open editor", async () => {
  let resolveResponse;
  const response = new Promise(resolve => (resolveResponse = resolve));
  await openStoredSearch({responses: {getSavedSearch: () => response}});
  await enterText('Name', 'Near school');
  resolveResponse({...savedSearch, filters: {maxPrice: 800_000}});
  await screen.findByDisplayValue('$800,000');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Near school');
});

test('deleting a search returns to the list without it', async () => {
  const {server} = await openStoredSearch();
  server.holdResponses('listSavedSearches');
  await enterText('Name', 'Unsaved name');
  await pressControl('Delete search');
  await pressControl('Delete');
  expect(await screen.findByText('No saved searches yet')).toBeVisible();
});

test('a search that the other member deleted is reported as unavailable', async () => {
  await renderSavedSearches({
    responses: {getSavedSearch: buildErrorResponse('not_found')},
  });
  await pressControl(savedSearch.name);
  expect(await screen.findByText('This is no longer available.')).toBeVisible();
});
