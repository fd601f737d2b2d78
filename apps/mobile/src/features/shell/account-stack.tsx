import type { ReactNode } from 'react';
import { AccountGate } from './account-gate';
import { ScreenStack } from './screen-stack';

/** The layout of a route group that requires an account. */
export function AccountStack(): ReactNode {
  return (
    <AccountGate>
      <ScreenStack />
    </AccountGate>
  );
}
