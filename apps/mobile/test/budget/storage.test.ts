import {
  BATCH_SIZE,
  BUCKETS,
  getMonth,
  getSignedCents,
  summarizeMonth,
  type BudgetEntry,
} from '@money-quests/rules/budget';
import { createRange } from '@money-quests/rules/collections';
import { sumBy } from '@money-quests/rules/math';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { deleteEntry, listMonthEntries, upsertEntry } from '@/features/budget/storage/entries';
import { deleteGoal } from '@/features/budget/storage/goals';
import {
  countEntries,
  getCarriedOverCents,
  listMonthSubtotals,
} from '@/features/budget/storage/totals';
import { SessionManager } from '@/session/session-manager';
import { createLearner, PIN, signInDevice } from '../support/accounts';
import {
  createBudget,
  createBudgetDevice,
  createEntry,
  createGoal,
  readStoredBudget,
  storeBudget,
  TODAY,
} from './fixtures';

const MARCH = { month: '2027-03', currency: 'USD' } as const;

test("deleting an account erases that learner's budget and nobody else's", async () => {
  const budget = createBudget({
    settings: { currency: 'EUR', saverBadgeEarnedOn: TODAY },
    goals: [createGoal()],
    entries: [createEntry()],
  });
  const { server, device, readBudget } = await createBudgetDevice(budget);
  const deletedLearner = await createLearner(server);
  await signInDevice(device, deletedLearner);
  await storeBudget(device, deletedLearner.id, budget);

  const sessionManager = new SessionManager(device);
  await sessionManager.restoreSession();
  await sessionManager.deleteAccount({ pin: PIN });

  expect(await readStoredBudget(device, deletedLearner.id)).toEqual(createBudget());
  expect(await countEntries(device.database, deletedLearner.id)).toBe(0);
  expect(await readBudget()).toEqual(budget);
});

test('a budget of several batches loads in its original order', async () => {
  const entries = createRange(2 * BATCH_SIZE).map(() => createEntry());
  const { readBudget } = await createBudgetDevice({ entries });
  expect((await readBudget()).entries).toEqual(entries);
});

test('a failure in a later batch rolls back the whole import', async () => {
  const { device, learner, readBudget } = await createBudgetDevice();
  const entries = createRange(BATCH_SIZE).map(() => createEntry());
  const budget = { goals: [createGoal()], entries: [...entries, entries[0]!] };
  await expect(storeBudget(device, learner.id, budget)).rejects.toThrow('UNIQUE');
  expect(await readBudget()).toEqual(createBudget());
});

test("a month's pages hold only its entries, newest first", async () => {
  const dates = ['2027-02-28', '2027-03-01', '2027-03-01', '2027-03-31', '2027-04-01'];
  const entries = dates.map((date) => createEntry({ date }));
  const { device, learner } = await createBudgetDevice({ entries });
  const request = { ...MARCH, pageSize: 2, cursor: null };
  const firstPage = await listMonthEntries(device.database, learner.id, request);
  const secondPage = await listMonthEntries(device.database, learner.id, {
    ...request,
    cursor: firstPage.nextCursor,
  });
  expect([...firstPage.entries, ...secondPage.entries]).toEqual(entries.slice(1, 4).reverse());
});

test('deleting a goal keeps its savings entries', async () => {
  const goal = createGoal();
  const entry = createEntry({ bucket: 'savings', goalId: goal.id });
  const { device, learner, readBudget } = await createBudgetDevice({
    goals: [goal],
    entries: [entry],
  });
  await deleteGoal(device.database, learner.id, goal.id);
  expect(await readBudget()).toMatchObject({ goals: [], entries: [{ ...entry, goalId: null }] });
});

const changes = fc.record({
  isDeletion: fc.constantFrom(false, false, true),
  entry: fc
    .record({
      id: fc.constantFrom('a', 'b', 'c', 'd', 'e', 'f'),
      amountCents: fc.integer({ min: 1, max: 100_000_000 }),
      currency: fc.constantFrom('USD', 'USD', 'EUR'),
      bucket: fc.constantFrom(null, ...BUCKETS),
      date: fc.constantFrom('2027-02-28', '2027-03-01', TODAY),
    })
    .map((fields) => createEntry({ ...fields, type: fields.bucket ? 'expense' : 'income' })),
});

test('stored totals equal the sums of the entries after any saves and deletions', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(changes, { minLength: 10, maxLength: 40 }), async (changeList) => {
      const { device, learner } = await createBudgetDevice();
      const entriesById = new Map<string, BudgetEntry>();
      for (const { isDeletion, entry } of changeList) {
        if (isDeletion) {
          await deleteEntry(device.database, learner.id, entry.id);
          entriesById.delete(entry.id);
        } else {
          await upsertEntry(device.database, learner.id, entry);
          entriesById.set(entry.id, entry);
        }
      }

      const entries = [...entriesById.values()].filter(({ currency }) => currency === 'USD');
      const marchEntries = entries.filter(({ date }) => getMonth(date) === MARCH.month);
      const earlierEntries = entries.filter(({ date }) => getMonth(date) < MARCH.month);
      const subtotals = await listMonthSubtotals(device.database, learner.id, MARCH);
      const carriedOverCents = await getCarriedOverCents(device.database, learner.id, MARCH);
      expect(summarizeMonth(subtotals)).toEqual(summarizeMonth(marchEntries));
      expect(carriedOverCents ?? 0).toBe(sumBy(earlierEntries, getSignedCents));
    }),
    { seed: 1, numRuns: 50 },
  );
});
