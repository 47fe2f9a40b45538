import type {BoundingBox} from '@porchnote/contracts';
import type {CameraBounds, MapState} from '@rnmapbox/maps';

function wrapLongitude(longitude: number): number {
  return Math.abs(longitude) <= 180
    ? longitude
    : longitude - 360 * Math.round(longitude / 360);
}

/** Mapbox crosses the antimeridian with longitudes beyond 180 degrees. */
export function convertBoxToBounds([
  west,
  south,
  east,
  north,
]: BoundingBox): CameraBounds {
  return {sw: [west, south], ne: [west > east ? east + 360 : east, north]};
}

export function convertBoundsToBox({
  sw,
  ne,
}: MapState['properties']['bounds']): BoundingBox {
  const [west, south] = sw as [number, number];
  const [east, north] = ne as [number, number];
  return east - west >= 360
    ? [-180, south, 180, north]
    : [wrapLongitude(west), south, wrapLongitude(east), north];
}
