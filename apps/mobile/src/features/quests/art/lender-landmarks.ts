import {
  getArchPath,
  getCirclePath,
  getRectPath,
  getStarPath,
  repeatPath,
} from '@/ui/drawing/paths';
import {
  drawDottedLine,
  drawLine,
  drawOutlinedLine,
  drawShape,
  type Drawing,
} from '@/ui/drawing/shapes';
import { ENAMELS, PAINT } from '@/ui/tokens';
import { drawAwning, drawWall, drawWindowRow } from './building-parts';

const { plum, teal } = ENAMELS;

export const LOAN_SHOP: Drawing = [
  ...drawWall(104, 96, plum.base),
  drawShape(getRectPath(-56, -101, 112, 7), PAINT.lilac),
  drawShape(getRectPath(-34, -128, 68, 60), plum.shade),
  drawDottedLine(getRectPath(-28, -122, 56, 48), PAINT.gold, 4, 7.9),
  drawLine(
    `M10-111L-10-85${getCirclePath(-10, -106, 5)}${getCirclePath(10, -90, 5)}`,
    PAINT.pink,
    4,
  ),
  drawShape(getRectPath(-44, -46, 58, 36), PAINT.pink),
  drawShape(
    repeatPath(3, (index) => getRectPath(index * 17 - 37, -34, 10, 18)),
    PAINT.sky,
    2.2,
  ),
  drawShape(getRectPath(22, -46, 22, 46), PAINT.gold),
  drawLine('M27-24V-17'),
  ...drawAwning(9, -60, plum.shade),
];

export const CREDIT_UNION: Drawing = [
  ...drawWall(96, 68, teal.base),
  drawShape(getArchPath(-9, -42, 18, 34), PAINT.gold, 1.6),
  drawShape([-46, -27, 17, 36].map((x) => getRectPath(x, -64, 10, 56)).join(''), PAINT.white, 1.6),
  drawShape(`M-56-72L0-102L56-72Z${getRectPath(-52, -72, 104, 8)}`, PAINT.cream),
  drawShape(getCirclePath(0, -84, 7), PAINT.gold, 1.6),
  drawShape(getRectPath(-52, -10, 104, 5) + getRectPath(-57, -5, 114, 5), PAINT.stone, 1.6),
];

export const CLOCK_TOWER: Drawing = [
  ...drawWall(36, 84, PAINT.pink),
  drawShape(getRectPath(-21, -116, 42, 38), PAINT.cream),
  drawShape('M-25-116Q-8-124 0-144Q8-124 25-116Z', plum.base),
  drawShape(getCirclePath(0, -97, 13), PAINT.white),
  drawLine('M0-105V-97L6-93'),
  ...drawWindowRow(1, -66, 0),
  drawShape(getArchPath(-9, -28, 18, 28), plum.shade),
];

export const PHONE_BILLBOARD: Drawing = [
  ...drawOutlinedLine('M-22-1V-24M22-1V-24', PAINT.slate, 2.5),
  drawShape(getRectPath(-38, -66, 76, 44), PAINT.cream),
  drawShape('M-27-58L-11-60L-7-31L-23-29Z', PAINT.sea, 2.8),
  drawLine('M2-45H20M2-37H28', plum.base, 4.5),
  drawDottedLine('M2-29H30', PAINT.slate, 1.4, 2.6),
  drawShape(getStarPath(33, -63, 14, 9, 0.7), PAINT.gold, 1.6),
  drawLine('M33-69V-63M33-58V-57.900', PAINT.ink, 2.6),
];

export const FOUNTAIN: Drawing = [
  ...drawOutlinedLine('M0-34C-2-58-22-54-25-15M0-34C2-58 22-54 25-15', PAINT.sky, 2.4),
  drawShape('M-5-13L-3-27Q-14-28-15-35H15Q14-28 3-27L5-13Z', PAINT.cream, 1.6),
  drawShape(`M-32-12H32L28 0H-28Z${getRectPath(-35, -16, 70, 5)}`, PAINT.stone, 1.6),
  drawDottedLine('M-20-5.500H22', PAINT.goldShade, 4, 10),
];
