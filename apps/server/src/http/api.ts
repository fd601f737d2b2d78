import cookie from '@fastify/cookie';
import { ENDPOINTS, type Endpoint, type EndpointName } from '@money-quests/api';
import type { FastifyInstance, FastifyPluginAsync } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { Context } from '../context.ts';
import { createRequestLimiter, type RequestLimiter } from '../limits/request-limiter.ts';
import { authorizeRequest } from './authorization.ts';
import { throwNotFound } from './errors.ts';
import { HANDLERS } from './handlers.ts';
import { createRouteSchema, registerOpenApi } from './openapi.ts';
import { setSecurityHeaders } from './security-headers.ts';

function registerEndpoint(
  app: FastifyInstance,
  context: Context,
  requestLimiter: RequestLimiter,
  name: EndpointName,
): void {
  const endpoint: Endpoint = ENDPOINTS[name];
  // The route's schemas validate the request, so it has the type that the handler declares.
  const handleRequest = HANDLERS[name] as (context: Context, request: unknown) => Promise<unknown>;
  app.route({
    method: endpoint.method,
    url: endpoint.path,
    schema: createRouteSchema(name, endpoint),
    async onRequest(request, reply) {
      reply.header('cache-control', 'no-store').type('application/json; charset=utf-8');
      request.setDecorator(
        'caller',
        await authorizeRequest(context, requestLimiter, name, request),
      );
    },
    handler(request, reply) {
      const { params, query, body, ip: address } = request;
      const caller = request.getDecorator('caller');
      return handleRequest(context, { params, query, body, caller, address, reply });
    },
  });
}

export const apiPlugin: FastifyPluginAsync<{ context: Context }> = async (app, { context }) => {
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.decorateRequest('caller', null);
  app.addHook('onRequest', setSecurityHeaders);
  await app.register(cookie);
  await registerOpenApi(app);

  const requestLimiter = createRequestLimiter(context);
  for (const name of Object.keys(ENDPOINTS) as EndpointName[]) {
    registerEndpoint(app, context, requestLimiter, name);
  }
  // Unknown API paths must not fall through to the browser app.
  for (const url of ['/api/*', '/auth/*']) app.all(url, { schema: { hide: true } }, throwNotFound);
};
