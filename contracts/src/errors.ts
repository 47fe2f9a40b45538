import {z} from 'zod';

export const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  unsupported_photo: 400,
  unsupported_audio: 400,
  /** The `mediaKey` is unknown or its upload was removed; the sender uploads the file again. */
  media_missing: 400,
  unauthenticated: 401,
  invalid_credentials: 401,
  invalid_id_token: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  email_taken: 409,
  duplicate_contact: 409,
  revision_out_of_range: 409,
  invite_expired: 410,
  reset_token_expired: 410,
  too_large: 413,
  range_not_satisfiable: 416,
  rate_limited: 429,
  invite_limit_reached: 429,
  internal_error: 500,
  not_configured: 501,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const errorResponseSchema = z.object({
  code: z.string(),
  message: z.string(),
  /** Maps a field's dotted path to a code such as `invalid_email`, or to a technical message. */
  fieldErrors: z.record(z.string(), z.string()).optional(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
