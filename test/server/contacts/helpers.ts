import {randomUUID} from 'node:crypto';
import {endpoints} from '@porchnote/contracts';

export function addContact(agent, fields = {}) {
  return agent.callEndpoint(endpoints.createContact, {
    body: {
      name: 'Carl Client',
      email: `${randomUUID()}@example.com`,
      ...fields,
    },
  });
}

export function getContact(agent, contactId) {
  return agent.callEndpoint(endpoints.getContact, {params: {contactId}});
}

export function requestContactUpdate(agent, contactId, body) {
  return agent.sendRequest(endpoints.updateContact, {
    params: {contactId},
    body,
  });
}

export async function listContactNames(agent, querystring = {}) {
  const {contacts} = await agent.callEndpoint(endpoints.listContacts, {
    querystring,
  });
  return contacts.map(contact => contact.name);
}
