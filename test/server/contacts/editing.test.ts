import {endpoints} from '@porchnote/contracts';
import {beforeEach, expect, test} from 'vitest';
import {createAgent, createBoard} from '../../support/fixtures';
import {startTestServer} from '../../support/testServer';
import {
  addContact,
  getContact,
  listContactNames,
  requestContactUpdate,
} from './helpers';

const server = await startTestServer();
let agent;

beforeEach(async () => {
  agent = await createAgent(server);
});

function requestCreation(fields) {
  return agent.sendRequest(endpoints.createContact, {
    body: {name: 'Carl', ...fields},
  });
}

function requestDeletion(contactId) {
  return agent.sendRequest(endpoints.deleteContact, {params: {contactId}});
}

test('a new contact has normalized addresses and no collaboration', async () => {
  expect(
    await requestCreation({email: ' Carl@Example.com', phone: '206.555.0142'}),
  ).toMatchObject({
    status: 201,
    body: {
      email: 'carl@example.com',
      phone: '+12065550142',
      collaboration: null,
      wasInvited: false,
    },
  });
});

test('a new contact needs an email or a phone', async () => {
  const {body} = await requestCreation({email: '', phone: ' '});

  expect(body.fieldErrors).toEqual({phone: 'email_or_phone_required'});
});

test.each([
  ['email', 'CARL@example.com'],
  ['phone', '1-206-555-0142'],
])('a duplicate %s answers 409 on that field', async (field, address) => {
  await addContact(agent, {email: 'carl@example.com', phone: '(206) 555-0142'});

  expect(await requestCreation({[field]: address})).toMatchObject({
    status: 409,
    body: {fieldErrors: {[field]: 'duplicate_contact'}},
  });
});

test("another agent's contact is not a duplicate", async () => {
  const {email} = await addContact(await createAgent(server));

  expect((await requestCreation({email})).status).toBe(201);
});

test('tags that differ only in case are stored once', async () => {
  const {tags} = await addContact(agent, {tags: ['Buyer', ' buyer ', 'VIP']});

  expect(tags).toEqual(['Buyer', 'VIP']);
});

test.each([{}, {name: 'Carlos'}, {tags: []}, {preferences: {bedrooms: '2'}}])(
  'an update with %j keeps the other fields',
  async changes => {
    const contact = await addContact(agent, {
      phone: '206 555 0142',
      tags: ['Buyer'],
      preferences: {budget: '$500k'},
    });

    const {body} = await requestContactUpdate(agent, contact.id, changes);

    expect(body).toEqual({...contact, ...changes});
  },
);

test('an update cannot clear the last address', async () => {
  const contact = await addContact(agent);

  const {body} = await requestContactUpdate(agent, contact.id, {email: ''});

  expect(body.fieldErrors).toEqual({phone: 'email_or_phone_required'});
});

test("an update cannot take another contact's email", async () => {
  const {email} = await addContact(agent);
  const contact = await addContact(agent);

  const {body} = await requestContactUpdate(agent, contact.id, {email});

  expect(body.fieldErrors).toEqual({email: 'duplicate_contact'});
});

test('a contact that was never invited can be removed', async () => {
  await createBoard(server, {agent});
  const contact = await addContact(agent, {name: 'Never Invited'});

  await requestDeletion(contact.id);

  expect(await listContactNames(agent)).toEqual(['Carl Client']);
});

test('a contact whose collaboration was deleted cannot be removed', async () => {
  const {params, contactId} = await createBoard(server, {agent});
  await agent.callEndpoint(endpoints.deleteCollaboration, {params});

  expect((await requestDeletion(contactId)).status).toBe(409);
  expect(await getContact(agent, contactId)).toMatchObject({
    collaboration: null,
    wasInvited: true,
  });
});
