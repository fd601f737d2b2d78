import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { IconButton } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { useOverviewQuery } from '../queries';
import { QueryFallback } from '../query-fallback';
import { ActionBar } from './action-bar';
import { BudgetIntro } from './budget-intro';
import { MonthView } from './month-view';
import { SaverBadgeDialog } from './saver-badge-dialog';

export function BudgetScreen(): ReactNode {
  const { t } = useLingui();
  const query = useOverviewQuery();
  const overview = query.data;
  const isEmpty = overview?.usedCurrencies.length === 0 && overview.goals.length === 0;
  return (
    <Screen
      title={t`Budget`}
      width="medium"
      isTab
      isScrollable={false}
      headerActions={
        <IconButton
          icon={Settings}
          label={t`Budget settings`}
          onPress={() => router.navigate('/budget/settings')}
        />
      }
    >
      {overview === undefined ? (
        <QueryFallback query={query} />
      ) : (
        <>
          {/* First in focus order, because the list may be very long. */}
          <ActionBar hasAddButton={!isEmpty} />
          {isEmpty ? (
            <BudgetIntro currency={overview.currency} />
          ) : (
            <MonthView overview={overview} />
          )}
          <SaverBadgeDialog />
        </>
      )}
    </Screen>
  );
}
