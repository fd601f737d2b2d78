import type { EarnedBadge } from '@money-quests/rules/badges';
import {
  summarizeMonth,
  type BudgetEntry,
  type FundedGoal,
  type MonthSummary,
} from '@money-quests/rules/budget';
import { isCurrencyCode, type CurrencyCode } from '@money-quests/rules/money';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getRegionCurrency } from '@/platform/locale';
import { useServices } from '@/services';
import { useSession } from '@/session/use-session';
import type { SqlExecutor } from '@/storage/database';
import { SAVER_BADGE } from './saver-badge';
import { listMonthEntries, type EntryCursor, type EntryPage } from './storage/entries';
import { listGoals } from './storage/goals';
import { loadBudgetSettings } from './storage/settings';
import {
  getCarriedOverCents,
  listMonthSubtotals,
  listUsedCurrencies,
  type MonthKey,
} from './storage/totals';

/** The key prefix of the queries that each budget mutation invalidates. */
export const BUDGET_QUERY_KEY = 'budget';
const ENTRY_PAGE_SIZE = 40;
const FALLBACK_CURRENCY = 'USD';

export interface BudgetOverview {
  /** The currency of new entries and goals. */
  currency: CurrencyCode;
  usedCurrencies: CurrencyCode[];
  goals: FundedGoal[];
  saverBadgeEarnedOn: string | null;
}

export interface MonthReport extends MonthKey, MonthSummary {
  carriedOverCents: number | null;
}

export function getProposedCurrency(): CurrencyCode {
  const code = getRegionCurrency() ?? '';
  return isCurrencyCode(code) ? code : FALLBACK_CURRENCY;
}

export async function loadOverview(
  executor: SqlExecutor,
  accountId: string,
): Promise<BudgetOverview> {
  const { currency, saverBadgeEarnedOn } = await loadBudgetSettings(executor, accountId);
  return {
    currency: currency ?? getProposedCurrency(),
    usedCurrencies: await listUsedCurrencies(executor, accountId),
    goals: await listGoals(executor, accountId),
    saverBadgeEarnedOn,
  };
}

export function useOverviewQuery(): UseQueryResult<BudgetOverview> {
  const { database } = useServices();
  const { accountId } = useSession();
  return useQuery({
    queryKey: [BUDGET_QUERY_KEY, 'overview'],
    queryFn: () => loadOverview(database, accountId),
    staleTime: Infinity,
  });
}

export function useMonthReportQuery(key: MonthKey): UseQueryResult<MonthReport> {
  const { database } = useServices();
  const { accountId } = useSession();
  return useQuery({
    queryKey: [BUDGET_QUERY_KEY, 'report', key],
    queryFn: async () => ({
      ...key,
      ...summarizeMonth(await listMonthSubtotals(database, accountId, key)),
      carriedOverCents: await getCarriedOverCents(database, accountId, key),
    }),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}

function joinPages({ pages }: InfiniteData<EntryPage>): BudgetEntry[] {
  return pages.flatMap((page) => page.entries);
}

export function useMonthEntriesQuery(key: MonthKey): UseInfiniteQueryResult<BudgetEntry[]> {
  const { database } = useServices();
  const { accountId } = useSession();
  return useInfiniteQuery({
    queryKey: [BUDGET_QUERY_KEY, 'entries', key],
    queryFn: ({ pageParam: cursor }) =>
      listMonthEntries(database, accountId, { ...key, cursor, pageSize: ENTRY_PAGE_SIZE }),
    initialPageParam: null as EntryCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    select: joinPages,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}

/** The badges that come from budget data. They are never sent to the server. */
export function useBudgetBadges(): EarnedBadge[] {
  const earnedOn = useOverviewQuery().data?.saverBadgeEarnedOn;
  return SAVER_BADGE && earnedOn ? [{ badgeId: SAVER_BADGE.id, earnedOn }] : [];
}
