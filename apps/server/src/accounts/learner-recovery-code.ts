import type { IssuedRecoveryCode } from '@money-quests/api';
import { getRecoveryCodeExpiry } from '@money-quests/rules/accounts';
import { compactDecrypt, CompactEncrypt, errors } from 'jose';
import type { Context } from '../context.ts';
import { hashRecoveryCode, type RecoveryCodeColumns } from './recovery.ts';
import type { Account } from './users.ts';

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
