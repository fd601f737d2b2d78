import { ApiError, ENDPOINTS, type EndpointName } from '@money-quests/api';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context.ts';
import { getNetworkId } from '../limits/network-id.ts';
import type { RequestLimiter } from '../limits/request-limiter.ts';
import { assertSessionExists } from '../sessions/session-check.ts';
import type { Caller } from '../sessions/token-service.ts';

/** These hot paths check the session in their first statement, which saves a round trip. */
const ENDPOINTS_WITH_OWN_SESSION_CHECK: ReadonlySet<EndpointName> = new Set([
  'getProfile',
  'pushAttempt',
  'pushReview',
  'pushActivityStart',
  'pullProgress',
  'getLeaderboard',
  'getGroupMembers',
  'previewGroup',
  'joinGroup',
]);

function findCaller(context: Context, request: FastifyRequest): Caller | null {
  const accessToken = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
  return accessToken ? context.tokenService.verifyAccessToken(accessToken) : null;
}

/** Applies the request limit and the endpoint's `auth`. Returns null for a public endpoint. */
export async function authorizeRequest(
  context: Context,
  requestLimiter: RequestLimiter,
  name: EndpointName,
  request: FastifyRequest,
): Promise<Caller | null> {
  // A rate-limited health check would make a load balancer remove a working server.
  if (name === 'getHealth') return null;

  const { auth } = ENDPOINTS[name];
  const caller = auth === 'public' ? null : findCaller(context, request);
  await requestLimiter.countRequest(caller?.userId ?? getNetworkId(request.ip));
  if (auth === 'public') return null;

  if (!caller) throw new ApiError('unauthorized', 'access token is missing, invalid or expired');
  if (!ENDPOINTS_WITH_OWN_SESSION_CHECK.has(name)) await assertSessionExists(context, caller);
  if (auth === 'learner' && caller.role !== 'learner') {
    throw new ApiError('forbidden', `${name} requires role "learner"`);
  }
  return caller;
}
