import type { BuiltInCategoryName, EntryInput } from '@money-quests/rules/budget';
import { formatPlainAmount, type AmountFormat } from '@money-quests/rules/money';
import { getDeviceLocale } from '@/platform/locale';
import type { EntryRouteParams } from '../routes';
import type { BudgetFormData } from './use-form-data';

const GOAL_CATEGORY: BuiltInCategoryName = 'Savings';

interface EntryDraft {
  format: AmountFormat;
  values: EntryInput;
}

export function createEntryDraft(
  { entry, goals, currency }: BudgetFormData,
  params: EntryRouteParams,
  today: string,
): EntryDraft {
  const locale = getDeviceLocale();
  if (entry !== null) {
    const { type, amountCents, category, bucket, date, note, goalId } = entry;
    const format = { locale, currency: entry.currency };
    const amount = formatPlainAmount(amountCents, format);
    return { format, values: { type, amount, category, bucket, date, note: note ?? '', goalId } };
  }

  const goal = goals.find(({ id }) => id === params.goalId);
  return {
    format: { locale, currency: goal?.currency ?? currency },
    values: {
      type: params.type === 'income' ? 'income' : 'expense',
      amount: '',
      category: goal ? GOAL_CATEGORY : '',
      bucket: goal ? 'savings' : null,
      date: today,
      note: '',
      goalId: goal?.id ?? null,
    },
  };
}
