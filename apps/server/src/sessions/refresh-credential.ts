import { timingSafeEqual } from 'node:crypto';
import type { RefreshCredential, Tokens } from '@money-quests/api';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../context.ts';
import { computeHmac } from '../keys.ts';
import type { RefreshClaims } from './token-service.ts';

const COOKIE_NAME = 'refresh_token';
const COOKIE_OPTIONS = {
  path: '/auth',
  httpOnly: true,
  sameSite: 'strict',
  secure: 'auto',
} as const;
/** The browsers' maximum. The cookie outlives its session in order to identify a deleted account. */
const COOKIE_MAX_AGE_SEC = 400 * 24 * 60 * 60;

/** Constant for a session, so that a lost response cannot separate it from the cookie. */
function getRefreshSecret({ keys }: Context, sessionId: string): string {
  return computeHmac(keys.refreshSecret, sessionId);
}

function isRefreshSecretValid(context: Context, sessionId: string, refreshSecret = ''): boolean {
  const expected = Buffer.from(getRefreshSecret(context, sessionId));
  const actual = Buffer.from(refreshSecret);
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}

export function issueTokens(context: Context, reply: FastifyReply, claims: RefreshClaims): Tokens {
  const accessToken = context.tokenService.signAccessToken(claims);
  const refreshToken = context.tokenService.signRefreshToken(claims);
  if (!claims.isCookie) return { accessToken, refreshToken };
  reply.setCookie(COOKIE_NAME, refreshToken, { ...COOKIE_OPTIONS, maxAge: COOKIE_MAX_AGE_SEC });
  return { accessToken, refreshSecret: getRefreshSecret(context, claims.sessionId) };
}

/** Returns null unless the request has a valid refresh token, or a valid cookie and its secret. */
export function verifyRefreshCredential(
  context: Context,
  request: FastifyRequest,
  { refreshToken, refreshSecret }: RefreshCredential,
): RefreshClaims | null {
  const token = refreshToken ?? request.cookies[COOKIE_NAME];
  const claims = token ? context.tokenService.verifyRefreshToken(token) : null;
  if (claims?.isCookie && !isRefreshSecretValid(context, claims.sessionId, refreshSecret)) {
    return null;
  }
  return claims;
}

export function clearRefreshCookie(reply: FastifyReply): void {
  reply.clearCookie(COOKIE_NAME, COOKIE_OPTIONS);
}
