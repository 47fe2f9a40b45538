import type {BoundingBox, MapPin} from '@porchnote/contracts';
import {measureBox} from './mapGeometry';

// The space that a pin needs on the screen, in points.
const PIN_WIDTH = 58;
const PIN_HEIGHT = 38;

export interface MapSize {
  width: number;
  height: number;
}

/** Keeps the position of `pin`, which is known to overlap no other. */
function addToCluster(
  pin: MapPin,
  {listingCount, price, bbox}: MapPin,
): MapPin {
  return {
    ...pin,
    listingId: null,
    listingCount: pin.listingCount + listingCount,
    price: Math.min(pin.price, price),
    bbox: [
      Math.min(pin.bbox[0], bbox[0]),
      Math.min(pin.bbox[1], bbox[1]),
      Math.max(pin.bbox[2], bbox[2]),
      Math.max(pin.bbox[3], bbox[3]),
    ],
  };
}

/** Clusters the pins that would cover each other. The server cannot, as it does not know `mapSize`. */
export function mergeOverlappingPins(
  pins: MapPin[],
  visibleBox: BoundingBox,
  mapSize: MapSize,
): MapPin[] {
  const {width, height} = measureBox(visibleBox);
  const minLngDistance = (width * PIN_WIDTH) / mapSize.width;
  const minLatDistance = (height * PIN_HEIGHT) / mapSize.height;
  // A fixed order keeps the same clusters across a pan.
  const sortedPins = [...pins].sort(
    (first, second) =>
      second.listingCount - first.listingCount || first.lat - second.lat,
  );
  const mergedPins: MapPin[] = [];
  for (const pin of sortedPins) {
    const neighbor = mergedPins.find(
      ({lat, lng}) =>
        Math.abs(lng - pin.lng) < minLngDistance &&
        Math.abs(lat - pin.lat) < minLatDistance,
    );
    if (neighbor) {
      mergedPins[mergedPins.indexOf(neighbor)] = addToCluster(neighbor, pin);
    } else {
      mergedPins.push(pin);
    }
  }
  return mergedPins;
}
