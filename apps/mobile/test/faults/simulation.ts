import assert from 'node:assert/strict';
import { setImmediate } from 'node:timers/promises';
import { ENDPOINTS } from '@money-quests/api';
import { createRandom, type Random } from '@money-quests/rules/random';
import type { RestartableServer } from '@money-quests/server/test/restartable-server';
import type { SqliteConnection } from '@/storage/sql';
import { ORIGINAL_COURSE } from './courses';
import { launchApp, ProcessKilledError, type App, type DeviceState } from './device';
import type { LearnerModel } from './model';
import { createQueueingFetch, type Exchange } from './network';

/** What is too slow to create for each schedule. */
export interface Fixtures {
  server: RestartableServer;
  /** The true time, which is also the server's. */
  time: { nowMs: number };
  connections: SqliteConnection[];
  /** How often each action and fault occurred, over all schedules. */
  counts: Record<string, number>;
}

export interface Learner {
  id: string;
  model: LearnerModel;
}

export interface Device extends DeviceState {
  app: App;
  /** Everyone who has signed in on the device. */
  learners: Set<Learner>;
}

export function isAttemptRequest({ url, response }: Exchange): boolean {
  return url === ENDPOINTS.pushAttempt.path && response === undefined;
}

/** The learners, devices and network of one schedule. Nothing happens between its method calls. */
export class Simulation {
  readonly learners: Learner[] = [];
  readonly devices: Device[] = [];
  /** In order of sending. */
  readonly exchanges = new Set<Exchange>();
  readonly fetch = createQueueingFetch(this.exchanges);
  readonly unexpectedErrors: unknown[] = [];
  readonly random: Random;
  readonly server: RestartableServer;
  restoreBackup: (() => Promise<void>) | undefined;
  private readonly fixtures: Fixtures;

  constructor(fixtures: Fixtures, seed: number) {
    this.fixtures = fixtures;
    this.server = fixtures.server;
    this.random = createRandom(seed);
  }

  getTrueTimeMs(): number {
    return this.fixtures.time.nowMs;
  }

  advanceTime(durationMs: number): void {
    this.fixtures.time.nowMs += durationMs;
  }

  countEvent(name: string): void {
    this.fixtures.counts[name] = (this.fixtures.counts[name] ?? 0) + 1;
  }

  async addDevice(connection: SqliteConnection): Promise<Device> {
    const state = { connection, storedSession: null, clockOffsetMs: 0, course: ORIGINAL_COURSE };
    const app = await launchApp(state, this);
    await app.database.execute('DELETE FROM accounts');
    const device = Object.assign(state, { app, learners: new Set<Learner>() });
    this.devices.push(device);
    return device;
  }

  /** Does not wait for the app, whose first pull proceeds as the schedule handles its requests. */
  async startSignIn({ app, learners }: Device, learner: Learner): Promise<void> {
    learners.add(learner);
    app.isSigningIn = true;
    app.sessionManager
      .startSession(await this.server.createSession(learner.id))
      .catch((error: unknown) => {
        if (!(error instanceof ProcessKilledError)) this.unexpectedErrors.push(error);
      })
      .finally(() => (app.isSigningIn = false));
  }

  /** Runs the apps until each waits for the network or a timer, and relaunches the killed ones. */
  async runApps(): Promise<void> {
    // SQLite is synchronous under its promises, so the apps need only the microtask queue.
    await setImmediate();
    for (const device of this.devices.filter(({ app }) => app.isKilled())) {
      this.countEvent('app killed and restarted');
      device.app = await launchApp(device, this);
      await setImmediate();
    }
  }

  /** Delivers a request to the server, or a response to the app. */
  async deliverMessage(exchange: Exchange): Promise<void> {
    if (exchange.response) {
      this.exchanges.delete(exchange);
      return exchange.respond(exchange.response);
    }
    const response = await this.server.handleRequest(exchange.url, exchange.init);
    assert.ok(response.status < 500, `${exchange.url} returned status ${response.status}`);
    if (response.status !== 200)
      this.countEvent(`server answered ${JSON.parse(response.body).code}`);
    else if (isAttemptRequest(exchange)) this.recordReceipt(JSON.parse(exchange.init.body!).id);
    exchange.response = response;
  }

  /** Delivers messages in order, without faults, until none is in flight. */
  async deliverAllMessages(): Promise<void> {
    await this.runApps();
    for (let messageCount = 0; this.exchanges.size > 0; messageCount += 1) {
      assert.ok(messageCount < 2000, 'the apps did not stop sending requests');
      this.advanceTime(10);
      await this.deliverMessage([...this.exchanges][0]!);
      await this.runApps();
    }
  }

  private recordReceipt(attemptId: string): void {
    const receivedAt = new Date(this.getTrueTimeMs()).toISOString();
    for (const { model } of this.learners) {
      if (!model.receiptTimes.has(attemptId)) model.receiptTimes.set(attemptId, receivedAt);
    }
  }
}
