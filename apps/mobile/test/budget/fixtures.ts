import type { Budget } from '@money-quests/rules/budget';
import { createBudget } from '@money-quests/rules/test/budget-fixtures';
import { insertBudget, loadBudget } from '@/features/budget/storage/whole-budget';
import { systemClock } from '@/services/clock';
import { createMemoryServer } from '../memory-server';
import { createLearner, signInDevice } from '../support/accounts';
import { createTestDevice, type TestDevice } from '../support/device';

export * from '@money-quests/rules/test/budget-fixtures';

/** Noon on TODAY in the local time zone. */
const FIXED_CLOCK = { ...systemClock, getCurrentTime: () => new Date(2027, 2, 15, 12) };

async function ignoreProgress() {}

export function readStoredBudget(device: TestDevice, accountId: string) {
  return loadBudget(device.database, accountId, ignoreProgress);
}

export function storeBudget(device: TestDevice, accountId: string, budget: Partial<Budget>) {
  return device.database.runTransaction((transaction) =>
    insertBudget(transaction, accountId, createBudget(budget), ignoreProgress),
  );
}

/** Creates a device on which a new learner is signed in and has `budget`. */
export async function createBudgetDevice(budget: Partial<Budget> = {}) {
  const server = createMemoryServer();
  const device = createTestDevice(server, { clock: FIXED_CLOCK });
  const learner = await createLearner(server);
  await signInDevice(device, learner);
  await storeBudget(device, learner.id, budget);
  return { server, device, learner, readBudget: () => readStoredBudget(device, learner.id) };
}
