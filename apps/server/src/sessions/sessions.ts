import { REFRESH_MODE_HEADER, type Session } from '@money-quests/api';
import { addDays } from 'date-fns/addDays';
import type { FastifyReply } from 'fastify';
import { loadProfile } from '../accounts/profile.ts';
import type { Context } from '../context.ts';
import { queryPrepared } from '../db/prepared-statements.ts';
import { issueTokens } from './refresh-credential.ts';
import { createMissingSessionError, querySessionRow } from './session-check.ts';
import type { RefreshClaims } from './token-service.ts';

/** Counted from the latest refresh. */
const SESSION_LIFETIME_DAYS = 90;

const START_SQL = `
    with account as (update users set last_active_at = $2 where id = $1 returning id, role)
    insert into sessions (user_id, expires_at) select id, $3 from account
    returning id as "sessionId", user_id as "userId", generation, (select role from account)`;

const ROTATE_SQL = `
    update sessions set generation = $2, expires_at = $4
    where id = $1 and generation <= $2 and expires_at > $3
    returning id`;

/** Apart from the rotation, which would deadlock with a deletion that locks `users` first. */
const MARK_ACTIVE_SQL = 'update users set last_active_at = $2 where id = $1';

export async function startSession(
  context: Context,
  reply: FastifyReply,
  userId: string,
): Promise<Session> {
  const now = context.clock.getCurrentTime();
  const { rows } = await queryPrepared<Omit<RefreshClaims, 'isCookie'>>(context.pool, START_SQL, [
    userId,
    now,
    addDays(now, SESSION_LIFETIME_DAYS),
  ]);
  const [session] = rows;
  if (!session) throw await createMissingSessionError(context, userId);
  const profile = await loadProfile(context, session);
  const isCookie = reply.request.headers[REFRESH_MODE_HEADER] === 'cookie';
  return { ...issueTokens(context, reply, { ...session, isCookie }), profile };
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
  const expiresAt = addDays(now, SESSION_LIFETIME_DAYS);
  await querySessionRow(context, claims, ROTATE_SQL, [generation, now, expiresAt]);
  await queryPrepared(context.pool, MARK_ACTIVE_SQL, [claims.userId, now]);
  return { ...claims, generation };
}

export async function deleteExpiredSessions({ db, clock }: Context): Promise<void> {
  await db.deleteFrom('sessions').where('expiresAt', '<=', clock.getCurrentTime()).execute();
}
