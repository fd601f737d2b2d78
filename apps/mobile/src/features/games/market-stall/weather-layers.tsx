import type { WeatherId } from '@money-quests/rules/games/market-stall';
import type { ReactNode } from 'react';
import type { CSSAnimationKeyframes } from 'react-native-reanimated';
import { useKeyframeStyle } from '@/ui/motion';
import { Sprite, useSceneScale } from '../scaled-scene';
import {
  BACKDROPS,
  FIREWORKS,
  RAIN,
  RAIN_CLOUD,
  RAIN_PERIOD,
  SCENE_RECT,
  SUN,
  WHITE_CLOUD,
} from './market-art';

const SKY_DRAWINGS = { sun: SUN, cloud: WHITE_CLOUD, rain: RAIN_CLOUD, festival: FIREWORKS };
const PULSE_KEYFRAMES: CSSAnimationKeyframes = { '50%': { transform: [{ scale: 1.1 }] } };

export function Backdrop({ weather }: { weather: WeatherId }): ReactNode {
  const style = useKeyframeStyle(PULSE_KEYFRAMES, { durationMs: 3000, isLooping: true });
  return (
    <>
      <Sprite {...SCENE_RECT} drawing={BACKDROPS[weather]} />
      <Sprite x={240} y={6} width={56} height={40} drawing={SKY_DRAWINGS[weather]} style={style} />
    </>
  );
}

export function Rainfall(): ReactNode {
  const translateY = -RAIN_PERIOD * useSceneScale();
  const style = useKeyframeStyle(
    { from: { transform: [{ translateY }] } },
    { durationMs: 600, isLooping: true },
  );
  return (
    <Sprite
      x={180}
      y={0}
      width={144}
      height={SCENE_RECT.height + RAIN_PERIOD}
      drawing={RAIN}
      style={style && { ...style, animationTimingFunction: 'linear' }}
    />
  );
}
