import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Row } from '@/ui/layout';
import { Panel } from '@/ui/panel';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';
import { formatMoney } from '../format';
import type { MonthReport } from '../queries';

export function CarryOver({ report }: { report: MonthReport }): ReactNode {
  const { t } = useLingui();
  const { carriedOverCents, balanceCents, currency } = report;
  if (carriedOverCents === null) return null;
  const figures = [
    { label: t`Carried over`, amount: formatMoney(carriedOverCents, currency) },
    {
      label: t`With this month's balance`,
      amount: formatMoney(carriedOverCents + balanceCents, currency),
    },
  ];
  return (
    <Panel gap="none" style={{ paddingVertical: SPACING.sm }}>
      {figures.map(({ label, amount }) => (
        <Row
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${amount}`}
          justify="space-between"
          wrap
        >
          <Text variant="small" tone="textMuted">
            {label}
          </Text>
          <Text variant="smallStrong">{amount}</Text>
        </Row>
      ))}
    </Panel>
  );
}
