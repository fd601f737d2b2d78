import { createHmac, createSecretKey, hkdfSync, type KeyObject } from 'node:crypto';

const KEY_LENGTH_BYTES = 32;

/** The names are HKDF inputs: renaming one invalidates all data protected by its key. */
const KEY_NAMES = [
  'accessToken',
  'refreshToken',
  'refreshSecret',
  'recoveryCodeHash',
  'recoveryCodeEncryption',
  'rateLimitSubject',
] as const;

export type Keys = Record<(typeof KEY_NAMES)[number], KeyObject>;

/** Derives one key per purpose, so that a value signed for one is invalid for the others. */
export function deriveKeys(appSecret: string): Keys {
  const entries = KEY_NAMES.map((name) => {
    const keyBytes = hkdfSync('sha256', appSecret, '', name, KEY_LENGTH_BYTES);
    return [name, createSecretKey(Buffer.from(keyBytes))];
  });
  return Object.fromEntries(entries) as Keys;
}

export function computeHmac(key: KeyObject, text: string): string {
  return createHmac('sha256', key).update(text).digest('base64url');
}
