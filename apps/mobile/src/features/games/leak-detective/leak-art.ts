import { getCirclePath, getEllipsePath, getStarPath, repeatPath } from '@/ui/drawing/paths';
import { drawFill, drawLine, drawShade, drawShape, type Drawing } from '@/ui/drawing/shapes';
import { PAINT } from '@/ui/tokens';

export const PIGGY_BANK_VIEW_BOX = '0 0 84 64';

const PIGGY_BANK_BODY: Drawing = [
  drawShape('M31 50h13v16H31Z', PAINT.orange),
  drawLine('M11 33c-8 1-10-7-5-7s1 9-4 10', PAINT.pink),
  drawShape('M18 46h9v13h-9ZM49 46h9v13h-9Z', PAINT.pink),
  drawShape(getEllipsePath(40, 35, 30, 20), PAINT.pink),
  drawShade('M12 42a30 20 0 0 0 56 0c-14 10-42 10-56 0Z'),
  drawShape(getEllipsePath(71, 38, 8, 8), PAINT.coral),
  drawLine('M69 36v4M74 36v4M22 24l11-3'),
  drawShape('M40 19c-1-19 27-18 26 3Z', PAINT.wood),
  drawLine('M49 8l-1 11M58 8v12M42 12l22 3', PAINT.woodShade, 1.5),
  drawShape('M34 20c8-5 30-3 40 6-12-2-28-4-40-6Z', PAINT.woodShade),
];

export const WORRIED_PIGGY_BANK: Drawing = [
  ...PIGGY_BANK_BODY,
  drawShape(getCirclePath(55, 32, 5), PAINT.white, 1.5),
  drawFill(getCirclePath(56, 34, 2.2), PAINT.ink),
  drawLine('M50 47q5-5 10-1'),
  drawShape('M42 27q6 8 0 9-6-1 0-9Z', PAINT.sky, 1.2),
];

export const HAPPY_PIGGY_BANK: Drawing = [
  ...PIGGY_BANK_BODY,
  drawLine('M51 33q4-6 8 0M49 42q5 7 11 3'),
  drawFill(getEllipsePath(44, 38, 4, 2.5), PAINT.coral),
];

export const DROP_VIEW_BOX = '0 0 20 26';
export const DROP: Drawing = [
  drawShape('M10 2C13 8 18 12 18 16.5a8 8 0 0 1-16 0C2 12 7 8 10 2Z', PAINT.gold),
  drawLine('M6 16q0 4 3 5', PAINT.white),
];

export const STAR_VIEW_BOX = '0 0 24 24';
export const STAR: Drawing = [drawShape(getStarPath(12, 13, 11), PAINT.gold)];

export const WAVE_VIEW_BOX = '0 0 320 6';
export const WAVE: Drawing = [
  drawFill(`M0 7V3${repeatPath(10, () => 'q8-5 16 0t16 0')}V7Z`, PAINT.gold),
];

export const BRICKS_VIEW_BOX = '0 0 320 260';
export const BRICKS: Drawing = [
  drawShade(
    repeatPath(13, (row) =>
      repeatPath(8, (column) => `M${column * 46 - (row % 2) * 23} ${row * 20}h43v17h-43Z`),
    ),
  ),
];

export const CRACK_VIEW_BOX = '0 0 60 60';
export const CRACK: Drawing = [
  drawLine(
    'M60 3 47 11 33 7 18 12M47 11l-5 12-11 6M47 11l7 15-3 13 5 12M42 23l12 3M33 7l-3-7',
    PAINT.slate,
    0.8,
  ),
];
