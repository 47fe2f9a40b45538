// The import rules. The server applies them, and the Import screen flags entries by them.
import {z} from 'zod';
import type {ImportResult} from './contacts';
import {emailSchema, MAX_NAME_LENGTH, phoneSchema} from './fields';
import {formatPhone} from './phone';
import {normalizeLine} from './text';

export type ImportSkipReason = ImportResult['skipped'][number]['reason'];

interface ImportedContact {
  name: string;
  email: string | null;
  /** E.164. */
  phone: string | null;
}

export type ImportDecision =
  | {contact: ImportedContact; skipReason?: undefined}
  | {contact?: undefined; skipReason: ImportSkipReason};

const entryFieldSchema = z
  .string()
  .nullish()
  .transform(text => normalizeLine(text ?? ''));
const entrySchema = z.object({
  name: entryFieldSchema,
  email: entryFieldSchema,
  phone: entryFieldSchema,
});

function getMissingAddressReason({
  email,
  phone,
}: z.infer<typeof entrySchema>): ImportSkipReason {
  if (phone) {
    return 'invalid_phone';
  }
  return email ? 'invalid_email' : 'no_email_or_phone';
}

/** One valid address is enough, and an entry without a name is named after it. */
function parseImportEntry(entry: unknown): ImportDecision {
  const fields = entrySchema.safeParse(entry).data;
  if (!fields) {
    return {skipReason: 'invalid_entry'};
  }
  const email = emailSchema.safeParse(fields.email).data ?? null;
  const phone = phoneSchema.safeParse(fields.phone).data ?? null;
  if (!email && !phone) {
    return {skipReason: getMissingAddressReason(fields)};
  }
  const name = fields.name || email || formatPhone(phone ?? '');
  // The cut can end in a space or in half of a surrogate pair.
  const shortName = normalizeLine(name.slice(0, MAX_NAME_LENGTH));
  return {contact: {name: shortName, email, phone}};
}

/**
 * Returns a function to call with each entry in order. An entry is a duplicate when its email or
 * phone is in `storedAddresses` or belongs to an entry that was accepted before it.
 */
export function createImportClassifier(
  storedAddresses: Iterable<string>,
): (entry: unknown) => ImportDecision {
  const knownAddresses = new Set(storedAddresses);
  return function classifyEntry(entry) {
    const decision = parseImportEntry(entry);
    const addresses = [decision.contact?.email, decision.contact?.phone].filter(
      address => typeof address === 'string',
    );
    if (addresses.some(address => knownAddresses.has(address))) {
      return {skipReason: 'duplicate'};
    }
    addresses.forEach(address => knownAddresses.add(address));
    return decision;
  };
}
