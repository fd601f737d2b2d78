import type { JarId } from '@money-quests/rules/games/payday';
import { formatDollars } from '@money-quests/rules/money';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CSSAnimationKeyframes } from 'react-native-reanimated';
import Svg, { Path, Rect } from 'react-native-svg';
import { createRange } from '@money-quests/rules/collections';
import { AnimatedView } from '@/ui/animated-view';
import { useKeyframeStyle } from '@/ui/motion';
import { ENAMELS, PAINT, type EnamelName } from '@/ui/tokens';
import { FloatingChange } from '../floating-change';

export const JAR_ENAMELS: Record<JarId, EnamelName> = {
  needs: 'blue',
  wants: 'red',
  savings: 'green',
};

const VIEW_BOX_SIZE = 80;
const GLASS_PATH = 'M22 12v5c-8 3-12 8-12 15v38q0 9 9 9h42q9 0 9-9V32c0-7-4-12-12-15v-5z';
const CENTS_PER_COIN = 500;
const COINS_PER_ROW = 3;
const MAX_COIN_COUNT = 24;

const DROP_KEYFRAMES: CSSAnimationKeyframes = {
  from: { opacity: 0, transform: [{ translateY: -56 }, { rotate: '50deg' }] },
};

const JarCoin = memo(function JarCoin({
  index,
  scale,
}: {
  index: number;
  scale: number;
}): ReactNode {
  const rowIndex = Math.floor(index / COINS_PER_ROW);
  const columnIndex = index % COINS_PER_ROW;
  const animationStyle = useKeyframeStyle(DROP_KEYFRAMES, { delayMs: columnIndex * 40 });
  const position = {
    left: (13.5 + columnIndex * 17 + (rowIndex % 2) * 2) * scale,
    bottom: (4 + rowIndex * 6.5) * scale,
    width: 17.5 * scale,
    height: 8 * scale,
  };
  return <AnimatedView style={[styles.coin, position, animationStyle]} />;
});

interface JarProps {
  jarId: JarId;
  cents: number;
  changeCents: number;
  moveCount: number;
  size: number;
}

export function Jar({ jarId, cents, changeCents, moveCount, size }: JarProps): ReactNode {
  const enamel = ENAMELS[JAR_ENAMELS[jarId]];
  const coinCount = Math.min(MAX_COIN_COUNT, Math.ceil(cents / CENTS_PER_COIN));
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
        <Path
          d={GLASS_PATH}
          fill={enamel.tint}
          stroke={PAINT.ink}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Path
          d="M17 46V33q0-6 6-9"
          fill="none"
          stroke={PAINT.white}
          strokeWidth={3}
          strokeLinecap="round"
        />
        <Rect
          x={18}
          y={3}
          width={44}
          height={11}
          rx={3}
          fill={enamel.base}
          stroke={PAINT.ink}
          strokeWidth={2}
        />
        <Path d="M26 6v5m7-5v5m7-5v5m7-5v5m7-5v5" stroke={enamel.shade} strokeWidth={1.5} />
      </Svg>
      {createRange(coinCount).map((index) => (
        <JarCoin key={index} index={index} scale={size / VIEW_BOX_SIZE} />
      ))}
      <FloatingChange key={`change-${moveCount}`} change={changeCents} format={formatDollars} />
    </View>
  );
}

const styles = StyleSheet.create({
  coin: {
    position: 'absolute',
    borderRadius: 5,
    borderWidth: 1.5,
    borderColor: PAINT.woodShade,
    backgroundColor: PAINT.gold,
  },
});
