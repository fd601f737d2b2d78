import path from 'node:path';
import { defineConfig } from 'vitest/config';

// Generous, because tests hash PINs and start processes while other test files share the CPU.
const TIMEOUT_MS = 120_000;

export default defineConfig({
  resolve: { alias: { '@': path.join(import.meta.dirname, 'apps/mobile/src') } },
  test: {
    // Jest runs the `.test.tsx` files, which render the app.
    include: ['{apps,packages}/*/{src,test}/**/*.test.ts'],
    // Each test file has its own server and database, so the files can share loaded modules.
    isolate: false,
    // The default leaves one core idle, which is half of a two-core machine.
    maxWorkers: '100%',
    testTimeout: TIMEOUT_MS,
    hookTimeout: TIMEOUT_MS,
    expect: { poll: { timeout: TIMEOUT_MS / 4 } },
  },
});
