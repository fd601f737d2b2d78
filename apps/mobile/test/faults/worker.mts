import path from 'node:path';
import { parentPort, workerData } from 'node:worker_threads';
import { runnerImport } from 'vite';
import type * as schedules from './run-schedules.ts';

// Node.js alone cannot resolve the app's `@/` alias or its imports without file extensions.
const { module } = await runnerImport<typeof schedules>(
  path.join(import.meta.dirname, 'run-schedules.ts'),
  { resolve: { alias: { '@': path.join(import.meta.dirname, '../../src') } } },
);
parentPort!.postMessage(await module.runSchedules(workerData));
