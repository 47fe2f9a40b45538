import type {BoundingBox} from '@porchnote/contracts';

// Mercator's scale factor at the latitude of the dev listings.
const LATITUDE_SCALE_FACTOR = 1.48;
const MIN_SCALE = 20;
const MAX_SCALE = 400_000;

export interface Camera {
  lng: number;
  lat: number;
  /** Pixels per degree of longitude. */
  scale: number;
  width: number;
  height: number;
}

function clampScale(scale: number): number {
  return Math.min(Math.max(scale, MIN_SCALE), MAX_SCALE);
}

export function fitCamera(
  [west, south, east, north]: BoundingBox,
  width: number,
  height: number,
): Camera {
  const scale = clampScale(
    Math.min(
      width / (east - west),
      height / (north - south) / LATITUDE_SCALE_FACTOR,
    ),
  );
  return {
    lng: (west + east) / 2,
    lat: (south + north) / 2,
    scale,
    width,
    height,
  };
}

export function zoomCamera(camera: Camera, factor: number): Camera {
  return {...camera, scale: clampScale(camera.scale * factor)};
}

export function moveCamera(
  camera: Camera,
  deltaX: number,
  deltaY: number,
): Camera {
  return {
    ...camera,
    lng: Math.min(Math.max(camera.lng + deltaX / camera.scale, -180), 180),
    lat: Math.min(
      Math.max(camera.lat - deltaY / camera.scale / LATITUDE_SCALE_FACTOR, -90),
      90,
    ),
  };
}

export function getVisibleBox(camera: Camera): BoundingBox {
  const southWest = moveCamera(camera, -camera.width / 2, camera.height / 2);
  const northEast = moveCamera(camera, camera.width / 2, -camera.height / 2);
  return [southWest.lng, southWest.lat, northEast.lng, northEast.lat];
}

export function projectPoint(
  camera: Camera,
  lng: number,
  lat: number,
): {x: number; y: number} {
  return {
    x: camera.width / 2 + (lng - camera.lng) * camera.scale,
    y:
      camera.height / 2 -
      (lat - camera.lat) * camera.scale * LATITUDE_SCALE_FACTOR,
  };
}
