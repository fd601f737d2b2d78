import { ApiError } from '@money-quests/api';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';

export function createRetryError(
  code: 'rate_limited' | 'pin_locked',
  retryAt: Date,
  now: Date,
): ApiError {
  const retryAfterSec = differenceInSeconds(retryAt, now, { roundingMethod: 'ceil' });
  return new ApiError(code, `retry after ${retryAfterSec} seconds`, retryAfterSec);
}
