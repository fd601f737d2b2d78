import { useLingui } from '@lingui/react/macro';
import {
  getLeakCents,
  type LeakDetectiveObservation,
} from '@money-quests/rules/games/leak-detective';
import { sumBy } from '@money-quests/rules/math';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Illustration } from '@/ui/drawing/illustration';
import { useIsWideLayout } from '@/ui/theme';
import { BORDER_WIDTH, ENAMELS, PAINT, SCENE_FRAME_STYLE } from '@/ui/tokens';
import { ChargeTag } from './charge-tag';
import { FallingDrops } from './falling-drops';
import { BRICKS, BRICKS_VIEW_BOX } from './leak-art';
import { LossCounter, LossPool } from './loss-pool';
import { StatementHeading } from './statement-heading';

interface StatementSceneProps {
  observation: LeakDetectiveObservation;
  selectedChargeIndex: number | undefined;
  onSelectCharge: (chargeIndex: number) => void;
}

/** Draws the statement as a pipe with one tag for each charge. */
export function StatementScene({
  observation,
  selectedChargeIndex,
  onSelectCharge,
}: StatementSceneProps): ReactNode {
  const { t } = useLingui();
  const isWide = useIsWideLayout();
  const { charges, suspects, lostCents, phase } = observation;
  return (
    <View style={styles.scene}>
      <Illustration
        drawing={BRICKS}
        viewBox={BRICKS_VIEW_BOX}
        preserveAspectRatio="xMidYMin slice"
        style={StyleSheet.absoluteFill}
      />
      <LossPool lostCents={lostCents} />
      <StatementHeading observation={observation} />
      <View role="radiogroup" aria-label={t`Your statement`} style={styles.charges}>
        {charges.map((charge) => (
          <View key={charge.index} style={styles.segment}>
            <View style={[styles.pipe, isWide && styles.widePipe]}>
              <View style={[styles.joint, charge.isLeaking && styles.leakingJoint]} />
            </View>
            <View style={[styles.hanger, { height: isWide ? 14 : 5 }]} />
            <ChargeTag
              charge={charge}
              matchedSuspect={suspects.find(({ id }) => id === charge.matchedSuspectId)}
              isSelected={charge.index === selectedChargeIndex}
              isDisabled={phase !== 'investigation' || charge.status !== 'unexplained'}
              onSelect={() => onSelectCharge(charge.index)}
            />
            <View style={{ height: isWide ? 56 : 30 }}>
              {charge.isLeaking && (
                <FallingDrops amountCents={charge.amountCents} size={isWide ? 24 : 17} />
              )}
            </View>
          </View>
        ))}
      </View>
      <LossCounter lostCents={lostCents} leakCents={sumBy(charges, getLeakCents)} />
    </View>
  );
}

const styles = StyleSheet.create({
  scene: {
    ...SCENE_FRAME_STYLE,
    borderColor: ENAMELS.teal.shade,
    backgroundColor: ENAMELS.teal.base,
  },
  charges: { flexDirection: 'row', flexWrap: 'wrap' },
  segment: { flexGrow: 1, alignItems: 'center' },
  pipe: {
    alignSelf: 'stretch',
    alignItems: 'center',
    height: 11,
    borderTopWidth: BORDER_WIDTH,
    borderBottomWidth: BORDER_WIDTH,
    borderColor: PAINT.ink,
    backgroundColor: PAINT.orange,
  },
  widePipe: { height: 20 },
  joint: {
    flex: 1,
    width: 14,
    marginVertical: -5,
    borderRadius: 3,
    borderWidth: BORDER_WIDTH,
    borderColor: PAINT.ink,
    backgroundColor: PAINT.stone,
  },
  leakingJoint: { backgroundColor: PAINT.gold, transform: [{ rotate: '18deg' }] },
  hanger: { width: BORDER_WIDTH, zIndex: -1, backgroundColor: PAINT.cream },
});
