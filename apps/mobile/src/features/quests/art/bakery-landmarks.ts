import { getArchPath, getCirclePath, getRectPath, repeatPath } from '@/ui/drawing/paths';
import { drawFill, drawLine, drawOutlinedLine, drawShape, type Drawing } from '@/ui/drawing/shapes';
import { ENAMELS, PAINT } from '@/ui/tokens';
import { drawAwning, drawWall, drawWindowRow } from './building-parts';

const { red, teal } = ENAMELS;

export const BAKERY: Drawing = [
  drawShape(getRectPath(34, -132, 13, 30), PAINT.coral),
  ...drawWall(124, 98, PAINT.gold),
  drawShape('M-68-96L-54-118H54L68-96Z', red.shade),
  ...drawWindowRow(2, -88, 94),
  drawShape('M-33-64V-98Q-20-98-17-105Q0-117 17-105Q20-98 33-98V-64Z', red.base),
  drawLine('M-29-68V-94Q-17-95-14-102Q0-111 14-102Q17-95 29-94V-68Z', PAINT.gold, 1.2),
  drawShape('M-20-75C-28-98 28-98 20-75Z', PAINT.goldShade),
  drawLine('M-12-81L-7-87M-2-81L3-88M8-81L12-86', PAINT.cream, 2.6),
  drawShape(getRectPath(-54, -46, 72, 38), PAINT.cream),
  drawShape(
    repeatPath(
      4,
      (index) =>
        `M${index * 16 - 48}-12c-2-11 14-11 12 0Z${getCirclePath(index * 16 - 42, -31, 4.5)}`,
    ),
    PAINT.wood,
    1.3,
  ),
  drawLine('M-54-25H18', PAINT.ink, 1.6),
  drawShape(getRectPath(27, -46, 25, 46) + getRectPath(-57, -11, 78, 5), red.base),
  drawShape(getArchPath(33, -36, 13, 18), PAINT.sky, 1.4),
  ...drawAwning(11, -59, red.base),
];

export const COURIER_BICYCLE: Drawing = [
  ...drawOutlinedLine(getCirclePath(-17, -11, 9.5) + getCirclePath(17, -11, 9.5), PAINT.cream, 1),
  ...drawOutlinedLine('M-17-11L-8-25H12L-2-11ZM17-11L10-32H15M-2-11L-9-29', PAINT.sea, 1.6),
  drawLine('M-13-31H-5', PAINT.ink, 3.5),
  drawShape(getRectPath(-32, -40, 17, 16), PAINT.gold, 1.6),
  drawLine('M-32-35H-15', PAINT.ink, 1.3),
];

export const CAFE_TABLE: Drawing = [
  ...drawOutlinedLine('M0-1V-48M-26-1V-25M-26-12H-16V-1M26-1V-25M26-12H16V-1', PAINT.wood, 1.4),
  drawShape(getRectPath(-15, -22, 30, 5) + 'M5-22v-6h6v6Z', PAINT.white, 1.5),
  drawShape('M-31-43Q-24-62 0-63Q24-62 31-43Z', red.base),
  drawShape('M-12-43Q-10-58 0-63Q10-58 12-43Z', PAINT.cream, 1.6),
];

export const TOWN_BUS: Drawing = [
  drawShape('M-30-48v-9h20v9ZM-6-48v-6h22v6Z', PAINT.wood, 1.6),
  drawShape('M-46-8V-41Q-46-48-39-48H33Q40-48 42-40L47-24V-8Z', PAINT.cream),
  drawShape('M-46-8V-24H47V-8Z', teal.base),
  drawLine('M-41-19H37', PAINT.gold, 2.2),
  drawShape(
    `${repeatPath(4, (index) => getRectPath(index * 16 - 40, -42, 12, 13))}M25-42H35L39-29H25Z`,
    PAINT.sky,
    1.4,
  ),
  drawShape(getCirclePath(-27, -8, 7.5) + getCirclePath(27, -8, 7.5), PAINT.slate),
  drawFill(
    getCirclePath(-27, -8, 3) + getCirclePath(27, -8, 3) + getCirclePath(43, -18, 2.6),
    PAINT.gold,
  ),
];
