import {
  getCirclePath,
  getRaysPath,
  getScallopPath,
  getStarPath,
  repeatPath,
} from '@/ui/drawing/paths';
import { drawFill, drawLine, drawShape, type Drawing } from '@/ui/drawing/shapes';
import { PAINT, type Enamel } from '@/ui/tokens';

/** Frames and emblems have their origin at the centre. An emblem spans about -26 to 26. */
export const BADGE_VIEW_BOX = '-50 -50 100 100';

/** The frame of milestone badges. */
export function drawRosette(enamel: Enamel, emblem: Drawing): Drawing {
  return [
    drawShape(getScallopPath(0, 0, 44, 20), PAINT.gold),
    drawLine(getCirclePath(0, 0, 39.5), PAINT.goldShade, 3),
    drawShape(getCirclePath(0, 0, 37), enamel.base),
    drawFill(getRaysPath(0, 0, 36, 12), enamel.shade, 0.4),
    ...emblem,
  ];
}

/** The frame of Quest badges. */
export function drawShield(enamel: Enamel, emblem: Drawing, starCount: number): Drawing {
  return [
    drawShape('M0-48Q20-39 41-41V4Q41 34 0 48Q-41 34-41 4V-41Q-20-39 0-48Z', PAINT.gold),
    drawShape('M0-41Q18-34 35-35V4Q35 29 0 41Q-35 29-35 4V-35Q-18-34 0-41Z', enamel.base),
    drawFill('M0-40Q18-33 34-34V4Q34 28 0 40Z', enamel.shade, 0.45),
    ...emblem,
    drawShape('M-46 24Q0 33 46 24L42 32L46 39Q0 48-46 39L-42 32Z', PAINT.cream),
    drawFill(
      repeatPath(starCount, (index) => getStarPath(14 * index - 7 * (starCount - 1), 36, 5.8)),
      enamel.base,
    ),
  ];
}

/** The frame of badges for achievements in games. */
export function drawPlaque(enamel: Enamel, emblem: Drawing): Drawing {
  return [
    drawShape(
      'M-32-45H32Q33-33 45-32V32Q33 33 32 45H-32Q-33 33-45 32V-32Q-33-33-32-45Z',
      PAINT.gold,
    ),
    drawShape(
      'M-28-39H28Q31-31 39-28V28Q31 31 28 39H-28Q-31 31-39 28V-28Q-31-31-28-39Z',
      enamel.base,
    ),
    drawFill(getCirclePath(0, 0, 32), enamel.shade, 0.55),
    ...emblem,
  ];
}
