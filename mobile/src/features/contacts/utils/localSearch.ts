import type {AddressBookEntry} from '@core/device';
import {foldForSearch, normalizeLine, type Contact} from '@porchnote/contracts';

const PHONE_QUERY_PATTERN = /^[\d\s()+.-]+$/;

export interface IndexedEntry extends AddressBookEntry {
  /** The person's or else the company's name; empty if the entry has neither. */
  name: string;
  searchText: string;
}

/** Drops the US country code too, which an address book may or may not store. */
function extractDigits(phone: string): string {
  return phone
    .replace(/^\+1/, '')
    .replace(/\D/g, '')
    .replace(/^1(?=\d{10})/, '');
}

/** Drops apostrophes too, as the server's search does. */
function foldText(text: string): string {
  return foldForSearch(text).replace(/'/g, '');
}

function createSearchText(texts: string[], phones: string[]): string {
  return foldText([...texts, ...phones.map(extractDigits)].join(' '));
}

function createMatcher(query: string): (searchText: string) => boolean {
  const foldedQuery = foldText(query);
  const terms = PHONE_QUERY_PATTERN.test(foldedQuery)
    ? [extractDigits(foldedQuery)]
    : foldedQuery.split(' ');
  return searchText => terms.every(term => searchText.includes(term));
}

function indexEntry(entry: AddressBookEntry): IndexedEntry {
  const company = normalizeLine(entry.company ?? '');
  const name = normalizeLine(entry.name ?? '') || company;
  const texts = [name, company, ...entry.emails];
  return {...entry, name, searchText: createSearchText(texts, entry.phones)};
}

/** Sorts by name, with unnamed entries last. It parses no phone number, which is too slow for a whole address book. */
export function indexEntries(entries: AddressBookEntry[]): IndexedEntry[] {
  return entries
    .map(indexEntry)
    .sort(
      (first, second) =>
        Number(!first.name) - Number(!second.name) ||
        (first.searchText < second.searchText ? -1 : 1),
    );
}

export function searchEntries(
  entries: IndexedEntry[],
  query: string,
): IndexedEntry[] {
  const isMatch = createMatcher(query);
  return entries.filter(entry => isMatch(entry.searchText));
}

export function searchContacts(
  contacts: Contact[],
  {query = '', tag}: {query?: string; tag?: string},
): Contact[] {
  const isMatch = createMatcher(query);
  return contacts.filter(
    ({name, email, phone, tags}) =>
      isMatch(createSearchText([name, email ?? ''], [phone ?? ''])) &&
      (!tag || tags.some(other => other.toLowerCase() === tag.toLowerCase())),
  );
}
