// Field schemas that forms and routes share. Their messages are codes, which the app translates into user-facing text.
import {z} from 'zod';
import {parsePhone} from './phone';
import {normalizeLine, removeUnstorableCharacters} from './text';

export const MAX_NAME_LENGTH = 100;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 256;

export const idSchema = z.guid().toLowerCase();
// ISO 8601 has a year 0000, which PostgreSQL rejects.
export const timestampSchema = z.iso.datetime().regex(/^(?!0000)/);
export const countSchema = z.int32().min(0);

export function createLineSchema(maxLength: number): z.ZodString {
  return z
    .string('required')
    .overwrite(normalizeLine)
    .max(maxLength, 'too_long');
}

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string('required')
    .overwrite(removeUnstorableCharacters)
    .max(maxLength, 'too_long');
}

/** Makes a text field optional: an empty string, as a form sends it, becomes null. */
function allowBlank(
  schema: z.ZodType<string, string>,
): z.ZodOptional<z.ZodType<string | null, string | null>> {
  return z
    .string()
    .nullable()
    .transform(text => normalizeLine(text ?? '') || null)
    .pipe(schema.nullable())
    .optional();
}

export const nameSchema = createLineSchema(MAX_NAME_LENGTH).min(1, 'required');

export const emailSchema = createLineSchema(254)
  .toLowerCase()
  .min(1, 'required')
  .pipe(z.email('invalid_email'));

export const phoneSchema = createLineSchema(100)
  .transform(parsePhone)
  .pipe(z.string('invalid_phone'));

export const optionalEmailSchema = allowBlank(emailSchema);
export const optionalPhoneSchema = allowBlank(phoneSchema);

// Keyboards differ in how they compose accented letters; NFKC makes those inputs one password.
export const passwordSchema = z
  .string('required')
  .normalize('NFKC')
  .min(1, 'required')
  .max(MAX_PASSWORD_LENGTH, 'too_long');
export const newPasswordSchema = passwordSchema.min(
  MIN_PASSWORD_LENGTH,
  'password_too_short',
);

export const tokenSchema = createLineSchema(200).min(1, 'required');
export const searchQuerySchema = createLineSchema(200);

/** A non-negative integer in a query string, within PostgreSQL's `integer`. */
export const queryIntegerSchema = z.coerce
  .number<number>()
  .int()
  .min(0)
  .max(2 ** 31 - 1);

export const pageQuerySchema = z.object({
  cursor: createLineSchema(1000).optional(),
  limit: queryIntegerSchema.min(1).max(200).default(50),
});
export const nextCursorSchema = z.string().nullable();

export const platformSchema = z.enum(['web', 'ios', 'android']);
export type ClientPlatform = z.infer<typeof platformSchema>;
