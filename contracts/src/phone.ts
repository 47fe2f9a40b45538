import {parsePhoneNumberFromString} from 'libphonenumber-js';

const DEFAULT_COUNTRY = 'US';

/** Returns `text` in E.164 without its extension, or null if it cannot be a phone number. */
export function parsePhone(text: string): string | null {
  const phone = parsePhoneNumberFromString(text, DEFAULT_COUNTRY);
  return phone?.isPossible() ? phone.number : null;
}

/** Formats an E.164 number for display: national form for +1, otherwise international. */
export function formatPhone(e164Phone: string): string {
  const format = e164Phone.startsWith('+1') ? 'NATIONAL' : 'INTERNATIONAL';
  return parsePhoneNumberFromString(e164Phone)?.format(format) ?? e164Phone;
}
