import { getOrCreate } from '@money-quests/rules/collections';
import { createContext, use, useEffect, useRef, useState } from 'react';
import {
  css,
  useReducedMotion,
  type CSSAnimationKeyframes,
  type CSSAnimationProperties,
  type CSSKeyframesRule,
  type CSSTransitionProperties,
} from 'react-native-reanimated';
import { playHaptic, type HapticKind } from '@/platform/haptics';
import { DURATION_MS } from './tokens';

/** The learner's own reduced-motion setting. The system setting applies as well. */
export const ReducedMotionContext = createContext(false);

export function useIsMotionReduced(): boolean {
  const isReducedBySystem = useReducedMotion();
  return use(ReducedMotionContext) || isReducedBySystem;
}

export function useHaptics(): (kind: HapticKind) => void {
  return useIsMotionReduced() ? () => undefined : playHaptic;
}

/** Returns an AnimatedView style that eases changes of `transitionProperty`. */
export function useTransitionStyle(
  transitionProperty: CSSTransitionProperties['transitionProperty'],
  durationMs: number = DURATION_MS.slow,
): CSSTransitionProperties {
  if (useIsMotionReduced()) return {};
  return {
    transitionProperty,
    transitionDuration: durationMs,
    transitionTimingFunction: 'ease-out',
  };
}

const keyframesRules = new Map<string, CSSKeyframesRule>();

/** Reanimated compiles and registers a plain keyframes object again for each view that mounts. */
function getKeyframesRule(keyframes: CSSAnimationKeyframes): CSSKeyframesRule {
  return getOrCreate(keyframesRules, JSON.stringify(keyframes), () => css.keyframes(keyframes));
}

interface KeyframeOptions {
  durationMs?: number;
  delayMs?: number;
  isLooping?: boolean;
}

/** Returns an AnimatedView style that plays `keyframes` on mount. */
export function useKeyframeStyle(
  keyframes: CSSAnimationKeyframes,
  { durationMs = DURATION_MS.medium, delayMs = 0, isLooping = false }: KeyframeOptions = {},
): CSSAnimationProperties | undefined {
  if (useIsMotionReduced()) return undefined;
  return {
    animationName: getKeyframesRule(keyframes),
    animationDuration: durationMs,
    animationDelay: delayMs,
    animationFillMode: 'backwards',
    animationIterationCount: isLooping ? 'infinite' : 1,
    animationTimingFunction: isLooping ? 'ease-in-out' : 'ease-out',
  };
}

/** Each update of a number lays out text, and digits that change faster cannot be read. */
const NUMBER_UPDATE_INTERVAL_MS = 50;

/** Eases towards `target`. It renders at each update, so call it from a small leaf component. */
export function useAnimatedNumber(target: number, initialValue: number = target): number {
  const isMotionReduced = useIsMotionReduced();
  const [value, setValue] = useState(initialValue);
  const valueRef = useRef(initialValue);

  useEffect(() => {
    const startValue = valueRef.current;
    if (isMotionReduced || startValue === target) return;
    const startTimeMs = performance.now();
    const intervalId = setInterval(() => {
      const progress = Math.min(1, (performance.now() - startTimeMs) / DURATION_MS.slow);
      valueRef.current = target - (target - startValue) * (1 - progress) ** 3;
      setValue(valueRef.current);
      if (progress === 1) clearInterval(intervalId);
    }, NUMBER_UPDATE_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [target, isMotionReduced]);

  return isMotionReduced ? target : value;
}
