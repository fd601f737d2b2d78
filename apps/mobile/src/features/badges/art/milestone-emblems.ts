import {
  getCirclePath,
  getEllipsePath,
  getRectPath,
  getSparklePath,
  getStarPath,
} from '@/ui/drawing/paths';
import {
  drawDottedLine,
  drawFill,
  drawLine,
  drawOutlinedLine,
  drawShade,
  drawShape,
  transformDrawing,
  type Drawing,
} from '@/ui/drawing/shapes';
import { ENAMELS, PAINT } from '@/ui/tokens';

const { red } = ENAMELS;
const OPEN_LETTERS_PATH = `${getEllipsePath(-17, 5, 4, 6)}M-8 11V-1h3a3.400 3.400 0 0 1 0 7h-3M9-1H3V11H9M3 5H8M14 11V-1L21 11V-1`;

export const OPEN_SIGN: Drawing = [
  transformDrawing(
    [
      drawLine('M-17-8L0-25L17-8', PAINT.cream),
      drawShape(getCirclePath(0, -25, 3.5), PAINT.gold, 1.6),
      drawShape(getRectPath(-28, -8, 56, 26), PAINT.cream),
      drawLine(OPEN_LETTERS_PATH, red.base, 3),
    ],
    { rotation: -8 },
  ),
];

export const TARGET: Drawing = [
  drawShape(getCirclePath(-1, 2, 24), PAINT.white),
  drawLine(getCirclePath(-1, 2, 15.5), red.base, 5.5),
  drawFill(getCirclePath(-1, 2, 7), red.base),
  ...drawOutlinedLine('M-1 2L19-18', PAINT.wood, 2),
  drawShape('M13-12V-21L21-28L22-21L29-20L22-12Z', PAINT.gold),
];

export const SPROUTING_COINS: Drawing = [
  drawShape('M-17 15v7c0 8 34 8 34 0v-7Z', PAINT.goldShade),
  drawShape('M-19 8v7c0 8 34 8 34 0v-7Z', PAINT.gold),
  drawShape('M-16 2v6c0 8 34 8 34 0v-6Z', PAINT.goldShade),
  drawShape(getEllipsePath(1, 2, 17, 5.5), PAINT.gold),
  ...drawOutlinedLine('M1 1V-12', PAINT.mint, 2),
  drawShape('M0-9Q-17-6-20-22Q-3-25 0-9ZM2-12Q2-29 21-28Q20-11 2-12Z', PAINT.mint),
];

export const FLAME_WITH_FIVE: Drawing = [
  drawShape(
    'M1-31C4-19 13-17 15-8L19-14C30 8 20 28 0 28S-29 8-17-12L-13-5C-14-17-7-25 1-31Z',
    PAINT.orange,
  ),
  drawFill('M0-13C6-5 15 1 15 12C14 30-14 30-15 12C-15 1-5-4 0-13Z', PAINT.gold),
  drawLine('M5 2H-4L-5 10C8 5 9 24-5 19', PAINT.ink, 3.6),
];

export const REBOUND_ARROW: Drawing = [
  ...drawOutlinedLine('M-24-8L-8 17', PAINT.coral, 7),
  drawShape('M-12 14L7-11L0-16L23-25L23 1L16-4L-4 21Q-12 24-12 14Z', PAINT.gold),
  drawFill(getSparklePath(-10, -19, 7) + getSparklePath(17, 17, 6), PAINT.cream),
];

export const MOUNTAIN_FLAG: Drawing = [
  drawShape('M-28 21L8-28L29 21Z', PAINT.mint),
  drawShape('M-3-13L8-28L14.500-13L9-9L5-14L1-10Z', PAINT.white, 1.6),
  drawShade('M8-28L29 21H12Z'),
  drawDottedLine('M-12 18Q8 15-6 6', PAINT.ink, 2.2, 4.4),
  drawShape('M-11 4V-21L-28-15L-11-8', PAINT.gold),
];

export const GOLD_LEAF: Drawing = [
  drawShape('M-16 17C-30-8-6-25 23-24C26 4 10 28-16 17Z', PAINT.gold),
  drawFill('M-15 16.500L22-22C24 4 9 26-15 16.500Z', PAINT.goldShade),
  drawLine('M-23 24L14-15M-8 8L-10-6M-8 8L6 10M2-2L1-14M2-2L14-1'),
  drawFill(getSparklePath(-21, -18, 7) + getSparklePath(22, 19, 6), PAINT.white),
];

export const THOUSAND_COIN: Drawing = [
  drawShape(getCirclePath(2, 2, 25), PAINT.goldShade),
  drawShape(getCirclePath(-1, -1, 25), PAINT.gold),
  drawDottedLine(getCirclePath(-1, -1, 20.5), PAINT.goldShade, 2.2, 4.5),
  drawLine('M-14-6L-9-10V8M1-10V8M11-10L2-1L12 8', PAINT.ink, 4.4),
];

export const MARQUEE_STAR: Drawing = [
  drawShape(getStarPath(0, 1, 34, 5, 0.54), PAINT.coral),
  drawDottedLine(getStarPath(0, 1, 25, 5, 0.54), PAINT.white, 4.2, 7.98),
  drawShape(getStarPath(0, 1, 12), PAINT.gold, 1.4),
];
