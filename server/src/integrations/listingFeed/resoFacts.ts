import type {PropertyType} from '@porchnote/contracts';
import {z} from 'zod';
import type {FeedListing} from './listingFeed';
import {enumerationSchema, optionalAmountSchema} from './resoFields';

/** The first pattern that matches `PropertyType` or `PropertySubType` decides. */
const PROPERTY_TYPE_PATTERNS: [RegExp, PropertyType][] = [
  [/^(unimproved|vacant)?land/, 'land'],
  [/commercial|business|boatslip|parking|timeshare/, 'other'],
  [/income|multifamily|plex$/, 'multi_family'],
  [/condo|cooperative|apartment/, 'condo'],
  [/townho/, 'townhouse'],
  [/manufactured|mobile/, 'manufactured'],
  [/singlefamily|residential|cabin/, 'house'],
];

const PAYMENTS_PER_YEAR = new Map([
  ['weekly', 52],
  ['biweekly', 26],
  ['semimonthly', 24],
  ['monthly', 12],
  ['bimonthly', 6],
  ['quarterly', 4],
  ['semiannual', 2],
  ['semiannually', 2],
  ['annual', 1],
  ['annually', 1],
  ['yearly', 1],
  ['onetime', 0],
]);

export const factFieldsSchema = z.object({
  PropertyType: enumerationSchema,
  PropertySubType: enumerationSchema,
  BedroomsTotal: optionalAmountSchema,
  BathroomsFull: optionalAmountSchema,
  BathroomsThreeQuarter: optionalAmountSchema,
  BathroomsHalf: optionalAmountSchema,
  BathroomsTotalDecimal: optionalAmountSchema,
  BathroomsTotalInteger: optionalAmountSchema,
  LivingArea: optionalAmountSchema,
  TaxAnnualAmount: optionalAmountSchema,
  AssociationFee: optionalAmountSchema,
  AssociationFeeFrequency: enumerationSchema,
  AssociationFee2: optionalAmountSchema,
  AssociationFee2Frequency: enumerationSchema,
});
type FactFields = z.infer<typeof factFieldsSchema>;

function mapPropertyType(record: FactFields): PropertyType {
  const match = PROPERTY_TYPE_PATTERNS.find(
    ([pattern]) =>
      pattern.test(record.PropertyType) || pattern.test(record.PropertySubType),
  );
  return match?.[1] ?? 'other';
}

function countBathrooms(record: FactFields): number | null {
  if (record.BathroomsHalf === null && record.BathroomsTotalDecimal) {
    return record.BathroomsTotalDecimal;
  }
  const showerCount =
    (record.BathroomsFull ?? 0) + 0.75 * (record.BathroomsThreeQuarter ?? 0);
  if (showerCount > 0) {
    return showerCount + 0.5 * (record.BathroomsHalf ?? 0);
  }
  // BathroomsTotalInteger comes last because it counts 2.5 as 3.
  return record.BathroomsTotalDecimal || record.BathroomsTotalInteger || null;
}

/** A fee without a known frequency counts as monthly. */
function getAnnualFee(fee: number | null, frequency: string): number {
  return (fee ?? 0) * (PAYMENTS_PER_YEAR.get(frequency) ?? 12);
}

function sumMonthlyFees(record: FactFields): number | null {
  if (record.AssociationFee === null && record.AssociationFee2 === null) {
    return null;
  }
  const annualTotal =
    getAnnualFee(record.AssociationFee, record.AssociationFeeFrequency) +
    getAnnualFee(record.AssociationFee2, record.AssociationFee2Frequency);
  return Math.round((annualTotal / 12) * 100) / 100;
}

export function mapFacts(
  record: FactFields,
): Pick<
  FeedListing,
  'type' | 'beds' | 'baths' | 'sqft' | 'taxAnnual' | 'hoaMonthly'
> {
  const type = mapPropertyType(record);
  return {
    type,
    beds:
      type === 'land' || record.BedroomsTotal === null
        ? null
        : Math.floor(record.BedroomsTotal),
    baths: countBathrooms(record),
    sqft: Math.round(record.LivingArea ?? 0) || null,
    taxAnnual: record.TaxAnnualAmount,
    hoaMonthly: sumMonthlyFees(record),
  };
}
