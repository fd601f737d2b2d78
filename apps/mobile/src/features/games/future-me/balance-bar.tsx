import { useLingui } from '@lingui/react/macro';
import {
  listAccountIds,
  type Balances,
  type FutureMeLevel,
} from '@money-quests/rules/games/future-me';
import type { ReactNode } from 'react';
import { useTextWidth } from '@/ui/font-scale';
import { Column, Row } from '@/ui/layout';
import { RollingNumber } from '@/ui/rolling-number';
import { Text } from '@/ui/text';
import { useIsWideLayout } from '@/ui/theme';
import { PAINT, SPACING } from '@/ui/tokens';
import { formatWholeDollars, getAccountName } from './future-me-text';
import { ACCOUNT_ENAMELS } from './machine-art';

export function BalanceBar({
  level,
  balancesCents,
}: {
  level: FutureMeLevel;
  balancesCents: Balances;
}): ReactNode {
  const { t } = useLingui();
  const isWide = useIsWideLayout();
  const minWidth = useTextWidth(90);
  const variant = isWide ? 'heading' : 'smallStrong';
  const easyRate = level.easyAprBasisPoints / 100;
  const lockedRate = (level.lockedAprBasisPoints ?? 0) / 100;
  const isLeaking = balancesCents.easy > (level.leakThresholdCents ?? Infinity);
  const notes = {
    pocket: t`Spent monthly`,
    easy: isLeaking ? t`Leaking!` : t`${easyRate}% a year`,
    locked: t`${lockedRate}% a year`,
  };
  return (
    <Row gap="none" align="stretch" wrap>
      {listAccountIds(level).map((accountId) => (
        <Column
          key={accountId}
          accessible
          gap="none"
          fill
          style={{
            minWidth,
            backgroundColor: ACCOUNT_ENAMELS[accountId].base,
            paddingVertical: isWide ? SPACING.sm : 1,
          }}
        >
          <Row gap="xs" justify="center" wrap>
            <Text variant={variant} color={PAINT.cream}>
              {getAccountName(accountId)}
            </Text>
            <RollingNumber
              variant={variant}
              color={PAINT.cream}
              value={balancesCents[accountId]}
              format={formatWholeDollars}
            />
          </Row>
          <Text variant="caption" align="center" color={PAINT.cream}>
            {notes[accountId]}
          </Text>
        </Column>
      ))}
    </Row>
  );
}
