import { getArchPath, getCirclePath, getRectPath, repeatPath } from '@/ui/drawing/paths';
import {
  drawFill,
  drawLine,
  drawOutlinedLine,
  drawShape,
  transformDrawing,
  type Drawing,
  type Shape,
} from '@/ui/drawing/shapes';
import { ENAMELS, PAINT } from '@/ui/tokens';
import { drawAwning, drawWall } from './building-parts';

const { green, red } = ENAMELS;

/** Six fruits stacked on a surface at (x, y). */
function drawFruitPile(x: number, y: number, color: string): Shape {
  const path = repeatPath(3, (rowIndex) =>
    repeatPath(3 - rowIndex, (index) =>
      getCirclePath(x - 8 + 4 * rowIndex + 8 * index, y - 4 - 6 * rowIndex, 4),
    ),
  );
  return drawShape(path, color, 1.2);
}

/** Its origin is its centre. */
export const MANGO: Drawing = [
  drawShape(
    'M2-17C24-19 27 10 6 20C-4 25-20 24-20 16C-20 10-15 8-14-1C-13-10-7-16 2-17Z',
    PAINT.gold,
  ),
  drawFill('M7-16C24-12 23 10 6 19Q-2 22-9 22C10 14 16-2 7-16Z', PAINT.orange),
  drawLine('M-8-2Q-7-8-2-11', PAINT.cream, 2.6),
  drawShape('M4-18Q-6-31-22-20Q-8-11 4-18L7-24Z', PAINT.leaf),
];

export function drawStall(awningColor: string, fruitColor: string): Drawing {
  return [
    ...drawOutlinedLine('M-35-2V-58M35-2V-58', PAINT.wood, 2),
    drawFruitPile(-16, -22, fruitColor),
    drawFruitPile(16, -22, PAINT.gold),
    ...drawWall(74, 22, PAINT.wood),
    drawLine('M-35-11H35', PAINT.woodShade, 1.4),
    drawShape(getRectPath(-12, -18, 24, 13), awningColor, 1.4),
    drawLine('M-6-11.500H6', PAINT.cream),
    drawShape('M-37-66L0-78L37-66Z', awningColor, 1.6),
    ...drawAwning(7, -66, awningColor),
  ];
}

export const MARKET_HALL: Drawing = [
  ...drawWall(140, 72, PAINT.cream),
  drawShape('M-78-70L-58-96H58L78-70Z', green.base),
  drawLine('M-62-74L-51-92M-48-74L-41-92M62-74L51-92M48-74L41-92', PAINT.leaf, 1.6),
  drawShape(getArchPath(-33, -132, 66, 66), green.shade),
  drawLine(getArchPath(-28.5, -127.5, 57, 57), PAINT.gold, 1.2),
  transformDrawing(MANGO, { y: -95, scale: 0.85 }),
  drawShape(
    repeatPath(3, (index) => getArchPath(index * 44 - 61, -56, 34, 56)),
    green.shade,
  ),
  drawFruitPile(-44, -14, PAINT.coral),
  drawFruitPile(0, -14, PAINT.gold),
  drawFruitPile(44, -14, PAINT.mint),
  drawShape(
    repeatPath(3, (index) => getRectPath(index * 44 - 61, -14, 34, 14)),
    PAINT.wood,
    1.6,
  ),
  ...drawAwning(13, -64, PAINT.orange),
];

export const FRUIT_CART: Drawing = [
  ...drawOutlinedLine('M22-22L40-29M20-14V-1', PAINT.wood, 1.8),
  drawFruitPile(-12, -30, PAINT.leaf),
  drawFruitPile(12, -30, PAINT.orange),
  drawShape('M-28-30H28L24-13H-24Z', red.base),
  drawLine('M-22-25H22', PAINT.gold, 1.5),
  drawShape(getCirclePath(-8, -11, 10.5), PAINT.cream),
  drawLine('M-8-21V-1M-18-11H2M-15-18L-1-4M-1-18L-15-4', PAINT.ink, 1.3),
];

export const FRUIT_CRATES: Drawing = [
  drawFruitPile(-14, -32, PAINT.gold),
  drawFruitPile(15, -16, PAINT.coral),
  drawShape(
    getRectPath(-28, -16, 28, 16) + getRectPath(1, -16, 28, 16) + getRectPath(-28, -32, 28, 16),
    PAINT.wood,
    1.6,
  ),
  drawLine('M-23-8H-5M6-8H24M-23-24H-5', PAINT.woodShade, 2.4),
];
