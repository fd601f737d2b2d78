import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import {
  getCurrentRound,
  getGoalShortfallCents,
  getSpareCents,
  type KitchenTableObservation,
} from '@money-quests/rules/games/kitchen-table';
import { formatDollars } from '@money-quests/rules/money';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CSSAnimationKeyframes } from 'react-native-reanimated';
import { AnimatedView } from '@/ui/animated-view';
import { Appear } from '@/ui/appear';
import { Illustration } from '@/ui/drawing/illustration';
import { Row } from '@/ui/layout';
import { useKeyframeStyle } from '@/ui/motion';
import { RollingNumber } from '@/ui/rolling-number';
import { Text } from '@/ui/text';
import { ENAMELS, PAINT } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { useAnnouncement } from '@/ui/use-announcement';
import { FloatingChange } from '../floating-change';
import { useSceneTextVariant } from '../scene-scale';
import { drawBillPile, drawSavingsJar, drawTeapot, PROP_VIEW_BOX, STEAM } from './kitchen-art';
import { hasUsefulJarMove } from './kitchen-table-tips';
import { PressHint } from './press-hint';
import { TableLabel } from './table-label';

const CENTS_PER_SHEET = 1000;
const MAX_SHEET_COUNT = 10;
/** From no turns left to a full pot. */
const TEAPOT_COLORS = [PAINT.sky, PAINT.lilac, PAINT.coral, ENAMELS.red.base];
const POUR_KEYFRAMES: CSSAnimationKeyframes = { '40%': { transform: [{ rotate: '-22deg' }] } };

interface TeapotProps {
  observation: KitchenTableObservation;
  size: { width: number; height: number };
}

function Teapot({ observation, size }: TeapotProps): ReactNode {
  const remainingRatio = observation.remainingTurnCount / getCurrentRound(observation).turnCount;
  const color = TEAPOT_COLORS[Math.ceil(remainingRatio * (TEAPOT_COLORS.length - 1))] ?? PAINT.sky;
  return (
    <AnimatedView style={useKeyframeStyle(POUR_KEYFRAMES, { durationMs: 500 })}>
      <Illustration drawing={drawTeapot(color)} viewBox={PROP_VIEW_BOX} style={size} />
      <Illustration
        drawing={STEAM}
        viewBox={PROP_VIEW_BOX}
        style={[StyleSheet.absoluteFill, { opacity: remainingRatio }]}
      />
    </AnimatedView>
  );
}

interface TableObjectsProps {
  observation: KitchenTableObservation;
  previous: KitchenTableObservation;
  moveCount: number;
  scale: number;
  isJarSelected: boolean;
  onPressJar: () => void;
}

export function TableObjects({
  observation,
  previous,
  moveCount,
  scale,
  isJarSelected,
  onPressJar,
}: TableObjectsProps): ReactNode {
  const { t } = useLingui();
  const textVariant = useSceneTextVariant();
  const { remainingTurnCount, gapCents, savingsCents, level } = observation;
  const size = { width: 74 * scale, height: 48 * scale };
  const sheetCount = Math.min(MAX_SHEET_COUNT, Math.ceil(gapCents / CENTS_PER_SHEET));
  const gap = formatDollars(gapCents);
  const spare = formatDollars(getSpareCents(observation));
  const shortfall = formatDollars(getGoalShortfallCents(observation));
  const jarText = savingsCents < level.goalCents ? t`${shortfall} short` : t`${spare} spare`;
  const cupsText = t`${plural(remainingTurnCount, { one: '# cup left', other: '# cups left' })}`;
  const hasJarHint =
    observation.phase === 'talk' && !isJarSelected && hasUsefulJarMove(observation);
  useAnnouncement(t`Gap ${gap}. ${cupsText}. Your jar: ${jarText}.`);

  return (
    <Row gap="none" align="flex-end">
      <View style={styles.object}>
        <Teapot key={remainingTurnCount} observation={observation} size={size} />
        <TableLabel>
          <Text variant={textVariant}>{cupsText}</Text>
        </TableLabel>
      </View>
      <View style={styles.object}>
        <Appear key={sheetCount} effect="shake">
          <Illustration drawing={drawBillPile(sheetCount)} viewBox={PROP_VIEW_BOX} style={size} />
        </Appear>
        <TableLabel accessible style={[styles.gap, gapCents === 0 && styles.closedGap]}>
          <Text variant={textVariant}>{t`Gap`}</Text>
          <RollingNumber
            variant="heading"
            value={gapCents}
            increment={100}
            format={formatDollars}
          />
        </TableLabel>
        <FloatingChange
          key={`gap-${moveCount}`}
          change={gapCents - previous.gapCents}
          isIncreaseGood={false}
          format={formatDollars}
        />
      </View>
      <Touchable
        aria-label={t`Your jar: ${jarText}`}
        aria-expanded={isJarSelected}
        disabled={observation.phase !== 'talk'}
        onPress={onPressJar}
        style={styles.object}
      >
        <Illustration
          drawing={drawSavingsJar(savingsCents / level.goalCents)}
          viewBox={PROP_VIEW_BOX}
          style={size}
        />
        <TableLabel isSelected={isJarSelected} style={styles.jarLabel}>
          <Text variant={textVariant}>{jarText}</Text>
        </TableLabel>
        {hasJarHint && <PressHint position={{ top: '25%', right: '16%' }} />}
        <FloatingChange
          key={moveCount}
          change={savingsCents - previous.savingsCents}
          format={formatDollars}
        />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  object: { flex: 1, alignItems: 'center' },
  gap: { marginTop: -6, backgroundColor: ENAMELS.red.tint },
  closedGap: { backgroundColor: PAINT.mint },
  jarLabel: { borderBottomWidth: 4 },
});
