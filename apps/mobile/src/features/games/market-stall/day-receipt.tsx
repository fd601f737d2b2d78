import { t } from '@lingui/core/macro';
import {
  getProfitCents,
  LATE_FEE_CENTS,
  type DayReport,
} from '@money-quests/rules/games/market-stall';
import { formatDollars } from '@money-quests/rules/money';
import type { ReactNode } from 'react';
import { Appear } from '@/ui/appear';
import { FocusTarget } from '@/ui/focus-target';
import { Row } from '@/ui/layout';
import { Panel } from '@/ui/panel';
import type { Status } from '@/ui/status';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';
import { formatSignedChange } from '../format';
import { formatCrateCount, formatMangoCount } from './market-text';

interface Note {
  label: string;
  status: Status;
}

function listNotes({
  lateBills,
  paidBills,
  unservedCount,
  spoiledCount,
  leftoverCount,
}: DayReport): Note[] {
  const fee = formatDollars(LATE_FEE_CENTS);
  const notes: Note[] = [];
  for (const { title } of lateBills) {
    notes.push({ label: t`${title} is late: ${fee} added`, status: 'negative' });
  }
  for (const { title, amountCents } of paidBills) {
    const amount = formatDollars(amountCents);
    notes.push({ label: t`${title}: ${amount} paid`, status: 'positive' });
  }
  if (spoiledCount > 0) notes.push({ label: t`${spoiledCount} rotted`, status: 'negative' });
  if (leftoverCount > 0) notes.push({ label: t`${leftoverCount} left over`, status: 'neutral' });
  if (unservedCount > 0)
    notes.push({ label: t`Sold out! ${unservedCount} went without`, status: 'warning' });
  return notes;
}

function ReceiptLine({ label, cents }: { label: string; cents: number }): ReactNode {
  return (
    <Row justify="space-between">
      <Text variant="small" style={{ flex: 1 }}>
        {label}
      </Text>
      <Text variant="smallStrong">{formatSignedChange(cents, formatDollars)}</Text>
    </Row>
  );
}

export function DayReceipt({ report }: { report: DayReport }): ReactNode {
  const mangoes = formatMangoCount(report.soldCount);
  const price = formatDollars(report.plan.priceCents);
  const crates = formatCrateCount(report.plan.crateCount);
  const profitCents = getProfitCents(report);
  return (
    <FocusTarget>
      <Appear effect={report.lateBills.length > 0 ? 'shake' : 'rise'}>
        <Panel gap="xs">
          <ReceiptLine label={t`Sold ${mangoes} at ${price}`} cents={report.revenueCents} />
          {report.stockCostCents > 0 && (
            <ReceiptLine label={t`Bought ${crates}`} cents={-report.stockCostCents} />
          )}
          <Row justify="space-between">
            <Text variant="bodyStrong" style={{ flex: 1 }}>{t`Profit before bills`}</Text>
            <Text variant="heading" tone={profitCents < 0 ? 'negative' : 'positive'}>
              {formatDollars(profitCents)}
            </Text>
          </Row>
          <Row gap="xs" wrap>
            {listNotes(report).map((note) => (
              <Tag key={note.label} {...note} />
            ))}
          </Row>
        </Panel>
      </Appear>
    </FocusTarget>
  );
}
