import { useLingui } from '@lingui/react/macro';
import { createRange } from '@money-quests/rules/collections';
import type { Goal } from '@money-quests/rules/games/future-me';
import type { ReactNode } from 'react';
import type { CSSAnimationKeyframes } from 'react-native-reanimated';
import { getStarPath } from '@/ui/drawing/paths';
import { drawShape } from '@/ui/drawing/shapes';
import { Icon } from '@/ui/icon';
import { useKeyframeStyle } from '@/ui/motion';
import { PAINT } from '@/ui/tokens';
import { SceneText, Sprite, useSceneScale } from '../scaled-scene';
import { GOAL_ICONS } from './goal-icons';
import { SMILEY } from './machine-art';

const BURST_PATH = getStarPath(60, 60, 58, 14, 0.82);
const MET_BURST = [drawShape(BURST_PATH, PAINT.gold)];
const MISSED_BURST = [drawShape(BURST_PATH, PAINT.stone)];

const BURST_KEYFRAMES: CSSAnimationKeyframes = {
  from: { opacity: 1, transform: [{ scale: 0.2 }, { rotate: '-40deg' }] },
  '20%': { opacity: 1, transform: [{ scale: 1.1 }, { rotate: '4deg' }] },
  '85%': { opacity: 1, transform: [{ scale: 1 }, { rotate: '-4deg' }] },
};

/** Plays once on mount and then stays invisible. */
export function GoalBurst({ goal }: { goal: Goal }): ReactNode {
  const { t } = useLingui();
  const scale = useSceneScale();
  const style = useKeyframeStyle(BURST_KEYFRAMES, { durationMs: 1600 });
  const isMet = goal.status === 'met';
  return (
    <Sprite
      x={102}
      y={24}
      width={120}
      height={120}
      drawing={isMet ? MET_BURST : MISSED_BURST}
      style={[{ opacity: 0 }, style]}
    >
      <Icon icon={GOAL_ICONS[goal.icon]} size={42 * scale} color={PAINT.ink} />
      <SceneText fontSize={16}>{isMet ? t`Got it!` : t`Missed`}</SceneText>
    </Sprite>
  );
}

function RisingSmile({ index, startX }: { index: number; startX: number }): ReactNode {
  const scale = useSceneScale();
  const keyframes: CSSAnimationKeyframes = {
    '10%': { opacity: 1 },
    '90%': { opacity: 1 },
    to: { transform: [{ translateX: (58 - startX) * scale }, { translateY: -105 * scale }] },
  };
  const style = useKeyframeStyle(keyframes, { durationMs: 480, delayMs: index * 45 });
  return (
    <Sprite
      x={startX}
      y={130}
      width={16}
      height={16}
      drawing={SMILEY}
      style={[{ opacity: 0 }, style]}
    />
  );
}

/** Smiles that travel from the pocket tank to the counter of Now Me. */
export function RisingSmiles({
  smileCount,
  centerX,
}: {
  smileCount: number;
  centerX: number;
}): ReactNode {
  return createRange(smileCount).map((index) => (
    <RisingSmile key={index} index={index} startX={centerX - 34 + (index % 7) * 9} />
  ));
}
