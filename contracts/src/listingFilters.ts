import {z} from 'zod';

export const listingStatusSchema = z.enum([
  'active',
  'coming_soon',
  'pending',
  'sold',
]);
export type ListingStatus = z.infer<typeof listingStatusSchema>;
export const DEFAULT_LISTING_STATUSES: ListingStatus[] = [
  'active',
  'coming_soon',
];

export const propertyTypeSchema = z.enum([
  'house',
  'condo',
  'townhouse',
  'multi_family',
  'manufactured',
  'land',
  'other',
]);
export type PropertyType = z.infer<typeof propertyTypeSchema>;

const longitudeSchema = z.coerce.number<number>().min(-180).max(180);
const latitudeSchema = z.coerce.number<number>().min(-90).max(90);

/** West, south, east, north. West exceeds east when the box crosses the antimeridian. */
export const boundingBoxSchema = z
  .tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema])
  .refine(
    ([, south, , north]) => south <= north,
    'south must not exceed north',
  );
export type BoundingBox = z.infer<typeof boundingBoxSchema>;

const priceSchema = z.coerce.number<number>().min(0).max(1e12, 'too_large');
const roomCountSchema = z.coerce.number<number>().min(0).max(100);

/** An absent or empty filter matches everything. */
const filterFieldsSchema = z
  .object({
    statuses: z.array(listingStatusSchema).max(20),
    types: z.array(propertyTypeSchema).max(20),
    minPrice: priceSchema,
    maxPrice: priceSchema,
    minBeds: roomCountSchema.int(),
    minBaths: roomCountSchema,
    bbox: boundingBoxSchema,
  })
  .partial();

export const listingFiltersSchema = filterFieldsSchema.refine(
  ({minPrice = 0, maxPrice = Infinity}) => minPrice <= maxPrice,
  {path: ['maxPrice'], error: 'max_below_min'},
);
export type ListingFilters = z.infer<typeof listingFiltersSchema>;

/** Reads an array from a comma-separated query parameter. Callers of the API client pass the array. */
export function createCommaSeparatedSchema<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodType<z.output<Schema>, z.input<Schema>> {
  return z.preprocess(
    (value: z.input<Schema>) =>
      String(value)
        .split(',')
        .map(part => part.trim())
        .filter(Boolean),
    schema,
  );
}

export const listingFiltersQuerySchema = filterFieldsSchema.extend({
  statuses: createCommaSeparatedSchema(
    filterFieldsSchema.shape.statuses,
  ).optional(),
  types: createCommaSeparatedSchema(filterFieldsSchema.shape.types).optional(),
  bbox: createCommaSeparatedSchema(boundingBoxSchema).optional(),
});
