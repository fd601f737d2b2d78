import { defineProject } from 'vitest/config';

// Generous, because the tests hash PINs and start processes while other suites share the CPU.
const TIMEOUT_MS = 120_000;

export default defineProject({
  test: {
    testTimeout: TIMEOUT_MS,
    hookTimeout: TIMEOUT_MS,
    expect: { poll: { timeout: TIMEOUT_MS / 4 } },
  },
});
