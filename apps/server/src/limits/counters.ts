import { addMinutes } from 'date-fns/addMinutes';
import { sql } from 'kysely';
import type { Context } from '../context.ts';
import { computeHmac } from '../keys.ts';
import type { RateLimit } from './limits.ts';
import { createRetryError } from './retry-error.ts';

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
  const counter = await context.db
    .insertInto('rateLimitCounters')
    .values({
      subjectHash: hashSubject(context, limit.subject),
      name: limit.name,
      hitCount,
      expiresAt: addMinutes(now, limit.windowMinutes),
    })
    .onConflict((conflict) =>
      conflict.columns(['subjectHash', 'name']).doUpdateSet({
        hitCount: sql`case when rate_limit_counters.expires_at <= ${now} then excluded.hit_count
          else rate_limit_counters.hit_count + excluded.hit_count end`,
        expiresAt: sql`case when rate_limit_counters.expires_at <= ${now} then excluded.expires_at
          else rate_limit_counters.expires_at end`,
      }),
    )
    .returning(['hitCount', 'expiresAt'])
    .executeTakeFirstOrThrow();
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
  const exhaustedCounter = await context.db
    .selectFrom('rateLimitCounters')
    .select('expiresAt')
    .where('expiresAt', '>', now)
    .where((eb) =>
      eb.or(
        limits.map(({ name, subject, maxHits }) =>
          eb
            .and({ name, subjectHash: hashSubject(context, subject) })
            .and('hitCount', '>=', maxHits),
        ),
      ),
    )
    .executeTakeFirst();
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
