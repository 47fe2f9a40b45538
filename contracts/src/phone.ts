import {parsePhoneNumberFromString} from 'libphonenumber-js';

const DEFAULT_COUNTRY = 'US';
// isPossible checks only the length, so it takes "1 206 555 014" for a number in area code 120.
// isValid would refuse an area code that is newer than the library.
const NORTH_AMERICAN_NUMBER_PATTERN = /^\+1[2-9]\d{9}$/;

/** Returns `text` in E.164 without its extension, or null if it cannot be a phone number. */
export function parsePhone(text: string): string | null {
  const phone = parsePhoneNumberFromString(text, DEFAULT_COUNTRY);
  if (phone?.countryCallingCode === '1') {
    return NORTH_AMERICAN_NUMBER_PATTERN.test(phone.number)
      ? phone.number
      : null;
  }
  return phone?.isPossible() ? phone.number : null;
}

/** Formats an E.164 number for display: national form for +1, otherwise international. */
export function formatPhone(e164Phone: string): string {
  const format = e164Phone.startsWith('+1') ? 'NATIONAL' : 'INTERNATIONAL';
  return parsePhoneNumberFromString(e164Phone)?.format(format) ?? e164Phone;
}
