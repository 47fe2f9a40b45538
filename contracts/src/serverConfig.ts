import {z} from 'zod';
import type {Endpoint} from './endpoint';

const serverConfigSchema = z.object({
  isEmailAvailable: z.boolean(),
  isSmsAvailable: z.boolean(),
  isListingFeedAvailable: z.boolean(),
  isTranscriptionAvailable: z.boolean(),
  singleSignOn: z.object({issuer: z.string(), clientId: z.string()}).nullable(),
  supportEmail: z.string().nullable(),
  privacyPolicyUrl: z.string().nullable(),
});
export type ServerConfig = z.infer<typeof serverConfigSchema>;

export const serverConfigEndpoints = {
  getServerConfig: {
    method: 'GET',
    url: '/config',
    access: 'public',
    schema: {
      summary: 'List the integrations that the operator has configured',
      response: {200: serverConfigSchema},
    },
  },
} as const satisfies Record<string, Endpoint>;
