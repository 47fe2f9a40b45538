import Geolocation from '@react-native-community/geolocation';
import type {LocationProvider} from '../location';

const POSITION_TIMEOUT_MS = 10_000;
const MAX_POSITION_AGE_MS = 5 * 60_000;

export function createLocationProvider(): LocationProvider {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    locationProvider: 'android',
    enableBackgroundLocationUpdates: false,
  });

  return {
    getPosition: () =>
      new Promise(resolve => {
        Geolocation.getCurrentPosition(
          ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
          () => resolve(null),
          {
            enableHighAccuracy: false,
            maximumAge: MAX_POSITION_AGE_MS,
            timeout: POSITION_TIMEOUT_MS,
          },
        );
      }),
  };
}
