import {z} from 'zod';
import {noContentResponse, type Endpoint} from './endpoint';
import {createLineSchema, idSchema, timestampSchema} from './fields';
import {listingFiltersSchema} from './listingFilters';

export const MAX_SEARCH_NAME_LENGTH = 60;

const savedSearchSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  /** Set on the copy that sharing puts on a board. */
  collaborationId: idSchema.nullable(),
  name: z.string(),
  filters: listingFiltersSchema,
  /** The name of the place that `filters.bbox` covers. */
  areaLabel: z.string().nullable(),
  alertsOn: z.boolean(),
  lastCheckedAt: timestampSchema,
});
export type SavedSearch = z.infer<typeof savedSearchSchema>;

export const savedSearchFieldsSchema = z.object({
  name: createLineSchema(MAX_SEARCH_NAME_LENGTH).min(1, 'required'),
  filters: listingFiltersSchema,
  areaLabel: createLineSchema(200).nullish(),
  alertsOn: z.boolean(),
});

const savedSearchParamsSchema = z.object({savedSearchId: idSchema});

export const savedSearchEndpoints = {
  createSavedSearch: {
    method: 'POST',
    url: '/saved-searches',
    access: 'user',
    schema: {
      summary: 'Save a private search',
      body: savedSearchFieldsSchema,
      response: {201: savedSearchSchema},
    },
  },
  listSavedSearches: {
    method: 'GET',
    url: '/saved-searches',
    access: 'user',
    schema: {
      summary:
        "List one board's searches or, without collaborationId, the user's private ones plus, for a client, those on their boards",
      querystring: z.object({collaborationId: idSchema.optional()}),
      response: {200: z.object({savedSearches: z.array(savedSearchSchema)})},
    },
  },
  getSavedSearch: {
    method: 'GET',
    url: '/saved-searches/:savedSearchId',
    access: 'user',
    schema: {
      summary: 'Get a saved search',
      params: savedSearchParamsSchema,
      response: {200: savedSearchSchema},
    },
  },
  updateSavedSearch: {
    method: 'PATCH',
    url: '/saved-searches/:savedSearchId',
    access: 'user',
    schema: {
      summary: 'Replace the given fields of a saved search',
      params: savedSearchParamsSchema,
      body: savedSearchFieldsSchema.partial(),
      response: {200: savedSearchSchema},
    },
  },
  deleteSavedSearch: {
    method: 'DELETE',
    url: '/saved-searches/:savedSearchId',
    access: 'user',
    schema: {
      summary: 'Delete a saved search',
      params: savedSearchParamsSchema,
      response: noContentResponse,
    },
  },
} as const satisfies Record<string, Endpoint>;
