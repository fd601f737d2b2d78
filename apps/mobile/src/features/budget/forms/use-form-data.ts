import type { BudgetEntry, Category } from '@money-quests/rules/budget';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';
import { useServices } from '@/services';
import { useSession } from '@/session/use-session';
import { loadOverview, type BudgetOverview } from '../queries';
import { findEntry, listRecentCategories } from '../storage/entries';
import { listUsedCategories } from '../storage/totals';

export interface BudgetFormData extends BudgetOverview {
  entry: BudgetEntry | null;
  /** Most recent first. */
  usedCategories: Category[];
}

/** Loads once for each opened form, so that saving does not change the form while it closes. */
export function useFormDataQuery(entryId?: string): UseQueryResult<BudgetFormData> {
  const { database } = useServices();
  const { accountId } = useSession();
  return useQuery({
    queryKey: ['budget-form', useId(), entryId],
    queryFn: async () => ({
      ...(await loadOverview(database, accountId)),
      entry: entryId === undefined ? null : await findEntry(database, accountId, entryId),
      usedCategories: [
        ...(await listRecentCategories(database, accountId)),
        ...(await listUsedCategories(database, accountId)),
      ],
    }),
    gcTime: 0,
  });
}
