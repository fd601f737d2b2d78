import { defineProject } from 'vitest/config';

// Generous, because the tests hash PINs and start processes while other suites share the CPU.
const TIMEOUT_MS = 120_000;

export default defineProject({
  test: {
    // Each test file has its own server and database, so the files can share loaded modules.
    isolate: false,
    testTimeout: TIMEOUT_MS,
    hookTimeout: TIMEOUT_MS,
    expect: { poll: { timeout: TIMEOUT_MS / 4 } },
  },
});
