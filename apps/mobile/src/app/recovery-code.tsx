import type { ReactNode } from 'react';
import { RecoveryCodeScreen } from '@/features/account/recovery-code/recovery-code-screen';
import { AccountGate } from '@/features/shell/account-gate';

export default function RecoveryCodeRoute(): ReactNode {
  return (
    <AccountGate>
      <RecoveryCodeScreen />
    </AccountGate>
  );
}
