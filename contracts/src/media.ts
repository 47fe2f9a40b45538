import {z} from 'zod';
import type {Endpoint} from './endpoint';
import {countSchema, createLineSchema, idSchema} from './fields';

export const MAX_UPLOAD_MEGABYTES = 25;
export const MAX_UPLOAD_BYTES = MAX_UPLOAD_MEGABYTES * 1024 * 1024;
export const MAX_PHOTO_SIDE_PIXELS = 2048;

const mediaKindSchema = z.enum(['photo', 'file', 'audio']);
export type MediaKind = z.infer<typeof mediaKindSchema>;

const mediaVariantSchema = z.enum(['original', 'thumbnail']);
export type MediaVariant = z.infer<typeof mediaVariantSchema>;

export const mediaDetailsSchema = z.object({
  fileName: z.string(),
  byteCount: countSchema,
  width: countSchema.nullable(),
  height: countSchema.nullable(),
});
export type MediaDetails = z.infer<typeof mediaDetailsSchema>;

export const mediaEndpoints = {
  uploadMedia: {
    method: 'POST',
    url: '/media',
    access: 'user',
    schema: {
      summary: 'Upload the multipart field `file`',
      querystring: z.object({
        kind: mediaKindSchema,
        fileName: createLineSchema(255)
          .optional()
          .describe(
            "Replaces the part's file name, which phones do not encode uniformly",
          ),
      }),
      response: {201: z.object({mediaKey: idSchema, mediaMime: z.string()})},
    },
  },
  downloadMedia: {
    method: 'GET',
    url: '/media/:mediaKey',
    access: 'user',
    schema: {
      summary: 'Download the bytes, with Range support',
      params: z.object({mediaKey: idSchema}),
      querystring: z.object({
        variant: mediaVariantSchema
          .default('original')
          .describe('Only a photo has a thumbnail, which is a JPEG'),
      }),
      response: {},
    },
  },
} as const satisfies Record<string, Endpoint>;
