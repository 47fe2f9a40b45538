// An optional field with an unusable value counts as absent, so that it does not invalidate the whole listing.
import {normalizeLine} from '@porchnote/contracts';
import {z} from 'zod';

export function allowUnusable<Value>(
  schema: z.ZodType<Value>,
): z.ZodType<Value | null> {
  return schema.nullable().default(null).catch(null);
}

export const lineSchema = z
  .union([z.string(), z.number()])
  .transform(value => normalizeLine(String(value)))
  .pipe(z.string().min(1).max(255));

/** OData may serialize a decimal as a string. */
export function createNumberSchema(
  min: number,
  max: number,
): z.ZodType<number> {
  return z
    .union(
      [z.number(), z.string().trim().min(1).transform(Number)],
      'expected a number',
    )
    .pipe(z.number().min(min).max(max));
}

export const optionalLineSchema = allowUnusable(lineSchema);
export const optionalAmountSchema = allowUnusable(createNumberSchema(0, 1e9));

/** "Coming Soon" and "ComingSoon" both become "comingsoon"; an absent value becomes "". */
export const enumerationSchema = allowUnusable(z.string()).transform(value =>
  (value ?? '').toLowerCase().replace(/[^a-z0-9]/g, ''),
);

/** Feeds write false as false, 0, "N" or "False". */
export const optionalFlagSchema = allowUnusable(
  z.coerce.string().trim().pipe(z.stringbool()),
);

export const optionalUrlSchema = allowUnusable(
  z
    .string()
    .trim()
    .regex(/^https?:\/\/[^\p{Cc}\p{Cs}]+$/iu),
);
