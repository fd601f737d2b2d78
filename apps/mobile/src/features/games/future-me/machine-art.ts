import type { AccountId } from '@money-quests/rules/games/future-me';
import {
  getCirclePath,
  getRaysPath,
  getRectPath,
  getStarPath,
  repeatPath,
} from '@/ui/drawing/paths';
import {
  drawFill,
  drawLine,
  drawOutlinedLine,
  drawShade,
  drawShape,
  type Drawing,
} from '@/ui/drawing/shapes';
import { ENAMELS, PAINT, type Enamel } from '@/ui/tokens';

export const SCENE_RECT = { x: 0, y: 0, width: 324, height: 164 };
export const TANK_SIZE = { width: 72, height: 66 };
export const TANK_TOP = 94;

export const ACCOUNT_ENAMELS: Record<AccountId, Enamel> = {
  pocket: ENAMELS.red,
  easy: ENAMELS.green,
  locked: ENAMELS.plum,
};

export function getTankCenterX(index: number, tankCount: number): number {
  return (SCENE_RECT.width * (index + 0.5)) / tankCount;
}

export function drawMachine(tankCount: number): Drawing {
  const getX = (index: number): number => getTankCenterX(index, tankCount);
  const pipesPath = repeatPath(tankCount, (index) => `M162 40V58H${getX(index)}V84`);
  return [
    drawFill(getRectPath(0, 0, 324, 164), ENAMELS.teal.base),
    drawFill(getRaysPath(162, 20, 260, 18), ENAMELS.teal.shade, 0.35),
    drawShape(getRectPath(-2, 158, 328, 10), PAINT.wood),
    ...drawOutlinedLine(pipesPath, PAINT.orange, 7),
    drawShape(
      repeatPath(tankCount, (index) => getRectPath(getX(index) - 8, 84, 16, 6)),
      PAINT.stone,
      1.5,
    ),
    drawShape(getRectPath(154, 43, 16, 6), PAINT.stone, 1.5),
    drawShape('M122 5h80v22l-28 16h-24l-28-16z', PAINT.cream),
    drawShade('M194 5h8v22l-28 16h-6l26-17z'),
    drawShape(getRectPath(118, 2, 88, 5), PAINT.gold, 1.5),
  ];
}

export const GEAR: Drawing = [
  drawShape(getStarPath(11, 11, 10, 9, 0.72), PAINT.stone, 1.3),
  drawShape(getCirclePath(11, 11, 3), PAINT.gold, 1.3),
];

export const VALVE_WHEEL: Drawing = [
  ...drawOutlinedLine('M13 4v18M4 13h18', PAINT.cream, 1.5),
  ...drawOutlinedLine(getCirclePath(13, 13, 9.5), PAINT.coral, 2.5),
  drawShape(getCirclePath(13, 3.5, 2.6), PAINT.gold, 1.2),
];

const GLASS: Drawing = [
  drawLine('M8 8v18M8 32v3', PAINT.white, 3),
  drawLine('M1 1v58q0 6 6 6h58q6 0 6-6V1'),
];

/** Drawn over the liquid. */
export const TANK_FRONTS: Record<AccountId, Drawing> = {
  pocket: GLASS,
  easy: GLASS,
  locked: [
    drawLine('M15 2v62M29 2v62M43 2v62M57 2v62', ENAMELS.plum.base, 2),
    drawShape('M1 1h26v6H1zM45 1h26v6H45z', ENAMELS.plum.base, 1.5),
    ...GLASS,
  ],
};

function drawPadlock(shacklePath: string): Drawing {
  return [
    ...drawOutlinedLine(shacklePath, PAINT.stone, 2),
    drawShape(getRectPath(2, 15, 20, 14), PAINT.gold, 1.5),
    drawLine('M12 20v4', PAINT.ink, 3),
  ];
}
export const CLOSED_PADLOCK = drawPadlock('M7 15v-3a5 5 0 0 1 10 0v3');
export const OPEN_PADLOCK = drawPadlock('M7 15V8a5 5 0 0 1 10 0');

export const CRACK: Drawing = [drawLine('M21 6l-6-4l-3 7l-5-5l-6 3M12 9l1 3', PAINT.ink, 1.8)];
export const DROPLET: Drawing = [drawShape('M5 1q8 10 0 11q-8-1 0-11z', PAINT.gold, 1.2)];
export const SMILEY: Drawing = [
  drawShape(getCirclePath(8, 8, 7), PAINT.gold, 1.3),
  drawLine('M5.5 6v.6M10.5 6v.6M4.8 9.6q3.2 3.4 6.4 0', PAINT.ink, 1.4),
];
export const GOAL_MARKER: Drawing = [
  { ...drawLine('M18 9h68', PAINT.ink, 1.3), strokeDasharray: '3 4' },
  drawShape('M1 1h16l6 8l-6 8H1z', PAINT.white, 1.3),
];
