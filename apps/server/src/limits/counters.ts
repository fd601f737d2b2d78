import { getItemAt } from '@money-quests/rules/collections';
import { addMinutes } from 'date-fns/addMinutes';
import type { Context } from '../context.ts';
import { queryPrepared } from '../db/prepared-statements.ts';
import { computeHmac } from '../keys.ts';
import type { RateLimit } from './limits.ts';
import { createRetryError } from './retry-error.ts';

/** Starts a new window if the stored one has ended by the current time, $5. */
const INCREMENT_SQL = `
  insert into rate_limit_counters as counter (subject_hash, name, hit_count, expires_at)
  values ($1, $2, $3, $4)
  on conflict (subject_hash, name) do update set
    hit_count = case when counter.expires_at <= $5 then $3 else counter.hit_count + $3 end,
    expires_at = case when counter.expires_at <= $5 then $4 else counter.expires_at end
  returning hit_count as "hitCount", expires_at as "expiresAt"`;

const EXHAUSTED_COUNTER_SQL = `
  select hit_count as "hitCount", expires_at as "expiresAt"
  from unnest($1::text[], $2::text[], $3::integer[]) as rate_limit (subject_hash, name, max_hits)
  join rate_limit_counters using (subject_hash, name)
  where hit_count >= max_hits and expires_at > $4`;

interface CounterRow {
  hitCount: number;
  expiresAt: Date;
}

function hashSubject({ keys }: Context, subject: string): string {
  return computeHmac(keys.rateLimitSubject, subject);
}

/** Adds `hitCount` atomically. Returns the end of the window if the limit is now exceeded. */
export async function incrementCounter(
  context: Context,
  limit: RateLimit,
  hitCount: number,
): Promise<Date | null> {
  const now = context.clock.getCurrentTime();
  const { rows } = await queryPrepared<CounterRow>(context.pool, INCREMENT_SQL, [
    hashSubject(context, limit.subject),
    limit.name,
    hitCount,
    addMinutes(now, limit.windowMinutes),
    now,
  ]);
  const counter = getItemAt(rows, 0);
  return counter.hitCount > limit.maxHits ? counter.expiresAt : null;
}

/**
 * Counts one hit against each limit in order, and throws `rate_limited` at the first exceeded one.
 * A blocked account therefore does not use up the limit of the address that it shares.
 */
export async function recordHit(context: Context, limits: readonly RateLimit[]): Promise<void> {
  for (const limit of limits) {
    const retryAt = await incrementCounter(context, limit, 1);
    if (retryAt) throw createRetryError('rate_limited', retryAt, context.clock.getCurrentTime());
  }
}

/** Throws `rate_limited` if any of `limits` has no hits left. Counts nothing. */
export async function assertHitsRemain(
  context: Context,
  limits: readonly RateLimit[],
): Promise<void> {
  const now = context.clock.getCurrentTime();
  const { rows } = await queryPrepared<CounterRow>(context.pool, EXHAUSTED_COUNTER_SQL, [
    limits.map((limit) => hashSubject(context, limit.subject)),
    limits.map((limit) => limit.name),
    limits.map((limit) => limit.maxHits),
    now,
  ]);
  const [exhaustedCounter] = rows;
  if (exhaustedCounter) throw createRetryError('rate_limited', exhaustedCounter.expiresAt, now);
}

/**
 * Counts a wrong guess. Past a limit it throws for correct and wrong guesses alike, so parallel
 * requests reveal no more outcomes than sequential ones.
 */
export async function recordGuess(
  context: Context,
  limits: readonly RateLimit[],
  isCorrect: boolean,
): Promise<void> {
  if (isCorrect) await assertHitsRemain(context, limits);
  else await recordHit(context, limits);
}

export async function deleteCounters(context: Context, subject: string): Promise<void> {
  await context.db
    .deleteFrom('rateLimitCounters')
    .where('subjectHash', '=', hashSubject(context, subject))
    .execute();
}

export async function deleteExpiredCounters({ db, clock }: Context): Promise<void> {
  await db
    .deleteFrom('rateLimitCounters')
    .where('expiresAt', '<=', clock.getCurrentTime())
    .execute();
}
