import { createRange } from '@money-quests/rules/collections';
import {
  getCirclePath,
  getEllipsePath,
  getRectPath,
  getSparklePath,
  repeatPath,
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

const LAMP: Drawing = [
  drawFill('M-13 30L-78 150H78L13 30Z', PAINT.orange, 0.35),
  drawFill('M-9 30L-42 150H42L9 30Z', PAINT.gold, 0.5),
  drawLine('M0 -40V14'),
  drawShape(getCirclePath(0, 30, 5), PAINT.cream, 1.5),
  drawShape('M-15 30Q-14 14 0 13Q14 14 15 30Z', PAINT.orange),
];

const WINDOW: Drawing = [
  drawShape(getRectPath(0, 0, 52, 56), ENAMELS.slate.shade),
  drawLine(
    repeatPath(8, (index) => `M${8 + index * 5.5} ${6 + ((index * 17) % 38)}l-3 8`),
    PAINT.sky,
    1.2,
  ),
  ...drawOutlinedLine('M0 0H52V56H0ZM26 0V56M0 28H52', PAINT.cream, 2),
];

const SHELF: Drawing = [
  ...[ENAMELS.blue.tint, PAINT.coral, PAINT.leaf].map((color, index) =>
    drawShape(`M${4 + index * 12} 0v-11l2 -2v-2h5v2l2 2v11Z`, color, 1.4),
  ),
  drawShape(getRectPath(0, 0, 44, 4), PAINT.wood, 1.5),
];

export const ROOM_VIEW_BOX = '0 0 330 150';
export const ROOM: Drawing = [
  drawFill(
    repeatPath(14, (index) => getRectPath(index * 24, 0, 12, 150)),
    ENAMELS.blue.base,
    0.3,
  ),
  transformDrawing(WINDOW, { x: -22, y: 44 }),
  transformDrawing(SHELF, { x: 294, y: 70 }),
  transformDrawing(LAMP, { x: 110 }),
  transformDrawing(LAMP, { x: 220 }),
];

export const WOOD_GRAIN_VIEW_BOX = '0 0 330 180';
export const WOOD_GRAIN: Drawing = [
  drawFill(getEllipsePath(165, 50, 150, 56), PAINT.gold, 0.28),
  drawShade(repeatPath(5, (index) => getRectPath(0, 24 + index * 34, 330, 1.5))),
];

const TEACUP: Drawing = [
  drawShape(getEllipsePath(0, 12, 24, 7), PAINT.white),
  ...drawOutlinedLine('M14 -5q11 -1 8 7q-2 4 -10 3', ENAMELS.blue.tint, 1.5),
  drawShape('M-16 -10Q-15 13 0 13Q15 13 16 -10Z', ENAMELS.blue.tint),
  drawShape(getEllipsePath(0, -10, 16, 5), PAINT.woodShade),
];

const BISCUIT_PLATE: Drawing = [
  drawShape(getEllipsePath(0, 6, 36, 12), PAINT.white),
  ...[-14, 14, 0].map((x) => drawShape(getEllipsePath(x, Math.abs(x) / 4, 12, 6), PAINT.gold, 1.5)),
  drawDottedLine('M-19 4L-4 -1L4 1L19 4', PAINT.woodShade, 2.4, 7.5),
];

export const PLACE_SETTING_VIEW_BOX = '0 0 200 56';
export const PLACE_SETTING: Drawing = [
  transformDrawing(BISCUIT_PLATE, { x: 60, y: 28 }),
  transformDrawing(TEACUP, { x: 146, y: 28 }),
];

export const CLOUD_VIEW_BOX = '0 0 100 44';
const CLOUD_PATH =
  'M14 35Q1 34 2 23Q3 13 15 13Q19 3 33 6Q42 -1 54 4Q68 0 75 9Q90 6 93 17Q100 21 97 29Q95 36 84 35Q74 40 62 36Q50 41 38 36Q24 40 14 35Z';

export function drawCloud(color: string): Drawing {
  return [drawShape(CLOUD_PATH, color), drawShape(getCirclePath(22, 40.5, 2.6), color, 1.4)];
}

export const SPARKLES: Drawing = [
  drawShape(
    getSparklePath(50, 20, 16) + getSparklePath(20, 26, 9) + getSparklePath(80, 16, 10),
    PAINT.gold,
    1.4,
  ),
];

export const PROP_VIEW_BOX = '0 0 80 52';
export const STEAM: Drawing = [
  drawLine('M9 15q-4 -4 0 -7t0 -7M16 13q-3 -3 0 -6t0 -5', PAINT.white, 2),
];

export function drawTeapot(color: string): Drawing {
  return [
    drawShade(getEllipsePath(42, 48, 26, 4)),
    ...drawOutlinedLine('M58 22Q73 19 71 31Q70 40 59 41', color, 3),
    drawShape('M26 42Q14 40 13 28L8 19H17L21 29L27 28Z', color),
    drawShape('M31 48Q19 40 24 26Q28 16 42 16Q56 16 60 26Q65 40 53 48Z', color),
    drawShade('M53 48Q65 40 60 26Q58 42 42 48Z'),
    drawLine('M26 32q4 -5 8 0t8 0t8 0t8 0', PAINT.cream, 2.4),
    drawShape(getCirclePath(42, 9, 3), PAINT.gold, 1.6),
    drawShape('M31 18Q42 5 53 18Z', PAINT.cream),
  ];
}

/** One sheet per `sheetCount`. An empty pile is drawn as a single ticked receipt. */
export function drawBillPile(sheetCount: number): Drawing {
  const sheetPath = 'M-22 -9H22L30 9H-30Z';
  if (sheetCount === 0) {
    const tick = drawOutlinedLine('M-11 -12L-3 -2L14 -24', PAINT.leaf, 5);
    return [transformDrawing([drawShape(sheetPath, PAINT.white), ...tick], { x: 40, y: 40 })];
  }
  return createRange(sheetCount).map((index) =>
    transformDrawing(
      [
        drawShape(sheetPath, index % 3 === 1 ? PAINT.pink : PAINT.white, 1.4),
        drawLine('M-17 -4H2M-19 0H0M-21 4H-4', PAINT.slate, 1.2),
        drawFill('M8 -5H19L22 3H9Z', ENAMELS.red.base),
      ],
      { x: 38 + ((index * 3) % 5), y: 40 - index * 3, rotation: ((index * 5) % 9) - 4 },
    ),
  );
}

/** `goalRatio` is the savings divided by the goal. The dashed line marks a ratio of 1. */
export function drawSavingsJar(goalRatio: number): Drawing {
  const jarPath = 'M29 8V12Q22 14 22 20V44Q22 49 27 49H53Q58 49 58 44V20Q58 14 51 12V8Z';
  const fillHeight = Math.min(31, 24 * goalRatio);
  return [
    drawShade(getEllipsePath(41, 48, 24, 4)),
    drawFill(jarPath, ENAMELS.teal.tint),
    drawFill(getRectPath(23, 48 - fillHeight, 34, fillHeight), PAINT.gold),
    { ...drawLine('M22 24H58', ENAMELS.red.base, 1.8), strokeDasharray: '3 4' },
    drawShape(getSparklePath(40, 37, 7), PAINT.cream, 1.2),
    drawLine(jarPath),
    drawShape(getRectPath(27, 3, 26, 6), PAINT.leaf),
  ];
}
