import {createDefaultName} from '@features/searches/utils/defaultName';
import {describeFilters} from '@features/searches/utils/describeFilters';

test.each([
  [
    {minBeds: 3, maxPrice: 600_000},
    'Riverside, CA',
    '3 bd · Riverside · ≤ $600k',
  ],
  [{maxPrice: 1_200_000}, null, '≤ $1.2M'],
  [{minBeds: 2}, 'Seattle, WA 98103', '2 bd · 98103'],
  [{minBaths: 2}, null, 'Search 1'],
])('the default name of %j in %p is %p', (filters, areaLabel, expectedName) => {
  expect(createDefaultName(filters, areaLabel, [])).toBe(expectedName);
});

test('a numbered default name skips a number that is in use', () => {
  expect(createDefaultName({}, null, ['Search 2'])).toBe('Search 3');
});

test('a long area label is truncated to keep the name within 60 characters', () => {
  const name = createDefaultName(
    {minBeds: 5, maxPrice: 1_250_000},
    'x'.repeat(200),
    [],
  );
  expect(name).toBe(`5 bd · ${'x'.repeat(37)}… · ≤ $1.25M`);
});

test.each([
  [{}, 'All homes'],
  [{minPrice: 400_000, statuses: ['sold']}, '≥ $400k · Sold'],
  [
    {
      minPrice: 400_000,
      maxPrice: 600_000,
      minBeds: 3,
      minBaths: 2,
      types: ['house', 'condo'],
    },
    '$400k–$600k · 3+ bd · 2+ ba · House, Condo',
  ],
])('the description of %j is %p', (filters, expectedText) => {
  expect(describeFilters(filters)).toBe(expectedText);
});
