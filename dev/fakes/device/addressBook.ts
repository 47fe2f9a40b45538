import type {AddressBook, AddressBookEntry} from '@core/device';
import {throwIfFailing, type Fallible} from './failure';
import type {FakePermissions} from './permissions';

// prettier-ignore
const SAMPLE_ENTRIES: Partial<AddressBookEntry>[] = [
  {name: 'Amara Nwosu', phones: ['(206) 555-0111'], emails: ['amara.nwosu@example.com']},
  {name: 'Amara (work)', phones: ['+1 206-555-0111']},
  {name: 'Ben  Castellanos ', phones: ['206.555.0112', '425-555-0113 x204']},
  {name: 'Chloé Dubois', phones: ['+33 6 39 98 01 14'], emails: [' Chloe.Dubois@Example.com']},
  {name: 'Dad ❤️', phones: ['\u202A+1 (360) 555\u20110115\u202C']},
  {company: 'Evergreen Home Inspection', phones: ['4255550116']},
  {emails: ['h.takahashi@example.com']},
  {name: 'Kevin open house', phones: ['555-01']},
  {name: 'Liam O’Donnell', emails: ['liam@example', 'liam.odonnell@example.com']},
  {name: 'Maria Guadalupe Hernández-Villanueva de la Cruz', phones: ['1 (253) 555-0117']},
  {name: 'Neighbor with the ladder'},
  {name: 'Voicemail', phones: ['*86']},
  {name: '王秀英', phones: ['206 555 0118']},
];

export interface FakeAddressBook extends AddressBook, Fallible {
  entries: AddressBookEntry[];
  /** With limited access, only this many entries are listed. `extendLimitedAccess` adds one. */
  limitedEntryCount: number;
}

export function createFakeAddressBook(
  permissions: FakePermissions,
): FakeAddressBook {
  const addressBook: FakeAddressBook = {
    entries: SAMPLE_ENTRIES.map((fields, index) => ({
      id: String(index),
      name: null,
      company: null,
      emails: [],
      phones: [],
      ...fields,
    })),
    limitedEntryCount: 2,
    isFailing: false,
    async listEntries() {
      permissions.assertAllowed('contacts');
      throwIfFailing(addressBook);
      return permissions.states.contacts === 'limited'
        ? addressBook.entries.slice(0, addressBook.limitedEntryCount)
        : addressBook.entries;
    },
    async extendLimitedAccess() {
      addressBook.limitedEntryCount += 1;
    },
  };
  return addressBook;
}
