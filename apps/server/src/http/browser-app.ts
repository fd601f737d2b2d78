import { existsSync } from 'node:fs';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyPluginAsync, FastifyReply, FastifyRequest } from 'fastify';
import { throwNotFound } from './errors.ts';
import { setSecurityHeaders } from './security-headers.ts';

export const BROWSER_APP_DIRECTORY = path.join(import.meta.dirname, '../../../mobile/dist');

/** Expo puts an MD5 hash of the content into the name of each bundle and asset. */
export const CONTENT_HASH_PATTERN = /[.-][0-9a-f]{32}[.@]/;

function setCacheHeader(reply: FastifyReply, filePath: string): void {
  const isImmutable = CONTENT_HASH_PATTERN.test(path.basename(filePath));
  reply.header('cache-control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
}

/** A path with a file extension is a missing file, for which HTML would be the wrong response. */
function isAppRoute({ method, url }: FastifyRequest): boolean {
  const [pathname = ''] = url.split('?');
  return (method === 'GET' || method === 'HEAD') && path.extname(pathname) === '';
}

/** Serves the built single-page app from `directory`, preferring its .br and .gz files. */
export function createBrowserAppPlugin(directory: string): FastifyPluginAsync {
  return async (app) => {
    if (!existsSync(directory)) {
      app.log.warn({ directory }, 'browser app is missing: run `npm run build` and restart');
      app.setNotFoundHandler(throwNotFound);
      return;
    }
    app.addHook('onRequest', setSecurityHeaders);
    await app.register(fastifyStatic, {
      root: directory,
      preCompressed: true,
      cacheControl: false,
      setHeaders: setCacheHeader,
    });
    app.setNotFoundHandler((request, reply) =>
      isAppRoute(request) ? reply.sendFile('index.html') : throwNotFound(),
    );
  };
}
