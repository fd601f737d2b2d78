import { MAX_SEED } from '@money-quests/rules/random';
import { getRandomValues } from 'expo-crypto';
import { v4 as createUuid } from 'uuid';

export function createId(): string {
  // Hermes has no global `crypto`, which is uuid's default source.
  return createUuid({ random: getRandomValues(new Uint8Array(16)) });
}

export function createSeed(): number {
  const [value = 0] = getRandomValues(new Uint32Array(1));
  return value % (MAX_SEED + 1);
}
