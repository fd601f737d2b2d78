import type { ReactNode } from 'react';
import { UnknownAccountScreen } from '@/features/account/unknown-account-screen';
import { AccountGate } from '@/features/shell/account-gate';

export default function UnknownAccountRoute(): ReactNode {
  return (
    <AccountGate>
      <UnknownAccountScreen />
    </AccountGate>
  );
}
