import path from 'node:path';
import { parentPort, workerData } from 'node:worker_threads';
import { runnerImport } from 'vite';
import type * as schedules from './run-schedules.ts';

export interface SeedRange {
  /** One counter that all workers share. */
  nextSeed: Int32Array;
  /** Exclusive. */
  endSeed: number;
}

function* takeSeeds({ nextSeed, endSeed }: SeedRange): Generator<number> {
  while (true) {
    const seed = Atomics.add(nextSeed, 0, 1);
    if (seed >= endSeed) return;
    yield seed;
  }
}

// Node.js alone cannot resolve the app's `@/` alias or its imports without file extensions.
const { module } = await runnerImport<typeof schedules>(
  path.join(import.meta.dirname, 'run-schedules.ts'),
  { resolve: { alias: { '@': path.join(import.meta.dirname, '../../src') } } },
);
parentPort!.postMessage(await module.runSchedules(takeSeeds(workerData)));
