import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useServices } from '@/services';
import { useSession } from '@/session/use-session';
import { deleteCachedResponse } from '@/storage/cached-responses';
import { Panel } from '@/ui/panel';
import { Screen } from '@/ui/screen';
import { goBack } from '@/ui/screen-header';
import { Sign } from '@/ui/sign';
import { Text } from '@/ui/text';
import { ConfirmedActionRow } from '../confirmed-action-row';
import { GroupStatistics } from '../group-statistics';
import { getDashboardCacheKey, useGroupListQuery } from '../queries';
import { getGroupHref } from '../routes';

export function GroupSettingsScreen(): ReactNode {
  const { t } = useLingui();
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  const { sharedStore, database } = useServices();
  const { accountId } = useSession();
  const group = useGroupListQuery().data?.groups.find(({ id }) => id === groupId);

  async function regenerateCode(): Promise<void> {
    await sharedStore.regenerateJoinCode({ params: { groupId } });
    goBack(getGroupHref(groupId));
  }

  async function closeGroup(): Promise<void> {
    await sharedStore.closeGroup({ params: { groupId } });
    await deleteCachedResponse(database, accountId, getDashboardCacheKey(groupId));
    router.dismissTo('/groups');
  }

  return (
    <Screen title={t`Group settings`} backHref={getGroupHref(groupId)}>
      {group && (
        <Sign gap="sm">
          <Text variant="heading" headingLevel={2}>
            {group.name}
          </Text>
          <GroupStatistics {...group} />
        </Sign>
      )}
      <Panel gap="md">
        <ConfirmedActionRow
          icon={KeyRound}
          label={t`Regenerate code`}
          description={t`If the wrong people have the join code.`}
          confirmation={{
            title: t`Make a new join code?`,
            message: t`The old code and its QR link stop working. Everyone who has joined stays in.`,
            confirmLabel: t`Make new code`,
          }}
          sendRequest={regenerateCode}
        />
        <ConfirmedActionRow
          icon={DoorClosed}
          tone="negative"
          label={t`Close group`}
          description={t`When your club or class has ended.`}
          confirmation={{
            title: t`Close this group?`,
            message: t`Members keep their progress, but you will no longer see it. You cannot undo this, so print or export the report first if you need it.`,
            confirmLabel: t`Close for good`,
          }}
          sendRequest={closeGroup}
        />
      </Panel>
    </Screen>
  );
}
