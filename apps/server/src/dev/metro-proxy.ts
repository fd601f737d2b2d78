import httpProxy from '@fastify/http-proxy';
import type { FastifyPluginAsync } from 'fastify';

export function getMetroPort(serverPort: number): number {
  return serverPort + 1;
}

/** Forwards requests and WebSockets to Metro, so that the app and the API share one origin. */
export function createMetroProxyPlugin(metroPort: number): FastifyPluginAsync {
  return async (app) => {
    await app.register(httpProxy, {
      upstream: `http://localhost:${metroPort}`,
      websocket: true,
      // Metro sends nothing until a bundle is built, which can take minutes with a cold cache.
      undici: { headersTimeout: 0, bodyTimeout: 0 },
      replyOptions: {
        // Metro derives bundle and source map URLs from the Host header.
        rewriteRequestHeaders: (request, headers) => ({ ...headers, host: request.headers.host }),
      },
    });
  };
}
