import { mirrorPath } from '@/features/avatar/art/geometry';
import {
  CROPPED_HAIR_PATH,
  HAIR_COLORS,
  PARTED_HAIR_PATH,
  type Hairstyle,
} from '@/features/avatar/art/hairstyle';
import { getCirclePath, getScallopPath } from '@/ui/drawing/paths';
import { drawFill, drawLine, drawOutlinedLine, drawShape } from '@/ui/drawing/shapes';
import { ENAMELS, PAINT } from '@/ui/tokens';

const { black, espresso, silver } = HAIR_COLORS;

export const BAKER_HAT: Hairstyle = {
  back: [drawShape(getScallopPath(34, 56, 11, 7) + getScallopPath(86, 56, 11, 7), espresso.base)],
  front: [
    drawShape(PARTED_HAIR_PATH, espresso.base),
    drawShape('M38 28C22 24 28 5 44 10C50 1 70 1 76 10C92 5 98 24 82 28Z', PAINT.white),
    drawLine('M45 12Q44 17 47 21M75 12Q76 17 73 21M60 13V20', PAINT.stone),
    drawShape('M37 26Q60 20 83 26L84 37Q60 30 36 37Z', ENAMELS.red.base),
  ],
};

export const BIKE_HELMET: Hairstyle = {
  front: [
    drawShape(CROPPED_HAIR_PATH, black.base),
    drawShape('M30 46C26 22 42 10 60 10S94 22 90 46L82 39H38Z', PAINT.gold),
    drawLine(`M60 16V25${mirrorPath('M49 18Q46 22 46 27M39 25Q36 29 36 33')}`, PAINT.ink, 4),
    drawShape('M33 42Q60 22 87 42Q60 33 33 42Z', ENAMELS.teal.base),
  ],
};

export const SILVER_BUN: Hairstyle = {
  back: [drawShape(getScallopPath(60, 17, 12, 9), silver.base)],
  front: [
    drawShape(
      'M35 55q-8-4-5-12q-3-9 5-14q2-9 12-9q13-6 26 0q10 0 12 9q8 5 5 14q3 8-5 12C82 42 72 38 60 32C48 38 38 42 35 55Z',
      silver.base,
    ),
    drawLine(mirrorPath('M55 27Q42 30 36 41M48 25Q42 26 40 30'), silver.detail, 1.5),
    ...drawOutlinedLine('M49 19Q60 15 71 19', ENAMELS.plum.base, 2.5),
  ],
};

export const RECEDING_HAIR_WITH_LOUPE: Hairstyle = {
  front: [
    drawShape(mirrorPath('M35 56C28 48 29 32 44 26Q40 36 40 44L38.500 54Z'), silver.base),
    ...drawOutlinedLine('M36 38Q60 28 84 38', PAINT.woodShade, 2.5),
    drawShape(getCirclePath(71, 30, 8), PAINT.goldShade),
    drawShape(getCirclePath(71, 30, 4.6), PAINT.sky, 1.4),
  ],
};

export const POMPADOUR: Hairstyle = {
  front: [
    drawShape(
      'M36 62C31 48 29 36 34 28C30 14 46 7 62 8C74 9 82 8 87 5C92 14 89 22 85 26C91 36 89 48 84 62L81 60L80 41L76 33Q66 32 60 37Q54 32 44 33L40 41L39 60Z',
      black.base,
    ),
    drawLine('M40 25C44 14 62 16 78 14M51 27Q64 21 80 22', black.detail),
  ],
};

export const FLAME_SPIKES: Hairstyle = {
  front: [
    drawShape(CROPPED_HAIR_PATH, black.base),
    drawShape(
      'M39 40Q28 30 30 16L39 22Q38 11 46 5L52 15Q56 6 66 3L68 14Q75 8 84 8L81 20L91 18Q91 32 81 40L74 34L66 40L60 34L51 40L47 34Z',
      '#F0452B',
    ),
    drawFill('M46 32L45 19L53 25L61 13L65 24L75 18L74 30L66 35L60 30L52 35Z', PAINT.gold),
  ],
};
