import type { ReactNode } from 'react';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';

/** The empty state of one tab. */
export function TabMessage({ message }: { message: string }): ReactNode {
  return (
    <Text tone="textMuted" align="center" style={{ padding: SPACING.lg }}>
      {message}
    </Text>
  );
}
