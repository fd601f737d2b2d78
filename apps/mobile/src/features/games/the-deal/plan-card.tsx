import { useLingui } from '@lingui/react/macro';
import { TERMS_MONTHS, type PaymentPlan } from '@money-quests/rules/games/the-deal';
import { formatDollars } from '@money-quests/rules/money';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Illustration } from '@/ui/drawing/illustration';
import { getRectPath, repeatPath } from '@/ui/drawing/paths';
import { drawFill, drawLine, type Drawing } from '@/ui/drawing/shapes';
import { useTextWidth } from '@/ui/font-scale';
import { Column } from '@/ui/layout';
import { OptionCard } from '@/ui/option-card';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { PAINT, SPACING } from '@/ui/tokens';

const BAR_SPACING = 4;
const CHART_WIDTH = BAR_SPACING * Math.max(...TERMS_MONTHS);
const CHART_HEIGHT = 40;
const LIMIT_HEIGHT = 22;

/** One bar per payment, against a line at the monthly limit. */
function drawPayments(
  { months, paymentCents }: PaymentPlan,
  limitCents: number,
  lineColor: string,
): Drawing {
  const barHeight = Math.min(CHART_HEIGHT, (LIMIT_HEIGHT * paymentCents) / limitCents);
  const bars = repeatPath(months, (index) =>
    getRectPath(index * BAR_SPACING, CHART_HEIGHT - barHeight, BAR_SPACING - 1, barHeight),
  );
  return [
    drawFill(bars, paymentCents > limitCents ? PAINT.coral : PAINT.sea),
    {
      ...drawLine(`M0 ${CHART_HEIGHT - LIMIT_HEIGHT}H${CHART_WIDTH}`, lineColor, 1),
      strokeDasharray: '3 3',
    },
  ];
}

interface PlanCardProps {
  plan: PaymentPlan;
  limitCents: number;
  isSelected: boolean;
  onPress: () => void;
}

export function PlanCard({ plan, limitCents, isSelected, onPress }: PlanCardProps): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const { months } = plan;
  const minWidth = useTextWidth(90);
  const payment = formatDollars(plan.paymentCents);
  return (
    <OptionCard
      role="radio"
      aria-checked={isSelected}
      status={isSelected ? 'warning' : undefined}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      <Column gap="none" fill style={{ minWidth }}>
        <Text variant="smallStrong">{t`${months} months`}</Text>
        <Text variant="small">{t`${payment} a month`}</Text>
      </Column>
      <Illustration
        drawing={drawPayments(plan, limitCents, colors.text)}
        viewBox={`0 0 ${CHART_WIDTH} ${CHART_HEIGHT}`}
        preserveAspectRatio="none"
        style={styles.chart}
      />
    </OptionCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 2 },
  selected: { borderLeftWidth: SPACING.md },
  chart: { flex: 1, height: CHART_HEIGHT },
});
