import type { PropsWithChildren, ReactNode } from 'react';
import { Panel } from './panel';
import { Text } from './text';

/** A Panel with a heading. */
export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <Panel gap="xs">
      <Text variant="heading" headingLevel={2}>
        {title}
      </Text>
      {children}
    </Panel>
  );
}
