import { createRange } from '@money-quests/rules/collections';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Path, Svg } from '@/platform/svg-elements';
import { useEnamel } from './theme';
import { PAINT } from './tokens';
import { useWindowWidth } from './window-width';

export const AWNING_HEIGHT = 12;
const STRIPE_WIDTH = 24;

function getStripesPath(width: number, offset: number): string {
  return createRange(Math.ceil(width / STRIPE_WIDTH / 2))
    .map((index) => `M${2 * index * STRIPE_WIDTH + offset} 0v3a12 8 0 0 0 ${STRIPE_WIDTH} 0v-3z`)
    .join('');
}

/** The scalloped edge under a header. It overlaps the content below it. */
export function Awning(): ReactNode {
  const width = useWindowWidth();
  const { base, shade } = useEnamel();
  return (
    <View
      aria-hidden
      style={{ marginBottom: -AWNING_HEIGHT, zIndex: 1, overflow: 'hidden', pointerEvents: 'none' }}
    >
      <Svg width={width} height={AWNING_HEIGHT}>
        <Path d={getStripesPath(width, 0)} fill={base} stroke={shade} strokeWidth={1.5} />
        <Path
          d={getStripesPath(width, STRIPE_WIDTH)}
          fill={PAINT.cream}
          stroke={shade}
          strokeWidth={1.5}
        />
      </Svg>
    </View>
  );
}
