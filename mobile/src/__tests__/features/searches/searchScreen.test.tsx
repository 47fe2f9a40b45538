import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  buildClient,
  buildErrorResponse,
  buildListing,
  createTestDevice,
  enterText,
  pressControl,
  renderApp,
} from '../../support';
import {
  buildListingPage,
  createPendingResponse,
  waitForLastRequest,
} from '../listings/helpers';

const SEATTLE = {
  label: 'Seattle, WA',
  lat: 47.6,
  lng: -122.3,
  bbox: [-122.4, 47.5, -122.2, 47.7],
};
const TACOMA = {
  label: 'Tacoma, WA',
  lat: 47.2,
  lng: -122.5,
  bbox: [-122.6, 47.1, -122.4, 47.3],
};
const POINT_BOX = [-122.34, 47.66, -122.34, 47.66];
const PLACE_LABEL = 'City, ZIP, address or MLS #';

const listing = buildListing();
const PIN = {
  lat: 47.66,
  lng: -122.34,
  listingCount: 1,
  listingId: listing.id,
  price: listing.price,
  bbox: POINT_BOX,
};
const CLUSTER = {
  ...PIN,
  lat: 47.55,
  listingCount: 12,
  listingId: null,
  bbox: [-122.35, 47.5, -122.25, 47.6],
};

async function renderSearch({
  device = createTestDevice(),
  responses = {},
} = {}) {
  const app = await renderApp({
    user: buildClient(),
    device,
    responses: {
      searchPlaces: ({querystring}) => ({
        places: [querystring.query ? TACOMA : SEATTLE],
      }),
      listMapPins: {pins: [PIN, CLUSTER]},
      searchListings: buildListingPage(listing),
      getListingBatch: {listings: [listing]},
      ...responses,
    },
  });
  await pressControl('Search', 'tab');
  await screen.findByText(/homes · Seattle, WA/);
  return app;
}

async function restartOffline(app) {
  await app.setOnline(false);
  await app.restartApp();
  await pressControl('Search', 'tab');
}

function panMap(bbox) {
  fireEvent(screen.getByTestId('listing-map'), 'visibleBoxChange', bbox);
}

function waitForCameraBox(expectedBox) {
  return waitFor(() =>
    expect(screen.getByTestId('listing-map').props.cameraBox).toEqual(
      expectedBox.map(degrees => expect.closeTo(degrees, 6)),
    ),
  );
}

describe('map', () => {
  test('the first search is for Active and Coming Soon in the busiest city', async () => {
    const {server} = await renderSearch();
    expect(server.getRequests('listMapPins')[0].querystring).toEqual({
      statuses: ['active', 'coming_soon'],
      bbox: SEATTLE.bbox,
    });
  });

  test('the match count includes clustered listings', async () => {
    await renderSearch();
    expect(screen.getByText('13 homes · Seattle, WA')).toBeVisible();
  });

  test('a map without matches suggests the next step', async () => {
    await renderSearch({
      responses: {listMapPins: {pins: []}, searchListings: buildListingPage()},
    });
    expect(screen.getByText(/Zoom out or try fewer filters/)).toBeVisible();
  });

  test('a cluster zooms to its padded box', async () => {
    await renderSearch();
    await pressControl('12');
    await waitForCameraBox([-122.37, 47.48, -122.23, 47.62]);
  });

  test('listings at one position open as a list', async () => {
    const {server} = await renderSearch({
      responses: {listMapPins: {pins: [{...CLUSTER, bbox: POINT_BOX}]}},
    });
    await pressControl('12');
    await screen.findByText('12 homes here');
    await waitForLastRequest(server, 'searchListings', {
      querystring: {bbox: POINT_BOX},
    });
  });

  test("a pin's card opens the listing", async () => {
    await renderSearch();
    await pressControl('$500k');
    await pressControl(listing.address);
    expect(await screen.findByText(listing.description)).toBeVisible();
  });

  test('a failed request can be retried', async () => {
    const {server} = await renderSearch();
    server.responses.listMapPins = buildErrorResponse('internal_error');
    panMap(TACOMA.bbox);
    await screen.findByText('Couldn’t get the latest.');
    server.responses.listMapPins = {pins: [PIN]};
    await pressControl('Retry');
    expect(await screen.findByText('1 home')).toBeVisible();
  });

  test('a build without a map shows the list and the reason', async () => {
    await renderSearch({device: {...createTestDevice(), ListingMap: null}});
    expect(await screen.findByText(listing.address)).toBeVisible();
    expect(screen.getByText(/The map isn’t set up/)).toBeVisible();
  });
});

describe('place box', () => {
  test('consecutive keystrokes make one request', async () => {
    const {server} = await renderSearch();
    const field = screen.getByLabelText(PLACE_LABEL);
    ['t', 'ta', 'tac'].forEach(text => fireEvent.changeText(field, text));
    await screen.findByText(TACOMA.label);
    expect(
      server
        .getRequests('searchPlaces')
        .map(({querystring}) => querystring.query),
    ).toEqual([undefined, 'tac']);
  });

  test('the search key goes to the best match', async () => {
    await renderSearch();
    await enterText(PLACE_LABEL, 'tacoma');
    fireEvent(screen.getByLabelText(PLACE_LABEL), 'submitEditing');
    await waitForCameraBox(TACOMA.bbox);
  });

  test('an address opens its listing', async () => {
    const {server} = await renderSearch();
    server.responses.searchPlaces = {
      places: [{...SEATTLE, label: listing.address, listingId: listing.id}],
    };
    await enterText(PLACE_LABEL, '12 alder');
    await pressControl(listing.address);
    expect(await screen.findByText(listing.description)).toBeVisible();
  });
});

describe('position', () => {
  test('opening the screen does not ask for the permission', async () => {
    const {device} = await renderSearch();
    expect(device.permissions.prompts).not.toContain('location');
  });

  test('a tap centers the map on the position', async () => {
    const {device} = await renderSearch();
    device.location.position = {lat: 40, lng: -100};
    await pressControl('Search near me');
    await waitForCameraBox([-100.025, 39.975, -99.975, 40.025]);
  });

  test('a timeout is explained', async () => {
    const {device} = await renderSearch();
    device.location.position = null;
    await pressControl('Search near me');
    expect(
      await screen.findByText(/Couldn’t find where you are/),
    ).toBeVisible();
  });

  test('a blocked permission links to Settings', async () => {
    const {device} = await renderSearch();
    device.permissions.states.location = 'blocked';
    await pressControl('Search near me');
    await pressControl('Open Settings');
    expect(device.permissions.settingsOpenCount).toBe(1);
  });
});

describe('filters', () => {
  test('every filter reaches the request', async () => {
    const {server} = await renderSearch();
    await pressControl('Filters');
    await enterText('Min price', '500,000');
    await enterText('Max price', '$1.2M');
    await pressControl('Coming Soon', 'checkbox');
    await pressControl('Condo', 'checkbox');
    await pressControl('Beds: 3+', 'radio');
    await pressControl('Baths: 2+', 'radio');
    await pressControl('Show homes');
    await waitForLastRequest(server, 'listMapPins', {
      querystring: {
        statuses: ['active'],
        types: ['condo'],
        minPrice: 500_000,
        maxPrice: 1_200_000,
        minBeds: 3,
        minBaths: 2,
      },
    });
  });

  test.each([
    ['700k', '600k', 'This is below the minimum.'],
    ['', '600', 'Enter the full price, like 600,000 or 600k.'],
  ])(
    'prices from %p to %p are refused with %p',
    async (minPrice, maxPrice, expectedMessage) => {
      await renderSearch();
      await pressControl('Filters');
      await enterText('Min price', minPrice);
      await enterText('Max price', maxPrice);
      await pressControl('Show homes');
      expect(await screen.findByText(expectedMessage)).toBeVisible();
    },
  );
});

describe('persistence', () => {
  test('an offline restart shows the last results with a banner', async () => {
    await restartOffline(await renderSearch());
    await pressControl('List');
    expect(await screen.findByText(listing.address)).toBeVisible();
    expect(await screen.findByText(/Showing your last results/)).toBeVisible();
  });

  test('a restart returns to the last place searched', async () => {
    const app = await renderSearch();
    await enterText(PLACE_LABEL, 'tacoma');
    await pressControl(TACOMA.label);
    await screen.findByText('13 homes · Tacoma, WA');
    await restartOffline(app);
    await waitForCameraBox(TACOMA.bbox);
  });

  test('a pan writes nothing to storage', async () => {
    const {device} = await renderSearch();
    await act(async () => {});
    const initialValues = new Map(device.storage.values);
    panMap(TACOMA.bbox);
    await screen.findByText('13 homes');
    await act(async () => {});
    expect(device.storage.values).toEqual(initialValues);
  });

  test('the panned area is persisted when the app goes to the background', async () => {
    const app = await renderSearch();
    panMap(TACOMA.bbox);
    await screen.findByText('13 homes');
    await act(async () => app.device.lifecycle.setActive(false));
    await restartOffline(app);
    await waitForCameraBox(TACOMA.bbox);
  });
});

test('"Save search" stores the visible area under its place name', async () => {
  const {server} = await renderSearch({
    responses: {createSavedSearch: createPendingResponse},
  });
  await pressControl('Save search');
  await pressControl('Save');
  await waitForLastRequest(server, 'createSavedSearch', {
    body: {
      name: 'Seattle',
      areaLabel: 'Seattle, WA',
      filters: {bbox: SEATTLE.bbox},
      alertsOn: true,
    },
  });
});
