import {describe, expect, test} from 'vitest';
import {PUBLIC_URL, startTestServer} from '../../support/testServer';
import {requestResetToken, requestSignIn, signUpUser} from '../auth/helpers';
import {createInvite, lookUpInvite} from '../invites/helpers';

const variables = {
  APP_STORE_URL: 'https://apple.example/porchnote',
  PLAY_STORE_URL: 'https://play.example/porchnote',
  SUPPORT_EMAIL: 'help@porchnote.example',
};
const server = await startTestServer({variables});

async function fetchPage(path, options) {
  const response = await fetch(server.url + path, options);
  // Mustache also escapes the slashes of a URL.
  const html = (await response.text()).replaceAll('&#x2F;', '/');
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    html,
  };
}

describe('the invite page', () => {
  async function fetchInvitePage(agentFields) {
    const {inviteToken} = await createInvite(server, {agentFields});
    return {inviteToken, ...(await fetchPage(`/invite/${inviteToken}`))};
  }

  test('links to the app and both stores', async () => {
    const {html, inviteToken} = await fetchInvitePage();

    expect(
      [...html.matchAll(/<a [^>]*href="(.*?)"/g)].map(match => match[1]),
    ).toEqual([
      `porchnote://invite/${inviteToken}`,
      variables.APP_STORE_URL,
      variables.PLAY_STORE_URL,
    ]);
  });

  test('shows the link to paste after installing', async () => {
    const {html, inviteToken} = await fetchInvitePage();

    expect(html).toContain(`<code>${PUBLIC_URL}/invite/${inviteToken}</code>`);
  });

  test('does not consume the token', async () => {
    const {inviteToken} = await fetchInvitePage();

    expect((await lookUpInvite(server, inviteToken)).status).toBe(200);
  });

  test('shows a name with markup and a line break as text', async () => {
    const {html} = await fetchInvitePage({name: '<i>Lee\n& {{appLink}}'});

    expect(html).toContain('<h1>i Lee &amp; appLink invited you</h1>');
  });

  test('keeps its token out of caches and Referer headers', async () => {
    const {headers} = await fetchInvitePage();

    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
    });
  });

  test.each(['unknown', '%00', ''])(
    'asks to contact the agent for token %j',
    async token => {
      expect(await fetchPage(`/invite/${token}`)).toMatchObject({
        status: 410,
        html: expect.stringContaining('contact your agent'),
      });
    },
  );
});

describe('the password reset page', () => {
  async function createResetPath() {
    const {email} = await signUpUser(server);
    return {
      email,
      path: `/reset-password/${await requestResetToken(server, email)}`,
    };
  }

  function submitPassword(path, password) {
    return fetchPage(path, {
      method: 'POST',
      body: new URLSearchParams({password}),
    });
  }

  test('links to the app', async () => {
    const {path} = await createResetPath();

    expect((await fetchPage(path)).html).toContain(`href="porchnote:/${path}"`);
  });

  test('sets the password through its form', async () => {
    const {email, path} = await createResetPath();
    await fetchPage(path);

    await submitPassword(path, 'new & improved+1');

    expect(
      (await requestSignIn(server, email, 'new & improved+1')).status,
    ).toBe(200);
  });

  test('shows the length rule for a short password', async () => {
    const {path} = await createResetPath();

    expect(await submitPassword(path, 'short')).toMatchObject({
      status: 400,
      html: expect.stringContaining('Use 8 to 256 characters'),
    });
  });

  test('answers 410 once its token is used', async () => {
    const {path} = await createResetPath();

    await submitPassword(path, 'a new password');

    expect((await fetchPage(path)).status).toBe(410);
  });
});

test.each(['board', 'listing'])(
  'the %s page links to the app with an encoded id',
  async target => {
    const path = `${target}/${encodeURIComponent('"><b>')}`;

    expect((await fetchPage(`/${path}`)).html).toContain(
      `href="porchnote://${path}"`,
    );
  },
);

test('the account deletion page links to SUPPORT_EMAIL', async () => {
  expect((await fetchPage('/delete-account')).html).toContain(
    `mailto:${variables.SUPPORT_EMAIL}`,
  );
});

test('the content security policy does not upgrade plain http', async () => {
  const {headers} = await fetchPage('/delete-account');

  expect(headers['content-security-policy']).not.toContain(
    'upgrade-insecure-requests',
  );
});
