import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Shirt from 'lucide-react-native/icons/shirt';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';
import { MembershipRow } from '@/features/groups/join/membership-row';
import { SettingsSection } from '@/features/settings/settings-section';
import { useSyncOnFocus } from '@/sync';
import { SplitLayout } from '@/ui/layout';
import { LinkRow } from '@/ui/link-row';
import { Panel } from '@/ui/panel';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { RecoveryCodeRow } from '../recovery-code/recovery-code-row';
import { RenewalBanner } from '../recovery-code/renewal-banner';
import { AccountRows } from './account-rows';
import { ProfileSign } from './profile-sign';
import { SyncStatusBanner } from './sync-status-banner';

export function ProfileScreen(): ReactNode {
  const { t } = useLingui();
  useSyncOnFocus();
  return (
    <Screen title={t`Profile`} width="medium" isTab>
      <SplitLayout
        start={
          <>
            <ProfileSign />
            <SyncStatusBanner />
            <RenewalBanner />
            <Panel gap="xs">
              <LinkRow
                icon={Shirt}
                label={t`Edit avatar`}
                onPress={() => router.navigate('/avatar')}
              />
              <LinkRow icon={Award} label={t`Badges`} onPress={() => router.navigate('/badges')} />
              <LinkRow
                icon={Signpost}
                label={t`My money rules`}
                onPress={() => router.navigate('/money-rules')}
              />
            </Panel>
            <Section title={t`Groups`}>
              <MembershipRow />
              <LinkRow
                icon={Megaphone}
                label={t`Lead a group`}
                onPress={() => router.navigate('/groups')}
              />
            </Section>
          </>
        }
        end={
          <>
            <SettingsSection />
            <Section title={t`Account`}>
              <RecoveryCodeRow />
              <AccountRows />
            </Section>
          </>
        }
      />
    </Screen>
  );
}
