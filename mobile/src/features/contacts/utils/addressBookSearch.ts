import type {AddressBookEntry} from '@core/device';
import {foldForSearch, normalizeLine} from '@porchnote/contracts';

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

function indexEntry(entry: AddressBookEntry): IndexedEntry {
  const company = normalizeLine(entry.company ?? '');
  const name = normalizeLine(entry.name ?? '') || company;
  const terms = [
    name,
    company,
    ...entry.emails,
    ...entry.phones.map(extractDigits),
  ];
  return {...entry, name, searchText: foldForSearch(terms.join(' '))};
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
  const foldedQuery = foldForSearch(query);
  const terms = PHONE_QUERY_PATTERN.test(foldedQuery)
    ? [extractDigits(foldedQuery)]
    : foldedQuery.split(' ');
  return entries.filter(({searchText}) =>
    terms.every(term => searchText.includes(term)),
  );
}
