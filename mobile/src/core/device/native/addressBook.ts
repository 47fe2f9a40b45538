import Contacts, {type Contact} from 'react-native-contacts';
import {openContactPicker} from 'react-native-permissions';
import type {AddressBook, AddressBookEntry} from '../addressBook';

// Android includes the phone owner's profile, with an id from ContactsContract.Profile.MIN_ID up.
const MIN_PROFILE_RECORD_ID = 2 ** 63 - 2 ** 31;
// Both platforms report a display label, not a phone type.
const MOBILE_LABEL_PATTERN = /mobil|móvil|cell|iphone/i;

function isOwnerProfile({recordID}: Contact): boolean {
  return Number(recordID) >= MIN_PROFILE_RECORD_ID;
}

function listPhones({phoneNumbers}: Contact): string[] {
  const mobilePhones = phoneNumbers.filter(({label}) =>
    MOBILE_LABEL_PATTERN.test(label),
  );
  const otherPhones = phoneNumbers.filter(
    phone => !mobilePhones.includes(phone),
  );
  return [...mobilePhones, ...otherPhones].map(phone => phone.number);
}

function convertContact(contact: Contact): AddressBookEntry {
  // iOS has no displayName.
  const fullName = [contact.givenName, contact.middleName, contact.familyName]
    .filter(Boolean)
    .join(' ');
  return {
    id: contact.recordID,
    name: contact.displayName || fullName || null,
    company: contact.company || null,
    emails: contact.emailAddresses.map(({email}) => email),
    phones: listPhones(contact),
  };
}

export const addressBook: AddressBook = {
  async listEntries() {
    const contacts = await Contacts.getAllWithoutPhotos();
    return contacts
      .filter(contact => !isOwnerProfile(contact))
      .map(convertContact);
  },
  extendLimitedAccess: openContactPicker,
};
