import { useLingui } from '@lingui/react/macro';
import type { Group } from '@money-quests/api';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { EmptyState } from '@/ui/empty-state';
import { Sign } from '@/ui/sign';
import { GroupStatistics } from '../group-statistics';
import { ProjectorButton } from '../projector/projector-button';

export function NoMembersState({ group }: { group: Group }): ReactNode {
  const { t } = useLingui();
  return (
    <>
      <Sign>
        <GroupStatistics joinCode={group.joinCode} memberCount={0} averageCompletion={null} />
      </Sign>
      <EmptyState
        icon={UsersRound}
        title={t`Nobody has joined yet`}
        message={t`Learners scan the code or enter it in Profile. They appear here within seconds.`}
      >
        <ProjectorButton groupId={group.id} />
      </EmptyState>
    </>
  );
}
