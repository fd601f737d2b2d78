import type { FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type Level, type Logger } from 'pino';

/** Omits the message, because PostgreSQL and SMTP errors quote the values that caused them. */
function serializeError(error: NodeJS.ErrnoException): object {
  const stackFrames = error.stack?.split('\n').filter((line) => line.startsWith('    at '));
  return { type: error.constructor.name, code: error.code, stack: stackFrames?.join('\n') };
}

/** Logs the route pattern instead of the URL, and neither headers nor the remote address. */
function serializeRequest(request: FastifyRequest): object {
  return { method: request.method, route: request.routeOptions.url };
}

export function createLogger(level: Level, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError, req: serializeRequest } }, destination);
}
