import {endpoints} from '@porchnote/contracts';
import {expect, test} from 'vitest';
import {createAgent} from '../../support/fixtures';
import {startTestServer} from '../../support/testServer';
import {addContact, listContactNames} from './helpers';

const CONTACTS = [
  {name: 'Zoe 100% Realty', email: 'zoe@realty.example', tags: ['Buyer']},
  {name: 'Émile O’Brien', email: 'e_ob@mail.example', tags: ['buyer', 'VIP']},
  {name: 'bob Stone', email: null, phone: '+12065550142', tags: ['Buyer']},
  {name: 'Bob Stone', email: 'second@mail.example'},
  {name: 'José García', email: null, phone: '+442079460958'},
];

const server = await startTestServer();
const agent = await createAgent(server);
await Promise.all(CONTACTS.map(contact => addContact(agent, contact)));
await addContact(await createAgent(server), {
  name: 'José Other',
  tags: ['Private', 'VIP'],
});

test('pages list each contact once, by name without regard to case and accents', async () => {
  const names = [];
  let cursor;
  do {
    const page = await agent.callEndpoint(endpoints.listContacts, {
      querystring: {limit: 1, cursor},
    });
    names.push(...page.contacts.map(contact => contact.name.toLowerCase()));
    cursor = page.nextCursor;
  } while (cursor);

  expect(names).toEqual([
    'bob stone',
    'bob stone',
    'émile o’brien',
    'josé garcía',
    'zoe 100% realty',
  ]);
});

test('a malformed cursor is a field error', async () => {
  const {body} = await agent.sendRequest(endpoints.listContacts, {
    querystring: {cursor: 'abc'},
  });

  expect(body.fieldErrors).toEqual({cursor: 'invalid_cursor'});
});

test.each([
  ['JOSE', 'José García'],
  ['garcía jos', 'José García'],
  ["o'brien", 'Émile O’Brien'],
  ['obrien', 'Émile O’Brien'],
  ['Zoe@Realty', 'Zoe 100% Realty'],
  ['(206) 555-0142', 'bob Stone'],
  ['(206) 55', 'bob Stone'],
  ['0142', 'bob Stone'],
  ['\u202A1‑206‑555‑0142\u202C', 'bob Stone'],
  ['011 44 20 7946 0958', 'José García'],
  ['%', 'Zoe 100% Realty'],
  ['_', 'Émile O’Brien'],
])('query %j finds only %s', async (query, expectedName) => {
  expect(await listContactNames(agent, {query})).toEqual([expectedName]);
});

test.each(['\\', '.*', '()', 'nobody 2'])(
  'query %j finds nothing',
  async query => {
    expect(await listContactNames(agent, {query})).toEqual([]);
  },
);

test('the tag filter ignores case', async () => {
  expect(await listContactNames(agent, {tag: 'BUYER'})).toEqual([
    'bob Stone',
    'Émile O’Brien',
    'Zoe 100% Realty',
  ]);
});

test('a query and a tag must both match', async () => {
  expect(await listContactNames(agent, {query: 'stone', tag: 'buyer'})).toEqual(
    ['bob Stone'],
  );
});

test('each own tag is listed once, in its most frequent spelling', async () => {
  expect(await agent.callEndpoint(endpoints.listContactTags)).toEqual({
    tags: ['Buyer', 'VIP'],
  });
});

test('the address list holds every own email and phone', async () => {
  const {emails, phones} = await agent.callEndpoint(
    endpoints.listContactAddresses,
  );

  expect(emails.sort()).toEqual([
    'e_ob@mail.example',
    'second@mail.example',
    'zoe@realty.example',
  ]);
  expect(phones.sort()).toEqual(['+12065550142', '+442079460958']);
});
