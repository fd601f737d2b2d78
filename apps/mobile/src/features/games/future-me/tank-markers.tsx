import {
  SMILE_THRESHOLDS_CENTS,
  type AccountId,
  type Goal,
} from '@money-quests/rules/games/future-me';
import type { ReactNode } from 'react';
import type { CSSAnimationKeyframes } from 'react-native-reanimated';
import { useKeyframeStyle } from '@/ui/motion';
import { DURATION_MS } from '@/ui/tokens';
import { Sprite, useSceneScale } from '../scaled-scene';
import { GoalImage } from './goal-image';
import { CRACK, DROPLET, GOAL_MARKER, SMILEY } from './machine-art';
import { getSurfaceY } from './tank';

const DRIP_KEYFRAMES: CSSAnimationKeyframes = {
  to: { opacity: 0.3, transform: [{ translateX: 5 }, { translateY: 30 }] },
};

interface MarkerProps {
  centerX: number;
  balanceCents: number;
}

/** One marker per smile threshold, opaque once the balance reaches it. */
export function SmileMarkers({ centerX, balanceCents }: MarkerProps): ReactNode {
  return SMILE_THRESHOLDS_CENTS.map((thresholdCents, index) => (
    <Sprite
      key={thresholdCents}
      x={centerX - 35 + index * 9}
      y={getSurfaceY('pocket', thresholdCents) - 11}
      width={16}
      height={16}
      drawing={SMILEY}
      style={{ opacity: balanceCents >= thresholdCents ? 1 : 0.25, transform: [{ scale: 0.68 }] }}
    />
  ));
}

export function LeakMarker({
  centerX,
  balanceCents,
  thresholdCents,
}: MarkerProps & { thresholdCents: number }): ReactNode {
  const dripStyle = useKeyframeStyle(DRIP_KEYFRAMES, {
    durationMs: DURATION_MS.slow,
    isLooping: true,
  });
  const y = getSurfaceY('easy', thresholdCents) - 6;
  return (
    <>
      <Sprite x={centerX + 14} y={y} width={22} height={14} drawing={CRACK} />
      {balanceCents > thresholdCents && (
        <Sprite
          x={centerX + 35}
          y={y + 2}
          width={10}
          height={13}
          drawing={DROPLET}
          style={dripStyle}
        />
      )}
    </>
  );
}

interface GoalMarkerProps {
  accountId: AccountId;
  centerX: number;
  goal: Goal;
}

export function GoalMarker({ accountId, centerX, goal }: GoalMarkerProps): ReactNode {
  const scale = useSceneScale();
  const rect = { x: centerX - 52, y: getSurfaceY(accountId, goal.costCents) - 9, height: 18 };
  return (
    <>
      <Sprite {...rect} width={88} drawing={GOAL_MARKER} />
      <Sprite {...rect} width={20}>
        <GoalImage goal={goal} size={14 * scale} />
      </Sprite>
    </>
  );
}
