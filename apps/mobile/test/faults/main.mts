/* npm run test:faults -- [COUNT] [FIRST_SEED]. Ctrl-C stops early and prints the counts so far. */
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { Worker } from 'node:worker_threads';
import { createRange } from '@money-quests/rules/collections';
import { sumBy } from '@money-quests/rules/math';
import type { FaultReport } from './run-schedules.ts';
import type { SeedRange } from './worker.mts';

/** Leaves half of the cores to PostgreSQL. */
const WORKER_COUNT = Math.ceil(availableParallelism() / 2);
const PROGRESS_INTERVAL_MS = 30_000;

async function runWorker(seedRange: SeedRange): Promise<FaultReport> {
  const worker = new Worker(new URL('worker.mts', import.meta.url), { workerData: seedRange });
  const [report] = await once(worker, 'message');
  return report;
}

const [scheduleCount = 1000, firstSeed = 1] = process.argv.slice(2).map(Number);
if (![scheduleCount, firstSeed].every((value) => Number.isInteger(value) && value > 0)) {
  console.error('Usage: npm run test:faults -- [COUNT] [FIRST_SEED], both positive integers');
  process.exit(2);
}

const nextSeed = new Int32Array(new SharedArrayBuffer(4)).fill(firstSeed);
const endSeed = firstSeed + scheduleCount;
process.on('SIGINT', () => Atomics.store(nextSeed, 0, endSeed));
setInterval(() => console.error(`At seed ${nextSeed[0]}`), PROGRESS_INTERVAL_MS).unref();
const workerIndexes = createRange(Math.min(WORKER_COUNT, scheduleCount));
const reports = await Promise.all(workerIndexes.map(() => runWorker({ nextSeed, endSeed })));

const eventNames = new Set(reports.flatMap(({ counts }) => Object.keys(counts)));
for (const name of [...eventNames].sort()) {
  console.log(String(sumBy(reports, ({ counts }) => counts[name] ?? 0)).padStart(8), name);
}
const failedSeeds = reports.flatMap((report) => report.failedSeeds);
console.log(String(failedSeeds.length).padStart(8), 'failed schedules');
if (failedSeeds.length > 0) {
  console.log(`Failed seeds: ${failedSeeds.join(' ')}`);
  process.exitCode = 1;
}
