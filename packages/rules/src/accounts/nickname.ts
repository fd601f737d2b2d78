import { z } from 'zod';

export const MIN_NICKNAME_LENGTH = 3;
export const MAX_NICKNAME_LENGTH = 16;

/** The server also applies a blocklist, which is kept out of the app bundle. */
export const nicknameSchema = z
  .string()
  .trim()
  .min(MIN_NICKNAME_LENGTH, 'nickname_too_short')
  .max(MAX_NICKNAME_LENGTH, 'nickname_too_long')
  .regex(/^[A-Za-z0-9_]*$/, 'nickname_invalid_characters');

/** Two nicknames identify the same account when their normalized forms are equal. */
export function normalizeNickname(nickname: string): string {
  return nickname.trim().toLowerCase();
}
