import type { ReactNode } from 'react';
import { createDeferredComponent } from '@/deferred/deferred-component';

const AccountGate = createDeferredComponent('AccountGate');
const UnknownAccountScreen = createDeferredComponent('UnknownAccountScreen');

export default function UnknownAccountRoute(): ReactNode {
  return (
    <AccountGate>
      <UnknownAccountScreen />
    </AccountGate>
  );
}
