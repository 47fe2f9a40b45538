import {TEST_PASSWORD} from './apiActions';
import type {FakeSenders} from './fakes/server/senders';
import {TEST_LOGINS} from './seed/people';

/** A browser cannot follow a link into the app, so each one is also printed for the preview. */
function printMessage(heading: string, text: string, previewUrl: string): void {
  const previewLines = (text.match(/http:\S+/g) ?? []).map(
    link => `In the preview: ${previewUrl}/?link=${link}`,
  );
  const lines = [heading, ...text.split(/\n+/), ...previewLines];
  console.log(lines.join('\n  '));
}

export function printSentMessages(
  {email, push, sms}: FakeSenders,
  previewUrl: string,
): void {
  email.onSend = ({to, subject, text}) =>
    printMessage(`Email to ${to}: ${subject}`, text, previewUrl);
  sms.onSend = ({to, text}) => printMessage(`SMS to ${to}`, text, previewUrl);
  push.onSend = ({type, title, body}) =>
    console.log(`Push (${type}) ${title}: ${body}`);
}

export function printInstructions(urlsByName: Record<string, string>): void {
  const lines = [
    '',
    'Porchnote is running.',
    ...Object.entries(urlsByName).map(
      ([name, url]) => `  ${name.padEnd(21)}${url}`,
    ),
    '',
    `Test logins, with the password ${TEST_PASSWORD}`,
    ...Object.values(TEST_LOGINS).map(
      ({email, name, role}) => `  ${email.padEnd(21)}${name} (${role})`,
    ),
    '',
    'Each tab of the preview is a separate phone.',
    'Press Enter to publish a new listing, or Ctrl-C to stop.',
    '',
  ];
  console.log(lines.join('\n'));
}
