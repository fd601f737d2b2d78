import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import { useEffect, useState, type ReactNode } from 'react';
import { useAccount } from '@/features/account';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { FocusTarget } from '@/ui/focus-target';
import { Panel } from '@/ui/panel';
import { Screen } from '@/ui/screen';
import { goBack } from '@/ui/screen-header';
import { JoinCodeForm, type PreviewedGroup } from './join-code-form';
import { JoinConfirmation } from './join-confirmation';
import { MembershipRow } from './membership-row';
import { setPendingJoinCode } from './pending-join-code';

function JoinedState({ groupName }: { groupName: string }): ReactNode {
  const { t } = useLingui();
  const message = t`You have joined ${groupName}. Find the others on the Leaderboard.`;

  return (
    <>
      <FocusTarget>
        <EmptyState icon={PartyPopper} title={t`You're in!`} message={message} />
      </FocusTarget>
      <Button label={t`Done`} onPress={() => goBack('/home')} />
    </>
  );
}

function ExistingMembership({ groupName }: { groupName: string }): ReactNode {
  const { t } = useLingui();
  return (
    <>
      <Banner
        title={t`You're already in ${groupName}`}
        message={t`You can be in one group at a time. To join another, leave this one first.`}
      />
      <Button label={t`Stay in my group`} onPress={() => goBack('/home')} />
      <Panel>
        <MembershipRow />
      </Panel>
    </>
  );
}

export function JoinScreen(): ReactNode {
  const { t } = useLingui();
  const { code = '' } = useLocalSearchParams<{ code?: string }>();
  const { group } = useAccount();
  const [preview, setPreview] = useState<PreviewedGroup | null>(null);

  useEffect(() => setPendingJoinCode(null), []);

  function renderStep(): ReactNode {
    if (group && preview) return <JoinedState groupName={group.name} />;
    if (group) return <ExistingMembership groupName={group.name} />;
    if (preview) return <JoinConfirmation {...preview} />;
    return <JoinCodeForm initialCode={code} onPreview={setPreview} />;
  }

  return (
    <Screen title={t`Join a group`} backHref="/home">
      {renderStep()}
    </Screen>
  );
}
