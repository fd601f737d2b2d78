import type { Accessory } from '@/features/avatar/art/accessories';
import { mirrorPath } from '@/features/avatar/art/geometry';
import { HAIR_COLORS } from '@/features/avatar/art/hairstyle';
import { getEllipsePath } from '@/ui/drawing/paths';
import { drawFill, drawLine, drawShape } from '@/ui/drawing/shapes';
import { PAINT } from '@/ui/tokens';

const READING_LENSES_PATH = mirrorPath('M41 60L57 60C56 70 42 70 41 60Z');

export const EYELASHES: Accessory = {
  layer: 'head',
  shapes: [drawLine(mirrorPath('M44 56L41 53.500'), PAINT.ink, 1.8)],
};

export const WRINKLES: Accessory = {
  layer: 'skin',
  shapes: [
    {
      ...drawLine(
        mirrorPath('M52 66Q47 70 47 76M41.500 57L39 56M41.500 59.500L39.500 61M46 63Q49 64 52 63'),
        PAINT.ink,
        1.1,
      ),
      opacity: 0.45,
    },
  ],
};

export const READING_GLASSES: Accessory = {
  layer: 'head',
  shapes: [
    drawFill(READING_LENSES_PATH, PAINT.white, 0.3),
    drawLine(READING_LENSES_PATH + mirrorPath('M41 60L36 54M57 60L60 59.500'), PAINT.gold, 1.6),
  ],
};

export const GREY_MOUSTACHE: Accessory = {
  layer: 'head',
  shapes: [
    drawShape(
      'M60 67.500Q51 65 47.500 72.500Q55 73 60 70.500Q65 73 72.500 72.500Q69 65 60 67.500Z',
      HAIR_COLORS.silver.base,
      1.3,
    ),
  ],
};

export const CURLED_MOUSTACHE: Accessory = {
  layer: 'head',
  shapes: [
    drawFill(
      mirrorPath('M59.500 68Q54 67.500 51 68.500Q47 69 45.500 65.500Q45 73 59.500 70.500Z'),
      PAINT.ink,
    ),
  ],
};

export const CHIN_BEARD: Accessory = {
  layer: 'skin',
  shapes: [drawFill('M49 81Q60 85 71 81L69 87Q60 91 51 87Z', HAIR_COLORS.black.base)],
};

export const COURIER_STRAP: Accessory = {
  layer: 'neck',
  shapes: [
    drawShape('M25 96L37 92L74 124H54Z', PAINT.ink),
    drawShape('M39 107L48 100L56 107L47 114Z', PAINT.stone, 1.5),
  ],
};

export const HEADSET_MICROPHONE: Accessory = {
  layer: 'head',
  shapes: [
    drawLine('M31 69Q32 80 43 80', PAINT.ink, 2.6),
    drawShape(getEllipsePath(44, 80, 4.2, 3), PAINT.leaf, 1.6),
  ],
};
