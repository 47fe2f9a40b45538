import {endpoints} from '@porchnote/contracts';
import {expect, test} from 'vitest';
import {startTestServer} from '../../support/testServer';
import {PASSWORD, requestSignIn, signUpUser} from './helpers';

// The tests act as the trusted proxy. A request without X-Forwarded-For is on the allow list.
const server = await startTestServer({variables: {TRUST_PROXY: '127.0.0.1'}});

let addressCount = 0;

function createAddressHeaders() {
  addressCount += 1;
  return {'X-Forwarded-For': `192.0.2.${addressCount}`};
}

async function collectStatuses(requestCount, sendRequest) {
  const statuses = [];
  for (let index = 0; index < requestCount; index += 1) {
    statuses.push((await sendRequest()).status);
  }
  return statuses;
}

function failSignIns(email, attemptCount, headers = createAddressHeaders()) {
  return collectStatuses(attemptCount, () =>
    requestSignIn(server, email, 'wrong', headers),
  );
}

test('the 11th failed sign-in to an account from one IP address answers 429', async () => {
  const statuses = await failSignIns('nobody@example.com', 11);

  expect(statuses.slice(-2)).toEqual([401, 429]);
});

test('failed sign-ins from one IP address do not lock the account elsewhere', async () => {
  const {email} = await signUpUser(server);
  await failSignIns(email, 60);

  const {status} = await requestSignIn(
    server,
    email,
    PASSWORD,
    createAddressHeaders(),
  );

  expect(status).toBe(200);
});

test('failed sign-ins to one account do not lock another at the same IP address', async () => {
  const {email} = await signUpUser(server);
  const officeHeaders = createAddressHeaders();
  await failSignIns('colleague@example.com', 11, officeHeaders);

  const {status} = await requestSignIn(server, email, PASSWORD, officeHeaders);

  expect(status).toBe(200);
});

test('an account admits 50 failed sign-ins across IP addresses', async () => {
  await Promise.all(
    Array.from({length: 5}, () => failSignIns('many@example.com', 10)),
  );

  expect(await failSignIns('many@example.com', 1)).toEqual([429]);
});

test('successful sign-ins do not count against the account', async () => {
  const {email} = await signUpUser(server);
  const headers = createAddressHeaders();

  const statuses = await collectStatuses(11, () =>
    requestSignIn(server, email, PASSWORD, headers),
  );

  expect(statuses.at(-1)).toBe(200);
});

test('RATE_LIMIT_ALLOW_LIST exempts an IP address from the account limits', async () => {
  const statuses = await failSignIns('exempt@example.com', 11, {});

  expect(statuses.at(-1)).toBe(401);
});

test('the 61st sign-up request from one IP address answers 429', async () => {
  const headers = createAddressHeaders();

  const statuses = await collectStatuses(61, () =>
    server.anonymous.sendRequest(endpoints.signUp, {body: {}, headers}),
  );

  expect(statuses.slice(-2)).toEqual([400, 429]);
});

test('the 6th password reset request for one email answers 429', async () => {
  const statuses = await collectStatuses(6, () =>
    server.anonymous.sendRequest(endpoints.requestPasswordReset, {
      body: {email: 'reset@example.com'},
      headers: createAddressHeaders(),
    }),
  );

  expect(statuses.slice(-2)).toEqual([204, 429]);
});

test('the 11th password check in a profile update answers 429', async () => {
  const user = await signUpUser(server);

  const statuses = await collectStatuses(11, () =>
    user.sendRequest(endpoints.updateCurrentUser, {
      body: {email: 'new@example.com', password: 'wrong'},
      headers: createAddressHeaders(),
    }),
  );

  expect(statuses.slice(-2)).toEqual([400, 429]);
});
