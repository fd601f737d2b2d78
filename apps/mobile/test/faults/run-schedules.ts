import { createRange } from '@money-quests/rules/collections';
import { startRestartableServer } from '@money-quests/server/test/restartable-server';
import { ORIGINAL_COURSE, UPDATED_COURSE } from './courses';
import { runSchedule } from './schedule';
import { openSqliteConnection } from './sqlite-connection';

const MAX_DEVICE_COUNT = 3;

export interface FaultReport {
  counts: Record<string, number>;
  failedSeeds: number[];
}

/** Runs one schedule per seed, in a database of its own. */
export async function runSchedules(seeds: Iterable<number>): Promise<FaultReport> {
  const time = { nowMs: 0 };
  const clock = { getCurrentTime: () => new Date(time.nowMs) };
  const server = await startRestartableServer([ORIGINAL_COURSE, UPDATED_COURSE], clock);
  const connections = createRange(MAX_DEVICE_COUNT).map(openSqliteConnection);
  const { counts, failedSeeds }: FaultReport = { counts: {}, failedSeeds: [] };
  for (const seed of seeds) {
    try {
      await runSchedule({ server, time, connections, counts }, seed);
    } catch (error) {
      failedSeeds.push(seed);
      console.error(`Schedule failed. Repeat it with: npm run test:faults -- 1 ${seed}\n${error}`);
    }
  }
  await server.close();
  return { counts, failedSeeds };
}
