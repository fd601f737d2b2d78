import type { ReactNode } from 'react';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { formatCellLabel } from './format';

interface StatisticProps {
  label: string;
  value: string;
  color?: string;
}

export function Statistic({ label, value, color }: StatisticProps): ReactNode {
  return (
    <Column accessible role="group" aria-label={formatCellLabel(label, value)} gap="none">
      <Text variant="caption">{label}</Text>
      <Text variant="title" color={color}>
        {value}
      </Text>
    </Column>
  );
}
