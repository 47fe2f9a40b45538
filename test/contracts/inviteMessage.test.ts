import {formatInviteMessage, formatSenderName} from '@porchnote/contracts';
import {expect, test} from 'vitest';

test.each(['Zoë O’Brien-Núñez', 'J. R. Smith, Jr.', 'Lee & Park', '王小明'])(
  'formatSenderName keeps %s',
  name => {
    expect(formatSenderName(name)).toBe(name);
  },
);

test.each([
  ['https://prize.example/win', 'https prize. example win'],
  ['Call 206 555 0142', 'Call'],
  ['🏠 123', 'Your agent'],
])('formatSenderName leaves no link or number in %j', (name, expected) => {
  expect(formatSenderName(name)).toBe(expected);
});

test('formatSenderName truncates to 40 characters', () => {
  expect(formatSenderName('a'.repeat(100))).toHaveLength(40);
});

test('formatSenderName truncates at a word boundary', () => {
  expect(formatSenderName('Maria Hernandez-Villanueva, Evergreen Realty')).toBe(
    'Maria Hernandez-Villanueva, Evergreen',
  );
});

test('the invite message ends with the no-reply notice', () => {
  expect(
    formatInviteMessage('Ann', 'https://porchnote.example/invite/abc'),
  ).toMatch(/Please do not reply\.$/);
});
