import {buildAgent, pressControl, renderApp} from '../../support';

export async function openContacts(responses = {}) {
  const app = await renderApp({user: buildAgent(), responses});
  await pressControl('Contacts', 'tab');
  return app;
}

export async function openContact(contact, responses = {}) {
  const app = await openContacts({
    listContacts: {contacts: [contact], nextCursor: null},
    getContact: contact,
    ...responses,
  });
  await pressControl(contact.name);
  return app;
}
