import type { DebtId } from '@money-quests/rules/games/debt-hydra';
import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CSSAnimationKeyframes } from 'react-native-reanimated';
import { AnimatedView } from '@/ui/animated-view';
import { Illustration } from '@/ui/drawing/illustration';
import { useKeyframeStyle, useTransitionStyle } from '@/ui/motion';
import { DURATION_MS } from '@/ui/tokens';
import { drawHead, HEAD_ASPECT_RATIO, HEAD_VIEW_BOX, type EyeState } from './art/heads';

/** A head stops growing at this balance. */
const FULL_SIZE_CENTS = 60_000;

const SWAY_KEYFRAMES: CSSAnimationKeyframes = {
  from: { transform: [{ rotate: '-1.5deg' }] },
  '50%': { transform: [{ rotate: '1.5deg' }] },
  to: { transform: [{ rotate: '-1.5deg' }] },
};

const REACTION_KEYFRAMES = {
  none: { from: { opacity: 1 } },
  flinch: {
    '35%': { transform: [{ rotate: '0deg' }, { scale: 1 }] },
    '50%': { transform: [{ rotate: '9deg' }, { scale: 0.9 }] },
    '75%': { transform: [{ rotate: '-5deg' }, { scale: 0.97 }] },
  },
  swell: { '45%': { transform: [{ scale: 1.16 }] } },
} satisfies Record<string, CSSAnimationKeyframes>;

export type HeadReaction = keyof typeof REACTION_KEYFRAMES;

interface HydraHeadProps {
  debtId: DebtId;
  balanceCents: number;
  eyeState: EyeState;
  isMouthOpen: boolean;
  /** Plays when `balanceCents` changes. */
  reaction: HeadReaction;
  swayDurationMs: number;
  sceneHeight: number;
}

export const HydraHead = memo(function HydraHead({
  debtId,
  balanceCents,
  eyeState,
  isMouthOpen,
  reaction,
  swayDurationMs,
  sceneHeight,
}: HydraHeadProps): ReactNode {
  const transitionStyle = useTransitionStyle(
    'transform',
    balanceCents === 0 ? 3 * DURATION_MS.slow : DURATION_MS.slow,
  );
  const swayStyle = useKeyframeStyle(SWAY_KEYFRAMES, {
    durationMs: swayDurationMs,
    isLooping: true,
  });
  const reactionStyle = useKeyframeStyle(REACTION_KEYFRAMES[reaction], {
    durationMs: DURATION_MS.slow,
  });
  const drawing = useMemo(
    () => drawHead(debtId, eyeState, isMouthOpen),
    [debtId, eyeState, isMouthOpen],
  );

  const sizeRatio = Math.sqrt(Math.min(1, balanceCents / FULL_SIZE_CENTS));
  const translateY = balanceCents === 0 ? sceneHeight : sceneHeight * 0.5 * (1 - sizeRatio);
  const scale = 0.55 + 0.45 * sizeRatio;
  const width = sceneHeight * 0.68;
  return (
    <AnimatedView
      style={[styles.position, { transform: [{ translateY }, { scale }] }, transitionStyle]}
    >
      <AnimatedView style={[styles.pivot, swayStyle]}>
        <AnimatedView key={balanceCents} style={reactionStyle}>
          <Illustration
            drawing={drawing}
            viewBox={HEAD_VIEW_BOX}
            style={{ width, height: width / HEAD_ASPECT_RATIO }}
          />
        </AnimatedView>
      </AnimatedView>
    </AnimatedView>
  );
});

const styles = StyleSheet.create({
  position: { position: 'absolute', top: 0, transformOrigin: 'top' },
  pivot: { transformOrigin: 'bottom' },
});
