import type {Coordinates} from '@core/device';
import type {BoundingBox} from '@porchnote/contracts';

export const CONTIGUOUS_US: BoundingBox = [-125, 24, -66, 50];

const NEARBY_RADIUS_DEGREES = 0.025;
const CLUSTER_PADDING_RATIO = 0.2;
// About 20 meters. Closer pins overlap at the map's highest zoom level.
const MIN_SEPARABLE_DEGREES = 0.0002;
const MAX_ZOOM_RATIO = 1.5;
const MAX_OFFSET_RATIO = 0.25;

interface BoxMeasurements extends Coordinates {
  width: number;
  height: number;
}

export function measureBox([
  west,
  south,
  east,
  north,
]: BoundingBox): BoxMeasurements {
  return {
    lng: (west + east) / 2,
    lat: (south + north) / 2,
    width: east - west,
    height: north - south,
  };
}

function getLongerSide(bbox: BoundingBox): number {
  const {width, height} = measureBox(bbox);
  return Math.max(width, height);
}

function padBox(
  [west, south, east, north]: BoundingBox,
  degrees: number,
): BoundingBox {
  return [
    Math.max(west - degrees, -180),
    Math.max(south - degrees, -90),
    Math.min(east + degrees, 180),
    Math.min(north + degrees, 90),
  ];
}

export function getNearbyBox({lat, lng}: Coordinates): BoundingBox {
  return padBox([lng, lat, lng, lat], NEARBY_RADIUS_DEGREES);
}

/** Returns the camera box that separates a cluster's pins, or null if no zoom level can. */
export function getClusterCameraBox(
  clusterBox: BoundingBox,
): BoundingBox | null {
  const degrees = getLongerSide(clusterBox);
  return degrees < MIN_SEPARABLE_DEGREES
    ? null
    : padBox(clusterBox, degrees * CLUSTER_PADDING_RATIO);
}

/** True while the camera is about where fitting `placeBox` put it. */
export function isFittedToBox(
  visibleBox: BoundingBox,
  placeBox: BoundingBox,
): boolean {
  const visible = measureBox(visibleBox);
  const place = measureBox(placeBox);
  const zoomRatio = Math.max(
    place.width / visible.width,
    place.height / visible.height,
  );
  return (
    Math.max(zoomRatio, 1 / zoomRatio) <= MAX_ZOOM_RATIO &&
    Math.abs(visible.lng - place.lng) <= visible.width * MAX_OFFSET_RATIO &&
    Math.abs(visible.lat - place.lat) <= visible.height * MAX_OFFSET_RATIO
  );
}
