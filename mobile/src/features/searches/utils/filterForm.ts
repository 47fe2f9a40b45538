import {amountSchema, formatPrice} from '@features/listings';
import {
  listingFiltersSchema,
  listingStatusSchema,
  propertyTypeSchema,
  type ListingFilters,
} from '@porchnote/contracts';
import {z} from 'zod';

const MIN_UNAMBIGUOUS_PRICE = 1000;

// Someone who types "600" probably means 600,000. A bound of 0 is no bound.
const priceSchema = amountSchema
  .refine(
    price => !price || price >= MIN_UNAMBIGUOUS_PRICE,
    'abbreviated_price',
  )
  .transform(price => price || undefined);

const roomCountSchema = z.number().transform(count => count || undefined);

/** The fields of FilterFields, below the key `filters`, where the server's field errors also have them. */
export const filterFormSchema = z.object({
  filters: z
    .object({
      statuses: z.array(listingStatusSchema).min(1, 'status_required'),
      types: z
        .array(propertyTypeSchema)
        .transform(types => (types.length > 0 ? types : undefined)),
      minPrice: priceSchema,
      maxPrice: priceSchema,
      minBeds: roomCountSchema,
      minBaths: roomCountSchema,
    })
    .transform((filters): ListingFilters => filters)
    .pipe(listingFiltersSchema),
});
export type FilterFormValues = z.input<typeof filterFormSchema>;

export function createFilterFormValues({
  statuses = [],
  types = [],
  minPrice,
  maxPrice,
  minBeds = 0,
  minBaths = 0,
}: ListingFilters): FilterFormValues {
  return {
    filters: {
      statuses: statuses.length > 0 ? statuses : listingStatusSchema.options,
      types,
      minPrice: minPrice ? formatPrice(minPrice) : '',
      maxPrice: maxPrice ? formatPrice(maxPrice) : '',
      minBeds,
      minBaths,
    },
  };
}

/** Undefined while `text` is blank, half-typed or invalid. */
export function parseFilterPrice(text: string): number | undefined {
  return priceSchema.safeParse(text).data;
}
