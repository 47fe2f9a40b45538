import type {FastifyInstance, FastifyReply} from 'fastify';
import {validatorCompiler} from 'fastify-type-provider-zod';

/** A parameter without a value, as in `?maxPrice=`, counts as absent. */
export function parseQueryString(queryString: string): Record<string, string> {
  return Object.fromEntries(
    [...new URLSearchParams(queryString)].filter(
      ([, value]) => value.trim() !== '',
    ),
  );
}

/** Sends a body that is already serialized. */
export function sendJsonText(reply: FastifyReply, json: string): FastifyReply {
  return reply.type('application/json; charset=utf-8').send(json);
}

export function registerSerialization(server: FastifyInstance): void {
  server.setValidatorCompiler(validatorCompiler);
  // Queries select explicit columns and the tests check each response against its schema,
  // so a response does not pay for a pass through zod.
  server.setSerializerCompiler(() => data => JSON.stringify(data));
}
