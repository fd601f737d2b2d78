import { expect, test } from 'vitest';
import { TODAY } from '../../test/budget-fixtures.ts';
import { createEntrySchema, createGoalSchema, MAX_NOTE_LENGTH } from './index.ts';

const FORMAT = { locale: 'en-US', currency: 'USD' } as const;
const VALID_INPUT = {
  type: 'expense',
  amount: '2.50',
  category: 'Transport',
  bucket: 'need',
  date: TODAY,
  note: '',
  goalId: null,
};

function parseEntry(overrides: object) {
  return createEntrySchema(FORMAT, TODAY).safeParse({ ...VALID_INPUT, ...overrides });
}

test.each([
  ['amount_not_positive', { amount: '0' }],
  ['category_required', { category: ' ' }],
  ['bucket_required', { bucket: null }],
  ['date_in_future', { date: '2027-03-16' }],
  ['date_invalid', { date: '2027-02-30' }],
  ['date_invalid', { date: '0027-03-15' }],
  ['note_too_long', { note: 'x'.repeat(MAX_NOTE_LENGTH + 1) }],
])('an entry is rejected with %s', (code, overrides) => {
  expect(parseEntry(overrides).error!.issues.map(({ message }) => message)).toEqual([code]);
});

test('all invalid fields are reported together', () => {
  const { error } = parseEntry({ amount: '', category: '', bucket: null });
  expect(error!.issues.map(({ path }) => path[0])).toEqual(['amount', 'category', 'bucket']);
});

test('income has no bucket and no goal', () => {
  const { data } = parseEntry({ type: 'income', bucket: 'savings', goalId: 'goal-1' });
  expect(data).toMatchObject({ bucket: null, goalId: null });
});

test('a goal cannot be due before the minimum date', () => {
  const { error } = createGoalSchema(FORMAT, TODAY).safeParse({
    name: 'Bike',
    amount: '100',
    date: '2027-03-14',
  });
  expect(error!.issues[0]!.message).toBe('date_in_past');
});
