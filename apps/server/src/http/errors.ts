import { ApiError, ENDPOINTS, inputErrorCodeSchema, type ErrorBody } from '@money-quests/api';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isTransientDatabaseError } from '../db/errors.ts';

function convertValidationError(error: FastifyError, request: FastifyRequest): ApiError {
  if (request.routeOptions.url === ENDPOINTS.pushAttempt.path) {
    return new ApiError('invalid_attempt', error.message);
  }
  const inputErrorCode = inputErrorCodeSchema.safeParse(error.validation?.[0]?.message).data;
  return new ApiError(inputErrorCode ?? 'invalid_request', error.message);
}

function convertToApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (error.validation) return convertValidationError(error, request);
  const { statusCode = 500, message } = error;
  if (statusCode === 413) return new ApiError('payload_too_large', message);
  if (statusCode < 500) return new ApiError('invalid_request', message);
  if (isTransientDatabaseError(error)) {
    return new ApiError('service_unavailable', 'database is temporarily unavailable');
  }
  return new ApiError('internal_error', 'unexpected server error');
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, retryAfterSec } = convertToApiError(error, request);
  if (status >= 500) request.log.error({ req: request, code, err: error }, 'request failed');
  else request.log.info({ req: request, code }, 'request rejected');
  if (retryAfterSec !== undefined) reply.header('retry-after', retryAfterSec);
  reply.status(status).send({ code, message, retryAfterSec } satisfies ErrorBody);
}

export function throwNotFound(): never {
  throw new ApiError('not_found', 'no route matches the method and path');
}
