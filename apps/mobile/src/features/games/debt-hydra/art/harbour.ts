import { getCirclePath, getRectPath, repeatPath } from '@/ui/drawing/paths';
import {
  drawFill,
  drawLine,
  drawShade,
  drawShape,
  transformDrawing,
  type Drawing,
} from '@/ui/drawing/shapes';
import { ENAMELS, PAINT } from '@/ui/tokens';

export const SEA_COLOR = ENAMELS.teal.base;

const CLOUD: Drawing = [
  drawFill('M0 0a9 9 0 0 1 10-12a14 14 0 0 1 27-2a10 10 0 0 1 15 14Z', PAINT.cream, 0.85),
];

const LIGHTHOUSE: Drawing = [
  drawShape('M-11 0L-7-58H7L11 0Z', PAINT.cream),
  drawShape('M-10-14L-9-26H9L10-14ZM-8-38L-7.5-48H7.5L8-38Z', ENAMELS.red.base),
  drawShape(getRectPath(-6, -68, 12, 10), PAINT.gold),
  drawShape('M-9-68L0-78L9-68Z', ENAMELS.red.base),
];

const BOAT: Drawing = [
  drawShape('M0-6V-38L20-10H0Z', PAINT.cream),
  drawShape('M-16-6H22L15 3H-10Z', PAINT.orange),
];

function drawHouse(color: string): Drawing {
  return [
    drawShape(getRectPath(0, -30, 24, 30), color),
    drawShape('M-3-30L12-43L27-30Z', ENAMELS.plum.base),
    drawFill(
      getRectPath(5, -23, 5, 7) + getRectPath(14, -23, 5, 7) + getRectPath(9, -10, 6, 10),
      PAINT.ink,
    ),
  ];
}

export const HARBOUR_VIEW_BOX = '0 0 640 170';
export const HARBOUR_ART: Drawing = [
  drawFill(getCirclePath(320, 120, 88), PAINT.gold, 0.35),
  drawFill(getCirclePath(320, 120, 58), PAINT.gold),
  ...[
    { x: 40, y: 40 },
    { x: 170, y: 28 },
    { x: 430, y: 36 },
    { x: 530, y: 24 },
  ].map((position) => transformDrawing(CLOUD, position)),
  drawFill('M0 130V84Q70 56 130 92T250 130ZM640 130V104Q560 84 500 110T410 130Z', PAINT.lilac),
  ...[PAINT.gold, PAINT.cream, PAINT.coral, PAINT.mint, PAINT.cream, PAINT.orange].map(
    (color, index) => transformDrawing(drawHouse(color), { x: 4 + index * 29, y: 128 }),
  ),
  transformDrawing(LIGHTHOUSE, { x: 560, y: 128 }),
  drawShape(getRectPath(-4, 126, 648, 50), PAINT.sea),
  drawLine(
    repeatPath(11, (index) => `M${index * 60 + 8} ${136 + (index % 3) * 7}h18`),
    PAINT.sky,
  ),
  transformDrawing(BOAT, { x: 84, y: 148 }),
];

export const BODY_VIEW_BOX = '0 0 340 44';
export const BODY_ART: Drawing = [
  drawShape(
    repeatPath(11, (index) => `M${34 + index * 25} 24l11-21l11 21Z`),
    PAINT.orange,
  ),
  drawShape('M4 46C8 22 30 17 60 15Q170 8 280 15C310 17 332 22 336 46Z', ENAMELS.plum.base),
  drawLine(
    repeatPath(14, (index) => `M${28 + index * 21} ${22 + (index % 2) * 6}q5 6 10 0`),
    PAINT.lilac,
  ),
];

export const WAVE_VIEW_BOX = '0 0 1200 14';
export const WAVE_ART: Drawing = [
  drawShape(`M-4 20V3H0${repeatPath(40, () => 'q15 14 30 0')}h4V20Z`, SEA_COLOR),
];

export const CANNON_VIEW_BOX = '0 0 48 56';
export const CANNON_ART: Drawing = [
  drawShape('M16 8H32L37 38a13 13 0 0 1-26 0Z', PAINT.slate),
  drawShade('M27 8H32L37 38a13 13 0 0 1-10 12Z'),
  drawShape(getRectPath(13, 2, 22, 7) + getRectPath(11, 28, 26, 5), PAINT.gold),
  drawShape(getRectPath(3, 32, 8, 22) + getRectPath(37, 32, 8, 22), PAINT.wood),
];

export const CHEST_VIEW_BOX = '0 0 56 48';
export const CHEST_ART: Drawing = [
  drawShape('M8 26L4 8Q28-2 52 8L48 26Z', ENAMELS.red.shade),
  ...[16, 40, 28].map((x) => drawShape(getCirclePath(x, 22, 8), PAINT.gold)),
  drawShape(getRectPath(5, 25, 46, 21), PAINT.wood),
  drawShape(
    getRectPath(11, 25, 5, 21) + getRectPath(40, 25, 5, 21) + getRectPath(24, 25, 8, 10),
    PAINT.gold,
  ),
];
