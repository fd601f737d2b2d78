import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { requestPersistentStorage } from '@/platform/persistent-storage';
import { getLocalDate, useServices } from '@/services';
import { useSession } from '@/session/use-session';
import type { SqlExecutor } from '@/storage/database';
import { BUDGET_QUERY_KEY, getProposedCurrency } from './queries';
import { awardSaverBadge } from './saver-badge';
import { loadBudgetSettings, updateBudgetSettings } from './storage/settings';
import { useUpdateViewState, type ViewState } from './view-state';

export type BudgetMutation<Input> = UseMutationResult<void, Error, Input>;

interface BudgetMutationOptions<Input> {
  writeChange: (transaction: SqlExecutor, accountId: string, input: Input) => Promise<void>;
  getViewChanges: (input: Input) => Partial<ViewState>;
}

/** Once the budget is in use, a change of the device's region must not change its currency. */
async function storeProposedCurrency(transaction: SqlExecutor, accountId: string): Promise<void> {
  const { currency } = await loadBudgetSettings(transaction, accountId);
  if (currency === null)
    await updateBudgetSettings(transaction, accountId, { currency: getProposedCurrency() });
}

/** Runs `writeChange` in one transaction and resolves when the budget's queries reflect it. */
export function useBudgetMutation<Input>({
  writeChange,
  getViewChanges,
}: BudgetMutationOptions<Input>): BudgetMutation<Input> {
  const { database, clock } = useServices();
  const { accountId, queryClient } = useSession();
  const updateViewState = useUpdateViewState();

  async function applyChange(input: Input): Promise<void> {
    const hasNewBadge = await database.runTransaction(async (transaction) => {
      await writeChange(transaction, accountId, input);
      await storeProposedCurrency(transaction, accountId);
      return awardSaverBadge(transaction, accountId, getLocalDate(clock.getCurrentTime()));
    });
    // Not awaited: Firefox keeps the promise pending until the user answers its prompt.
    void requestPersistentStorage();

    updateViewState({
      notice: null,
      ...getViewChanges(input),
      ...(hasNewBadge && { hasNewBadge }),
    });
    // Invalidation alone would reuse an initial load that started before the change.
    await queryClient.cancelQueries({ queryKey: [BUDGET_QUERY_KEY] });
    await queryClient.invalidateQueries({ queryKey: [BUDGET_QUERY_KEY] });
  }

  return useMutation({ mutationFn: applyChange });
}
