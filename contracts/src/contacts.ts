import {z} from 'zod';
import {memberStateSchema} from './collaborations';
import {noContentResponse, type Endpoint} from './endpoint';
import {
  countSchema,
  createLineSchema,
  createTextSchema,
  idSchema,
  nameSchema,
  nextCursorSchema,
  optionalEmailSchema,
  optionalPhoneSchema,
  pageQuerySchema,
  platformSchema,
  searchQuerySchema,
  timestampSchema,
} from './fields';
import {reactionValueSchema} from './listings';
import {removeDuplicateLabels} from './text';

const MAX_IMPORT_CONTACT_COUNT = 10_000;

const tagSchema = createLineSchema(30).min(1, 'required');

export const preferencesSchema = z
  .object({
    budget: createLineSchema(200),
    areas: z
      .array(createLineSchema(100).min(1, 'required'))
      .max(50, 'too_many'),
    bedrooms: createLineSchema(200),
    timeline: createLineSchema(200),
    other: createTextSchema(5000).trim(),
  })
  .partial();
export type Preferences = z.infer<typeof preferencesSchema>;

const contactSchema = z.object({
  id: idSchema,
  agentId: idSchema,
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  tags: z.array(z.string()),
  preferences: preferencesSchema,
  userId: idSchema.nullable(),
  createdAt: timestampSchema,
  /** The open collaboration with this contact. */
  collaboration: z
    .object({id: idSchema, memberState: memberStateSchema})
    .nullable(),
  /** True once any collaboration exists, a deleted one too; such a contact cannot be removed. */
  wasInvited: z.boolean(),
});
export type Contact = z.infer<typeof contactSchema>;

const contactFieldsSchema = z.object({
  name: nameSchema,
  email: optionalEmailSchema,
  phone: optionalPhoneSchema,
  tags: z
    .array(tagSchema)
    .max(20, {error: 'too_many', abort: true})
    .overwrite(removeDuplicateLabels)
    .optional(),
  preferences: preferencesSchema.optional(),
});

export const newContactSchema = contactFieldsSchema.refine(
  contact => Boolean(contact.email ?? contact.phone),
  {path: ['phone'], error: 'email_or_phone_required'},
);

const importRequestSchema = z.object({
  contacts: z
    .array(
      z
        .unknown()
        .describe(
          '{name, email?, phone?}; an invalid entry is skipped with its reason',
        ),
    )
    .max(
      MAX_IMPORT_CONTACT_COUNT,
      `contacts holds more than ${MAX_IMPORT_CONTACT_COUNT} entries`,
    ),
});

const importResultSchema = z.object({
  addedCount: countSchema,
  skippedCount: countSchema,
  skipped: z.array(
    z.object({
      index: countSchema,
      reason: z.enum([
        'duplicate',
        'no_email_or_phone',
        'invalid_email',
        'invalid_phone',
        'invalid_entry',
      ]),
    }),
  ),
});
export type ImportResult = z.infer<typeof importResultSchema>;

const activityEventSchema = z.object({
  id: idSchema,
  contactId: idSchema,
  userId: idSchema,
  type: z.enum(['view', 'reaction', 'login', 'share']),
  platform: platformSchema,
  listingId: z.string().nullable(),
  /** The listing's current address; null once the listing may not be displayed. */
  listingAddress: z.string().nullable(),
  reactionValue: reactionValueSchema.nullable(),
  at: timestampSchema,
});
export type ActivityEvent = z.infer<typeof activityEventSchema>;

export const contactParamsSchema = z.object({contactId: idSchema});

export const contactEndpoints = {
  createContact: {
    method: 'POST',
    url: '/contacts',
    access: 'agent',
    schema: {
      summary: 'Add a contact',
      body: newContactSchema,
      response: {201: contactSchema},
    },
  },
  listContacts: {
    method: 'GET',
    url: '/contacts',
    access: 'agent',
    schema: {
      summary: 'List contacts by name',
      querystring: pageQuerySchema.extend({
        query: searchQuerySchema.optional(),
        tag: searchQuerySchema.optional(),
      }),
      response: {
        200: z.object({
          contacts: z.array(contactSchema),
          nextCursor: nextCursorSchema,
        }),
      },
    },
  },
  listContactTags: {
    method: 'GET',
    url: '/contacts/tags',
    access: 'agent',
    schema: {
      summary: 'List the tags in use',
      response: {200: z.object({tags: z.array(z.string())})},
    },
  },
  listContactAddresses: {
    method: 'GET',
    url: '/contacts/addresses',
    access: 'agent',
    schema: {
      summary:
        'List every stored email and phone, so that the app flags duplicates without uploading the address book',
      response: {
        200: z.object({
          emails: z.array(z.string()),
          phones: z.array(z.string()),
        }),
      },
    },
  },
  importContacts: {
    method: 'POST',
    url: '/contacts/import',
    access: 'agent',
    schema: {
      summary: 'Add many contacts, skipping duplicates and invalid entries',
      body: importRequestSchema,
      response: {200: importResultSchema},
    },
  },
  getContact: {
    method: 'GET',
    url: '/contacts/:contactId',
    access: 'agent',
    schema: {
      summary: 'Get a contact',
      params: contactParamsSchema,
      response: {200: contactSchema},
    },
  },
  updateContact: {
    method: 'PATCH',
    url: '/contacts/:contactId',
    access: 'agent',
    schema: {
      summary: 'Replace the given fields of a contact',
      params: contactParamsSchema,
      body: contactFieldsSchema.partial(),
      response: {200: contactSchema},
    },
  },
  deleteContact: {
    method: 'DELETE',
    url: '/contacts/:contactId',
    access: 'agent',
    schema: {
      summary: 'Remove a contact that was never invited',
      params: contactParamsSchema,
      response: noContentResponse,
    },
  },
  listActivityEvents: {
    method: 'GET',
    url: '/contacts/:contactId/activity',
    access: 'agent',
    schema: {
      summary: "List a contact's activity events, newest first",
      params: contactParamsSchema,
      querystring: pageQuerySchema,
      response: {
        200: z.object({
          events: z.array(activityEventSchema),
          nextCursor: nextCursorSchema,
        }),
      },
    },
  },
} as const satisfies Record<string, Endpoint>;
