import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import { useAccount } from '@/features/account';
import { OfflineBanner } from '@/sync';
import { Button, IconButton } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { SplitLayout } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { GuideLinks } from '../guides/guide-links';
import { useGroupListQuery } from '../queries';
import { QueryPlaceholder } from '../query-placeholder';
import { CreateGroupDialog } from './create-group-dialog';
import { GroupCard } from './group-card';

export function LeaderHomeScreen(): ReactNode {
  const { t } = useLingui();
  const isLearner = useAccount().role === 'learner';
  const query = useGroupListQuery();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function renderGroups(): ReactNode {
    if (!query.data) return <QueryPlaceholder query={query} />;
    const { groups } = query.data;
    if (groups.length > 0) return groups.map((group) => <GroupCard key={group.id} group={group} />);
    return (
      <EmptyState
        icon={Megaphone}
        title={t`Start your first group`}
        message={t`You get a code for your learners. As they play, you see who needs help and what to talk about. You don't need to be a money expert.`}
      />
    );
  }

  return (
    <Screen
      title={t`Your groups`}
      width="wide"
      backHref={isLearner ? '/profile' : undefined}
      refresh={query.refresh}
      headerActions={
        !isLearner && (
          <IconButton
            icon={UserRound}
            label={t`Account`}
            onPress={() => router.navigate('/account')}
          />
        )
      }
      footer={<Button icon={Plus} label={t`Create group`} onPress={() => setIsDialogOpen(true)} />}
    >
      {query.isOffline && query.data && <OfflineBanner />}
      <SplitLayout start={renderGroups()} end={<GuideLinks />} />
      {isDialogOpen && <CreateGroupDialog onClose={() => setIsDialogOpen(false)} />}
    </Screen>
  );
}
