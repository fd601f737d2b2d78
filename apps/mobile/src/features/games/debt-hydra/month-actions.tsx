import { useLingui } from '@lingui/react/macro';
import {
  getTotalDueCents,
  hasMinimumsShortcut,
  listMonthEndCharges,
  sumCharges,
  type HydraObservation,
} from '@money-quests/rules/games/debt-hydra';
import { formatDollars } from '@money-quests/rules/money';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/ui/layout';
import { OptionCard } from '@/ui/option-card';
import { Text } from '@/ui/text';
import { PAINT, SPACING } from '@/ui/tokens';

interface ActionCardProps {
  title: string;
  caption: string;
  isPrimary?: boolean;
  onPress: () => void;
}

function ActionCard({ title, caption, isPrimary = false, onPress }: ActionCardProps): ReactNode {
  const color = isPrimary ? PAINT.ink : undefined;
  return (
    <OptionCard minWidth={80} onPress={onPress} style={[styles.card, isPrimary && styles.primary]}>
      <Text variant="bodyStrong" align="center" color={color}>
        {title}
      </Text>
      <Text variant="caption" align="center" color={color}>
        {caption}
      </Text>
    </OptionCard>
  );
}

interface MonthActionsProps {
  observation: HydraObservation;
  isDeferring: boolean;
  onToggleDeferring: () => void;
  onPayMinimums: () => void;
  onEndMonth: () => void;
}

export function MonthActions({
  observation,
  isDeferring,
  onToggleDeferring,
  onPayMinimums,
  onEndMonth,
}: MonthActionsProps): ReactNode {
  const { t } = useLingui();
  const { level, remainingDeferralCount, cashCents, nextBill } = observation;
  const { feeCents } = sumCharges(listMonthEndCharges(observation));
  const dueCents = getTotalDueCents(observation);
  const fees = formatDollars(feeCents);
  const cash = formatDollars(cashCents);
  return (
    <Row gap="xs" align="stretch" wrap>
      {level.deferralCount > 0 && (
        <ActionCard
          title={isDeferring ? t`Hang up` : t`Call`}
          caption={t`${remainingDeferralCount} left`}
          onPress={onToggleDeferring}
        />
      )}
      {hasMinimumsShortcut(observation) && (
        <ActionCard
          title={t`Feed all`}
          caption={dueCents > 0 ? formatDollars(dueCents) : t`Done`}
          onPress={onPayMinimums}
        />
      )}
      <ActionCard
        title={t`End month`}
        caption={feeCents > 0 ? t`${fees} in fees!` : t`Keep ${cash}`}
        isPrimary={cashCents === 0 || (nextBill !== undefined && feeCents === 0)}
        onPress={onEndMonth}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 0, paddingHorizontal: 0, paddingVertical: SPACING.xs },
  primary: { backgroundColor: PAINT.gold, borderColor: PAINT.woodShade },
});
