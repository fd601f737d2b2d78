import { Mutex } from 'async-mutex';
import type { DeviceServices } from '@/services/device-services';
import type { SqlExecutor } from '@/storage/database';
import { getRetryDelayMs } from './backoff';
import type { SyncEntity, SyncPayloads } from './entities';
import { listLostSources } from './lost-results';
import { insertPendingItem, listPendingItems } from './pending-sync';
import { pullAccount } from './pull';
import { pushItem, type PushOutcome } from './push-item';
import type { SyncContext } from './sync-context';

export interface SyncEngineOptions
  extends SyncContext, Pick<DeviceServices, 'clock' | 'createId' | 'createSeed'> {
  /** Called after the account's local rows may have changed. */
  onChange: () => Promise<void>;
}

/** Pushes one account's PendingSync queue and pulls its server state, one pass at a time. */
export class SyncEngine {
  private readonly options: SyncEngineOptions;
  private readonly mutex = new Mutex();
  private waitingPass: Promise<void> | undefined;
  private cancelRetry: (() => void) | undefined;
  private failureCount = 0;
  private isPullRequired = false;
  private isRunning = false;

  constructor(options: SyncEngineOptions) {
    this.options = options;
  }

  start(): Promise<void> {
    this.isRunning = true;
    return this.synchronize();
  }

  stop(): void {
    this.isRunning = false;
    this.cancelRetry?.();
  }

  /** Commits `writeLocalRows` and the queue item in one transaction, then pushes in the background. */
  async enqueueWrite<Entity extends SyncEntity>(
    entity: Entity,
    payload: SyncPayloads[Entity],
    writeLocalRows?: (transaction: SqlExecutor) => Promise<void>,
  ): Promise<void> {
    const { database, onChange } = this.options;
    await database.runTransaction(async (transaction) => {
      await writeLocalRows?.(transaction);
      await this.insertItem(transaction, entity, payload);
    });
    await onChange();
    void this.requestPass();
  }

  /** Resets the backoff, pushes and pulls. It never rejects: a failure schedules a retry. */
  synchronize(): Promise<void> {
    this.failureCount = 0;
    this.isPullRequired = true;
    return this.requestPass();
  }

  waitUntilIdle(): Promise<void> {
    return this.mutex.waitForUnlock();
  }

  private insertItem<Entity extends SyncEntity>(
    transaction: SqlExecutor,
    entity: Entity,
    payload: SyncPayloads[Entity],
  ): Promise<void> {
    const { accountId, clock, createId } = this.options;
    const createdAt = clock.getCurrentTime().toISOString();
    return insertPendingItem(transaction, accountId, {
      id: createId(),
      entity,
      payload,
      createdAt,
    });
  }

  /** All requests made during one pass share the next pass. */
  private requestPass(): Promise<void> {
    this.waitingPass ??= this.mutex.runExclusive(() => {
      this.waitingPass = undefined;
      return this.runPass();
    });
    return this.waitingPass;
  }

  private async runPass(): Promise<void> {
    if (!this.isRunning) return;
    this.cancelRetry?.();
    try {
      const outcomes = await this.pushQueue();
      await this.pullIfRequired();
      if (outcomes.includes('deferred')) this.scheduleRetry();
      else this.failureCount = 0;
    } catch (error) {
      this.isPullRequired = true;
      this.scheduleRetry(error);
    }
    if (this.isRunning) await this.options.onChange();
  }

  private async pushQueue(): Promise<PushOutcome[]> {
    const outcomes: PushOutcome[] = [];
    for (const item of await listPendingItems(this.options.database, this.options.accountId)) {
      if (this.isRunning && !item.isRejected) outcomes.push(await pushItem(this.options, item));
    }
    if (outcomes.includes('discarded')) this.isPullRequired = true;
    return outcomes;
  }

  private async pullIfRequired(): Promise<void> {
    if (!this.isRunning || !this.isPullRequired) return;
    this.isPullRequired = false;
    await pullAccount(this.options);
    await this.requeueLostResults();
  }

  private requeueLostResults(): Promise<void> {
    const { accountId, database } = this.options;
    return database.runTransaction(async (transaction) => {
      const sources = await listLostSources(transaction, accountId);
      for (const { entity, payload } of sources)
        await this.insertItem(transaction, entity, payload);
      if (sources.length > 0) void this.requestPass();
    });
  }

  private scheduleRetry(error?: unknown): void {
    if (!this.isRunning) return;
    this.failureCount += 1;
    const delayMs = getRetryDelayMs(this.failureCount, this.options.createSeed(), error);
    this.cancelRetry = this.options.clock.startTimer(() => void this.requestPass(), delayMs);
  }
}
