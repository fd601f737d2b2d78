import type { Asset, AssetId } from '@money-quests/rules/games/storm-season';
import { getCirclePath, getRectPath, repeatPath } from '@/ui/drawing/paths';
import {
  drawFill,
  drawLine,
  drawOutlinedLine,
  drawShade,
  drawShape,
  transformDrawing,
  type Drawing,
} from '@/ui/drawing/shapes';
import { ENAMELS, PAINT } from '@/ui/tokens';

export const ASSET_VIEW_BOX = '0 0 64 64';

const ASSET_DRAWINGS: Record<AssetId, Drawing> = {
  bike: [
    ...drawOutlinedLine(getCirclePath(15, 51, 10) + getCirclePath(49, 51, 10), PAINT.stone, 1),
    ...drawOutlinedLine('M15 51L25 36H44L31 51ZM31 51L24 32M49 51L42 29', PAINT.orange, 1.6),
    drawLine('M20 30H28M39 28H47', PAINT.ink, 3.5),
  ],
  cart: [
    drawLine('M14 30V42M50 30V42M54 43L61 38'),
    drawShape('M9 32L14 23H50L55 32Z', PAINT.white),
    drawFill(
      repeatPath(3, (index) => getRectPath(16 + index * 13, 24, 6, 7)),
      ENAMELS.red.base,
    ),
    drawShape(getRectPath(10, 41, 44, 14), PAINT.pink),
    drawShape(
      repeatPath(3, (index) => `M${19 + index * 9} 41a4 5 0 0 1 8 0Z`),
      PAINT.gold,
      1.4,
    ),
    drawShape(getCirclePath(20, 57, 6) + getCirclePath(44, 57, 6), PAINT.wood),
  ],
  radio: [
    drawLine('M42 38L52 24'),
    drawShape('M14 62V44Q14 37 21 37H43Q50 37 50 44V62Z', ENAMELS.red.base),
    drawShape(getCirclePath(26, 50, 7.5), PAINT.cream, 1.5),
    drawLine('M22 47H30M21 50H31M22 53H30', PAINT.ink, 1),
    drawShape(getCirclePath(42, 46, 2.6) + getCirclePath(42, 55, 2.6), PAINT.gold, 1.3),
  ],
  laptop: [
    drawShape(getRectPath(13, 28, 38, 26), PAINT.slate),
    drawFill(getRectPath(16, 31, 32, 20), PAINT.mint),
    drawLine('M19 47L26 40L32 44L44 34', ENAMELS.green.base),
    drawShape('M13 54H51L58 62H6Z', PAINT.stone),
  ],
  tent: [
    drawShape('M5 62L32 27L59 62Z', PAINT.gold),
    drawShade('M32 27L59 62H42Z'),
    drawShape('M23 62L32 40L41 62Z', PAINT.woodShade),
  ],
};

const SANDBAG_PATH = 'q0 -4 7.5 -4t7.5 4t-7.5 4t-7.5 -4Z';
export const SANDBAGS: Drawing = [
  drawShape(
    repeatPath(4, (index) => `M${2 + index * 15} 59${SANDBAG_PATH}`),
    PAINT.cream,
    1.5,
  ),
  drawShape(`M3 52${SANDBAG_PATH}M46 52${SANDBAG_PATH}`, PAINT.cream, 1.5),
  drawLine(
    repeatPath(4, (index) => `M${7 + index * 15} 60h5`),
    PAINT.wood,
    1.2,
  ),
];

export const UMBRELLA: Drawing = [
  drawLine('M32 1V27q0 3 -3 3'),
  drawShape('M4 21Q8 3 32 3Q56 3 60 21Q51 15 42 20Q32 15 22 20Q13 15 4 21Z', ENAMELS.blue.base),
  drawShape('M22 20Q23 7 32 3Q41 7 42 20Q32 15 22 20Z', PAINT.gold, 1.5),
];

const DEBRIS: Drawing = [
  ...drawOutlinedLine('M20 36q5 5 1 10t2 10M40 36q-4 6 1 10', PAINT.leaf, 1.6),
  drawShape('M2 63Q8 54 20 57Q32 51 44 57Q57 54 62 63Z', PAINT.woodShade, 1.5),
];

export function drawAsset({ id, isBroken }: Asset): Drawing {
  if (!isBroken) return ASSET_DRAWINGS[id];
  return [
    transformDrawing(ASSET_DRAWINGS[id], { x: 17, y: -1, rotation: 18, scale: 0.9 }),
    ...DEBRIS,
  ];
}
