import { useLingui } from '@lingui/react/macro';
import { getMonth } from '@money-quests/rules/budget';
import { removeDuplicates } from '@money-quests/rules/collections';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Column, Row } from '@/ui/layout';
import { SegmentedControl } from '@/ui/segmented-control';
import { useIsWideLayout } from '@/ui/theme';
import { useMonthReportQuery, type BudgetOverview } from '../queries';
import { QueryFallback } from '../query-fallback';
import { useToday } from '../use-today';
import { useUpdateViewState, useViewState } from '../view-state';
import { CarryOver } from './carry-over';
import { CategoryBreakdown } from './category-breakdown';
import { EntryList } from './entry-list';
import { GoalList } from './goal-list';
import { MonthSign } from './month-sign';
import { PlanPanel } from './plan-panel';
import { SCROLL_PROPS } from './scroll-props';

export function MonthView({ overview }: { overview: BudgetOverview }): ReactNode {
  const { t } = useLingui();
  const isWide = useIsWideLayout();
  const currentMonth = getMonth(useToday());
  const month = useViewState('month') ?? currentMonth;
  const selectedCurrency = useViewState('currency');
  const tab = useViewState('tab');
  const updateViewState = useUpdateViewState();
  const currencies = removeDuplicates([overview.currency, ...overview.usedCurrencies]);
  const currency = currencies.find((code) => code === selectedCurrency) ?? overview.currency;
  const reportQuery = useMonthReportQuery({ month, currency });
  const report = reportQuery.data;
  if (report === undefined) return <QueryFallback query={reportQuery} />;

  const summary = (
    <Column gap="sm">
      {currencies.length > 1 && (
        <SegmentedControl
          label={t`Currency shown`}
          options={currencies.map((code) => ({ value: code, label: code }))}
          value={currency}
          onChange={(code) => updateViewState({ currency: code })}
        />
      )}
      <MonthSign report={report} month={month} currentMonth={currentMonth} />
      <CarryOver report={report} />
      <PlanPanel report={report} />
    </Column>
  );

  const list = (
    <EntryList monthKey={{ month, currency }} areEntriesVisible={tab === 'entries'}>
      <Column gap="sm">
        {!isWide && summary}
        <SegmentedControl
          role="tab"
          label={t`Budget details`}
          options={[
            { value: 'entries', label: t`Entries` },
            { value: 'categories', label: t`Categories` },
            { value: 'goals', label: t`Goals` },
          ]}
          value={tab}
          onChange={(selectedTab) => updateViewState({ tab: selectedTab })}
        />
        {tab === 'categories' && <CategoryBreakdown report={report} />}
        {tab === 'goals' && <GoalList goals={overview.goals} />}
      </Column>
    </EntryList>
  );

  return (
    <Row gap="xxl" align="stretch" fill>
      {isWide && <ScrollView {...SCROLL_PROPS}>{summary}</ScrollView>}
      {list}
    </Row>
  );
}
