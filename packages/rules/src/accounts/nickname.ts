import { z } from 'zod';
import { createRandom } from '../random/index.ts';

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

const ADJECTIVES = [
  'Amber',
  'Bold',
  'Brave',
  'Clever',
  'Cosmic',
  'Epic',
  'Frosty',
  'Golden',
  'Jolly',
  'Lucky',
  'Lunar',
  'Maple',
  'Mighty',
  'Neon',
  'Nimble',
  'Pixel',
  'Rapid',
  'Solar',
  'Turbo',
  'Zesty',
];
const ANIMALS = [
  'Badger',
  'Bison',
  'Cobra',
  'Falcon',
  'Fox',
  'Gecko',
  'Heron',
  'Jaguar',
  'Koala',
  'Lemur',
  'Llama',
  'Lynx',
  'Moose',
  'Orca',
  'Otter',
  'Panda',
  'Puffin',
  'Raven',
  'Tiger',
  'Zebra',
];

export function suggestNickname(seed: number): string {
  const random = createRandom(seed);
  // The range stops below 69 and 88, which have sexual and extremist readings.
  const suffix = random.nextInteger(20, 68);
  return `${random.pickItem(ADJECTIVES)}_${random.pickItem(ANIMALS)}${suffix}`;
}
