import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import DoorOpen from 'lucide-react-native/icons/door-open';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useAccount, useUpdateAccount } from '@/features/account';
import { useServices } from '@/services';
import { LinkRow } from '@/ui/link-row';
import { ConfirmedActionRow } from '../confirmed-action-row';

/** Offers "Join group" or "Leave group", whichever applies to the learner. */
export function MembershipRow(): ReactNode {
  const { t } = useLingui();
  const { sharedStore } = useServices();
  const { group } = useAccount();
  const updateAccount = useUpdateAccount();

  async function leaveGroup(): Promise<void> {
    await sharedStore.leaveGroup();
    await updateAccount({ group: null });
  }

  if (group === null) {
    return (
      <LinkRow icon={UsersRound} label={t`Join group`} onPress={() => router.navigate('/join')} />
    );
  }
  const groupName = group.name;
  return (
    <ConfirmedActionRow
      icon={DoorOpen}
      label={t`Leave group`}
      description={t`You're in ${groupName}`}
      confirmation={{
        title: t`Leave ${groupName}?`,
        message: t`You keep your points and progress. The group's leader will no longer see them.`,
        confirmLabel: t`Leave`,
      }}
      sendRequest={leaveGroup}
    />
  );
}
