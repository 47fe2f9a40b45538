// Schemas that read a number as people type it. A blank text is undefined, and each message is a field error code.
import {normalizeLine} from '@porchnote/contracts';
import {z} from 'zod';

const MAX_AMOUNT = 1e10;

const AMOUNT_PATTERN = /^([\d,]*\.?\d*)(k|thousand|m|mm|mil|million)?$/;
// The integer part. A trailing comma is half-typed input, and "1500,000" is "500,000" edited on a number pad without a comma.
const THOUSANDS_PATTERN = /^\d*(,\d{3,})*,?(\.|$)/;
// "500.000" is half a million in much of the world.
const PERIOD_GROUPING_PATTERN = /^\d{1,3}(\.\d{3})+$/;
const DECIMAL_PATTERN = /^\d*[.,]?\d*$/;

type NumberErrorCode =
  'invalid_number' | 'ambiguous_separator' | 'negative_number' | 'too_large';

export type NumberSchema = z.ZodType<number | undefined, string>;

function parseAmount(text: string): number | NumberErrorCode {
  const [, digits = '', suffix] = AMOUNT_PATTERN.exec(text) ?? [];
  if (PERIOD_GROUPING_PATTERN.test(text) || !THOUSANDS_PATTERN.test(digits)) {
    return 'ambiguous_separator';
  }
  if (!/\d/.test(digits)) {
    return 'invalid_number';
  }
  // An exponent is exact where a multiplication is not: 4.1 * 1e6 is 4099999.9999999995.
  const exponent = suffix?.startsWith('m') ? 'e6' : 'e3';
  const amount = Number(digits.replace(/,/g, '') + (suffix ? exponent : ''));
  return amount > MAX_AMOUNT ? 'too_large' : amount;
}

/** Some locales' number pads have a comma for the decimal point. */
function parseDecimal(text: string): number | NumberErrorCode {
  return DECIMAL_PATTERN.test(text)
    ? Number(text.replace(',', '.'))
    : 'invalid_number';
}

function createNumberSchema(
  unitPattern: RegExp,
  parseText: (text: string) => number | NumberErrorCode,
): NumberSchema {
  return z.string().transform((input, context) => {
    const text = normalizeLine(input)
      .normalize('NFKC')
      .toLowerCase()
      .replace(/ /g, '')
      .replace(unitPattern, '');
    if (/^[.,]?$/.test(text)) {
      return undefined;
    }
    const result = /^[-−]/.test(text) ? 'negative_number' : parseText(text);
    if (typeof result === 'string') {
      context.addIssue(result);
      return z.NEVER;
    }
    return result;
  });
}

export const amountSchema = createNumberSchema(/\$|usd/g, parseAmount);
export const percentSchema = createNumberSchema(/%$/, parseDecimal);
export const yearCountSchema = createNumberSchema(
  /(y|yrs?|years?)$/,
  parseDecimal,
);
