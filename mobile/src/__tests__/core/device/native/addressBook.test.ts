import {addressBook} from '@core/device/native/addressBook';
import Contacts, {type Contact} from 'react-native-contacts';

jest.mock('react-native-contacts', () => ({getAllWithoutPhotos: jest.fn()}));
jest.mock('react-native-permissions', () => ({openContactPicker: jest.fn()}));

function listEntries(fields: Partial<Contact>) {
  const contact = {
    recordID: '7',
    emailAddresses: [],
    phoneNumbers: [],
    ...fields,
  } as Contact;
  jest.mocked(Contacts.getAllWithoutPhotos).mockResolvedValue([contact]);
  return addressBook.listEntries();
}

test('joins the name parts when displayName is absent', async () => {
  const [entry] = await listEntries({
    givenName: 'Ann',
    middleName: '',
    familyName: 'Lee',
  });
  expect(entry?.name).toBe('Ann Lee');
});

test('returns a null name for a company entry', async () => {
  const entries = await listEntries({
    company: 'Acme Title',
    emailAddresses: [{label: 'work', email: 'Desk@Example.com'}],
  });
  expect(entries).toEqual([
    {
      id: '7',
      name: null,
      company: 'Acme Title',
      emails: ['Desk@Example.com'],
      phones: [],
    },
  ]);
});

test.each(['mobile', 'Mobile', 'iPhone'])(
  'sorts a number labeled %s first',
  async label => {
    const [entry] = await listEntries({
      phoneNumbers: [
        {label: 'home', number: '555-0100'},
        {label, number: '555-0142'},
      ],
    });
    expect(entry?.phones).toEqual(['555-0142', '555-0100']);
  },
);

test("omits the Android owner's profile", async () => {
  expect(await listEntries({recordID: '9223372034707292161'})).toEqual([]);
});

test('includes an entry with a non-numeric iOS id', async () => {
  expect(await listEntries({recordID: '410FE041-5C4E:ABPerson'})).toHaveLength(
    1,
  );
});
