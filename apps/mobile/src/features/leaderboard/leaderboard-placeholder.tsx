import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import UsersRound from 'lucide-react-native/icons/users-round';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { LoadingState } from '@/ui/loading-state';

interface LeaderboardPlaceholderProps {
  isGroupMissing: boolean;
  isLoading: boolean;
  isOffline: boolean;
  onRetry: () => void;
}

/** Explains why the leaderboard has no entries. */
export function LeaderboardPlaceholder({
  isGroupMissing,
  isLoading,
  isOffline,
  onRetry,
}: LeaderboardPlaceholderProps): ReactNode {
  const { t } = useLingui();
  if (isGroupMissing) {
    return (
      <EmptyState
        icon={UsersRound}
        title={t`Better with friends`}
        message={t`Ask your Quest Leader for a join code to see your club or class here.`}
      >
        <Button label={t`Join a group`} onPress={() => router.navigate('/join')} />
      </EmptyState>
    );
  }
  if (isLoading) return <LoadingState />;
  if (isOffline) {
    return (
      <EmptyState
        icon={WifiOff}
        title={t`Offline`}
        message={t`The leaderboard needs a connection. You can still play.`}
      >
        <Button label={t`Try again`} onPress={onRetry} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={Trophy}
      title={t`Nobody here yet`}
      message={t`The top spot is free. Come back soon.`}
    />
  );
}
