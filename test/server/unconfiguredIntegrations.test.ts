import {endpoints} from '@porchnote/contracts';
import {expect, test} from 'vitest';
import {createAgent} from '../support/fixtures';
import {startTestServer} from '../support/testServer';
import {createInvite, lookUpInvite} from './invites/helpers';
import {addVoiceNote, requestRetry} from './voiceNotes/helpers';

const server = await startTestServer({
  integrations: {emailSender: null, smsSender: null},
});
const agent = await createAgent(server);

test.each(['email', 'sms'])(
  'an invite by %s is marked not_configured and has a link to share',
  async channel => {
    const {collaboration, inviteToken} = await createInvite(server, {channel});

    expect(collaboration.inviteDeliveryState).toBe('not_configured');
    expect((await lookUpInvite(server, inviteToken)).status).toBe(200);
  },
);

test.each([
  ['requestPasswordReset', 'SMTP_URL', {email: 'ann@example.com'}],
  ['signInWithSso', 'OIDC_ISSUER', {idToken: 'token'}],
])('%s answers 501 and names %s', async (endpointName, variableName, body) => {
  expect(
    await server.anonymous.sendRequest(endpoints[endpointName], {body}),
  ).toEqual({
    status: 501,
    body: {code: 'not_configured', message: `${variableName} is not set`},
  });
});

test('a voice note is stored as failed', async () => {
  expect((await addVoiceNote(agent)).state).toBe('failed');
});

test('retrying a transcription answers 501', async () => {
  expect((await requestRetry(agent, await addVoiceNote(agent))).status).toBe(
    501,
  );
});
