import {getLinkDestination} from '@navigation/destinations';
import {formatAppLink, formatPublicLink} from '@porchnote/contracts';

test.each([
  [
    formatAppLink('invite', 'abc'),
    {name: 'JoinInvite', params: {inviteToken: 'abc'}},
  ],
  [
    'https://porchnote.example/board/abc/?source=email',
    {name: 'Board', params: {collaborationId: 'abc'}},
  ],
  [
    formatPublicLink('https://porchnote.example', 'listing', 'NW/12 3%'),
    {name: 'Listing', params: {listingId: 'NW/12 3%', source: 'results'}},
  ],
  [
    formatAppLink('reset-password', 'abc'),
    {name: 'ResetPassword', params: {resetToken: 'abc'}},
  ],
  ['com.porchnote.app:/oauth-callback?code=abc', null],
])('getLinkDestination maps %s', (url, expectedDestination) => {
  expect(getLinkDestination(url)).toEqual(expectedDestination);
});
