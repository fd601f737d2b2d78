import type { ReactNode } from 'react';
import { AccountGate } from '@/features/shell/account-gate';
import { ScreenStack } from '@/features/shell/screen-stack';

export default function LeaderLayout(): ReactNode {
  return (
    <AccountGate>
      <ScreenStack />
    </AccountGate>
  );
}
