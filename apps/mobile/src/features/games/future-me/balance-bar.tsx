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
  const hasLockedAccount = level.lockedAprBasisPoints !== null;
  // Interest rates are shown only when there are two to compare.
  const easyNote = hasLockedAccount ? t`(${easyRate}%/year)` : t`for goals`;
  const notes = {
    pocket: t`for fun`,
    easy: isLeaking ? t`Leaking!` : easyNote,
    locked: t`(${lockedRate}%/year)`,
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
          <Text variant={variant} align="center" color={PAINT.cream}>
            {getAccountName(level, accountId)}
          </Text>
          <Row gap="none" justify="center" wrap style={{ columnGap: SPACING.xs }}>
            <RollingNumber
              variant={variant}
              color={PAINT.cream}
              value={balancesCents[accountId]}
              format={formatWholeDollars}
            />
            <Text variant="caption" color={PAINT.cream}>
              {notes[accountId]}
            </Text>
          </Row>
        </Column>
      ))}
    </Row>
  );
}
