import { ApiError } from '@money-quests/api';
import type { Context } from '../context.ts';
import { computeHmac } from '../keys.ts';
import { recordGuess } from '../limits/counters.ts';
import type { RateLimit } from '../limits/limits.ts';
import { hashCredential } from './credential-hash.ts';
import type { Account } from './users.ts';

export type RecoveryCodeColumns = Pick<
  Account,
  'recoveryCodeHash' | 'recoveryCodeCiphertext' | 'recoveryCodeExpiresAt'
>;

const NO_RECOVERY_CODE: RecoveryCodeColumns = {
  recoveryCodeHash: null,
  recoveryCodeCiphertext: null,
  recoveryCodeExpiresAt: null,
};

/** A code has 50 random bits and the hash is keyed, so it needs no slow hash function. */
export function hashRecoveryCode({ keys }: Context, recoveryCode: string): string {
  return computeHmac(keys.recoveryCodeHash, recoveryCode);
}

function createRejectionError(): ApiError {
  return new ApiError('recovery_code_rejected', 'recoveryCode is wrong, used or expired');
}

/** Returns `account` if it exists and `recoveryCode` is its unexpired code. Throws otherwise. */
export async function checkRecoveryCode(
  context: Context,
  limits: readonly RateLimit[],
  account: Account | undefined,
  recoveryCode: string,
): Promise<Account> {
  const isCorrect =
    account?.recoveryCodeHash === hashRecoveryCode(context, recoveryCode) &&
    account.recoveryCodeExpiresAt !== null &&
    account.recoveryCodeExpiresAt > context.clock.getCurrentTime();
  await recordGuess(context, limits, isCorrect);
  if (!isCorrect) throw createRejectionError();
  return account;
}

/** Consumes the checked code, sets the PIN or password, clears the lock and revokes all sessions. */
export async function resetCredential(
  { db }: Context,
  account: Account,
  newCredential: string,
  nextRecoveryCode = NO_RECOVERY_CODE,
): Promise<void> {
  const credentialHash = await hashCredential(newCredential);
  await db.transaction().execute(async (transaction) => {
    await transaction
      .updateTable('users')
      .set({ ...nextRecoveryCode, credentialHash, failedPinCount: 0, pinLockedUntil: null })
      .where('id', '=', account.id)
      // Fails if a parallel request consumed the code after the check.
      .where('recoveryCodeHash', '=', account.recoveryCodeHash)
      .returning('id')
      .executeTakeFirstOrThrow(createRejectionError);
    await transaction.deleteFrom('sessions').where('userId', '=', account.id).execute();
  });
}
