import path from 'node:path';
import { defineProject } from 'vitest/config';

const TIMEOUT_MS = 120_000;

/** Runs the tests that render nothing. Jest runs the `.test.tsx` files. */
export default defineProject({
  resolve: { alias: { '@': path.join(import.meta.dirname, 'src') } },
  test: {
    include: ['{src,test}/**/*.test.ts'],
    testTimeout: TIMEOUT_MS,
    hookTimeout: TIMEOUT_MS,
    expect: { poll: { timeout: TIMEOUT_MS / 4 } },
  },
});
