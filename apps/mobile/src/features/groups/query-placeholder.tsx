import { useLingui } from '@lingui/react/macro';
import { hasErrorCode } from '@money-quests/api';
import { router } from 'expo-router';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import type { CachedQuery } from '@/sync';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { LoadingState } from '@/ui/loading-state';

/** Explains why a leader's `query` has no data. */
export function QueryPlaceholder({ query }: { query: CachedQuery<unknown> }): ReactNode {
  const { t } = useLingui();
  const { error, isOffline, refresh } = query;
  if (error === null) return <LoadingState />;

  const hasMalformedId = hasErrorCode(error, 'invalid_request');
  if (isOffline && !hasMalformedId) {
    return (
      <EmptyState
        icon={WifiOff}
        title={t`Offline`}
        message={t`This device has no saved copy yet. Connect and try again.`}
      >
        <Button variant="secondary" label={t`Try again`} onPress={refresh.onRefresh} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={DoorClosed}
      title={t`Not available`}
      message={
        hasErrorCode(error, 'member_not_found')
          ? t`That learner is no longer in this group.`
          : t`That group is closed, or it is not one of yours.`
      }
    >
      <Button label={t`See my groups`} onPress={() => router.dismissTo('/groups')} />
    </EmptyState>
  );
}
