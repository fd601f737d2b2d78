import { getArchPath, getCirclePath, getRectPath } from '@/ui/drawing/paths';
import {
  drawDottedLine,
  drawFill,
  drawLine,
  drawShade,
  drawShape,
  type Drawing,
} from '@/ui/drawing/shapes';
import { ENAMELS, PAINT } from '@/ui/tokens';
import { drawWall } from './building-parts';

const { blue, red, teal } = ENAMELS;

export const LIGHTHOUSE: Drawing = [
  drawFill('M0-104L-70-120Q-76-104-70-90ZM0-104L70-120Q76-104 70-90Z', PAINT.gold, 0.55),
  drawShape('M-22 0L-13-90H13L22 0Z', PAINT.white),
  drawShape(
    'M-19.500-25L-17.700-43H17.700L19.500-25ZM-16-60L-14.300-77H14.300L16-60Z',
    red.base,
    1.6,
  ),
  drawShade('M7-90H13L22 0H12Z'),
  drawShape(getRectPath(-10, -113, 20, 18), PAINT.gold),
  drawLine('M-3.500-113V-96M3.500-113V-96M0-126V-132', PAINT.ink, 1.4),
  drawShape(
    `M-15-113L0-127L15-113Z${getRectPath(-19, -96, 38, 6)}${getArchPath(-6, -18, 12, 18)}${getArchPath(-3, -56, 6, 9)}`,
    blue.base,
  ),
];

export const COTTAGE: Drawing = [
  drawShape(getRectPath(-26, -70, 10, 20), PAINT.coral),
  ...drawWall(76, 38, PAINT.cream),
  drawShape('M-45-36L-30-60H30L45-36Z', blue.base),
  drawLine('M-32-44H32M-27-52H27', blue.shade, 1.5),
  drawShape(getArchPath(-8, -28, 16, 28), red.base),
  drawShape(getRectPath(-30, -27, 14, 14) + getRectPath(16, -27, 14, 14), PAINT.gold, 1.6),
  drawLine('M-23-27v14m-7-7h14M23-27v14m-7-7h14', PAINT.ink, 1.2),
];

export const ROCKS: Drawing = [
  drawShape('M-28 0L-20-18L-6-26L8-18L14 0Z', PAINT.stone),
  drawShade('M-6-26L8-18L14 0H-2Z'),
  drawShape('M4 0L11-12L23-13L30 0Z', PAINT.slate),
];

export function drawSailboat(sailColor: string): Drawing {
  return [
    drawShape('M-2-16V-66Q-22-46-27-16Z', PAINT.white),
    drawShape('M3-16V-58Q22-42 25-16Z', sailColor),
    drawShape('M-2-11V-74L10-70L-2-66', PAINT.gold, 1.6),
    drawShape('M-32-12H34Q28 0 19 0H-21Q-29-2-32-12Z', red.base),
    drawLine('M-24-7.500H25', PAINT.gold, 1.4),
    drawLine('M-38 2q6-4 12 0t13 0t13 0t13 0t13 0t12 0', PAINT.white),
  ];
}

export const FISHING_BOAT: Drawing = [
  drawLine('M14-16V-54L40-24M14-54L-12-40', PAINT.ink, 1.6),
  drawShape(getRectPath(-26, -38, 28, 24), PAINT.white),
  drawShape(getRectPath(-29, -43, 34, 5) + getRectPath(-21, -53, 7, 10), PAINT.coral, 1.6),
  drawShape(getCirclePath(-18, -28, 3.5) + getCirclePath(-6, -28, 3.5), PAINT.sky, 1.4),
  drawShape('M-38-17Q10-14 43-25Q39-6 28 0H-31Z', PAINT.gold),
  drawDottedLine('M-22-8H26', teal.shade, 5, 14),
  drawLine('M-42 2q6-4 13 0t14 0t14 0t14 0t14 0t12 0', PAINT.white),
];

export const BUOY: Drawing = [
  drawShape('M-9-6L-4-28H4L9-6ZM-14-7H14L11 0H-11Z', red.base, 1.6),
  drawShape('M-7-14L-5.600-21H5.600L7-14Z', PAINT.white, 1.3),
  drawShape(getCirclePath(0, -32, 4), PAINT.gold, 1.6),
  drawLine('M-20 2q5-4 10 0t10 0t10 0t10 0', PAINT.white),
];

export const STORM_CLOUD: Drawing = [
  drawLine('M-24-32l-4 10M-14-26l-4 10M18-32l-4 10M27-28l-4 10', PAINT.white),
  drawShape('M0-40L-8-22H0L-4-6L12-28H4L9-40Z', PAINT.gold, 1.6),
  drawShape(
    'M-28-38a10 10 0 0 1 0-20a15 15 0 0 1 28-6a12 12 0 0 1 22 7a10 10 0 0 1 6 19Z',
    PAINT.slate,
  ),
];
