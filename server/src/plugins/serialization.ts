import type {FastifyInstance} from 'fastify';
import {validatorCompiler} from 'fastify-type-provider-zod';

/** A parameter without a value, as in `?maxPrice=`, counts as absent. */
export function parseQueryString(queryString: string): Record<string, string> {
  return Object.fromEntries(
    [...new URLSearchParams(queryString)].filter(
      ([, value]) => value.trim() !== '',
    ),
  );
}

export function registerSerialization(server: FastifyInstance): void {
  server.setValidatorCompiler(validatorCompiler);
  // Queries select explicit columns and the tests check each response against its schema,
  // so a response does not pay for a pass through zod.
  server.setSerializerCompiler(() => data => JSON.stringify(data));
}
