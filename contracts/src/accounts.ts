import {z} from 'zod';
import {noContentResponse, type Endpoint} from './endpoint';
import {
  emailSchema,
  idSchema,
  nameSchema,
  newPasswordSchema,
  optionalPhoneSchema,
  passwordSchema,
  timestampSchema,
  tokenSchema,
  createLineSchema,
} from './fields';

export const roleSchema = z.enum(['agent', 'client'], 'required');
export type Role = z.infer<typeof roleSchema>;

const notificationSettingsSchema = z.object({
  boardUpdates: z.boolean(),
  listingAlerts: z.boolean(),
  inviteJoined: z.boolean(),
  unreadEmails: z.boolean(),
});
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

export const userSchema = z.object({
  id: idSchema,
  role: roleSchema,
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  authProvider: z.enum(['password', 'oidc']),
  notificationSettings: notificationSettingsSchema,
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

const sessionSchema = z.object({
  sessionToken: z.string(),
  user: userSchema,
});
export type Session = z.infer<typeof sessionSchema>;

export const profileSchema = z.object({
  name: nameSchema,
  email: emailSchema,
  phone: optionalPhoneSchema,
});

export const newAccountSchema = profileSchema.extend({
  role: roleSchema,
  inviteToken: tokenSchema.optional(),
});
const signUpSchema = newAccountSchema.extend({
  password: newPasswordSchema,
});
export const signInSchema = z.object({
  email: emailSchema,
  password: passwordSchema,
});

/** What the app holds after an OpenID Connect authorization with PKCE. */
const ssoTokensSchema = z.object({
  idToken: createLineSchema(10_000).min(1),
  accessToken: createLineSchema(10_000).optional(),
});
export type SsoTokens = z.infer<typeof ssoTokensSchema>;

const ssoProfileSchema = z.object({
  name: z.string().nullable(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
});
export type SsoProfile = z.infer<typeof ssoProfileSchema>;

export const accountEndpoints = {
  signUp: {
    method: 'POST',
    url: '/auth/sign-up',
    access: 'public',
    schema: {
      summary:
        'Create an account; with inviteToken, as a client who joins that collaboration',
      body: signUpSchema,
      response: {201: sessionSchema},
    },
  },
  signIn: {
    method: 'POST',
    url: '/auth/sign-in',
    access: 'public',
    schema: {
      summary: 'Start a session',
      body: signInSchema,
      response: {200: sessionSchema},
    },
  },
  signOut: {
    method: 'POST',
    url: '/auth/sign-out',
    access: 'user',
    schema: {summary: 'End the current session', response: noContentResponse},
  },
  signInWithSso: {
    method: 'POST',
    url: '/auth/sso/sign-in',
    access: 'public',
    schema: {
      summary:
        'Exchange an ID token for a session or, for a new identity, the profile to confirm',
      body: ssoTokensSchema,
      response: {
        200: z.union([sessionSchema, z.object({profile: ssoProfileSchema})]),
      },
    },
  },
  signUpWithSso: {
    method: 'POST',
    url: '/auth/sso/sign-up',
    access: 'public',
    schema: {
      summary: 'Create an account from an ID token and the confirmed profile',
      body: newAccountSchema.extend(ssoTokensSchema.shape),
      response: {201: sessionSchema},
    },
  },
  requestPasswordReset: {
    method: 'POST',
    url: '/auth/password-reset',
    access: 'public',
    schema: {
      summary:
        'Email a reset link; the response is the same for an unknown email',
      body: z.object({email: emailSchema}),
      response: noContentResponse,
    },
  },
  confirmPasswordReset: {
    method: 'POST',
    url: '/auth/password-reset/confirm',
    access: 'public',
    schema: {
      summary:
        'Set a new password, end every other session and start a new one',
      body: z.object({resetToken: tokenSchema, password: newPasswordSchema}),
      response: {200: sessionSchema},
    },
  },
  setPushToken: {
    method: 'PUT',
    url: '/sessions/current/push-token',
    access: 'user',
    schema: {
      summary: 'Register the current session for push',
      body: z.object({pushToken: createLineSchema(500).min(1)}),
      response: noContentResponse,
    },
  },
  getCurrentUser: {
    method: 'GET',
    url: '/users/me',
    access: 'user',
    schema: {summary: 'Get the signed-in user', response: {200: userSchema}},
  },
  updateCurrentUser: {
    method: 'PATCH',
    url: '/users/me',
    access: 'user',
    schema: {
      summary:
        'Change profile fields or notification settings; a password account sends its password to change its email',
      body: profileSchema
        .extend({
          notificationSettings: notificationSettingsSchema.partial(),
          password: passwordSchema,
        })
        .partial(),
      response: {200: userSchema},
    },
  },
  deleteCurrentUser: {
    method: 'DELETE',
    url: '/users/me',
    access: 'user',
    schema: {
      summary:
        'Erase the credentials, personal fields and private data of the signed-in user',
      response: noContentResponse,
    },
  },
} as const satisfies Record<string, Endpoint>;
