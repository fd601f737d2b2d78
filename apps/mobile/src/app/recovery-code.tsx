import type { ReactNode } from 'react';
import { createDeferredComponent } from '@/deferred/deferred-component';

const AccountGate = createDeferredComponent('AccountGate');
const RecoveryCodeScreen = createDeferredComponent('RecoveryCodeScreen');

export default function RecoveryCodeRoute(): ReactNode {
  return (
    <AccountGate>
      <RecoveryCodeScreen />
    </AccountGate>
  );
}
