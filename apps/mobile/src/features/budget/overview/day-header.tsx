import { useLingui } from '@lingui/react/macro';
import { shiftDate } from '@money-quests/rules/budget';
import type { ReactNode } from 'react';
import { formatDate } from '@/ui/format';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';
import { useToday } from '../use-today';

export function DayHeader({ date, total }: { date: string; total: string }): ReactNode {
  const { t } = useLingui();
  const today = useToday();
  const relativeLabels = { [today]: t`Today`, [shiftDate(today, -1)]: t`Yesterday` };
  return (
    <Row
      justify="space-between"
      wrap
      style={{ paddingTop: SPACING.md, paddingHorizontal: SPACING.xs }}
    >
      <Text variant="smallStrong" headingLevel={3}>
        {relativeLabels[date] ?? formatDate(date, 'weekday')}
      </Text>
      <Text variant="small" tone="textMuted">
        {total}
      </Text>
    </Row>
  );
}
