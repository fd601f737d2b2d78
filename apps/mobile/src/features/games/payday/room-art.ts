import { WEEK_COUNT } from '@money-quests/rules/games/payday';
import { BAKERY } from '@/features/quests/art/bakery-landmarks';
import { getCirclePath, getRectPath, repeatPath } from '@/ui/drawing/paths';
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
import { ENAMELS, PAINT, type Enamel } from '@/ui/tokens';

/** A phone shows only the panelling at the bottom. */
export const ROOM_VIEW_BOX = '0 0 340 220';
export const JAR_VIEW_SIZE = 80;

const { red, teal } = ENAMELS;
const LINE_WIDTH = 1.4;

const WINDOW: Drawing = [
  drawFill(getRectPath(0, 0, 120, 92), PAINT.sky),
  drawShape(getCirclePath(96, 20, 9), PAINT.gold, LINE_WIDTH),
  drawFill(getRectPath(0, 70, 120, 22), PAINT.sea),
  transformDrawing(BAKERY, { x: 58, y: 92, scale: 0.56 }),
  ...drawOutlinedLine(getRectPath(0, 0, 120, 92), PAINT.white, 2),
  drawShape(
    'M-10-4H18Q16 44-2 58L4 92H-10ZM130-4H102Q104 44 122 58L116 92H130Z',
    red.base,
    LINE_WIDTH,
  ),
  drawLine('M-2 0V50M7 0Q6 30 0 46M122 0V50M113 0Q114 30 120 46', red.shade, 1),
  drawShape(getRectPath(-15, -8, 150, 5) + getRectPath(-12, 91, 144, 6), PAINT.wood, LINE_WIDTH),
];

const BOOKSHELF: Drawing = [
  drawShape(getRectPath(4, -24, 7, 24), PAINT.lilac, LINE_WIDTH),
  drawShape(getRectPath(11, -20, 6, 20), PAINT.leaf, LINE_WIDTH),
  drawLine('M56-20L46-36', PAINT.ink, LINE_WIDTH),
  drawShape(getRectPath(26, -20, 36, 20), PAINT.coral, LINE_WIDTH),
  drawShape(getCirclePath(37, -10, 6) + getRectPath(47, -15, 11, 4), PAINT.cream, 1),
  drawShape('M0 0H68V5H0ZM8 5H16L8 13ZM60 5H52L60 13Z', PAINT.wood, LINE_WIDTH),
  drawLine('M24 34Q34 8 44 34', PAINT.ink, LINE_WIDTH),
  drawShape('M24 32H44V42L52 46V68H16V46L24 42Z', PAINT.white, LINE_WIDTH),
  drawShape('M26 52H42V57Q34 65 26 57Z', red.base, 1),
];

const PANELLING: Drawing = [
  drawFill(getRectPath(0, 0, 340, 70), teal.base),
  drawLine(
    repeatPath(17, (index) => `M${10 + 20 * index} 0v70`),
    teal.shade,
    1,
  ),
  drawShade(getRectPath(0, 0, 340, 7)),
  drawShape(getRectPath(-4, -3, 348, 5), PAINT.white, LINE_WIDTH),
];

const PLANT: Drawing = [
  drawShape(
    'M0-14Q-14-18-12-32Q-2-28 0-14Q-5-32 1-42Q7-30 0-14Q3-28 13-30Q13-17 0-14Z',
    PAINT.leaf,
    LINE_WIDTH,
  ),
  drawShape('M-8-15H8L6 0H-6Z', PAINT.orange, LINE_WIDTH),
];

const ALARM_CLOCK: Drawing = [
  drawLine('M-5-4L-8 0M5-4L8 0'),
  drawShape(getCirclePath(-7, -21, 4) + getCirclePath(7, -21, 4), PAINT.gold, LINE_WIDTH),
  drawShape(getCirclePath(0, -12, 10), PAINT.white, LINE_WIDTH),
  drawLine('M0-18V-12L4-10', PAINT.ink, LINE_WIDTH),
];

const ROOM: Drawing = [
  drawFill(getRectPath(0, 0, 340, 220), red.tint),
  drawDottedLine(
    repeatPath(9, (row) => `M${(row % 2) * 9} ${8 + 16 * row}H345`),
    PAINT.cream,
    3.5,
    18,
  ),
  transformDrawing(WINDOW, { x: 110, y: 18 }),
  transformDrawing(BOOKSHELF, { x: 260, y: 46 }),
  transformDrawing(PANELLING, { y: 156 }),
  transformDrawing(PLANT, { x: 113, y: 220 }),
  transformDrawing(ALARM_CLOCK, { x: 227, y: 220 }),
];

/** One row per week. Each finished week is struck through. */
function drawCalendar(finishedWeekCount: number): Drawing {
  const getRowPath = (index: number): string => `M8 ${26 + 12 * index}H45`;
  return [
    drawLine('M12 0L26-10L40 0', PAINT.ink, LINE_WIDTH),
    drawShape(getRectPath(0, 0, 52, 72), PAINT.white, LINE_WIDTH),
    drawShape(getRectPath(0, 0, 52, 15), teal.base, LINE_WIDTH),
    drawDottedLine(repeatPath(WEEK_COUNT, getRowPath), PAINT.slate, 3, 5.9),
    drawLine(repeatPath(finishedWeekCount, getRowPath), red.base, 3),
  ];
}

export function drawRoom(finishedWeekCount: number): Drawing {
  return [
    ...ROOM,
    transformDrawing(drawCalendar(finishedWeekCount), { x: 20, y: 32, rotation: -3 }),
  ];
}

export function drawJar(enamel: Enamel): Drawing {
  return [
    drawShape('M22 12v5c-8 3-12 8-12 15v38q0 9 9 9h42q9 0 9-9V32c0-7-4-12-12-15v-5z', enamel.tint),
    drawLine('M17 46V33q0-6 6-9', PAINT.white, 3),
    drawShape(getRectPath(18, 3, 44, 11), enamel.base),
    drawLine('M26 6.5v4m7-4v4m7-4v4m7-4v4m7-4v4', enamel.shade, 1.5),
  ];
}
