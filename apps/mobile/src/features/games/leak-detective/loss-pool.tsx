import { useLingui } from '@lingui/react/macro';
import { formatDollars } from '@money-quests/rules/money';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AnimatedView } from '@/ui/animated-view';
import { Illustration } from '@/ui/drawing/illustration';
import { Row } from '@/ui/layout';
import { useTransitionStyle } from '@/ui/motion';
import { RollingNumber } from '@/ui/rolling-number';
import { Text } from '@/ui/text';
import { PAINT, SPACING } from '@/ui/tokens';
import { WAVE, WAVE_VIEW_BOX } from './leak-art';

const CENTS_PER_HEIGHT_PERCENT = 120;
const MIN_HEIGHT_PERCENT = 8;
/** Keeps the pool below the scene's heading. */
const MAX_HEIGHT_PERCENT = 55;

/** Rises behind the statement as money is lost. */
export function LossPool({ lostCents }: { lostCents: number }): ReactNode {
  const transitionStyle = useTransitionStyle('height');
  const heightPercent = Math.min(
    MAX_HEIGHT_PERCENT,
    MIN_HEIGHT_PERCENT + lostCents / CENTS_PER_HEIGHT_PERCENT,
  );
  return (
    <AnimatedView style={[styles.pool, { height: `${heightPercent}%` }, transitionStyle]}>
      <Illustration
        drawing={WAVE}
        viewBox={WAVE_VIEW_BOX}
        preserveAspectRatio="none"
        style={styles.wave}
      />
      <View style={styles.liquid} />
    </AnimatedView>
  );
}

export function LossCounter({
  lostCents,
  leakCents,
}: {
  lostCents: number;
  leakCents: number;
}): ReactNode {
  const { t } = useLingui();
  const leak = formatDollars(leakCents);

  function formatLoss(cents: number): string {
    const loss = formatDollars(cents);
    return t`${loss} down the drain`;
  }

  return (
    <Row justify="space-between" wrap style={styles.counter}>
      <RollingNumber
        variant="caption"
        color={PAINT.ink}
        value={lostCents}
        increment={10}
        format={formatLoss}
      />
      <Text variant="caption" color={PAINT.ink}>
        {leakCents > 0 ? t`Drips ${leak} a move` : t`No drips`}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pool: { position: 'absolute', left: 0, right: 0, bottom: 0, opacity: 0.75 },
  wave: { height: 6, marginBottom: -1 },
  liquid: { flex: 1, backgroundColor: PAINT.gold },
  counter: { paddingHorizontal: SPACING.sm, paddingVertical: 2, backgroundColor: PAINT.gold },
});
