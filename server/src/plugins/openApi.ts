import swagger from '@fastify/swagger';
import {errorResponseSchema} from '@porchnote/contracts';
import type {FastifyInstance} from 'fastify';
import {jsonSchemaTransform} from 'fastify-type-provider-zod';

/** Serves the OpenAPI document of the routes that are registered after this call. */
export async function registerOpenApi(api: FastifyInstance): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Porchnote API', version: '1'},
      components: {
        securitySchemes: {sessionToken: {type: 'http', scheme: 'bearer'}},
      },
    },
    transform: document =>
      jsonSchemaTransform({
        ...document,
        schema: {
          ...document.schema,
          security:
            document.route.access === 'public' ? [] : [{sessionToken: []}],
          response: {
            ...(document.schema.response as object),
            default: errorResponseSchema,
          },
        },
      }),
  });
  api.get('/openapi.json', {access: 'public', schema: {hide: true}}, () =>
    api.swagger(),
  );
}
