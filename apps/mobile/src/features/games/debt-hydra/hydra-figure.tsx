import {
  getTotalBalanceCents,
  isDeadlineNear,
  type Debt,
  type HydraObservation,
} from '@money-quests/rules/games/debt-hydra';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AnimatedView } from '@/ui/animated-view';
import { Appear } from '@/ui/appear';
import { Illustration } from '@/ui/drawing/illustration';
import { useTransitionStyle } from '@/ui/motion';
import { PAINT } from '@/ui/tokens';
import {
  BODY_ART,
  BODY_VIEW_BOX,
  HARBOUR_ART,
  HARBOUR_VIEW_BOX,
  WAVE_ART,
  WAVE_VIEW_BOX,
} from './art/harbour';
import type { EyeState } from './art/heads';
import { HydraHead, type HeadReaction } from './hydra-head';

/** The drawn heads and the controls above them share this width, so that their columns align. */
export const DEBT_ROW_MAX_WIDTH = 660;

export function getBalanceChangeCents(previous: HydraObservation, debt: Debt): number {
  return debt.balanceCents - (previous.debts.find(({ id }) => id === debt.id)?.balanceCents ?? 0);
}

function getEyeState(observation: HydraObservation, debt: Debt): EyeState {
  if (debt.balanceCents === 0) return 'crossed';
  const isDeadlineDistant = debt.deadline !== null && !isDeadlineNear(observation, debt);
  return debt.isDeferred || isDeadlineDistant ? 'closed' : 'open';
}

function getReaction(balanceChangeCents: number): HeadReaction {
  if (balanceChangeCents === 0) return 'none';
  return balanceChangeCents < 0 ? 'flinch' : 'swell';
}

interface HydraFigureProps {
  observation: HydraObservation;
  previous: HydraObservation;
  height: number;
}

/** The decorative layer of the scene: sky, town, monster and waves. */
export function HydraFigure({ observation, previous, height }: HydraFigureProps): ReactNode {
  const skyTransition = useTransitionStyle('backgroundColor');
  const bodyTransition = useTransitionStyle('transform');
  const isDebtFree = getTotalBalanceCents(observation) === 0;
  const bodyHeight = height * 0.25;
  return (
    <AnimatedView
      aria-hidden
      style={[
        styles.layer,
        { height, backgroundColor: isDebtFree ? PAINT.sky : PAINT.pink },
        skyTransition,
      ]}
    >
      <Illustration
        drawing={HARBOUR_ART}
        viewBox={HARBOUR_VIEW_BOX}
        preserveAspectRatio="xMidYMax slice"
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.heads}>
        {observation.debts.map((debt, index) => (
          <Appear key={debt.id} style={styles.headSlot}>
            <HydraHead
              debtId={debt.id}
              balanceCents={debt.balanceCents}
              eyeState={getEyeState(observation, debt)}
              isMouthOpen={debt.dueCents > 0}
              reaction={getReaction(getBalanceChangeCents(previous, debt))}
              swayDurationMs={2600 + 500 * index}
              sceneHeight={height}
            />
          </Appear>
        ))}
        <AnimatedView
          style={[
            styles.body,
            { transform: [{ translateY: isDebtFree ? bodyHeight : 0 }] },
            bodyTransition,
          ]}
        >
          <Illustration
            drawing={BODY_ART}
            viewBox={BODY_VIEW_BOX}
            preserveAspectRatio="none"
            style={{ height: bodyHeight }}
          />
        </AnimatedView>
      </View>
      <Illustration
        drawing={WAVE_ART}
        viewBox={WAVE_VIEW_BOX}
        preserveAspectRatio="xMidYMax slice"
        style={styles.waves}
      />
    </AnimatedView>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    alignItems: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  heads: { flex: 1, flexDirection: 'row', width: '100%', maxWidth: DEBT_ROW_MAX_WIDTH },
  headSlot: { flex: 1, alignItems: 'center' },
  body: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  waves: { position: 'absolute', left: 0, right: 0, bottom: -1, height: 14 },
});
