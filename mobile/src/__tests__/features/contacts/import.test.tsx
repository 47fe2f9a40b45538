import {screen} from '@testing-library/react-native';
import {buildErrorResponse, enterText, pressControl} from '../../support';
import {openContacts} from './helpers';

async function openImport(permission, responses = {}) {
  const app = await openContacts(responses);
  app.device.permissions.answers.contacts = permission;
  await pressControl('Import');
  return app;
}

test('a stored address is flagged before the import', async () => {
  await openImport('granted', {
    listContactAddresses: {emails: ['chloe.dubois@example.com'], phones: []},
  });

  expect(
    await screen.findByRole('checkbox', {name: 'Duplicate'}),
  ).toHaveTextContent(/Chloé Dubois/);
});

test('the selection persists across searches', async () => {
  await openImport('granted');

  await pressControl('Amara Nwosu', 'checkbox');
  await enterText('Search this phone', 'liam');
  await pressControl('Liam O’Donnell', 'checkbox');

  expect(await screen.findByLabelText('Import 2 contacts')).toBeEnabled();
});

test('the result names a skipped entry with its reason', async () => {
  await openImport('granted', {
    importContacts: {
      addedCount: 1,
      skippedCount: 1,
      skipped: [{index: 1, reason: 'duplicate'}],
    },
  });

  await pressControl('Amara Nwosu', 'checkbox');
  await pressControl('Amara (work)', 'checkbox');
  await pressControl('Import 2 contacts');

  await screen.findByText('1 added, 1 skipped');
  expect(screen.getByText(/^Amara/)).toHaveTextContent('Amara (work)');
  expect(screen.getByText('Duplicate')).toBeOnTheScreen();
});

test('a failed import keeps the selection', async () => {
  await openImport('granted', {
    importContacts: buildErrorResponse('unavailable'),
  });

  await pressControl('Amara Nwosu', 'checkbox');
  await pressControl('Import 1 contact');

  await screen.findByRole('alert');
  expect(screen.getByRole('checkbox', {name: 'Amara Nwosu'})).toBeChecked();
});

test.each(['denied', 'blocked', 'limited'])(
  'a %s permission leaves manual entry',
  async permission => {
    await openImport(permission);

    await pressControl('Add a contact by hand');

    expect(
      await screen.findByRole('heading', {name: 'New contact'}),
    ).toBeOnTheScreen();
  },
);

test('a permission granted in Settings is detected on return', async () => {
  const {device} = await openImport('blocked');
  await pressControl('Open Settings');

  device.lifecycle.setActive(false);
  device.permissions.states.contacts = 'granted';
  device.lifecycle.setActive(true);

  expect(await screen.findByText('Amara Nwosu')).toBeOnTheScreen();
});

test('extending limited access reloads the entries', async () => {
  await openImport('limited');
  await screen.findByText('Amara Nwosu');

  await pressControl('Choose more');

  expect(await screen.findByText('Ben Castellanos')).toBeOnTheScreen();
});
