import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { PAINT } from './tokens';

export function Coin({ size }: { size: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Circle cx={12} cy={12} r={10.5} fill={PAINT.gold} stroke={PAINT.ink} strokeWidth={2} />
      <Circle cx={12} cy={12} r={6.5} fill="none" stroke={PAINT.goldShade} strokeWidth={1.5} />
      <Path d="M12 8.5v7" stroke={PAINT.goldShade} strokeWidth={2} strokeLinecap="round" />
    </Svg>
  );
}
