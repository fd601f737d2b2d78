import swagger from '@fastify/swagger';
import { errorBodySchema, type Endpoint } from '@money-quests/api';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

export function createRouteSchema(name: string, endpoint: Endpoint): FastifySchema {
  const { summary, auth, params, query, body, response } = endpoint;
  return {
    operationId: name,
    summary,
    security: auth === 'public' ? [] : [{ accessToken: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    response: { 200: response, default: errorBodySchema },
  };
}

/** Serves a description of the routes that are registered after this call. */
export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Money Quests API', version: '1' },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}
