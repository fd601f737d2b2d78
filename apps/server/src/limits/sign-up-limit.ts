import pLimit from 'p-limit';
import type { Context } from '../context.ts';
import { recordHit } from './counters.ts';
import { getSignUpLimits } from './limits.ts';

/**
 * The sign-ups of a class all lock one counter row. Without this queue they would wait for it on
 * every pooled connection, and stall other requests.
 */
const counterQueue = pLimit(2);

export function recordSignUp(context: Context, address: string): Promise<void> {
  return counterQueue(() => recordHit(context, getSignUpLimits(address)));
}
