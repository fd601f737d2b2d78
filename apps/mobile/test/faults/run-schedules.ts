import { createRange } from '@money-quests/rules/collections';
import { startRestartableServer } from '@money-quests/server/test/restartable-server';
import { open } from '@op-engineering/op-sqlite';
import { ORIGINAL_COURSE, UPDATED_COURSE } from './courses';
import { runSchedule } from './schedule';

const MAX_DEVICE_COUNT = 3;

export interface FaultReport {
  counts: Record<string, number>;
  failures: { seed: number; message: string }[];
}

/** Runs one schedule per seed, in a database of its own. */
export async function runSchedules(seeds: number[]): Promise<FaultReport> {
  const time = { nowMs: 0 };
  const clock = { getCurrentTime: () => new Date(time.nowMs) };
  const server = await startRestartableServer([ORIGINAL_COURSE, UPDATED_COURSE], clock);
  const connections = createRange(MAX_DEVICE_COUNT).map(() =>
    open({ name: 'test', location: ':memory:' }),
  );
  const { counts, failures }: FaultReport = { counts: {}, failures: [] };
  for (const seed of seeds) {
    try {
      await runSchedule({ server, time, connections, counts }, seed);
    } catch (error) {
      failures.push({ seed, message: String(error) });
    }
  }
  await server.close();
  return { counts, failures };
}
