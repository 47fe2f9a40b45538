import {
  formatPhone,
  optionalPhoneSchema,
  phoneSchema,
} from '@porchnote/contracts';
import {expect, test} from 'vitest';

test.each([
  '(206) 555-0142',
  '1-206-555-0142',
  '+1 206 555 0142',
  '206.555.0142',
  '\u202A+1 (206) 555‑0142\u202C',
  '206\u00A0555\u00A00142',
  '206-555-0142 ext. 12',
  '206-555-0142 x12',
  '2065550142,,12#',
  '2065550142;12',
  '206-555-0142 (cell)',
  'tel:+12065550142',
  '２０６５５５０１４２',
])('phoneSchema parses %j to E.164', text => {
  expect(phoneSchema.parse(text)).toBe('+12065550142');
});

test.each([
  '555-0142',
  '411',
  '*86',
  'call me',
  '+1 206 555 01423',
  '1 206 555 014',
  '310-1234',
  '0412 345 678',
])('phoneSchema refuses %j', text => {
  expect(phoneSchema.safeParse(text).error.issues[0].message).toBe(
    'invalid_phone',
  );
});

test('optionalPhoneSchema parses a blank field to null', () => {
  expect(optionalPhoneSchema.parse(' ')).toBeNull();
});

test.each([
  ['+12065550142', '(206) 555-0142'],
  ['+442079460958', '+44 20 7946 0958'],
])('formatPhone formats %s as %s', (phone, expected) => {
  expect(formatPhone(phone)).toBe(expected);
});
