import { useLingui } from '@lingui/react/macro';
import { getSignedCents, type BudgetEntry } from '@money-quests/rules/budget';
import { getItemAt, getOrCreate } from '@money-quests/rules/collections';
import { sumBy } from '@money-quests/rules/math';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { SectionList } from 'react-native';
import { formatSignedMoney } from '../format';
import { useMonthEntriesQuery } from '../queries';
import { QueryFallback } from '../query-fallback';
import type { MonthKey } from '../storage/totals';
import { DayHeader } from './day-header';
import { EntryRow } from './entry-row';
import { SCROLL_PROPS } from './scroll-props';
import { TabMessage } from './tab-message';

/** In screen heights. */
const RENDER_WINDOW_SIZE = 5;

interface DaySection {
  key: string;
  total: string;
  data: BudgetEntry[];
}

function groupByDay(entries: BudgetEntry[], hasNextPage: boolean): DaySection[] {
  const entriesByDate = new Map<string, BudgetEntry[]>();
  for (const entry of entries) getOrCreate(entriesByDate, entry.date, () => []).push(entry);
  // The next page may hold more entries of the last day, so its total is not known yet.
  const incompleteDate = hasNextPage ? entries.at(-1)?.date : undefined;
  return [...entriesByDate].map(([date, data]) => {
    const total = formatSignedMoney(sumBy(data, getSignedCents), getItemAt(data, 0).currency);
    return { key: date, total: date === incompleteDate ? '' : total, data };
  });
}

interface EntryListProps {
  monthKey: MonthKey;
  areEntriesVisible: boolean;
  /** Scrolls above the entries. */
  children: ReactElement;
}

export function EntryList({ monthKey, areEntriesVisible, children }: EntryListProps): ReactNode {
  const { t } = useLingui();
  const query = useMonthEntriesQuery(monthKey);
  const { data: entries, hasNextPage, fetchNextPage } = query;
  const sections = useMemo(() => groupByDay(entries ?? [], hasNextPage), [entries, hasNextPage]);
  const listRef = useRef<SectionList<BudgetEntry, DaySection>>(null);
  const listKey = `${monthKey.month} ${monthKey.currency}`;
  const scrolledKeyRef = useRef(listKey);
  const isFocused = useIsFocused();

  // Saving an entry can switch the month or currency while the list is scrolled down.
  // The scroll waits for focus, because a browser ignores it while the screen is hidden.
  useEffect(() => {
    if (!isFocused || scrolledKeyRef.current === listKey) return;
    scrolledKeyRef.current = listKey;
    listRef.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  }, [isFocused, listKey]);

  function loadNextPage(): void {
    if (areEntriesVisible && hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }

  function renderFooter(): ReactElement | undefined {
    if (!areEntriesVisible) return undefined;
    if (entries === undefined || query.isError) return <QueryFallback query={query} />;
    if (entries.length > 0) return undefined;
    return <TabMessage message={t`Nothing logged in this month. Press + to add an entry.`} />;
  }

  return (
    <SectionList<BudgetEntry, DaySection>
      {...SCROLL_PROPS}
      ref={listRef}
      sections={areEntriesVisible ? sections : []}
      windowSize={RENDER_WINDOW_SIZE}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={children}
      ListFooterComponent={renderFooter()}
      renderSectionHeader={({ section }) => <DayHeader date={section.key} total={section.total} />}
      renderItem={({ item }) => <EntryRow entry={item} />}
      onEndReached={loadNextPage}
    />
  );
}
