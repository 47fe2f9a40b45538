import {
  convertBoundsToBox,
  convertBoxToBounds,
} from '@core/device/native/mapBounds';

test('unwraps a box that crosses the antimeridian', () => {
  expect(convertBoxToBounds([170, 50, -170, 55])).toEqual({
    sw: [170, 50],
    ne: [190, 55],
  });
});

test.each([
  [170, 190, [170, 50, -170, 55]],
  [-190, -170, [170, 50, -170, 55]],
  [-300, 100, [-180, 50, 180, 55]],
])('wraps the longitudes %i to %i into %j', (west, east, expected) => {
  expect(convertBoundsToBox({sw: [west, 50], ne: [east, 55]})).toEqual(
    expected,
  );
});
