import { ApiError } from '@money-quests/api';
import { applyPinCheck } from '@money-quests/rules/accounts';
import type { Context } from '../context.ts';
import { assertHitsRemain, recordGuess } from '../limits/counters.ts';
import { getPinGuessLimits } from '../limits/limits.ts';
import { createRetryError } from '../limits/retry-error.ts';
import { verifyCredential } from './credential-hash.ts';
import type { Account } from './users.ts';

function createMismatchError(): ApiError {
  return new ApiError('invalid_credentials', 'nickname and pin do not match an account');
}

function assertUnlocked(pinLockedUntil: Date | null, now: Date): void {
  if (pinLockedUntil && pinLockedUntil > now) {
    throw createRetryError('pin_locked', pinLockedUntil, now);
  }
}

/**
 * The row lock serializes parallel checks. Those ordered after the fifth failure get `pin_locked`
 * whatever their outcome, so at most five outcomes are revealed.
 */
async function recordPinCheck(context: Context, userId: string, isCorrect: boolean): Promise<void> {
  await context.db.transaction().execute(async (transaction) => {
    const { failedPinCount, pinLockedUntil } = await transaction
      .selectFrom('users')
      .select(['failedPinCount', 'pinLockedUntil'])
      .where('id', '=', userId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(createMismatchError);
    const now = context.clock.getCurrentTime();
    assertUnlocked(pinLockedUntil, now);
    await transaction
      .updateTable('users')
      .set(applyPinCheck(failedPinCount, isCorrect, now))
      .where('id', '=', userId)
      .execute();
  });
}

/** Returns `learner` if it exists, is not locked and has `pin`. Throws otherwise. */
export async function checkPin(
  context: Context,
  address: string,
  learner: Account | undefined,
  pin: string,
): Promise<Account> {
  const limits = getPinGuessLimits(address);
  // These two early checks only save the hashing. Both are repeated when the outcome is recorded.
  assertUnlocked(learner?.pinLockedUntil ?? null, context.clock.getCurrentTime());
  await assertHitsRemain(context, limits);

  const isCorrect = learner !== undefined && (await verifyCredential(learner.credentialHash, pin));
  if (learner) await recordPinCheck(context, learner.id, isCorrect);
  await recordGuess(context, limits, isCorrect);
  if (!isCorrect) throw createMismatchError();
  return learner;
}
