import Fastify, { LogController, type FastifyInstance, type FastifyPluginAsync } from 'fastify';
import type { Context } from '../context.ts';
import { apiPlugin } from './api.ts';
import { closeConnectionsWhenIdle, closeUnusedConnections } from './connection-shutdown.ts';
import { sendError, throwNotFound } from './errors.ts';

export const MAX_BODY_BYTES = 256 * 1024;
const REQUEST_TIMEOUT_MS = 60_000;

export async function buildApp(
  context: Context,
  browserApp?: FastifyPluginAsync,
): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: context.logger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: context.settings.TRUST_PROXY,
    frameworkErrors: sendError,
  });
  app.setErrorHandler(sendError);
  closeConnectionsWhenIdle(app);
  closeUnusedConnections(app);
  await app.register(apiPlugin, { context });
  if (browserApp) await app.register(browserApp);
  else app.setNotFoundHandler(throwNotFound);
  return app;
}
