/* npm run test:faults -- [COUNT] [FIRST_SEED]: runs the schedules on one worker thread per core. */
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { Worker } from 'node:worker_threads';
import { createRange } from '@money-quests/rules/collections';
import { sumBy } from '@money-quests/rules/math';
import type { FaultReport } from './run-schedules.ts';

async function runWorker(seeds: number[]): Promise<FaultReport> {
  const worker = new Worker(new URL('worker.mts', import.meta.url), { workerData: seeds });
  const [report] = await once(worker, 'message');
  return report;
}

const [scheduleCount = 1000, firstSeed = 1] = process.argv.slice(2).map(Number);
if (![scheduleCount, firstSeed].every((value) => Number.isInteger(value) && value > 0)) {
  console.error('Usage: npm run test:faults -- [COUNT] [FIRST_SEED], both positive integers');
  process.exit(2);
}

const seeds = createRange(scheduleCount).map((index) => firstSeed + index);
const shards = Map.groupBy(seeds, (seed) => seed % availableParallelism());
const reports = await Promise.all([...shards.values()].map(runWorker));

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
