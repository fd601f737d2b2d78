import { getArchPath, getCirclePath, getRectPath } from '@/ui/drawing/paths';
import { drawFill, drawLine, drawOutlinedLine, drawShape, type Drawing } from '@/ui/drawing/shapes';
import { ENAMELS, PAINT } from '@/ui/tokens';

export const LOAF: Drawing = [
  drawLine('M-11-16q-4-4 0-7t0-7M0-18q-4-4 0-7t0-7M11-16q-4-4 0-7t0-7', PAINT.cream, 2.4),
  drawShape('M-23 19C-36 2-18-11 0-11S36 2 23 19Z', PAINT.gold),
  drawFill('M-26 11Q0 17 26 11L22.500 18H-22.500Z', PAINT.goldShade),
  drawShape(
    'M-17 6Q-17-2-9-4Q-10 4-17 6ZM-4 6Q-4-3 4-5Q3 4-4 6ZM9 7Q9-1 17-3Q16 5 9 7Z',
    PAINT.cream,
    1.4,
  ),
];

export const CONTRACT_WITH_GLASSES: Drawing = [
  drawShape('M-19-29H10L19-20V22H-19Z', PAINT.white),
  drawShape('M10-29V-20H19Z', PAINT.stone, 1.5),
  drawLine('M-13-21H3', ENAMELS.plum.base, 3.4),
  drawLine('M-13-14H13M-13-9H13', PAINT.slate, 1.4),
  drawFill(getCirclePath(-13, 7, 10) + getCirclePath(13, 7, 10), PAINT.sky),
  ...drawOutlinedLine(
    `${getCirclePath(-13, 7, 10)}${getCirclePath(13, 7, 10)}M-3 5Q0 2 3 5M-23 5L-29 1M23 5L29 1`,
    PAINT.gold,
    2,
  ),
  drawLine('M-17 8L-12 3M9 8L14 3', PAINT.white, 2.4),
];

export const LIGHTHOUSE_LANTERN: Drawing = [
  drawFill('M0-16L-33-28V-5ZM0-16L33-28V-5Z', PAINT.gold, 0.85),
  drawShape('M-14 30L-8-8H8L14 30Z', PAINT.white),
  drawShape('M-11 11L-9.500 1H9.500L11 11ZM-10-22Q0-40 10-22Z', PAINT.coral),
  drawShape(getRectPath(-6.5, -22, 13, 12), PAINT.cream),
  drawShape(getRectPath(-12, -11, 24, 4.5) + getArchPath(-3.5, 18, 7, 12), PAINT.slate, 1.6),
];
