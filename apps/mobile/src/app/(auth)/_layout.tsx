import type { ReactNode } from 'react';
import { ScreenStack } from '@/features/shell/screen-stack';

export default function AuthLayout(): ReactNode {
  return <ScreenStack />;
}
