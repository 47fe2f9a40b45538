import {createLocationProvider} from '@core/device/native/location';
import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const {getCurrentPosition} = jest.mocked(Geolocation);

test('resolves the coordinates of the current position', async () => {
  getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({
      coords: {latitude: 47.6, longitude: -122.3},
    } as GeolocationResponse),
  );
  expect(await createLocationProvider().getPosition()).toEqual({
    lat: 47.6,
    lng: -122.3,
  });
});

test('resolves null on a timeout', async () => {
  getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError?.({code: 3} as GeolocationError),
  );
  expect(await createLocationProvider().getPosition()).toBeNull();
});
