import {
  formatCompactPrice,
  formatFacts,
} from '@features/listings/utils/formatListing';
import {buildListing} from '../../support/builders';

test.each([
  [950, '$950'],
  [89_900, '$89.9k'],
  [600_000, '$600k'],
  [999_950, '$1M'],
  [1_250_000, '$1.25M'],
])('the compact form of %d is %s', (price, expectedText) => {
  expect(formatCompactPrice(price)).toBe(expectedText);
});

test.each([
  [{beds: 3, baths: 2.5, sqft: 1600}, '3 bd · 2.5 ba · 1,600 sqft'],
  [{type: 'condo', beds: 0, baths: 1, sqft: null}, 'Studio · 1 ba'],
  [{type: 'land', beds: 0, baths: 0, sqft: null}, 'Land'],
])('the facts of %j are %p', (fields, expectedText) => {
  expect(formatFacts(buildListing(fields))).toBe(expectedText);
});
