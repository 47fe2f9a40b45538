import type {Coordinates, LocationProvider} from '@core/device';
import type {FakePermissions} from './permissions';

const SEATTLE_POSITION = {lat: 47.6687, lng: -122.3547};

export interface FakeLocation extends LocationProvider {
  /** Null imitates a timeout. */
  position: Coordinates | null;
}

export function createFakeLocation(permissions: FakePermissions): FakeLocation {
  const provider: FakeLocation = {
    position: SEATTLE_POSITION,
    async getPosition() {
      permissions.assertAllowed('location');
      return provider.position;
    },
  };
  return provider;
}
