import type {LabeledMapPin, ListingMapProps} from '@core/device';
import {createListingMap} from '@core/device/native/ListingMap';
import type {BoundingBox} from '@porchnote/contracts';
import {setAccessToken, setTelemetryEnabled} from '@rnmapbox/maps';
import {fireEvent, render, screen} from '@testing-library/react-native';

const mockSetCamera = jest.fn();
jest.mock('@rnmapbox/maps', () => ({
  MapView: 'MapView',
  MarkerView: 'MarkerView',
  Camera: ({ref}: {ref: {current: unknown}}) => {
    ref.current = {setCamera: mockSetCamera};
    return null;
  },
  setAccessToken: jest.fn(async () => null),
  setTelemetryEnabled: jest.fn(),
}));

const BOX: BoundingBox = [-122.4, 47.5, -122.2, 47.7];
const BOUNDS = {sw: [-122.4, 47.5], ne: [-122.2, 47.7]};
const LISTING_PIN: LabeledMapPin = {
  lat: 47.6,
  lng: -122.3,
  listingCount: 1,
  listingId: 'listing-1',
  price: 600_000,
  bbox: BOX,
  label: '$600k',
};
const CLUSTER_PIN = {
  ...LISTING_PIN,
  listingCount: 12,
  listingId: null,
  label: '12',
};

async function renderMap(selectedListingId: string | null = null) {
  const ListingMap = createListingMap('pk.token');
  const props: ListingMapProps = {
    cameraBox: BOX,
    pins: [LISTING_PIN, CLUSTER_PIN],
    selectedListingId,
    onVisibleBoxChange: jest.fn(),
    onPinPress: jest.fn(),
    onMapPress: jest.fn(),
  };
  render(<ListingMap {...props} />);
  await screen.findByText('$600k');
  return {ListingMap, props};
}

test('mounts the map only after the access token is set', async () => {
  const rendering = renderMap();
  expect(setAccessToken).toHaveBeenCalledWith('pk.token');
  expect(screen.toJSON()).toBeNull();
  await rendering;
});

test('disables Mapbox telemetry', async () => {
  await renderMap();
  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test('reports the visible box when the camera is idle', async () => {
  const {props} = await renderMap();
  fireEvent(screen.root, 'mapIdle', {properties: {bounds: BOUNDS}});
  expect(props.onVisibleBoxChange).toHaveBeenCalledWith(BOX);
});

test('moves the camera only when the identity of cameraBox changes', async () => {
  const {ListingMap, props} = await renderMap();
  mockSetCamera.mockClear();
  screen.rerender(<ListingMap {...props} pins={[]} />);
  screen.rerender(<ListingMap {...props} cameraBox={[...BOX]} />);
  expect(mockSetCamera.mock.calls).toMatchObject([[{bounds: BOUNDS}]]);
});

test('reports the pressed pin', async () => {
  const {props} = await renderMap();
  fireEvent.press(screen.getByRole('button', {name: '12 homes'}));
  expect(props.onPinPress).toHaveBeenCalledWith(CLUSTER_PIN);
});

test('marks the pin of selectedListingId as selected', async () => {
  await renderMap('listing-1');
  expect(screen.getByRole('button', {selected: true})).toHaveTextContent(
    '$600k',
  );
});

test('selects no cluster when selectedListingId is null', async () => {
  await renderMap();
  expect(screen.queryByRole('button', {selected: true})).toBeNull();
});
