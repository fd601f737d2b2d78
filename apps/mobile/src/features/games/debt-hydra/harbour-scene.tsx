import { useLingui } from '@lingui/react/macro';
import { sumCharges, type Debt, type HydraObservation } from '@money-quests/rules/games/debt-hydra';
import { formatDollars } from '@money-quests/rules/money';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from '@/ui/font-scale';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useIsWideLayout } from '@/ui/theme';
import { ENAMELS, PAINT, SCENE_FRAME_STYLE, SPACING } from '@/ui/tokens';
import { useWindowWidth } from '@/ui/window-width';
import { SEA_COLOR } from './art/harbour';
import { DebtTarget } from './debt-target';
import { DEBT_ROW_MAX_WIDTH, getBalanceChangeCents, HydraFigure } from './hydra-figure';
import { describeMoment } from './hydra-text';
import { Pier } from './pier';

const FIGURE_HEIGHTS = { narrow: 170, wide: 300 };
const MIN_LABEL_WIDTH = 80;

interface HarbourSceneProps {
  observation: HydraObservation;
  previous: HydraObservation;
  onPressDebt: (debt: Debt) => void;
}

export function HarbourScene({ observation, previous, onPressDebt }: HarbourSceneProps): ReactNode {
  const { t } = useLingui();
  const figureHeight = useIsWideLayout() ? FIGURE_HEIGHTS.wide : FIGURE_HEIGHTS.narrow;
  const [rowSize, setRowSize] = useState({ width: 0, height: 0 });
  const { debts, charges, phase } = observation;
  const width = useWindowWidth();
  const fontScale = useFontScale();
  const areLabelsStacked =
    debts.length * MIN_LABEL_WIDTH * fontScale > Math.min(width, DEBT_ROW_MAX_WIDTH);
  const cost = formatDollars(sumCharges(charges).totalCents);
  const shotOffsets = debts
    .filter((debt) => getBalanceChangeCents(previous, debt) < 0)
    .map((debt) => ({
      x: rowSize.width * ((debts.indexOf(debt) + 0.5) / debts.length - 0.5),
      y: figureHeight / 2 - rowSize.height,
    }));

  return (
    <View style={styles.frame}>
      <Row justify="space-between" gap="xs" wrap style={styles.header}>
        <Text variant="smallStrong" headingLevel={2} color={PAINT.cream}>
          {describeMoment(observation)}
        </Text>
        <Text variant="caption" color={PAINT.gold}>{t`Interest + fees: ${cost}`}</Text>
      </Row>
      <View style={styles.sea}>
        <HydraFigure observation={observation} previous={previous} height={figureHeight} />
        <Row
          gap="none"
          align="stretch"
          wrap={areLabelsStacked}
          style={[styles.targets, areLabelsStacked && { paddingTop: figureHeight }]}
          onLayout={(event) => setRowSize(event.nativeEvent.layout)}
        >
          {debts.map((debt) => (
            <DebtTarget
              key={debt.id}
              observation={observation}
              debt={debt}
              balanceChangeCents={getBalanceChangeCents(previous, debt)}
              figureHeight={areLabelsStacked ? undefined : figureHeight}
              onPress={() => onPressDebt(debt)}
            />
          ))}
        </Row>
      </View>
      {phase !== 'refinance' && <Pier observation={observation} shotOffsets={shotOffsets} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: SCENE_FRAME_STYLE,
  header: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    backgroundColor: ENAMELS.plum.shade,
  },
  sea: { alignItems: 'center', paddingBottom: SPACING.sm, backgroundColor: SEA_COLOR },
  targets: { width: '100%', maxWidth: DEBT_ROW_MAX_WIDTH },
});
