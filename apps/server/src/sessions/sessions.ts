import { REFRESH_MODE_HEADER, type Session } from '@money-quests/api';
import { addDays } from 'date-fns/addDays';
import type { FastifyReply } from 'fastify';
import { loadProfile, markUserActive } from '../accounts/users.ts';
import type { Context } from '../context.ts';
import { issueTokens } from './refresh-credential.ts';
import { createMissingSessionError } from './session-check.ts';
import type { RefreshClaims } from './token-service.ts';

/** Counted from the latest refresh. */
export const SESSION_LIFETIME_DAYS = 90;

export async function startSession(
  context: Context,
  reply: FastifyReply,
  userId: string,
): Promise<Session> {
  await markUserActive(context, userId);
  const profile = await loadProfile(context, userId);
  const session = await context.db
    .insertInto('sessions')
    .values({ userId, expiresAt: addDays(context.clock.getCurrentTime(), SESSION_LIFETIME_DAYS) })
    .returning(['id as sessionId', 'generation'])
    .executeTakeFirstOrThrow();
  const isCookie = reply.request.headers[REFRESH_MODE_HEADER] === 'cookie';
  const claims = { ...session, userId, role: profile.role, isCookie };
  return { ...(await issueTokens(context, reply, claims)), profile };
}

/**
 * Returns the claims of the token that succeeds `claims`. A token stays valid until its successor
 * is used, so a repeated refresh, after a lost response or in parallel, gets the same successor.
 */
export async function rotateSession(
  context: Context,
  claims: RefreshClaims,
): Promise<RefreshClaims> {
  const now = context.clock.getCurrentTime();
  const generation = claims.generation + 1;
  const session = await context.db
    .updateTable('sessions')
    .set({ generation, expiresAt: addDays(now, SESSION_LIFETIME_DAYS) })
    .where('id', '=', claims.sessionId)
    .where('generation', '<=', generation)
    .where('expiresAt', '>', now)
    .returning('id')
    .executeTakeFirst();
  if (!session) throw await createMissingSessionError(context, claims.userId);
  await markUserActive(context, claims.userId);
  return { ...claims, generation };
}

export async function deleteExpiredSessions({ db, clock }: Context): Promise<void> {
  await db.deleteFrom('sessions').where('expiresAt', '<=', clock.getCurrentTime()).execute();
}
