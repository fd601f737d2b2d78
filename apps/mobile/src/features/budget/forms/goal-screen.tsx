import { useLingui } from '@lingui/react/macro';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Screen } from '@/ui/screen';
import { QueryFallback } from '../query-fallback';
import { BUDGET_HREF } from '../routes';
import { GoalForm } from './goal-form';
import { useFormDataQuery } from './use-form-data';

export function GoalScreen(): ReactNode {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const query = useFormDataQuery();

  if (query.data === undefined) {
    return (
      <Screen title={id ? t`Edit goal` : t`New goal`} backHref={BUDGET_HREF}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  const goal = query.data.goals.find((candidate) => candidate.id === id) ?? null;
  if (id && goal === null) return <Redirect href={BUDGET_HREF} />;
  return <GoalForm goal={goal} currency={goal?.currency ?? query.data.currency} />;
}
