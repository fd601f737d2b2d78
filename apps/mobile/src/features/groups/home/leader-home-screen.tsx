import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import { useAccount } from '@/features/account';
import { OfflineBanner } from '@/sync';
import { Button, IconButton } from '@/ui/button';
import { SplitLayout } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { useIsWideLayout } from '@/ui/theme';
import { GuideLinks } from '../guides/guide-links';
import { useGroupListQuery } from '../queries';
import { QueryPlaceholder } from '../query-placeholder';
import { CreateGroupDialog } from './create-group-dialog';
import { GroupCard } from './group-card';
import { NoGroupsState } from './no-groups-state';

export function LeaderHomeScreen(): ReactNode {
  const { t } = useLingui();
  const isLearner = useAccount().role === 'learner';
  const isWide = useIsWideLayout();
  const query = useGroupListQuery();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function renderGroups(): ReactNode {
    if (!query.data) return <QueryPlaceholder query={query} />;
    const { groups } = query.data;
    if (groups.length === 0) return <NoGroupsState />;
    return groups.map((group) => <GroupCard key={group.id} group={group} />);
  }

  const createGroupButton = (
    <Button icon={Plus} label={t`Create group`} onPress={() => setIsDialogOpen(true)} />
  );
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
      footer={!isWide && createGroupButton}
    >
      {query.isOffline && query.data && <OfflineBanner />}
      <SplitLayout
        start={
          <>
            {renderGroups()}
            {isWide && createGroupButton}
          </>
        }
        end={<GuideLinks />}
      />
      {isDialogOpen && <CreateGroupDialog onClose={() => setIsDialogOpen(false)} />}
    </Screen>
  );
}
