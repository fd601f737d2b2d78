import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Panel } from '@/ui/panel';
import { Screen } from '@/ui/screen';
import { Sign } from '@/ui/sign';
import { Text } from '@/ui/text';
import { useAccount } from '../use-account';
import { AccountRows } from './account-rows';

export function AccountScreen(): ReactNode {
  const { t } = useLingui();
  const { email, nickname } = useAccount();
  return (
    <Screen title={t`Account`} backHref="/groups">
      <Sign>
        <Text variant="title" headingLevel={2} align="center">
          {t`Quest Leader`}
        </Text>
        <Text align="center">{email ?? nickname}</Text>
      </Sign>
      <Panel gap="xs">
        <AccountRows />
      </Panel>
    </Screen>
  );
}
