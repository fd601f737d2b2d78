import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { SpeakerSign } from '@/features/quests/speaker-sign';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { LoadingState } from '@/ui/loading-state';
import { Text } from '@/ui/text';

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
      <>
        <SpeakerSign speaker="nia" expression="excited">
          <Text variant="title" headingLevel={2} align="center">{t`Better with friends`}</Text>
          <Text align="center">{t`Ask your Quest Leader for a join code to see your club or class here.`}</Text>
        </SpeakerSign>
        <Button label={t`Join a group`} onPress={() => router.navigate('/join')} />
      </>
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
