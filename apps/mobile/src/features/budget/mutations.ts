import { useLingui } from '@lingui/react/macro';
import { getMonth, type BudgetEntry, type SavingsGoal } from '@money-quests/rules/budget';
import type { CurrencyCode } from '@money-quests/rules/money';
import { useCategoryLabel } from './category-appearances';
import { formatMoney } from './format';
import { deleteEntry, upsertEntry } from './storage/entries';
import { deleteGoal, upsertGoal } from './storage/goals';
import { updateBudgetSettings } from './storage/settings';
import { useBudgetMutation, type BudgetMutation } from './use-budget-mutation';

export function useSaveEntry(): BudgetMutation<BudgetEntry> {
  const { t } = useLingui();
  const getCategoryLabel = useCategoryLabel();
  return useBudgetMutation({
    writeChange: upsertEntry,
    getViewChanges(entry) {
      const category = getCategoryLabel(entry.category);
      const amount = formatMoney(entry.amountCents, entry.currency);
      const notice = { message: t`Logged: ${category}, ${amount}` };
      return { month: getMonth(entry.date), currency: entry.currency, notice };
    },
  });
}

export function useDeleteEntry(): BudgetMutation<BudgetEntry> {
  const { t } = useLingui();
  return useBudgetMutation({
    writeChange: (transaction, accountId, entry) => deleteEntry(transaction, accountId, entry.id),
    getViewChanges: (deletedEntry) => ({ notice: { message: t`Entry deleted`, deletedEntry } }),
  });
}

export function useSaveGoal(): BudgetMutation<SavingsGoal> {
  return useBudgetMutation({ writeChange: upsertGoal, getViewChanges: () => ({ tab: 'goals' }) });
}

export function useDeleteGoal(): BudgetMutation<string> {
  const { t } = useLingui();
  return useBudgetMutation({
    writeChange: deleteGoal,
    getViewChanges: () => ({ notice: { message: t`Goal deleted` } }),
  });
}

export function useChangeCurrency(): BudgetMutation<CurrencyCode> {
  return useBudgetMutation({
    writeChange: (transaction, accountId, currency) =>
      updateBudgetSettings(transaction, accountId, { currency }),
    getViewChanges: () => ({ currency: null }),
  });
}
