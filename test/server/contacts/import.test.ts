import {endpoints} from '@porchnote/contracts';
import {beforeEach, expect, test} from 'vitest';
import {createAgent} from '../../support/fixtures';
import {startTestServer} from '../../support/testServer';
import {listContactNames} from './helpers';

const server = await startTestServer();
let agent;

beforeEach(async () => {
  agent = await createAgent(server);
});

function requestImport(contacts) {
  return agent.sendRequest(endpoints.importContacts, {body: {contacts}});
}

function createEntries(entryCount, namePrefix = 'Contact') {
  return Array.from({length: entryCount}, (_, index) => ({
    name: `${namePrefix} ${index}`,
    email: `contact${index}@example.com`,
  }));
}

test('acceptance check 1: three entries are added, and skipped when imported again', async () => {
  const first = await requestImport(createEntries(3));
  const second = await requestImport(createEntries(3));

  expect(first.body).toMatchObject({addedCount: 3, skippedCount: 0});
  expect(second.body).toMatchObject({addedCount: 0, skippedCount: 3});
  expect(await listContactNames(agent)).toEqual([
    'Contact 0',
    'Contact 1',
    'Contact 2',
  ]);
});

test('bad entries are skipped with their index and reason, and the rest are added', async () => {
  const {body} = await requestImport([
    null,
    {name: 'Ann\0', phone: '(206) 555-0142'},
    {name: 'Ann at work', phone: '+1 206 555 0142'},
    {name: 'Voicemail', phone: '*86'},
    {name: 'Bob', email: 'BOB@EXAMPLE.COM'},
  ]);

  expect(body).toEqual({
    addedCount: 2,
    skippedCount: 3,
    skipped: [
      {index: 0, reason: 'invalid_entry'},
      {index: 2, reason: 'duplicate'},
      {index: 3, reason: 'invalid_phone'},
    ],
  });
});

test('an empty import succeeds', async () => {
  expect((await requestImport([])).body).toEqual({
    addedCount: 0,
    skippedCount: 0,
    skipped: [],
  });
});

test('a skipped index counts from the start of the request, across batches', async () => {
  const {body} = await requestImport([
    ...createEntries(450),
    ...createEntries(1),
  ]);

  expect(body.skipped).toEqual([{index: 450, reason: 'duplicate'}]);
});

test('concurrent imports in opposite orders add each entry once', async () => {
  const entries = createEntries(500);

  const responses = await Promise.all(
    [entries, entries.toReversed()].map(requestImport),
  );

  expect(responses.map(({body}) => body.addedCount).sort()).toEqual([0, 500]);
});

test('10,000 entries with long names fit the body limit', async () => {
  const {body} = await requestImport(createEntries(10_000, 'N'.repeat(95)));

  expect(body.addedCount).toBe(10_000);
});

test('more than 10,000 entries are refused with the limit named', async () => {
  expect(await requestImport(createEntries(10_001))).toMatchObject({
    status: 400,
    body: {message: expect.stringContaining('more than 10000 entries')},
  });
});
