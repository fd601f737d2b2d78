import { SCENARIO_COUNT } from '@money-quests/rules/games/storm-season';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CSSAnimationKeyframes } from 'react-native-reanimated';
import { AnimatedView } from '@/ui/animated-view';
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
const PULSE_KEYFRAMES: CSSAnimationKeyframes = { '20%': { transform: [{ scale: 1.7 }] } };

interface ScenarioTileProps {
  index: number;
  size: number;
  status: Status;
  /** When set, a pulse passes through all tiles and then a star marks the tile at this index. */
  drawnIndex: number | undefined;
}

export const ScenarioTile = memo(function ScenarioTile({
  index,
  size,
  status,
  drawnIndex,
}: ScenarioTileProps): ReactNode {
  const transitionStyle = useTransitionStyle('backgroundColor', DURATION_MS.medium);
  const pulseStyle = useKeyframeStyle(PULSE_KEYFRAMES, {
    delayMs: (index * (DRAW_DURATION_MS - DURATION_MS.fast)) / SCENARIO_COUNT,
  });
  const isDrawn = index === drawnIndex;
  return (
    <AnimatedView
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          backgroundColor: TILE_COLORS[status],
          zIndex: isDrawn ? 1 : 0,
        },
        drawnIndex === undefined ? transitionStyle : pulseStyle,
      ]}
    >
      {status === 'negative' && <Icon icon={X} size={size - 3} color={PAINT.white} />}
      {isDrawn && (
        <Appear effect="pop" delayMs={DRAW_DURATION_MS} style={styles.star}>
          <Illustration drawing={STAR} viewBox="0 0 24 24" style={StyleSheet.absoluteFill} />
        </Appear>
      )}
    </AnimatedView>
  );
});

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 3,
    borderWidth: 1,
    borderColor: PAINT.ink,
  },
  star: { position: 'absolute', inset: -7 },
});
