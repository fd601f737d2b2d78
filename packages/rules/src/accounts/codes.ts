import { z } from 'zod';

/** The alphabet of recovery codes and join codes. It omits the confusable O, 0, I and 1. */
export const CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

export const RECOVERY_CODE_LENGTH = 10;
export const LEARNER_RECOVERY_CODE_LIFETIME_MONTHS = 24;
export const LEADER_RECOVERY_CODE_LIFETIME_MINUTES = 30;

const RENEWAL_WINDOW_MS = 180 * 24 * 60 * 60 * 1000;

/** Converts to upper case and removes whitespace, hyphens and Unicode dashes. */
function normalizeCode(text: string): string {
  return text.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();
}

export function createCodeSchema(length: number, errorCode: string): z.ZodString {
  return z
    .string()
    .overwrite(normalizeCode)
    .regex(new RegExp(`^[${CODE_ALPHABET}]{${length}}$`), errorCode);
}

/** A learner's on-screen code and a leader's e-mailed code have the same format. */
export const recoveryCodeSchema = createCodeSchema(
  RECOVERY_CODE_LENGTH,
  'recovery_code_invalid_format',
);

export function getRecoveryCodeExpiry(issuedAt: Date): Date {
  const expiresAt = new Date(issuedAt);
  expiresAt.setUTCMonth(expiresAt.getUTCMonth() + LEARNER_RECOVERY_CODE_LIFETIME_MONTHS);
  return expiresAt;
}

/** True from 180 days before `expiresAt`, when the app starts to offer a new code. */
export function isRecoveryCodeRenewalDue(expiresAt: Date, now: Date): boolean {
  return expiresAt.getTime() - now.getTime() <= RENEWAL_WINDOW_MS;
}
