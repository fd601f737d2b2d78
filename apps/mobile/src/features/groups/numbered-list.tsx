import type { ReactNode } from 'react';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';

export function NumberedList({ items }: { items: string[] }): ReactNode {
  return (
    <Column role="list" gap="sm">
      {items.map((item, index) => (
        <Row key={item} role="listitem" align="flex-start">
          <Text variant="heading" tone="link" style={{ minWidth: SPACING.lg }}>
            {index + 1}
          </Text>
          <Text style={{ flex: 1 }}>{item}</Text>
        </Row>
      ))}
    </Column>
  );
}
