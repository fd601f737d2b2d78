import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  createBudget,
  createEntry,
  createGoal,
  exportBudget,
  readValidFile,
  TODAY,
} from '../../../test/budget-fixtures.ts';
import { CURRENCY_CODES, MAX_AMOUNT_CENTS } from '../../money/index.ts';
import { BUCKETS, shiftDate } from '../index.ts';

test('42,70 exported under de-DE is imported under en-US as 4270 cents', async () => {
  const text = await exportBudget(
    createBudget({ entries: [createEntry({ amountCents: 4270, currency: 'EUR' })] }),
    'de-DE',
  );
  expect(text).toContain(';42,70;');
  expect((await readValidFile(text, { locale: 'en-US' })).entries[0]!.amountCents).toBe(4270);
});

test('a note that begins with = is written as text and read back unchanged', async () => {
  const text = await exportBudget(createBudget({ entries: [createEntry({ note: '=1+1' })] }));
  expect(text).toContain(",'=1+1,");
  expect((await readValidFile(text)).entries[0]!.note).toBe('=1+1');
});

const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'ar-EG', 'id-ID', 'ja-JP', 'hi-IN');
const currencies = fc.constantFrom(...CURRENCY_CODES);
const amounts = fc.integer({ min: 1, max: MAX_AMOUNT_CENTS });
const dates = fc.integer({ min: -4000, max: 0 }).map((dayCount) => shiftDate(TODAY, dayCount));
const texts = fc
  .string({ unit: fc.constantFrom(...'=+-@\'",;|\t\n .01eAé字🙂'), minLength: 1, maxLength: 12 })
  .filter((text) => text === text.trim());

const goals = fc
  .record({ name: texts, targetCents: amounts, currency: currencies, targetDate: dates })
  .map(createGoal);
const entries = fc
  .record({
    amountCents: amounts,
    currency: currencies,
    category: texts,
    bucket: fc.constantFrom(null, ...BUCKETS),
    date: dates,
    note: fc.option(texts),
  })
  .map((fields) => createEntry({ ...fields, type: fields.bucket === null ? 'income' : 'expense' }));
const budgets = fc
  .record({
    settings: fc.record({ currency: fc.option(currencies), saverBadgeEarnedOn: fc.option(dates) }),
    goals: fc.array(goals, { maxLength: 3 }),
    entries: fc.array(entries),
  })
  .map((budget) => {
    const savings = budget.goals.map(({ id, currency }) =>
      createEntry({ bucket: 'savings', goalId: id, currency }),
    );
    return { ...budget, entries: [...budget.entries, ...savings] };
  });

test(
  'export then import loses nothing, in any locales and currencies',
  { timeout: 30_000 },
  async () => {
    await fc.assert(
      fc.asyncProperty(budgets, locales, locales, async (budget, exportLocale, locale) => {
        const file = await readValidFile(await exportBudget(budget, exportLocale), { locale });
        expect(file).toEqual({ ...budget, generatedIds: new Set() });
      }),
      { seed: 1 },
    );
  },
);
