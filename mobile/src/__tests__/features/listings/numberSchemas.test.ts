import {
  amountSchema,
  percentSchema,
  yearCountSchema,
} from '@features/listings/utils/numberSchemas';

test.each([
  ['$500,000', 500_000],
  [' 500 000 ', 500_000],
  ['500000 USD', 500_000],
  ['５００,０００', 500_000],
  ['600k', 600_000],
  ['$1.2M', 1_200_000],
  ['4.1 million', 4_100_000],
  ['1.250m', 1_250_000],
  ['1,200k', 1_200_000],
  ['1,250.50', 1250.5],
  ['1500,000', 1_500_000],
  ['50,0000', 500_000],
  ['500,', 500],
  ['500.', 500],
  ['$', undefined],
  ['.', undefined],
  ['', undefined],
])('amount %p parses to %p', (text, expectedAmount) => {
  expect(amountSchema.parse(text)).toBe(expectedAmount);
});

test.each([
  ['500.000', 'ambiguous_separator'],
  ['1.200.000', 'ambiguous_separator'],
  ['500,00', 'ambiguous_separator'],
  ['1,2M', 'ambiguous_separator'],
  ['-$5', 'negative_number'],
  ['k', 'invalid_number'],
  ['1e5', 'invalid_number'],
  ['400-500k', 'invalid_number'],
  ['99999999999999', 'too_large'],
])('amount %p is rejected as %s', (text, expectedCode) => {
  expect(amountSchema.safeParse(text).error.issues).toMatchObject([
    {message: expectedCode},
  ]);
});

test.each([
  ['6.5%', 6.5],
  ['6,5', 6.5],
  ['6.125', 6.125],
  ['6.', 6],
  ['.5', 0.5],
])('percent %p parses to %p', (text, expectedPercent) => {
  expect(percentSchema.parse(text)).toBe(expectedPercent);
});

test('a year count may have its unit', () => {
  expect(yearCountSchema.parse('15 years')).toBe(15);
});
