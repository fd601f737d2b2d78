import type { ComponentProps, ReactNode } from 'react';
import { Column, SplitLayout } from '@/ui/layout';
import { useIsWideLayout } from '@/ui/theme';

/** A SplitLayout with smaller gaps on a phone, so that a whole phase fits on the screen. */
export function PhaseLayout({ start, end }: ComponentProps<typeof SplitLayout>): ReactNode {
  if (useIsWideLayout()) return <SplitLayout start={start} end={end} />;
  return (
    <Column style={{ gap: 6 }}>
      {start}
      {end}
    </Column>
  );
}
