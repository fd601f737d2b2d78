import { getCirclePath, getRectPath } from '@/ui/drawing/paths';
import {
  drawFill,
  drawLine,
  drawOutlinedLine,
  drawShape,
  transformDrawing,
  type Drawing,
} from '@/ui/drawing/shapes';
import { ENAMELS, PAINT } from '@/ui/tokens';

function drawJar(color: string): Drawing {
  return [
    drawShape('M-8-10Q-12-8-12-3V10Q-12 14-8 14H8Q12 14 12 10V-3Q12-8 8-10Z', PAINT.white),
    drawFill('M-11-3H11V10Q11 13 8 13H-8Q-11 13-11 10Z', color),
    drawShape(getRectPath(-9, -14, 18, 4.5) + getCirclePath(0, 5, 4), PAINT.gold, 1.5),
  ];
}

export const THREE_JARS: Drawing = [
  transformDrawing(drawJar(PAINT.leaf), { y: -16 }),
  transformDrawing(drawJar(ENAMELS.blue.base), { x: -15, y: 13 }),
  transformDrawing(drawJar(PAINT.coral), { x: 15, y: 13 }),
];

export const MAGNIFIED_RECEIPT: Drawing = [
  drawShape('M-25-27H7V23L2 19L-3 23L-9 19L-14 23L-20 19L-25 23Z', PAINT.cream),
  drawLine('M-19-20H0M-19-13H-12M-19-6H-15M-19 12H-12', PAINT.slate),
  ...drawOutlinedLine('M15 12L26 24', PAINT.wood, 5),
  drawShape(getCirclePath(4, -1, 17), PAINT.gold),
  drawShape(getCirclePath(4, -1, 12), PAINT.white, 1.5),
  drawLine('M-2-1L2 4L10-6', ENAMELS.green.base, 4),
];

export const COIN_TAP: Drawing = [
  drawShape('M-25-17H-9V-24H-3V-17H6Q19-17 19-4V0H7V-3Q7-6 3-6H-25Z', PAINT.stone),
  drawShape(getRectPath(-28, -21, 5, 19) + getRectPath(-15, -29, 18, 5), PAINT.coral),
  drawShape(getCirclePath(13, 12, 7) + getCirclePath(0, 23, 7), PAINT.gold),
  drawLine('M13 9V15M0 20V26', PAINT.goldShade, 2.6),
  drawShape('M-14 3C-17 8-20 11-20 14a6 6 0 0 0 12 0C-8 11-11 8-14 3Z', PAINT.sky, 1.6),
];

export const ALARM_CLOCK: Drawing = [
  ...drawOutlinedLine('M-12 20L-17 27M12 20L17 27M0-18V-25', PAINT.gold, 2.6),
  drawShape('M-25-10C-33-22-16-33-8-23ZM25-10C33-22 16-33 8-23Z', PAINT.gold),
  drawShape(getCirclePath(0, 3, 22), PAINT.coral),
  drawShape(getCirclePath(0, 3, 16.5), PAINT.white, 1.5),
  drawLine('M-7-1L0 6L9-6', PAINT.ink, 3.4),
];

export const SNEAKER: Drawing = [
  transformDrawing(
    [
      drawLine('M-32-8H-26M-34 0H-27M-32 8H-28', PAINT.cream, 2.4),
      drawShape('M-21 10V-20Q-12-15-2-22C0-8 10-3 21-1Q29 1 29 10Z', PAINT.coral),
      drawShape(
        'M16 10Q16 2 21-1Q29 1 29 10ZM-23 10H30Q31 18 24 18H-20Q-24 18-23 10Z',
        PAINT.white,
      ),
      drawLine('M-4-11L0-13M0-5L4-8M6-1L9-4', PAINT.white, 2.4),
      drawShape(getCirclePath(-12, -3, 4.5), PAINT.gold, 1.5),
    ],
    { x: 1, y: 1, rotation: -12 },
  ),
];

export const CUT_PRICE_TAG: Drawing = [
  drawLine('M12-10Q6-18 14-30', PAINT.cream),
  transformDrawing(
    [
      drawShape('M0-20L12-9V18H-12V-9Z', PAINT.gold),
      drawShape(getCirclePath(0, -11, 2), PAINT.cream, 1.3),
      drawLine('M4.5 0C-4-4-9 3 0 5S4 14-4.5 10M0-4V14', ENAMELS.red.base, 2.4),
    ],
    { x: 13, y: 10, rotation: -8 },
  ),
  drawShape('M-18-8L6-29Q4-19-15-6ZM-18-19L9-11Q0-7-18-16Z', PAINT.white, 1.5),
  ...drawOutlinedLine(getCirclePath(-23, -19, 5) + getCirclePath(-20, -3, 5), PAINT.coral, 2.4),
];

const HYDRA_HEAD: Drawing = [
  ...drawOutlinedLine('M5 25C26 22 8 2 16-10', PAINT.leaf, 6.5),
  drawShape('M12-17L9-26L18-20Z', PAINT.gold, 1.4),
  drawShape('M10-12Q11-23 22-20L32-15L31-11L23-10L29-5Q13 0 10-12Z', PAINT.leaf),
  drawLine('M16-16l4 4m0-4l-4 4', PAINT.ink, 1.6),
];

export const HYDRA_AND_SWORD: Drawing = [
  ...HYDRA_HEAD,
  { transform: 'scale(-1 1)', children: HYDRA_HEAD },
  drawShape('M-4.500 12V-24L0-33L4.500-24V12Z', PAINT.white),
  drawLine('M0-23V10', PAINT.stone, 1.6),
  ...drawOutlinedLine('M-10 13H10M0 14V28', PAINT.gold, 3.6),
];

export const SPEECH_BUBBLES: Drawing = [
  drawShape('M2-3H22Q28-3 28 3V15Q28 21 23 21V28L14 21H2Q-4 21-4 15V3Z', PAINT.gold),
  drawLine('M5 14h.1M12 14h.1M19 14h.1', PAINT.ink, 3.6),
  drawShape(
    'M-21-26H8Q15-26 15-19V0Q15 7 8 7H-11L-22 16V7Q-28 6-28 0V-19Q-28-26-21-26Z',
    PAINT.white,
  ),
  drawShape('M-6.500 1C-25-10-13-25-6.500-15C0-25 12-10-6.500 1Z', PAINT.coral, 1.6),
];

export const UMBRELLA: Drawing = [
  drawLine('M-24-27l-2 5M-14-32l-2 5M20-31l-2 5M29-23l-2 5', PAINT.sky, 2.4),
  ...drawOutlinedLine('M0-27V22a5 5 0 0 1-10 0', PAINT.cream, 2.2),
  drawShape('M-29 2C-28-32 28-32 29 2Q20-5 11 2Q0-5-11 2Q-20-5-29 2Z', PAINT.coral),
  drawShape('M-11 2Q-11-16 0-23.500Q11-16 11 2Q0-5-11 2Z', PAINT.cream, 1.6),
  drawShape(getCirclePath(15, 17, 8), PAINT.gold),
  drawLine('M15 13.500V20.500', PAINT.goldShade, 2.8),
];
