import { t } from '@lingui/core/macro';
import { getItemAt } from '@money-quests/rules/collections';
import {
  COMPARISON_MONTHS,
  getSavedCents,
  isFinanced,
  wasFallbackCheapest,
  type Receipt,
} from '@money-quests/rules/games/the-deal';
import { sumBy } from '@money-quests/rules/math';
import { formatDollars } from '@money-quests/rules/money';
import type { ReactNode } from 'react';
import { Appear } from '@/ui/appear';
import { Button } from '@/ui/button';
import { FocusTarget } from '@/ui/focus-target';
import { Column, Row, SplitLayout } from '@/ui/layout';
import { Sign } from '@/ui/sign';
import { Text } from '@/ui/text';
import { SPACING, type EnamelName } from '@/ui/tokens';
import type { ControlsProps } from './controls-props';
import { ItemImage } from './item-image';
import { Paper } from './paper';

function describeReceipt(receipt: Receipt): { title: string; detail: string; enamel: EnamelName } {
  const total = formatDollars(receipt.totalCents);
  if (!receipt.acceptedOffer) {
    return wasFallbackCheapest(receipt)
      ? {
          title: t`Well walked!`,
          detail: t`No shop could have beaten plan B at ${total}.`,
          enamel: 'green',
        }
      : {
          title: t`Plan B: ${total}`,
          detail: t`A shop here would have gone lower.`,
          enamel: 'slate',
        };
  }
  const savedCents = getSavedCents(receipt);
  const difference = formatDollars(Math.abs(savedCents));
  const title = t`Sold for ${total}`;
  return savedCents < 0
    ? { title, detail: t`Ouch. Plan B was ${difference} cheaper.`, enamel: 'red' }
    : { title, detail: t`You beat plan B by ${difference}.`, enamel: 'green' };
}

export function ReceiptPanel({ observation, onMove }: ControlsProps): ReactNode {
  const { receipts, phase } = observation;
  const { title, detail, enamel } = describeReceipt(getItemAt(receipts, -1));
  return (
    <SplitLayout
      start={
        <Appear effect="pop">
          <FocusTarget>
            <Sign enamel={enamel} align="center" gap="none" style={{ padding: SPACING.md }}>
              <Text variant="title" align="center">
                {title}
              </Text>
              <Text variant="smallStrong" align="center">
                {detail}
              </Text>
              <Text variant="small" align="center">
                {isFinanced(observation.purchase)
                  ? t`Tags show their best ${COMPARISON_MONTHS}-month total.`
                  : t`Tags show how low they would go.`}
              </Text>
            </Sign>
          </FocusTarget>
        </Appear>
      }
      end={
        <>
          <Paper>
            <Row gap="xs" wrap>
              {receipts.map(({ purchase }, index) => (
                <ItemImage key={index} itemId={purchase.itemId} size={36} />
              ))}
              <Column accessible gap="none" align="flex-end" style={{ flexGrow: 1 }}>
                <Text variant="caption">{t`Saved today`}</Text>
                <Text variant="heading">{formatDollars(sumBy(receipts, getSavedCents))}</Text>
              </Column>
            </Row>
          </Paper>
          {phase === 'receipt' && (
            <Button label={t`Next on the list`} onPress={() => onMove({ type: 'nextPurchase' })} />
          )}
        </>
      }
    />
  );
}
