import type { IssuedRecoveryCode } from '@money-quests/api';
import {
  getRecoveryCodeExpiry,
  LEADER_RECOVERY_CODE_LIFETIME_MINUTES,
} from '@money-quests/rules/accounts';
import { addMinutes } from 'date-fns/addMinutes';
import { compactDecrypt, CompactEncrypt, errors } from 'jose';
import type { Context } from '../context.ts';
import { computeHmac } from '../keys.ts';
import { createRecoveryMail } from '../mail/recovery-mail.ts';
import type { Account } from './users.ts';

export type RecoveryCodeColumns = Pick<
  Account,
  'recoveryCodeHash' | 'recoveryCodeCiphertext' | 'recoveryCodeExpiresAt'
>;

/** A code has 50 random bits and the hash is keyed, so it needs no slow hash function. */
export function hashRecoveryCode({ keys }: Context, recoveryCode: string): string {
  return computeHmac(keys.recoveryCodeHash, recoveryCode);
}

export async function createLearnerRecoveryCode(
  context: Context,
): Promise<IssuedRecoveryCode & { columns: RecoveryCodeColumns }> {
  const recoveryCode = context.codeGenerator.generateRecoveryCode();
  const expiresAt = getRecoveryCodeExpiry(context.clock.getCurrentTime());
  const columns = {
    recoveryCodeHash: hashRecoveryCode(context, recoveryCode),
    recoveryCodeCiphertext: await new CompactEncrypt(Buffer.from(recoveryCode))
      .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
      .encrypt(context.keys.recoveryCodeEncryption),
    recoveryCodeExpiresAt: expiresAt,
  };
  return { recoveryCode, expiresAt: expiresAt.toISOString(), columns };
}

export async function replaceLearnerRecoveryCode(
  context: Context,
  userId: string,
): Promise<IssuedRecoveryCode> {
  const { columns, ...issuedCode } = await createLearnerRecoveryCode(context);
  await context.db.updateTable('users').set(columns).where('id', '=', userId).execute();
  return issuedCode;
}

/** Returns null when the code is expired or was encrypted under a previous APP_SECRET. */
export async function decryptLearnerRecoveryCode(
  { keys, clock }: Context,
  { recoveryCodeCiphertext: ciphertext, recoveryCodeExpiresAt: expiresAt }: Account,
): Promise<IssuedRecoveryCode | null> {
  if (!ciphertext || !expiresAt || expiresAt <= clock.getCurrentTime()) return null;
  try {
    const { plaintext } = await compactDecrypt(ciphertext, keys.recoveryCodeEncryption);
    return { recoveryCode: Buffer.from(plaintext).toString(), expiresAt: expiresAt.toISOString() };
  } catch (error) {
    if (error instanceof errors.JWEDecryptionFailed) return null;
    throw error;
  }
}

/** Replaces any earlier code. Does nothing when `email` has no account. */
export async function sendLeaderRecoveryCode(context: Context, email: string): Promise<void> {
  const recoveryCode = context.codeGenerator.generateRecoveryCode();
  const now = context.clock.getCurrentTime();
  const leader = await context.db
    .updateTable('users')
    .set({
      recoveryCodeHash: hashRecoveryCode(context, recoveryCode),
      recoveryCodeExpiresAt: addMinutes(now, LEADER_RECOVERY_CODE_LIFETIME_MINUTES),
    })
    .where('email', '=', email)
    .returning('id')
    .executeTakeFirst();
  if (leader) await context.mailer.sendMail(createRecoveryMail(email, recoveryCode));
}
