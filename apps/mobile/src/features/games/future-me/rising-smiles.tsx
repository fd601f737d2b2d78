import { createRange } from '@money-quests/rules/collections';
import type { ReactNode } from 'react';
import type { CSSAnimationKeyframes } from 'react-native-reanimated';
import { useKeyframeStyle } from '@/ui/motion';
import { Sprite, useSceneScale } from '../scaled-scene';
import { SMILEY } from './machine-art';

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
