import {
  formatPhone,
  type Contact,
  type newContactSchema,
  type Preferences,
} from '@porchnote/contracts';
import type {z} from 'zod';

export type ContactValues = z.input<typeof newContactSchema>;

/** Gives every field a value, as a form needs to tell whether it was changed. */
export function createPreferenceValues(
  preferences: Preferences | null | undefined,
): Required<Preferences> {
  return {
    budget: '',
    areas: [],
    bedrooms: '',
    timeline: '',
    other: '',
    ...preferences,
  };
}

export function createContactValues(
  contact: Contact | undefined,
): ContactValues {
  return {
    name: contact?.name ?? '',
    phone: contact?.phone ? formatPhone(contact.phone) : '',
    email: contact?.email ?? '',
    tags: contact?.tags ?? [],
    preferences: createPreferenceValues(contact?.preferences),
  };
}
