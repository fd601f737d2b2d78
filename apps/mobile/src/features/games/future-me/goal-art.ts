import type { GoalIcon } from '@money-quests/rules/games/future-me';
import { getCirclePath, getRectPath, getStarPath } from '@/ui/drawing/paths';
import {
  drawDottedLine,
  drawLine,
  drawOutlinedLine,
  drawShade,
  drawShape,
  transformDrawing,
  type Drawing,
} from '@/ui/drawing/shapes';
import { ENAMELS, PAINT } from '@/ui/tokens';

function drawTicket(color: string): Drawing {
  return [
    drawShape('M-25-14h50v9a5 5 0 0 0 0 10v9h-50v-9a5 5 0 0 0 0-10z', color),
    drawDottedLine('M11-10v22', PAINT.ink, 1.6, 4),
    drawShape(getStarPath(-5, 1, 9), PAINT.cream, 1.3),
  ];
}

const BOOT: Drawing = [
  drawShape('M2 0h19v19q3 5 12 7q7 2 7 10H1z', PAINT.orange),
  drawShape(getRectPath(0, -3, 23, 7), PAINT.cream, 1.5),
  drawLine('M15 10h6M15 15h6M18 23l4-3', PAINT.cream, 2),
  drawShape('M0 35h41v6H18l-2-2l-2 2H0z', PAINT.woodShade, 1.5),
];

const WHEEL: Drawing = [
  drawShape(getCirclePath(0, 0, 11.5), PAINT.cream, 3.5),
  drawLine('M-10 0h20M0-10v20M-7-7l14 14M7-7l-14 14', PAINT.slate, 0.7),
];

const GUITAR: Drawing = [
  drawShape('M0-6q13 0 11 11q-1 4 3 9q7 17-14 17t-14-17q4-5 3-9q-2-11 11-11z', PAINT.coral),
  drawShape(getRectPath(-3, -28, 6, 32), PAINT.woodShade, 1.5),
  drawShape(getRectPath(-5, -36, 10, 10), PAINT.wood, 1.5),
  drawShape(getCirclePath(0, 9, 5), PAINT.ink),
  drawLine('M-1.2-27v48M1.2-27v48', PAINT.cream, 0.6),
  drawLine('M-6 22h12', PAINT.ink, 3),
];

export const GOAL_VIEW_BOX = '0 0 64 64';
export const GOAL_DRAWINGS: Record<GoalIcon, Drawing> = {
  ticket: [
    transformDrawing(drawTicket(PAINT.sea), { x: 31, y: 25, rotation: -18 }),
    transformDrawing(drawTicket(PAINT.coral), { x: 34, y: 41, rotation: 8 }),
  ],
  gift: [
    drawShape('M32 20Q10 20 15 8q8-7 17 12q9-19 17-12q5 12-17 12z', PAINT.coral),
    drawShape(getRectPath(10, 28, 44, 31), PAINT.sea),
    drawShade(getRectPath(10, 30, 44, 5)),
    drawShape(getRectPath(6, 20, 52, 11), PAINT.sky),
    drawShape(getRectPath(27, 20, 10, 39), PAINT.coral),
  ],
  shoes: [transformDrawing(BOOT, { x: 21, y: 9 }), transformDrawing(BOOT, { x: 3, y: 19 })],
  tent: [
    drawShape('M28 15V3l12 4l-12 4', PAINT.coral, 1.5),
    drawShape('M2 59q2-9 12-9h36q10 0 12 9z', PAINT.leaf),
    drawShape('M28 14l17 5l15 33l-10 2z', ENAMELS.red.base),
    drawShape('M28 14l22 40H6z', PAINT.orange),
    drawShape('M28 27q2 17 10 27H18q8-10 10-27z', ENAMELS.slate.shade, 1.5),
  ],
  bike: [
    transformDrawing(WHEEL, { x: 14, y: 42 }),
    transformDrawing(WHEEL, { x: 50, y: 42 }),
    ...drawOutlinedLine('M14 42l10-16h21L30 42zM30 42l-8-22M50 42l-8-27h7', PAINT.coral, 2),
    drawLine('M17 18h10', PAINT.ink, 4.5),
    drawShape(getCirclePath(30, 42, 3.5), PAINT.gold, 1.5),
  ],
  guitar: [transformDrawing(GUITAR, { x: 32, y: 33, rotation: 40 })],
  laptop: [
    drawShape(getRectPath(9, 11, 46, 33), PAINT.slate),
    drawShape(getRectPath(13, 15, 38, 25), PAINT.sky, 1.2),
    drawShape('M13 40l11-14l8 9l6-5l13 10z', PAINT.leaf, 1.2),
    drawShape(getCirclePath(43, 22, 3.5), PAINT.gold, 1.2),
    drawShape('M9 44h46l7 10H2z', PAINT.stone),
    drawLine('M26 50h12'),
  ],
  course: [
    drawShape('M16 24v13q16 9 32 0V24z', ENAMELS.plum.base),
    drawShape('M32 7l29 13l-29 13L3 20z', PAINT.lilac),
    ...drawOutlinedLine('M32 20l22 4v13', PAINT.gold, 1.5),
    drawShape(getRectPath(10, 48, 44, 9), PAINT.cream),
    drawShape('M28 47h8v15l-4-3l-4 3z', PAINT.coral, 1.5),
  ],
};
