import { ApiError } from '@money-quests/api';
import type { Context } from '../context.ts';
import { assertHitsRemain, recordGuess } from '../limits/counters.ts';
import { getPasswordGuessLimits } from '../limits/limits.ts';
import { hashCredential, verifyCredential } from './credential-hash.ts';
import { findLeader, type Account } from './users.ts';

/** Returns the leader that has `email` and `password`. Throws if there is none. */
export async function checkPassword(
  context: Context,
  address: string,
  email: string,
  password: string,
): Promise<Account> {
  const limits = getPasswordGuessLimits(address, email);
  await assertHitsRemain(context, limits);

  const leader = await findLeader(context.db, email);
  // An unknown address costs one hash too, so that the response time does not reveal it.
  if (!leader) await hashCredential(password);
  const isCorrect =
    leader !== undefined && (await verifyCredential(leader.credentialHash, password));
  await recordGuess(context, limits, isCorrect);
  if (!isCorrect) {
    throw new ApiError('invalid_credentials', 'email and password do not match an account');
  }
  return leader;
}
