import { useLingui } from '@lingui/react/macro';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Screen } from '@/ui/screen';
import { QueryFallback } from '../query-fallback';
import { BUDGET_HREF, type EntryRouteParams } from '../routes';
import { EntryForm } from './entry-form';
import { useFormDataQuery } from './use-form-data';

export function EntryScreen(): ReactNode {
  const { t } = useLingui();
  const params = useLocalSearchParams<EntryRouteParams>();
  const query = useFormDataQuery(params.id);

  if (query.data === undefined) {
    return (
      <Screen title={params.id ? t`Edit entry` : t`New entry`} backHref={BUDGET_HREF}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  if (params.id && query.data.entry === null) return <Redirect href={BUDGET_HREF} />;
  return <EntryForm data={query.data} params={params} />;
}
