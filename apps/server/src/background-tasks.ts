import type { FastifyBaseLogger } from 'fastify';

type Task = () => Promise<void>;

/** Runs work outside of requests. A task's failure is logged and stops nothing else. */
export interface BackgroundTasks {
  runOnce(name: string, task: Task): void;
  /** Runs `task` now, and again `intervalMs` after each run ends. */
  runRepeatedly(name: string, intervalMs: number, task: Task): void;
  /** Cancels future runs and waits for the running tasks. */
  drain(): Promise<void>;
  /** A long task checks this between units of work. */
  isDraining(): boolean;
}

export function createBackgroundTasks(logger: FastifyBaseLogger): BackgroundTasks {
  const runningTasks = new Set<Promise<void>>();
  let isDraining = false;

  function runOnce(name: string, task: Task): void {
    const runningTask = task()
      .catch((error: unknown) => logger.error({ err: error, task: name }, 'task failed'))
      .finally(() => runningTasks.delete(runningTask));
    runningTasks.add(runningTask);
  }

  function runRepeatedly(name: string, intervalMs: number, task: Task): void {
    if (isDraining) return;
    const scheduleNextRun = (): void => {
      setTimeout(() => runRepeatedly(name, intervalMs, task), intervalMs).unref();
    };
    runOnce(name, () => task().finally(scheduleNextRun));
  }

  async function drain(): Promise<void> {
    isDraining = true;
    await Promise.all(runningTasks);
  }

  return { runOnce, runRepeatedly, drain, isDraining: () => isDraining };
}
