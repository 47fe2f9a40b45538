import {isFittedToBox} from '@features/searches/utils/mapGeometry';
import {mergeOverlappingPins} from '@features/searches/utils/mergePins';

const VISIBLE_BOX = [0, 0, 4, 4];
const MAP_SIZE = {width: 400, height: 400};

function buildPin(lng, lat, price) {
  return {
    lng,
    lat,
    price,
    listingCount: 1,
    listingId: String(price),
    bbox: [lng, lat, lng, lat],
  };
}

test('overlapping pins become a cluster that covers both', () => {
  expect(
    mergeOverlappingPins(
      [buildPin(1, 1, 500), buildPin(1.2, 1.1, 400)],
      VISIBLE_BOX,
      MAP_SIZE,
    ),
  ).toEqual([
    {
      lng: 1,
      lat: 1,
      price: 400,
      listingCount: 2,
      listingId: null,
      bbox: [1, 1, 1.2, 1.1],
    },
  ]);
});

test('pins that are apart on one axis stay separate', () => {
  const pins = [buildPin(1, 1, 500), buildPin(1, 2, 400)];
  expect(mergeOverlappingPins(pins, VISIBLE_BOX, MAP_SIZE)).toEqual(pins);
});

test.each([
  ['taller', [0, -2, 4, 6], true],
  ['panned', [3, 0, 7, 4], false],
  ['zoomed in', [1, 1, 3, 3], false],
  ['zoomed out', [-4, -4, 8, 8], false],
])('a %s box %j is fitted to the place: %p', (_name, visibleBox, isFitted) => {
  expect(isFittedToBox(visibleBox, [0, 0, 4, 4])).toBe(isFitted);
});
