import { createRange, getItemAt } from '@money-quests/rules/collections';
import type { WeatherId } from '@money-quests/rules/games/market-stall';
import {
  getCirclePath,
  getEllipsePath,
  getRectPath,
  getStarPath,
  repeatPath,
} from '@/ui/drawing/paths';
import { drawFill, drawLine, drawShade, drawShape, type Drawing } from '@/ui/drawing/shapes';
import { ENAMELS, PAINT } from '@/ui/tokens';

export const SCENE_RECT = { x: 0, y: 0, width: 324, height: 156 };

function drawBackdrop(skyColor: string, groundColor: string): Drawing {
  return [
    drawFill(getRectPath(0, 0, 324, 156), skyColor),
    drawShape('M262 66q22-20 44-12q12-4 24 12z', PAINT.leaf, 1.5),
    drawShape('M299 54l2-17h6l2 17z', PAINT.white, 1.5),
    drawShape('M300 37l4-6l4 6zM300 46h8v4h-8z', PAINT.coral, 1.2),
    drawShape(getRectPath(-2, 64, 328, 26), PAINT.sea, 1.5),
    drawLine('M244 72q4-3 8 0t8 0M284 77q4-3 8 0t8 0M186 75q4-3 8 0', PAINT.white, 1.2),
    drawShape(getRectPath(-2, 84, 328, 16), PAINT.stone, 1.5),
    drawLine(
      repeatPath(7, (index) => `M${186 + index * 22} 85v14`),
      PAINT.slate,
      1,
    ),
    drawShape(getRectPath(-2, 100, 328, 60), groundColor, 1.5),
  ];
}

const BUNTING_COLORS = [PAINT.gold, PAINT.coral, PAINT.mint, PAINT.white];

export const BACKDROPS: Record<WeatherId, Drawing> = {
  sun: drawBackdrop(PAINT.sky, PAINT.cream),
  cloud: drawBackdrop(ENAMELS.slate.tint, PAINT.cream),
  rain: [
    ...drawBackdrop(PAINT.slate, PAINT.stone),
    drawFill(getEllipsePath(282, 140, 26, 5) + getEllipsePath(250, 116, 16, 3), PAINT.sky),
  ],
  festival: [
    ...drawBackdrop(ENAMELS.plum.base, PAINT.pink),
    drawLine('M170 6H326', PAINT.cream, 1),
    ...createRange(9).map((index) =>
      drawShape(`M${184 + index * 16} 6h12l-6 11z`, getItemAt(BUNTING_COLORS, index % 4), 1),
    ),
  ],
};

export const SUN: Drawing = [
  drawShape(getStarPath(28, 20, 19, 12, 0.7), PAINT.orange, 1.2),
  drawShape(getCirclePath(28, 20, 11), PAINT.gold, 1.5),
];
const CLOUD_PATH = 'M12 32a9 9 0 0 1 1-18a12 12 0 0 1 22-3a9 9 0 0 1 10 6a7.5 7.5 0 0 1 0 15z';
export const WHITE_CLOUD: Drawing = [drawShape(CLOUD_PATH, PAINT.white, 1.5)];
export const RAIN_CLOUD: Drawing = [drawShape(CLOUD_PATH, PAINT.stone, 1.5)];
export const FIREWORKS: Drawing = [
  drawFill(getStarPath(18, 25, 14, 10, 0.35), PAINT.gold),
  drawFill(getStarPath(43, 20, 10, 8, 0.35), PAINT.mint),
];

/** The pattern repeats vertically with this period, so that it can scroll in a loop. */
export const RAIN_PERIOD = 52;
export const RAIN: Drawing = [
  drawLine(
    repeatPath(60, (index) => {
      const columnIndex = index % 15;
      const y = Math.floor(index / 15) * RAIN_PERIOD + ((columnIndex * 19) % 44);
      return `M${6 + columnIndex * 9.5} ${y}v7`;
    }),
    PAINT.sky,
    1.4,
  ),
];

function getAwningStripesPath(firstX: number, stripeCount: number): string {
  return repeatPath(stripeCount, (index) => `M${firstX + index * 50} 4h25v16a12.5 8 0 0 1-25 0z`);
}

export const STALL_BACK: Drawing = [
  drawShape(getRectPath(10, 14, 162, 80), ENAMELS.green.tint),
  drawShade(getRectPath(10, 14, 162, 20)),
  drawShape(getRectPath(7, 14, 6, 80) + getRectPath(169, 14, 6, 80), PAINT.wood),
  drawLine('M86 24v14M112 24v14', PAINT.ink, 1.2),
  drawShape(getAwningStripesPath(3.5, 4), ENAMELS.green.base),
  drawShape(getAwningStripesPath(28.5, 3), PAINT.cream),
  drawShape(getRectPath(77, 37, 44, 30), PAINT.wood),
  drawFill(getRectPath(80.5, 40.5, 37, 23), PAINT.ink),
];

export const COUNTER: Drawing = [
  drawShape(getRectPath(7, 92, 168, 59), PAINT.woodShade),
  drawShade(
    repeatPath(6, (index) => getRectPath(12 + (index % 3) * 54.5, index < 3 ? 98 : 126, 49, 23)),
  ),
  drawLine('M9 123.5h164', PAINT.wood, 2.5),
  drawShape(getRectPath(3, 88, 176, 7), PAINT.wood),
];

export const CRATE: Drawing = [
  drawShape(getRectPath(1, 1, 51, 10), PAINT.wood, 1.5),
  drawLine('M6 1v10M47 1v10M21 6h11', PAINT.woodShade, 1.5),
];

export const CASH_TIN: Drawing = [
  drawShape(getRectPath(1, 1, 38, 10), ENAMELS.red.base, 1.5),
  drawFill(getCirclePath(20, 6, 2), PAINT.gold),
];
export const COIN: Drawing = [drawShape(getCirclePath(5, 5, 4.2), PAINT.gold, 1.2)];
export const IOU_SPIKE: Drawing = [
  drawLine('M10 2v50'),
  drawShape('M2 55q8-9 16 0z', PAINT.slate, 1.5),
];
export const NOTE: Drawing = [drawShape('M1 2l36-1v14l-36 1z', PAINT.white, 1.2)];
export const OVERDUE_NOTE: Drawing = [
  drawShape('M1 1l36 1l-3 7l3 7l-36-1z', ENAMELS.red.tint, 1.2),
];

function drawMango(color: string, markings: Drawing): Drawing {
  return [
    drawShape('M7 3c5 0 7 4 6 8s-5 6-9 6c-2 0-1-3-2-5c-2-4 0-9 5-9z', color, 1.2),
    ...markings,
    drawShape('M7 3.5q1-3.5 5-2.5q-1 3-5 2.5z', PAINT.leaf, 0.8),
  ];
}
const SPOTS_PATH =
  getCirclePath(5, 8, 1.4) + getCirclePath(9.5, 9, 1.7) + getCirclePath(6, 13, 1.3);
export const MANGOES = {
  fresh: drawMango(PAINT.gold, [drawFill(getEllipsePath(8.5, 8, 3.2, 3.6), PAINT.coral)]),
  ripe: drawMango(PAINT.goldShade, [drawFill(SPOTS_PATH, PAINT.woodShade)]),
  spoiled: drawMango(PAINT.slate, [drawFill(SPOTS_PATH, PAINT.mint)]),
};

export const FLIES: Drawing = createRange(3).flatMap((index) => {
  const [x, y] = [8 + index * 14, 6 + (index % 2) * 7];
  return [
    drawShape(getCirclePath(x - 2, y - 2, 2) + getCirclePath(x + 2, y - 2, 2), PAINT.white, 0.6),
    drawFill(getCirclePath(x, y, 2.2), PAINT.ink),
  ];
});
