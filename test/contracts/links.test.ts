import {
  findLinkToken,
  formatAppLink,
  formatInviteMessage,
  formatPublicLink,
} from '@porchnote/contracts';
import {expect, test} from 'vitest';

const INVITE_URL = formatPublicLink(
  'https://porchnote.example',
  'invite',
  'abc123',
);

test.each([
  INVITE_URL,
  ` <${INVITE_URL}/?source=mail>.`,
  formatAppLink('invite', 'abc123'),
  formatInviteMessage('Ann', INVITE_URL),
])('findLinkToken finds the token in %j', text => {
  expect(findLinkToken(text, 'invite')).toBe('abc123');
});

test('findLinkToken ignores a link to another target', () => {
  expect(findLinkToken(INVITE_URL, 'reset-password')).toBeNull();
});

test('an id is percent-encoded in a link', () => {
  expect(formatAppLink('listing', 'NW 1/2')).toBe(
    'porchnote://listing/NW%201%2F2',
  );
});
