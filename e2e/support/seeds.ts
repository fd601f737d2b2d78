import type { BrowserContext } from '@playwright/test';

const FIXED_SEED = 2027;

/** Makes `createSeed` return FIXED_SEED in every page of `context`. Ids and secrets stay random. */
export async function setFixedSeed(context: BrowserContext): Promise<void> {
  await context.addInitScript((seed) => {
    const getRandomValues = crypto.getRandomValues.bind(crypto);
    crypto.getRandomValues = (array) =>
      array instanceof Uint32Array && array.length === 1
        ? array.fill(seed)
        : getRandomValues(array);
  }, FIXED_SEED);
}
