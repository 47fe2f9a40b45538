import {
  applyMortgageEdit,
  canCompleteField,
  estimateMortgage,
} from '@features/listings/utils/mortgageForm';

const LISTING = {price: 500_000, taxAnnual: null, hoaMonthly: null};

test('the defaults are 20% down, 6.5%, 30 years and 0.35% insurance', () => {
  expect(estimateMortgage(LISTING, {}).fields).toMatchObject({
    downPercent: {text: '20'},
    downAmount: {text: '100,000'},
    rate: {text: '6.5'},
    term: {text: '30'},
    insurance: {text: '1,750'},
  });
});

test('the total adds monthly tax, insurance and HOA to principal and interest', () => {
  expect(
    estimateMortgage({...LISTING, taxAnnual: 6000, hoaMonthly: 250}, {})
      .payment,
  ).toEqual({
    principalAndInterest: 2528,
    tax: 500,
    insurance: 146,
    hoa: 250,
    total: 3424,
  });
});

test.each(['0', '0.00000000000000001'])(
  'a rate of %s divides the principal evenly',
  rate => {
    expect(estimateMortgage(LISTING, {rate}).payment.principalAndInterest).toBe(
      1111,
    );
  },
);

test('a typed down payment amount sets the percent', () => {
  const edits = applyMortgageEdit({downPercent: '5'}, 'downAmount', '62,500');
  expect(estimateMortgage(LISTING, edits).fields.downPercent.text).toBe('12.5');
});

test('a typed down payment percent replaces an earlier amount', () => {
  const edits = applyMortgageEdit({downAmount: '62,500'}, 'downPercent', '10%');
  expect(estimateMortgage(LISTING, edits).fields.downAmount.text).toBe(
    '50,000',
  );
});

test('unedited down payment and insurance follow the price', () => {
  expect(estimateMortgage(LISTING, {price: '1M'}).fields).toMatchObject({
    downAmount: {text: '200,000'},
    insurance: {text: '3,500'},
  });
});

test.each([
  ['rate', '20'],
  ['term', '5'],
  ['term', '40'],
  ['downAmount', '500,000'],
  ['downPercent', ''],
  ['tax', ''],
])('%s %p is valid', (name, text) => {
  expect(
    estimateMortgage(LISTING, {[name]: text}).payment.total,
  ).toBeGreaterThan(0);
});

test.each([
  ['price', '', 'price_required'],
  ['price', '500.000', 'ambiguous_separator'],
  ['rate', '20.1', 'rate_out_of_range'],
  ['rate', '.', 'rate_out_of_range'],
  ['term', '4', 'term_out_of_range'],
  ['term', '41', 'term_out_of_range'],
  ['downAmount', '500,001', 'down_payment_above_price'],
  ['downPercent', '101', 'down_payment_above_price'],
])('%s %p gives %s and no payment', (name, text, errorCode) => {
  expect(estimateMortgage(LISTING, {[name]: text})).toMatchObject({
    fields: {[name]: {errorCode}},
    payment: null,
  });
});

test('the down payment percent of a blank price is not NaN', () => {
  expect(
    estimateMortgage(LISTING, {price: '', downAmount: '0'}).fields.downPercent
      .text,
  ).toBe('0');
});

test.each([
  [{downAmount: '500,001'}, 'downPercent'],
  [{downPercent: '101'}, 'downAmount'],
])('the invalid edit %j leaves %s blank', (edits, name) => {
  expect(estimateMortgage(LISTING, edits).fields[name].text).toBe('');
});

test.each([
  ['price', '', true],
  ['price', '$500,0', true],
  ['price', '$500,00', true],
  ['term', '4', true],
  ['term', '41', false],
  ['rate', '65', false],
])('canCompleteField for %s %p is %p', (name, text, expectedValue) => {
  expect(canCompleteField(LISTING, {[name]: text}, name)).toBe(expectedValue);
});
