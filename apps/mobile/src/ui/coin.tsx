import type { ReactNode } from 'react';
import { Path, Svg } from '@/platform/svg-elements';
import { getCirclePath } from './drawing/paths';
import { drawLine, drawShape } from './drawing/shapes';
import { PAINT } from './tokens';

const FACE = drawShape(getCirclePath(12, 12, 10.5), PAINT.gold);
const ENGRAVING = drawLine(`${getCirclePath(12, 12, 6.5)}M12 8.5v7`, PAINT.goldShade, 1.7);

export function Coin({ size }: { size: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24" strokeLinecap="round">
      <Path {...FACE} />
      <Path {...ENGRAVING} />
    </Svg>
  );
}
