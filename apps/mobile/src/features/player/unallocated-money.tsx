import { useLingui } from '@lingui/react/macro';
import { createRange } from '@money-quests/rules/collections';
import { formatDollars } from '@money-quests/rules/money';
import type { ReactNode } from 'react';
import { Appear } from '@/ui/appear';
import { Coin } from '@/ui/coin';
import { Row } from '@/ui/layout';
import { Sign } from '@/ui/sign';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';

const MAX_COIN_COUNT = 5;

export function UnallocatedMoney({
  remainingCents,
  totalCents,
}: {
  remainingCents: number;
  totalCents: number;
}): ReactNode {
  const { t } = useLingui();
  const amount = formatDollars(remainingCents);
  return (
    <Sign style={{ paddingVertical: SPACING.sm }}>
      <Row justify="space-between">
        <Text variant="heading">{remainingCents > 0 ? t`${amount} to split` : t`All split`}</Text>
        <Row gap="none">
          {createRange(Math.ceil((MAX_COIN_COUNT * remainingCents) / totalCents)).map((index) => (
            <Appear key={index} effect="pop" style={{ marginLeft: -SPACING.md }}>
              <Coin size={22} />
            </Appear>
          ))}
        </Row>
      </Row>
    </Sign>
  );
}
