import {once} from 'node:events';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {afterAll, describe, expect, test} from 'vitest';
import {createIntegrations} from '../../../server/src/integrations';
import {startStubServer} from '../../support/stubServer';
import {startTestServer} from '../../support/testServer';
import {CONTACT_PHONE, createInvite} from './helpers';

const REFUSED_EMAIL = 'unknown@example.com';
const MARKUP_NAME = '<b>Zoë</b>\r\nBcc: Lee';

const server = await startTestServer();

/** Replaces the fake senders with the production ones. */
function configureSenders(variables) {
  const {config, integrations} = server.context;
  const {emailSender, smsSender} = createIntegrations({
    ...config,
    ...variables,
  });
  Object.assign(integrations, {emailSender, smsSender});
}

describe('through an SMTP server', async () => {
  const mails = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({address}, _session, callback) =>
      callback(address === REFUSED_EMAIL ? new Error('No such mailbox') : null),
    async onData(stream, {envelope}, callback) {
      const recipients = envelope.rcptTo.map(({address}) => address);
      mails.push({...(await simpleParser(stream)), recipients});
      callback();
    },
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  afterAll(() => smtpServer.close());

  async function sendEmailInvite(options) {
    configureSenders({
      SMTP_URL: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    });
    return {...(await createInvite(server, options)), mail: mails.pop()};
  }

  test('the contact receives the invite link', async () => {
    const {mail, contact, collaboration} = await sendEmailInvite();

    expect(mail).toMatchObject({
      recipients: [contact.email],
      text: expect.stringContaining(collaboration.inviteUrl),
    });
  });

  test('the mail cannot be replied to', async () => {
    const {mail} = await sendEmailInvite();

    expect(mail.from.value).toEqual([
      {name: 'Porchnote', address: 'no-reply@porchnote.example'},
    ]);
    expect(mail.replyTo).toBeUndefined();
  });

  test('a name with markup and a line break adds no header and no HTML part', async () => {
    const {mail, contact} = await sendEmailInvite({
      agentFields: {name: MARKUP_NAME},
    });

    expect(mail).toMatchObject({
      subject: 'b Zoë b Bcc Lee invited you to Porchnote',
      recipients: [contact.email],
      html: false,
    });
  });

  test('a refused recipient marks the invite as failed', async () => {
    const {collaboration} = await sendEmailInvite({
      contactFields: {email: REFUSED_EMAIL},
    });

    expect(collaboration.inviteDeliveryState).toBe('failed');
  });
});

describe('through an SMS gateway', () => {
  async function sendSmsInvite({gatewayResponse, agentFields} = {}) {
    const gateway = await startStubServer(gatewayResponse);
    configureSenders({
      SMS_GATEWAY_URL: gateway.url,
      SMS_GATEWAY_TOKEN: 'gateway-token',
    });
    const invite = await createInvite(server, {channel: 'sms', agentFields});
    return {...invite, request: gateway.requests[0]};
  }

  test('the gateway receives the phone and the link, with its token', async () => {
    const {request, collaboration} = await sendSmsInvite();

    expect(request.headers.get('Authorization')).toBe('Bearer gateway-token');
    expect(await request.json()).toEqual({
      to: CONTACT_PHONE,
      text: expect.stringContaining(collaboration.inviteUrl),
    });
  });

  test('a name with markup and a line break stays on one line', async () => {
    const {request} = await sendSmsInvite({agentFields: {name: MARKUP_NAME}});

    expect((await request.json()).text).toMatch(/^b Zoë b Bcc Lee invited you/);
  });

  test.each([
    [202, 'sent'],
    [302, 'failed'],
    [500, 'failed'],
  ])(
    'gateway status %i marks the invite as %s',
    async (status, expectedState) => {
      const {collaboration} = await sendSmsInvite({gatewayResponse: {status}});

      expect(collaboration.inviteDeliveryState).toBe(expectedState);
    },
  );
});
