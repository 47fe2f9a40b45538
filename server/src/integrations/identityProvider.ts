import {
  emailSchema,
  nameSchema,
  phoneSchema,
  type SsoProfile,
} from '@porchnote/contracts';
import {
  createRemoteJWKSet,
  errors,
  jwtVerify,
  type JWTVerifyGetKey,
} from 'jose';
import {z} from 'zod';
import {ApiError} from '../errors';

const PROVIDER_TIMEOUT_MS = 5000;
const CLOCK_TOLERANCE_SECONDS = 30;
// jose uses these codes when it cannot download the keys; its others describe the token.
const KEY_DOWNLOAD_ERROR_CODES = [
  errors.JOSEError.code,
  errors.JWKSInvalid.code,
  errors.JWKSTimeout.code,
];

export interface Identity {
  issuer: string;
  subject: string;
  /** What the ID token itself holds. */
  profile: SsoProfile;
}

export interface IdentityProvider {
  verifyIdToken(idToken: string): Promise<Identity>;
  /** Asks the userinfo endpoint for what the ID token lacks. An unavailable field stays null. */
  completeProfile(
    identity: Identity,
    accessToken?: string,
  ): Promise<SsoProfile>;
}

interface ProviderMetadata {
  issuer: string;
  userinfoUrl?: string;
  getKey: JWTVerifyGetKey;
}

const discoverySchema = z.object({
  issuer: z.string(),
  jwks_uri: z.url(),
  userinfo_endpoint: z.url().optional(),
});

const claimsSchema = z
  .object({
    sub: z.string().min(1),
    name: nameSchema.nullable().catch(null),
    given_name: nameSchema.catch(''),
    family_name: nameSchema.catch(''),
    email: emailSchema.nullable().catch(null),
    phone_number: phoneSchema.nullable().catch(null),
  })
  .transform(claims => ({
    subject: claims.sub,
    profile: {
      name:
        claims.name ??
        (`${claims.given_name} ${claims.family_name}`.trim() || null),
      email: claims.email,
      phone: claims.phone_number,
    },
  }));

async function fetchJson(
  url: string,
  headers?: Record<string, string>,
): Promise<unknown> {
  const signal = AbortSignal.timeout(PROVIDER_TIMEOUT_MS);
  const response = await fetch(url, {headers, signal});
  if (!response.ok) {
    throw new Error(`${url} answered with status ${response.status}`);
  }
  return response.json();
}

async function fetchMetadata(issuerUrl: string): Promise<ProviderMetadata> {
  const discovery = discoverySchema.parse(
    await fetchJson(
      `${issuerUrl.replace(/\/$/, '')}/.well-known/openid-configuration`,
    ),
  );
  return {
    issuer: discovery.issuer,
    userinfoUrl: discovery.userinfo_endpoint,
    getKey: createRemoteJWKSet(new URL(discovery.jwks_uri)),
  };
}

function toVerificationError(error: Error): ApiError {
  return error instanceof errors.JOSEError &&
    !KEY_DOWNLOAD_ERROR_CODES.includes(error.code)
    ? new ApiError('invalid_id_token', `idToken is invalid: ${error.message}`)
    : new ApiError(
        'unavailable',
        `OIDC_ISSUER is unavailable: ${error.message}`,
      );
}

export function createOidcIdentityProvider(
  issuerUrl: string,
  clientId: string,
): IdentityProvider {
  // Discovery waits for the first sign-in, so that the server starts while the provider is down.
  let metadata: ProviderMetadata | undefined;

  return {
    async verifyIdToken(idToken) {
      try {
        metadata ??= await fetchMetadata(issuerUrl);
        const {payload} = await jwtVerify(idToken, metadata.getKey, {
          issuer: metadata.issuer,
          audience: clientId,
          requiredClaims: ['sub', 'exp'],
          clockTolerance: CLOCK_TOLERANCE_SECONDS,
        });
        return {issuer: metadata.issuer, ...claimsSchema.parse(payload)};
      } catch (error) {
        throw toVerificationError(error as Error);
      }
    },

    async completeProfile({subject, profile}, accessToken) {
      const isComplete = !Object.values(profile).includes(null);
      if (isComplete || !accessToken || !metadata?.userinfoUrl) {
        return profile;
      }
      const userinfo = await fetchJson(metadata.userinfoUrl, {
        Authorization: `Bearer ${accessToken}`,
      })
        .then(claims => claimsSchema.parse(claims))
        .catch(() => undefined);
      if (userinfo?.subject !== subject) {
        return profile;
      }
      return {
        name: profile.name ?? userinfo.profile.name,
        email: profile.email ?? userinfo.profile.email,
        phone: profile.phone ?? userinfo.profile.phone,
      };
    },
  };
}
