import type { BrowserContext } from '@playwright/test';

/** Makes `createSeed` return `seed` in every page of `context`. Ids and secrets stay random. */
export async function setFixedSeed(context: BrowserContext, seed: number): Promise<void> {
  await context.addInitScript((seed) => {
    const getRandomValues = crypto.getRandomValues.bind(crypto);
    crypto.getRandomValues = (array) =>
      array instanceof Uint32Array && array.length === 1
        ? array.fill(seed)
        : getRandomValues(array);
  }, seed);
}
