import {fireEvent, screen} from '@testing-library/react-native';
import {buildAgent, renderApp} from '../../support';

export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, {name, disabled: false}));
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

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
