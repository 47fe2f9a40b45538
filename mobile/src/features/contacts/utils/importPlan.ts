import {
  createImportClassifier,
  emailSchema,
  phoneSchema,
  type ImportDecision,
  type ImportSkipReason,
} from '@porchnote/contracts';
import type {z} from 'zod';
import type {IndexedEntry} from './localSearch';

interface ImportFields {
  name: string;
  email: string;
  phone: string;
}

export interface ImportPlan {
  /** The request's entries, in the order of the selection. */
  contacts: ImportFields[];
  /** For an entry that is not selected, the reason that it would get if it were selected next. */
  getSkipReason: (entry: IndexedEntry) => ImportSkipReason | undefined;
}

/**
 * The server takes one address of each kind. A known one is preferred, so that it sees the duplicate,
 * and an invalid one is the last resort, so that it names the reason.
 */
function chooseAddress(
  texts: string[],
  schema: z.ZodType<string>,
  knownAddresses: Set<string>,
): string {
  const addresses = texts.flatMap(text => schema.safeParse(text).data ?? []);
  return (
    addresses.find(address => knownAddresses.has(address)) ??
    addresses[0] ??
    texts[0] ??
    ''
  );
}

function classifyEntry(
  {name, emails, phones}: IndexedEntry,
  knownAddresses: Set<string>,
): ImportDecision & {fields: ImportFields} {
  const email = chooseAddress(emails, emailSchema, knownAddresses);
  const phone = chooseAddress(phones, phoneSchema, knownAddresses);
  const fields = {name, email, phone};
  const matches = [email, phone].filter(address => knownAddresses.has(address));
  return {fields, ...createImportClassifier(matches)(fields)};
}

/** Parses only the selected entries and those that `getSkipReason` is asked about. */
export function planImport(
  selectedEntries: IndexedEntry[],
  storedAddresses: string[],
): ImportPlan {
  const knownAddresses = new Set(storedAddresses);
  const skipReasons = new Map<string, ImportSkipReason | undefined>();
  const contacts: ImportFields[] = [];
  for (const entry of selectedEntries) {
    const {fields, contact, skipReason} = classifyEntry(entry, knownAddresses);
    contacts.push(fields);
    skipReasons.set(entry.id, skipReason);
    [contact?.email, contact?.phone].forEach(
      address => address && knownAddresses.add(address),
    );
  }

  return {
    contacts,
    getSkipReason(entry) {
      if (!skipReasons.has(entry.id)) {
        skipReasons.set(
          entry.id,
          classifyEntry(entry, knownAddresses).skipReason,
        );
      }
      return skipReasons.get(entry.id);
    },
  };
}
