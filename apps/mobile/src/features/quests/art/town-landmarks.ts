import {
  getArchPath,
  getCirclePath,
  getRectPath,
  getScallopPath,
  repeatPath,
} from '@/ui/drawing/paths';
import { drawFill, drawLine, drawOutlinedLine, drawShape, type Drawing } from '@/ui/drawing/shapes';
import { ENAMELS, PAINT } from '@/ui/tokens';
import { drawAwning, drawWall, drawWindowRow } from './building-parts';

const { red, green, teal } = ENAMELS;

export function drawHouse(wallColor: string, roofColor: string): Drawing {
  return [
    drawShape(getRectPath(12, -92, 9, 18), PAINT.cream),
    ...drawWall(60, 66, wallColor),
    drawShape('M-35-64L-24-84H24L35-64Z', roofColor),
    {
      ...drawLine('M-19-67L-14-81M-6-67L-5-81M6-67L5-81M19-67L14-81', PAINT.ink, 1.3),
      opacity: 0.4,
    },
    ...drawWindowRow(2, -57, 26),
    drawShape(getArchPath(-21, -28, 16, 28), roofColor),
    drawShape(getRectPath(5, -26, 15, 14), PAINT.gold, 1.6),
  ];
}

export function drawTownhouse(wallColor: string, awningColor: string): Drawing {
  return [
    drawShape('M-30-96V-104Q-16-104-15-116Q0-132 15-116Q16-104 30-104V-96Z', wallColor),
    ...drawWall(60, 96, wallColor),
    drawShape(getCirclePath(0, -110, 4.5) + getRectPath(-33, -99, 66, 5), PAINT.cream, 1.6),
    ...drawWindowRow(2, -88, 26),
    drawShape(getRectPath(-22, -62, 44, 12), awningColor, 1.6),
    drawLine('M-15-56H2M7-56H15', PAINT.gold, 2.6),
    drawShape(getRectPath(-23, -32, 26, 23), PAINT.sky, 1.6),
    drawShape(getRectPath(9, -32, 14, 32), PAINT.woodShade, 1.6),
    ...drawAwning(5, -45, awningColor),
  ];
}

function drawTree(fruit: Drawing): Drawing {
  return [
    drawShape('M-7 0Q-2-18-12-40H12Q2-18 7 0Z', PAINT.woodShade),
    drawShape(getScallopPath(-19, -46, 16, 8) + getScallopPath(19, -46, 16, 8), green.base),
    drawShape(getScallopPath(0, -57, 21, 10), PAINT.leaf),
    ...fruit,
  ];
}

const FRUIT_POSITIONS = ['-27-47', '-10-65', '9-68', '0-52', '27-49'];

export const TAMARIND_TREE = drawTree(
  drawOutlinedLine(FRUIT_POSITIONS.map((point) => `M${point}q-2 5 2 8`).join(''), PAINT.wood, 2.4),
);

export const MANGO_TREE = drawTree([
  drawShape(
    FRUIT_POSITIONS.map((point) => `M${point}c7 0 6 10-2 11c-4-3-4-11 2-11Z`).join(''),
    PAINT.gold,
    1.4,
  ),
]);

export const PALM_TREE: Drawing = [
  drawShape('M-5 0Q-6-44 5-76H10Q2-42 5 0Z', PAINT.wood),
  drawLine('M-4-14H3M-3-28H3M-2-42H4M1-56H5', PAINT.woodShade, 1.5),
  drawShape('M7-77Q-16-76-19-52Q-6-66 7-77Q30-76 32-52Q20-66 7-77Z', green.base),
  drawShape(
    'M7-77Q-14-94-30-72Q-12-78 7-77Q4-102-15-98Q-2-90 7-77Q12-103 31-97Q17-90 7-77Q30-93 43-70Q26-78 7-77Z',
    PAINT.leaf,
  ),
  drawShape(getCirclePath(3, -73, 3.5) + getCirclePath(11, -73, 3.5), PAINT.woodShade, 1.4),
];

export const STREET_LAMP: Drawing = [
  drawShape('M-5 0L-2-10V-46H2V-10L5 0ZM-9-60L0-68L9-60Z', teal.base, 1.6),
  drawFill(getCirclePath(0, -53, 15), PAINT.gold, 0.28),
  drawShape('M-4-46L-7-60H7L4-46Z', PAINT.gold, 1.6),
];

export const CLOUD: Drawing = [
  drawFill(
    'M-34 0a9 9 0 0 1 6-16a14 14 0 0 1 26-7a11 11 0 0 1 20 7a8.500 8.500 0 0 1 10 16Z',
    PAINT.white,
    0.92,
  ),
];

export const GULLS: Drawing = [
  drawLine('M0 0q5-6 9 0q4-6 9 0M24-10q4-5 7 0q3-5 7 0', PAINT.ink, 1.6),
];

function getPennantsPath(firstIndex: number): string {
  return repeatPath(3, (index) => {
    const x = (3 * index + firstIndex - 4) * 13;
    return `M${x - 5} ${(14 - (x * x) / 257).toFixed(1)}h10l-5 11Z`;
  });
}

/** 120 wide. Its origin is halfway between its two ends. */
export const BUNTING: Drawing = [
  drawLine('M-60 0Q0 28 60 0', PAINT.ink, 1.4),
  ...[red.base, PAINT.gold, PAINT.sea].map((color, index) =>
    drawShape(getPennantsPath(index), color, 1.2),
  ),
];
