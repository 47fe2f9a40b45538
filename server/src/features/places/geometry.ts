import type {BoundingBox, Place} from '@porchnote/contracts';

const KILOMETERS_PER_LATITUDE_DEGREE = 111;

type Position = Pick<Place, 'lat' | 'lng'>;

function getKilometersPerLongitudeDegree(lat: number): number {
  return KILOMETERS_PER_LATITUDE_DEGREE * Math.cos((lat * Math.PI) / 180);
}

/** A planar approximation, which is precise enough for ranking. */
export function getDistanceKilometers(from: Position, to: Position): number {
  return Math.hypot(
    (from.lat - to.lat) * KILOMETERS_PER_LATITUDE_DEGREE,
    (from.lng - to.lng) * getKilometersPerLongitudeDegree(from.lat),
  );
}

export function createBoundingBox(
  {lat, lng}: Position,
  radiusKilometers: number,
): BoundingBox {
  const latOffset = radiusKilometers / KILOMETERS_PER_LATITUDE_DEGREE;
  const lngOffset = radiusKilometers / getKilometersPerLongitudeDegree(lat);
  return [
    Math.max(lng - lngOffset, -180),
    Math.max(lat - latOffset, -90),
    Math.min(lng + lngOffset, 180),
    Math.min(lat + latOffset, 90),
  ];
}
