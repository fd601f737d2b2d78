import { SCENARIO_COUNT } from '@money-quests/rules/games/storm-season';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type CSSAnimationKeyframes } from 'react-native-reanimated';
import { Appear } from '@/ui/appear';
import { Illustration } from '@/ui/drawing/illustration';
import { getStarPath } from '@/ui/drawing/paths';
import { drawShape } from '@/ui/drawing/shapes';
import { Icon } from '@/ui/icon';
import { useKeyframeStyle, useTransitionStyle } from '@/ui/motion';
import type { Status } from '@/ui/status';
import { DURATION_MS, ENAMELS, PAINT } from '@/ui/tokens';
import { DRAW_DURATION_MS } from './weather-layers';

const TILE_COLORS: Record<Status, string> = {
  neutral: PAINT.sky,
  positive: PAINT.leaf,
  warning: PAINT.gold,
  negative: ENAMELS.red.base,
};
const STAR = [drawShape(getStarPath(12, 12.5, 11), PAINT.white)];
const FLASH_KEYFRAMES: CSSAnimationKeyframes = {
  from: { opacity: 0 },
  '20%': { opacity: 1 },
  to: { opacity: 0 },
};

function Flash({ delayMs }: { delayMs: number }): ReactNode {
  return <Animated.View style={[styles.flash, useKeyframeStyle(FLASH_KEYFRAMES, { delayMs })]} />;
}

interface ScenarioTileProps {
  index: number;
  size: number;
  status: Status;
  /** When set, a highlight passes over all tiles and then marks the tile at this index. */
  drawnIndex: number | undefined;
}

export function ScenarioTile({ index, size, status, drawnIndex }: ScenarioTileProps): ReactNode {
  const transitionStyle = useTransitionStyle('backgroundColor', DURATION_MS.medium);
  const isDrawn = index === drawnIndex;
  return (
    <Animated.View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          backgroundColor: TILE_COLORS[status],
          zIndex: isDrawn ? 1 : 0,
        },
        transitionStyle,
      ]}
    >
      {status === 'negative' && <Icon icon={X} size={size - 3} color={PAINT.white} />}
      {drawnIndex !== undefined && (
        <Flash delayMs={(index * (DRAW_DURATION_MS - DURATION_MS.fast)) / SCENARIO_COUNT} />
      )}
      {isDrawn && (
        <Appear effect="pop" delayMs={DRAW_DURATION_MS} style={styles.star}>
          <Illustration drawing={STAR} viewBox="0 0 24 24" style={StyleSheet.absoluteFill} />
        </Appear>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 3,
    borderWidth: 1,
    borderColor: PAINT.ink,
  },
  flash: {
    position: 'absolute',
    inset: -3,
    opacity: 0,
    borderRadius: 4,
    borderWidth: 2,
    borderColor: PAINT.ink,
    backgroundColor: PAINT.white,
  },
  star: { position: 'absolute', inset: -7 },
});
