import { ApiError } from '@money-quests/api';
import { createRandom } from '@money-quests/rules/random';

const INITIAL_DELAY_MS = 2000;
const MAX_DELAY_MS = 5 * 60 * 1000;

/**
 * Doubles with each consecutive failure, starting at `failureCount` 1. The jitter spreads the
 * retries of devices that lost the same connection.
 */
export function getRetryDelayMs(failureCount: number, seed: number, error?: unknown): number {
  const upperBoundMs = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** (failureCount - 1));
  const delayMs = createRandom(seed).nextInteger(upperBoundMs / 2, upperBoundMs);
  const retryAfterSec = error instanceof ApiError ? (error.retryAfterSec ?? 0) : 0;
  return Math.max(delayMs, retryAfterSec * 1000);
}
