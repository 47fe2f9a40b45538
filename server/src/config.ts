import {z} from 'zod';
import {StartupError} from './errors';

const httpUrlSchema = z.url({
  protocol: /^https?$/,
  error: 'must be an http or https URL',
});
const listSchema = z
  .string()
  .transform(value =>
    value
      .split(',')
      .map(part => part.trim())
      .filter(Boolean),
  )
  .default([]);

const configSchema = z
  .object({
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
    PUBLIC_URL: httpUrlSchema.transform(url => url.replace(/\/+$/, '')),
    PORT: z.coerce
      .number('must be an integer from 0 to 65535')
      .int()
      .min(0)
      .max(65535)
      .default(3000),
    HOST: z.string().default('127.0.0.1'),
    LOG_LEVEL: z
      .enum(
        ['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent'],
        'must be fatal, error, warn, info, debug, trace or silent',
      )
      .default('info'),
    MEDIA_DIRECTORY: z.string().default('media'),
    RATE_LIMIT_ALLOW_LIST: listSchema,
    TRUST_PROXY: listSchema,
    SMTP_URL: z
      .url({protocol: /^smtps?$/, error: 'must be an smtp or smtps URL'})
      .optional(),
    EMAIL_FROM: z.string().optional(),
    SMS_GATEWAY_URL: httpUrlSchema.optional(),
    SMS_GATEWAY_TOKEN: z.string().optional(),
    LISTING_FEED_URL: httpUrlSchema.optional(),
    LISTING_FEED_TOKEN: z.string().optional(),
    LISTING_RATING_FIELD: z.string().optional(),
    OIDC_ISSUER: httpUrlSchema.optional(),
    OIDC_CLIENT_ID: z.string().optional(),
    TRANSCRIPTION_URL: httpUrlSchema.optional(),
    EXTRACTION_URL: httpUrlSchema.optional(),
    SUPPORT_EMAIL: z.email('must be an email address').optional(),
    PRIVACY_POLICY_URL: httpUrlSchema.optional(),
    APP_STORE_URL: httpUrlSchema.optional(),
    PLAY_STORE_URL: httpUrlSchema.optional(),
  })
  .refine(config => !config.OIDC_ISSUER || config.OIDC_CLIENT_ID, {
    path: ['OIDC_CLIENT_ID'],
  })
  .refine(config => !config.OIDC_CLIENT_ID || config.OIDC_ISSUER, {
    path: ['OIDC_ISSUER'],
  });

/** Keys are the environment variables' names. */
export type Config = z.infer<typeof configSchema>;

export function readConfig(
  environment: Record<string, string | undefined>,
): Config {
  // A blank value, as an env file template leaves it, counts as not set.
  const variables = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [
      name,
      value?.trim() || undefined,
    ]),
  );
  const result = configSchema.safeParse(variables);
  if (result.success) {
    return result.data;
  }
  const problems = result.error.issues.map(({path, message}) => {
    const name = String(path[0]);
    return `${name} ${variables[name] === undefined ? 'is not set' : message}`;
  });
  throw new StartupError(`Environment variable ${problems.join(' and ')}.`);
}
