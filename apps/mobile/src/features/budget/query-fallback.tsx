import { useLingui } from '@lingui/react/macro';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { LoadingState } from '@/ui/loading-state';

interface QueryFallbackProps {
  query: { isError: boolean; refetch: () => unknown };
}

/** The loading or error state of a budget query that has no data. */
export function QueryFallback({ query }: QueryFallbackProps): ReactNode {
  const { t } = useLingui();
  if (!query.isError) return <LoadingState />;
  return (
    <EmptyState
      icon={Wrench}
      title={t`Your budget didn't open`}
      message={t`Nothing has been erased.`}
    >
      <Button variant="secondary" label={t`Try again`} onPress={() => query.refetch()} />
    </EmptyState>
  );
}
