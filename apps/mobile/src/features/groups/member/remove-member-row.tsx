import { useLingui } from '@lingui/react/macro';
import type { GroupMember } from '@money-quests/rules/groups';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import type { ReactNode } from 'react';
import { useServices } from '@/services';
import { useSession } from '@/session/use-session';
import { deleteCachedResponse } from '@/storage/cached-responses';
import { Panel } from '@/ui/panel';
import { goBack } from '@/ui/screen-header';
import { ConfirmedActionRow } from '../confirmed-action-row';
import { getMemberCacheKey } from '../queries';
import { getGroupHref } from '../routes';

interface RemoveMemberRowProps {
  groupId: string;
  member: GroupMember;
}

export function RemoveMemberRow({
  groupId,
  member: { id: memberId, nickname },
}: RemoveMemberRowProps): ReactNode {
  const { t } = useLingui();
  const { sharedStore, database } = useServices();
  const { accountId } = useSession();

  async function removeMember(): Promise<void> {
    await sharedStore.removeMember({ params: { groupId, memberId } });
    await deleteCachedResponse(database, accountId, getMemberCacheKey(groupId, memberId));
    goBack(getGroupHref(groupId));
  }

  return (
    <Panel>
      <ConfirmedActionRow
        icon={UserRoundMinus}
        tone="negative"
        label={t`Remove from group`}
        confirmation={{
          title: t`Remove ${nickname}?`,
          message: t`They keep their progress, but you will no longer see it. They can join again unless you regenerate the code.`,
          confirmLabel: t`Remove`,
        }}
        sendRequest={removeMember}
      />
    </Panel>
  );
}
