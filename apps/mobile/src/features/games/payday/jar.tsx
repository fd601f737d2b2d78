import { createRange } from '@money-quests/rules/collections';
import type { JarId } from '@money-quests/rules/games/payday';
import { formatDollars } from '@money-quests/rules/money';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CSSAnimationKeyframes } from 'react-native-reanimated';
import { AnimatedView } from '@/ui/animated-view';
import { Illustration } from '@/ui/drawing/illustration';
import { useKeyframeStyle } from '@/ui/motion';
import { ENAMELS, PAINT, type EnamelName } from '@/ui/tokens';
import { FloatingChange } from '../floating-change';
import { drawJar, JAR_VIEW_SIZE } from './room-art';

export const JAR_ENAMELS: Record<JarId, EnamelName> = {
  needs: 'blue',
  wants: 'red',
  savings: 'green',
};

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
      <Illustration
        drawing={drawJar(enamel)}
        viewBox={`0 0 ${JAR_VIEW_SIZE} ${JAR_VIEW_SIZE}`}
        style={{ width: size, height: size }}
      />
      {createRange(coinCount).map((index) => (
        <JarCoin key={index} index={index} scale={size / JAR_VIEW_SIZE} />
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
