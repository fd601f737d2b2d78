import { LRUCache } from 'lru-cache';
import type { Context } from '../context.ts';
import { incrementCounter } from './counters.ts';
import { createRetryError } from './retry-error.ts';

export const REQUEST_BATCH_SIZE = 50;
const MAX_TRACKED_SUBJECTS = 50_000;

export interface RequestLimiter {
  /** Throws `rate_limited` while `subject` is over the REQUESTS_PER_MINUTE setting. */
  countRequest(subject: string): Promise<void>;
}

interface SubjectState {
  unreportedCount: number;
  blockedUntil: Date | null;
}

/**
 * Adds requests to the shared counter in batches, so that the limit holds across processes without
 * a database round trip per request. Each process can overshoot by one batch.
 */
export function createRequestLimiter(context: Context): RequestLimiter {
  const maxHits = context.settings.REQUESTS_PER_MINUTE;
  const states = new LRUCache<string, SubjectState>({
    max: MAX_TRACKED_SUBJECTS,
    memoMethod: () => ({ unreportedCount: 0, blockedUntil: null }),
  });

  async function countRequest(subject: string): Promise<void> {
    const now = context.clock.getCurrentTime();
    const state = states.memo(subject);
    if (state.blockedUntil && state.blockedUntil > now) {
      throw createRetryError('rate_limited', state.blockedUntil, now);
    }
    state.unreportedCount += 1;
    if (state.unreportedCount < REQUEST_BATCH_SIZE) return;
    state.unreportedCount = 0;
    const limit = { name: 'request', subject, maxHits, windowMinutes: 1 };
    state.blockedUntil = await incrementCounter(context, limit, REQUEST_BATCH_SIZE);
  }

  return { countRequest };
}
