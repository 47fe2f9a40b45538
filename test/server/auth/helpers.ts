import {randomUUID} from 'node:crypto';
import {endpoints, findLinkToken} from '@porchnote/contracts';
import {createHttpClient} from '../../../dev/httpClient';
import {sendPasswordResetJob} from '../../../server/src/features/auth/jobs';
import {runQueuedJobs} from '../../support/queuedJobs';

export const PASSWORD = 'correct horse battery';

export function createSignUpBody(fields = {}) {
  return {
    role: 'agent',
    name: 'Ann Agent',
    email: `${randomUUID()}@example.com`,
    password: PASSWORD,
    ...fields,
  };
}

/** Returns a password account, made through the API, with its HTTP client. */
export async function signUpUser(server, fields = {}) {
  const {user, sessionToken} = await server.anonymous.callEndpoint(
    endpoints.signUp,
    {body: createSignUpBody(fields)},
  );
  return {...user, sessionToken, ...createHttpClient(server.url, sessionToken)};
}

export function requestSignIn(
  server,
  email,
  password = PASSWORD,
  headers = {},
) {
  return server.anonymous.sendRequest(endpoints.signIn, {
    body: {email, password},
    headers,
  });
}

export async function hasValidSession(user) {
  const {status} = await user.sendRequest(endpoints.getCurrentUser);
  return status === 200;
}

/** Requests a password reset, runs its job and returns the emailed token. */
export async function requestResetToken(server, email) {
  await server.anonymous.callEndpoint(endpoints.requestPasswordReset, {
    body: {email},
  });
  await runQueuedJobs(server, sendPasswordResetJob);
  return findLinkToken(
    server.senders.email.messages.at(-1)?.text ?? '',
    'reset-password',
  );
}
