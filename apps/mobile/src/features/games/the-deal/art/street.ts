import type { SellerId } from '@money-quests/rules/games/the-deal';
import {
  getArchPath,
  getCirclePath,
  getRaysPath,
  getRectPath,
  getScallopPath,
  repeatPath,
} from '@/ui/drawing/paths';
import {
  drawFill,
  drawLine,
  drawOutlinedLine,
  drawShape,
  transformDrawing,
  type Drawing,
} from '@/ui/drawing/shapes';
import { ENAMELS, PAINT, type Enamel } from '@/ui/tokens';

export const STREET_VIEW_BOX = '0 0 640 200';
export const AWNING_VIEW_BOX = '0 0 140 22';
export const INTERIOR_VIEW_BOX = '0 0 140 80';

const TREE: Drawing = [
  ...drawOutlinedLine('M0 0V-70M0-40L14-60', PAINT.woodShade, 6),
  drawShape(getScallopPath(0, -96, 36, 10), PAINT.orange),
  drawFill(getScallopPath(-10, -104, 16, 7), PAINT.gold),
  drawShape('M22-36q9-2 9 7q-9 2-9-7ZM-24-16q-2-9 7-9q2 9-7 9Z', PAINT.coral, 1.5),
];

const STREET_LAMP: Drawing = [
  drawLine('M0 0V-104', PAINT.ink, 4),
  drawShape('M-6-104L-10-122H10L6-104Z', PAINT.gold),
  drawShape('M-12-122L0-132L12-122Z', PAINT.slate),
];

export const STREET_ART: Drawing = [
  drawFill(
    repeatPath(
      5,
      (index) => `M${index * 140 - 20} 200V46l30-24l30 24V32h14V18h10V32h26V58h30V200Z`,
    ),
    PAINT.lilac,
  ),
  drawFill(
    repeatPath(48, (index) =>
      getArchPath((index % 16) * 40 + 8, 68 + Math.floor(index / 16) * 42, 14, 22),
    ),
    PAINT.cream,
    0.6,
  ),
  ...[80, 190, 560].map((x) => transformDrawing(TREE, { x, y: 200 })),
  ...[36, 440, 604].map((x) => transformDrawing(STREET_LAMP, { x, y: 200 })),
];

function drawAwning({ base }: Enamel): Drawing {
  const getStripePath = (index: number): string => `M${index * 20} 0v11a10 9 0 0 0 20 0V0Z`;
  return [
    drawShape(
      repeatPath(4, (index) => getStripePath(2 * index)),
      base,
    ),
    drawShape(
      repeatPath(3, (index) => getStripePath(2 * index + 1)),
      PAINT.cream,
    ),
  ];
}

export const SHOP_ART: Record<SellerId, { enamel: Enamel; awning: Drawing; interior: Drawing }> = {
  vic: {
    enamel: ENAMELS.plum,
    awning: drawAwning(ENAMELS.plum),
    interior: [
      drawLine(
        repeatPath(9, (index) => `M${14 + index * 14} 0V80`),
        PAINT.lilac,
        3,
      ),
      drawShape(
        'M-2 0H44Q38 34 18 48Q26 64 24 82H-2ZM142 0H96Q102 34 122 48Q114 64 116 82H142Z',
        ENAMELS.red.base,
      ),
      drawLine('M0 48H18M122 48H140', PAINT.gold, 4),
    ],
  },
  lin: {
    enamel: ENAMELS.green,
    awning: drawAwning(ENAMELS.green),
    interior: [
      drawShape(getRectPath(10, 20, 12, 14) + getRectPath(114, 22, 16, 12), PAINT.sky),
      drawShape(
        getRectPath(26, 24, 10, 10) + getCirclePath(104, 27, 6) + getRectPath(14, 48, 18, 12),
        PAINT.gold,
      ),
      ...drawOutlinedLine('M0 36H140M0 62H140', PAINT.wood, 2),
    ],
  },
  blaze: {
    enamel: ENAMELS.red,
    awning: drawAwning(ENAMELS.red),
    interior: [
      drawFill(getRaysPath(70, 48, 110, 12), PAINT.gold),
      ...drawOutlinedLine(getCirclePath(70, 46, 34), PAINT.white, 4),
    ],
  },
};
