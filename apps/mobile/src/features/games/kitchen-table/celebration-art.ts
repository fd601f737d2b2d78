import { createRange, getItemAt } from '@money-quests/rules/collections';
import { getEllipsePath, getRectPath, getSparklePath } from '@/ui/drawing/paths';
import { drawFill, drawLine, drawShape, transformDrawing, type Drawing } from '@/ui/drawing/shapes';
import { PAINT } from '@/ui/tokens';
import { ROOM } from './kitchen-art';

const FLAG_COLORS = [PAINT.gold, PAINT.sea, PAINT.cream, PAINT.leaf, PAINT.lilac];

export const DECORATED_ROOM: Drawing = [
  drawFill(getRectPath(0, 0, 330, 150), PAINT.orange),
  ...ROOM,
  ...createRange(15).map((index) =>
    drawShape(
      `M${index * 22} -1h22l-11 20z`,
      getItemAt(FLAG_COLORS, index % FLAG_COLORS.length),
      1.4,
    ),
  ),
];

function drawPancakeStack(pancakeCount: number): Drawing {
  const topY = -pancakeCount * 5;
  return [
    drawShape(getEllipsePath(0, 0, 36, 9), PAINT.white),
    ...createRange(pancakeCount).map((index) =>
      drawShape(getEllipsePath(index % 2, -3 - index * 5, 25, 7), PAINT.gold, 1.5),
    ),
    drawFill(getEllipsePath(0, topY + 2, 16, 4), PAINT.woodShade),
    drawLine(`M-9 ${topY + 4}v9M8 ${topY + 4}v13`, PAINT.woodShade, 4),
    drawShape(getRectPath(-5, topY - 3, 10, 6), PAINT.cream, 1.2),
  ];
}

export const PANCAKES_VIEW_BOX = '0 0 280 60';
export const PANCAKES: Drawing = [
  transformDrawing(drawPancakeStack(3), { x: 44, y: 46, scale: 0.85 }),
  transformDrawing(drawPancakeStack(8), { x: 140, y: 49 }),
  transformDrawing(drawPancakeStack(3), { x: 236, y: 46, scale: 0.85 }),
  drawShape(getSparklePath(92, 20, 10) + getSparklePath(190, 16, 12), PAINT.cream, 1.2),
];
