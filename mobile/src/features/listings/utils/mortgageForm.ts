import type {Listing} from '@porchnote/contracts';
import {formatInteger} from './formatListing';
import {
  calculateMonthlyPayment,
  type MonthlyPayment,
  type MortgageTerms,
} from './mortgagePayment';
import {
  amountSchema,
  percentSchema,
  yearCountSchema,
  type NumberSchema,
} from './numberSchemas';

const DEFAULT_DOWN_PERCENT = '20';
const DEFAULT_RATE = '6.5';
const DEFAULT_TERM = '30';
const DEFAULT_INSURANCE_RATIO = 0.0035;

type ListingCosts = Pick<Listing, 'price' | 'taxAnnual' | 'hoaMonthly'>;

export type MortgageFieldName = keyof MortgageTerms | 'downPercent';
/** The texts that the user typed. Every other field follows the listing and the defaults. */
export type MortgageEdits = Partial<Record<MortgageFieldName, string>>;

interface MortgageField {
  text: string;
  /** 0 for a blank or invalid text. */
  value: number;
  errorCode?: string;
}
type MortgageFields = Record<MortgageFieldName, MortgageField>;

interface MortgageEstimate {
  fields: MortgageFields;
  /** Null while a field has an error. */
  payment: MonthlyPayment | null;
}

function requireRange(
  schema: NumberSchema,
  min: number,
  max: number,
  errorCode: string,
): NumberSchema {
  return schema.refine(
    value => value !== undefined && value >= min && value <= max,
    errorCode,
  );
}

const priceSchema = requireRange(amountSchema, 1, Infinity, 'price_required');
const rateSchema = requireRange(percentSchema, 0, 20, 'rate_out_of_range');
const termSchema = requireRange(yearCountSchema, 5, 40, 'term_out_of_range');

function parseField(schema: NumberSchema, text: string): MortgageField {
  const {data: value = 0, error} = schema.safeParse(text);
  return {text, value, errorCode: error?.issues[0]?.message};
}

function limitDownPayment(schema: NumberSchema, max: number): NumberSchema {
  return schema.refine((value = 0) => value <= max, 'down_payment_above_price');
}

/** The field that was typed last determines the other, which is blank while that one is invalid. */
function parseDownPayment(
  edits: MortgageEdits,
  price: number,
): Pick<MortgageFields, 'downPercent' | 'downAmount'> {
  if (edits.downAmount === undefined) {
    const downPercent = parseField(
      limitDownPayment(percentSchema, 100),
      edits.downPercent ?? DEFAULT_DOWN_PERCENT,
    );
    const value = (price * downPercent.value) / 100;
    const text = downPercent.errorCode ? '' : formatInteger(value);
    return {downPercent, downAmount: {value, text}};
  }
  const downAmount = parseField(
    limitDownPayment(amountSchema, price || Infinity),
    edits.downAmount,
  );
  const value = price && Number(((100 * downAmount.value) / price).toFixed(2));
  const text = downAmount.errorCode ? '' : String(value);
  return {downAmount, downPercent: {value, text}};
}

export function applyMortgageEdit(
  edits: MortgageEdits,
  name: MortgageFieldName,
  text: string,
): MortgageEdits {
  return {
    ...edits,
    ...(name === 'downPercent' && {downAmount: undefined}),
    [name]: text,
  };
}

export function estimateMortgage(
  listing: ListingCosts,
  edits: MortgageEdits,
): MortgageEstimate {
  const price = parseField(
    priceSchema,
    edits.price ?? formatInteger(listing.price),
  );
  const texts = {
    rate: DEFAULT_RATE,
    term: DEFAULT_TERM,
    tax: formatInteger(listing.taxAnnual ?? 0),
    insurance: formatInteger(price.value * DEFAULT_INSURANCE_RATIO),
    hoa: formatInteger(listing.hoaMonthly ?? 0),
    ...edits,
  };
  const fields = {
    price,
    ...parseDownPayment(edits, price.value),
    rate: parseField(rateSchema, texts.rate),
    term: parseField(termSchema, texts.term),
    tax: parseField(amountSchema, texts.tax),
    insurance: parseField(amountSchema, texts.insurance),
    hoa: parseField(amountSchema, texts.hoa),
  };
  const entries = Object.entries(fields);
  const terms = Object.fromEntries(
    entries.map(([name, {value}]) => [name, value]),
  ) as Record<MortgageFieldName, number>;
  const hasError = entries.some(([, {errorCode}]) => errorCode);
  return {fields, payment: hasError ? null : calculateMonthlyPayment(terms)};
}

/** True if one or two more digits make the field valid, as for a price of "500,0" or a term of "1". */
export function canCompleteField(
  listing: ListingCosts,
  edits: MortgageEdits,
  name: MortgageFieldName,
): boolean {
  return ['0', '10'].some(digits => {
    const completedEdits = {...edits, [name]: `${edits[name] ?? ''}${digits}`};
    return !estimateMortgage(listing, completedEdits).fields[name].errorCode;
  });
}
