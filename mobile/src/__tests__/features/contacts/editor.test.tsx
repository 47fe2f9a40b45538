import {screen, waitFor} from '@testing-library/react-native';
import {
  buildContact,
  buildErrorResponse,
  enterText,
  pressControl,
} from '../../support';
import {openContact, openContacts} from './helpers';

async function fillNewContact(responses = {}) {
  const app = await openContacts({
    createContact: ({body}) => buildContact(body),
    ...responses,
  });
  await pressControl('Add contact');
  await enterText('Name', 'Dana Lee');
  await enterText('Phone', '(206) 555-0142');
  return app;
}

async function openEditor(fields = {}, responses = {}) {
  const contact = buildContact(fields);
  const app = await openContact(contact, {
    updateContact: ({body}) => ({...contact, ...body}),
    ...responses,
  });
  await pressControl('Edit');
  return app;
}

async function submitForm(server, endpointName) {
  await pressControl('Save');
  await screen.findByRole('button', {name: 'Edit'});
  return server.getRequests(endpointName)[0].body;
}

test('saving a new contact opens its detail screen', async () => {
  await fillNewContact();

  await pressControl('Save');

  expect(
    await screen.findByRole('heading', {name: 'Dana Lee'}),
  ).toBeOnTheScreen();
});

test('an unconfirmed tag is saved', async () => {
  const {server} = await fillNewContact();

  await enterText('Tags', 'Buyer, Open house ');

  expect((await submitForm(server, 'createContact')).tags).toEqual([
    'Buyer',
    'Open house',
  ]);
});

test('a suggestion replaces the typed prefix', async () => {
  const {server} = await fillNewContact({
    listContactTags: {tags: ['Investor']},
  });

  await enterText('Tags', 'inv');
  await pressControl('Add Investor');

  expect((await submitForm(server, 'createContact')).tags).toEqual([
    'Investor',
  ]);
});

test('removing a tag keeps the unconfirmed one', async () => {
  const {server} = await openEditor({tags: ['Buyer', 'Seller']});

  await enterText('Tags', 'Investor');
  await pressControl('Remove Buyer');

  expect((await submitForm(server, 'updateContact')).tags).toEqual([
    'Seller',
    'Investor',
  ]);
});

test('an overlong tag gets a field error', async () => {
  await fillNewContact();

  await enterText('Tags', 'x'.repeat(31));
  await pressControl('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'This is too long.',
  );
});

test('a duplicate phone is reported on its field', async () => {
  await fillNewContact({
    createContact: buildErrorResponse('duplicate_contact', {
      phone: 'duplicate_contact',
    }),
  });

  await pressControl('Save');

  await waitFor(() =>
    expect(screen.getByLabelText('Phone')).toHaveProp(
      'accessibilityHint',
      'Another of your contacts already has this.',
    ),
  );
});

test('a network error keeps the entered values', async () => {
  const {server} = await fillNewContact();
  server.setReachable(false);

  await pressControl('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /Can’t reach Porchnote/,
  );
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dana Lee');
});

test('an edited preference appears on the detail screen', async () => {
  await openEditor();

  await enterText('Budget', '$650k');
  await pressControl('Save');

  expect(await screen.findByText('$650k')).toBeOnTheScreen();
});

test('going back with an unconfirmed tag asks for confirmation', async () => {
  await openEditor();

  await enterText('Tags', 'Buyer');
  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('removing a contact returns to the updated list', async () => {
  const {server} = await openEditor({}, {deleteContact: null});
  server.responses.listContacts = {contacts: [], nextCursor: null};

  await pressControl('Remove contact');
  await pressControl('Remove');

  expect(await screen.findByText('No contacts yet')).toBeOnTheScreen();
});

test('an invited contact cannot be removed', async () => {
  await openEditor({wasInvited: true});

  await screen.findByLabelText('Name');
  expect(screen.queryByLabelText('Remove contact')).toBeNull();
});

test('entering an email clears the missing address error of the phone field', async () => {
  await openContacts();
  await pressControl('Add contact');
  await enterText('Name', 'Dana Lee');
  await pressControl('Save');
  await screen.findByText('Enter a phone number or an email.');

  await enterText('Email', 'dana@example.com');

  await waitFor(() => expect(screen.queryByRole('alert')).toBeNull());
});
