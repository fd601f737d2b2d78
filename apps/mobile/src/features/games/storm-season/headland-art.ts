import {
  getArchPath,
  getCirclePath,
  getEllipsePath,
  getRaysPath,
  getRectPath,
  repeatPath,
} from '@/ui/drawing/paths';
import {
  drawFill,
  drawLine,
  drawShade,
  drawShape,
  transformDrawing,
  type Drawing,
} from '@/ui/drawing/shapes';
import { ENAMELS, PAINT } from '@/ui/tokens';

export const GROUND_VIEW_BOX = '0 0 180 120';

export const QUAY: Drawing = [
  drawFill(getRectPath(0, 0, 180, 120), PAINT.stone),
  drawLine(
    repeatPath(
      5,
      (row) =>
        `M0 ${24 * (row + 1)}H180` +
        repeatPath(6, (column) => `M${column * 32 + (row % 2) * 16} ${24 * row}v24`),
    ),
    PAINT.slate,
    1,
  ),
  drawShape(getRectPath(-4, 1, 188, 8), PAINT.wood),
];

const GULL: Drawing = [
  drawLine('M10 14v6M14 14v6', PAINT.ink, 1.2),
  drawShape('M3 3L-2 5L3 6Z', PAINT.gold, 1),
  drawShape('M3 4Q5 -2 10 3L11 7L23 9Q16 17 8 15Q2 12 3 4Z', PAINT.white, 1.3),
  drawFill(getCirclePath(6, 4, 0.9), PAINT.ink),
];

const CRAB: Drawing = [
  drawLine('M-6 1l-5 4M6 1l5 4M-5 -2l-5 -5M5 -2l5 -5', PAINT.ink, 1.4),
  drawShape(
    getEllipsePath(0, 0, 7, 4.5) + getCirclePath(-10, -8, 2.6) + getCirclePath(10, -8, 2.6),
    PAINT.coral,
    1.3,
  ),
  drawShape(getCirclePath(-2.4, -5, 1.6) + getCirclePath(2.4, -5, 1.6), PAINT.white, 1),
];

export const CLIFF: Drawing = [
  drawShape('M2 2H184V124H-2L3 84L0 60L5 34Z', PAINT.wood),
  drawShade('M0 78L40 70L84 82L130 68L180 78V92L126 84L80 96L36 84L0 92ZM150 10H180V62L160 56Z'),
  drawShape(
    'M1 1H184V12Q170 20 156 12Q140 20 124 12Q108 20 92 12Q76 20 60 12Q44 20 30 12Q14 20 1 12Z',
    PAINT.leaf,
  ),
  drawShape(getArchPath(96, 76, 34, 48), PAINT.woodShade),
  drawFill(getArchPath(102, 83, 22, 41), PAINT.ink),
  drawShape('M150 62H184V68H156Z', PAINT.woodShade, 1.5),
  transformDrawing(GULL, { x: 154, y: 42 }),
  drawShape('M22 124Q22 94 44 96Q66 94 70 124Z', PAINT.slate),
  transformDrawing(CRAB, { x: 45, y: 91 }),
];

export const LIGHTHOUSE_VIEW_BOX = '0 0 36 84';
export const LIGHTHOUSE: Drawing = [
  drawFill(getCirclePath(18, 19, 17), PAINT.gold, 0.35),
  drawFill('M10 28H26L31 84H5Z', PAINT.white),
  drawFill('M9 38H27L28 50H8ZM7 61H29L30 72H6Z', ENAMELS.red.base),
  drawLine('M10 28H26L31 84H5Z'),
  drawShape(getArchPath(14, 73, 8, 11), PAINT.woodShade, 1.4),
  drawShape(getRectPath(12, 13, 12, 12), PAINT.gold),
  drawShape('M8 13L18 3L28 13ZM6 25H30V29H6Z', ENAMELS.blue.base),
];

export const SEA_VIEW_BOX = '0 0 400 140';
export const SEA: Drawing = [
  {
    ...drawShape(`M-10 6${repeatPath(14, () => 'q15 10 30 0')}V150H-10Z`, PAINT.sea),
    opacity: 0.88,
  },
  drawLine(
    repeatPath(18, (index) => `M${(index * 67) % 390} ${18 + index * 6}q6 4 12 0`),
    PAINT.white,
    1.5,
  ),
];

export const SKY_VIEW_BOX = '0 0 330 200';
const CLOUD_PATH = 'M0 24Q-2 12 12 12Q16 -2 32 2Q44 -4 52 10Q68 8 68 24Z';

export function drawClouds(color: string): Drawing {
  const cloud = [drawShape(CLOUD_PATH, color, 1.5)];
  return [
    transformDrawing(cloud, { x: 128, y: 10, scale: 0.7 }),
    transformDrawing(cloud, { x: 222, y: 2, scale: 0.55 }),
    transformDrawing(cloud, { x: -16, y: 56, scale: 0.6 }),
  ];
}

export const SUN: Drawing = [
  drawFill(getRaysPath(150, 30, 220, 12), PAINT.cream, 0.4),
  drawShape(getCirclePath(150, 30, 18), PAINT.gold),
];

export const RAIN: Drawing = [
  drawLine(
    repeatPath(70, (index) => `M${(index * 47) % 340} ${(index * index * 13) % 197}l-4 11`),
    PAINT.white,
    1.2,
  ),
];

export const WIND: Drawing = [
  drawLine(
    repeatPath(7, (index) => `M${110 + ((index * 71) % 170)} ${14 + index * 11}h34q9 0 8 -6t-8 -2`),
    PAINT.white,
  ),
];

export const LIGHTNING: Drawing = [
  drawShape('M140 24L122 58H134L120 92L152 50H139L154 24Z', PAINT.gold),
];

export const TWISTER: Drawing = [
  {
    ...drawShape(
      'M172 -4H274Q266 26 240 42Q222 58 230 86Q204 64 206 44Q178 26 172 -4Z',
      PAINT.stone,
    ),
    opacity: 0.85,
  },
  drawLine('M184 10q36 12 78 0M196 26q24 9 52 0M210 43q12 4 24 0M214 60h10', PAINT.slate),
];
