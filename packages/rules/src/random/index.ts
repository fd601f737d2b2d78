import { getItemAt } from '../collections/index.ts';

/** Six digits, so that a seed can be shown and read out as a deal number. */
export const MAX_SEED = 999_999;

export interface Random {
  /** Both bounds are inclusive. */
  nextInteger(minimum: number, maximum: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
  shuffleItems<Item>(items: readonly Item[]): Item[];
}

const WEYL_INCREMENT = 0x9e3779b9;

/** The 32-bit finalizer of MurmurHash3. */
function mixBits(value: number): number {
  let bits = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
  return (bits ^ (bits >>> 16)) >>> 0;
}

export function deriveSeed(seed: number, index: number): number {
  return mixBits(mixBits(seed) + Math.imul(index + 1, WEYL_INCREMENT));
}

/**
 * SplitMix32. The server replays attempts from their seed, so the output sequence is part of the
 * attempt format and must not change with a dependency upgrade.
 */
export function createRandom(seed: number): Random {
  let state = mixBits(seed);

  function nextInteger(minimum: number, maximum: number): number {
    state = (state + WEYL_INCREMENT) >>> 0;
    return minimum + Math.floor((mixBits(state) / 2 ** 32) * (maximum - minimum + 1));
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    return getItemAt(items, nextInteger(0, items.length - 1));
  }

  function shuffleItems<Item>(items: readonly Item[]): Item[] {
    const shuffled: Item[] = [];
    for (const item of items) shuffled.splice(nextInteger(0, shuffled.length), 0, item);
    return shuffled;
  }

  return { nextInteger, pickItem, shuffleItems };
}
