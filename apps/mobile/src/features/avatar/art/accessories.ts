import type { Avatar } from '@money-quests/rules/avatars';
import { getCirclePath, getStarPath } from '@/ui/drawing/paths';
import {
  drawDottedLine,
  drawFill,
  drawLine,
  drawOutlinedLine,
  drawShape,
  type Shape,
} from '@/ui/drawing/shapes';
import { ENAMELS, PAINT } from '@/ui/tokens';
import { mirrorCircle, mirrorPath } from './geometry';

export interface Accessory {
  /** `neck` is behind the head, `skin` is under the hair and `head` is over the hair. */
  layer: 'neck' | 'skin' | 'head';
  shapes: Shape[];
}

const CHAIN_PATH = 'M46 92Q48 106 60 108Q72 106 74 92';
const GLASSES_PATH = mirrorCircle(48.8, 57.5, 9) + mirrorPath('M40 55L35.5 53M57.5 55.5L60 55');
const SUNGLASSES_PATH = mirrorPath('M39 51L57.500 51.500C58 68 39 68 39 51Z');
const SUNGLASSES_FRAME_PATH = SUNGLASSES_PATH + mirrorPath('M39 52L35.5 52M57.5 53L60 53');

export function drawHeadphones(color: string): Accessory {
  return {
    layer: 'head',
    shapes: [
      ...drawOutlinedLine('M30 52C26 6 94 6 90 52', color, 3.5),
      drawShape(mirrorPath('M32 48C21 48 21 69 32 69Z'), color),
      drawShape(mirrorPath('M31 48Q34 44 37.500 48L37.500 69Q34 73 31 69Z'), PAINT.cream),
    ],
  };
}

export const ACCESSORY_ART: Record<NonNullable<Avatar['accessory']>, Accessory> = {
  glasses: { layer: 'head', shapes: [drawLine(GLASSES_PATH, PAINT.sea, 2.2)] },
  sunglasses: {
    layer: 'head',
    shapes: [
      // The lenses are translucent, so that expressions stay visible.
      drawFill(SUNGLASSES_PATH, ENAMELS.plum.shade, 0.78),
      drawLine('M44 60L49 54M67 60L72 54', PAINT.pink, 1.5),
      drawLine(SUNGLASSES_FRAME_PATH, PAINT.ink, 3.4),
      drawLine(SUNGLASSES_FRAME_PATH, PAINT.gold, 1.4),
    ],
  },
  headphones: drawHeadphones(PAINT.coral),
  earrings: {
    layer: 'head',
    shapes: drawOutlinedLine(mirrorCircle(33, 70.5, 5.2), PAINT.gold, 1.8),
  },
  chain: {
    layer: 'neck',
    shapes: [
      drawDottedLine(CHAIN_PATH, PAINT.ink, 5.5, 3.2),
      drawDottedLine(CHAIN_PATH, PAINT.gold, 3.2, 3.2),
      drawShape(getCirclePath(60, 112, 5.5), PAINT.gold, 1.5),
      drawLine(getCirclePath(60, 112, 2.4), PAINT.goldShade, 1.4),
    ],
  },
  scarf: {
    layer: 'neck',
    shapes: [
      drawShape('M65 98H79L83 124H67Z', PAINT.gold),
      drawFill(
        'M67 107H79.500L80.200 111H67.200ZM67.500 115H80.700L81.300 119H67.800Z',
        ENAMELS.red.base,
      ),
      drawShape('M43 82Q60 90 77 82Q84 88 81 97Q60 110 39 97Q36 88 43 82Z', PAINT.gold),
      drawLine('M47 88L45 97M55.500 90L55 100M64.500 90L65 100M73 88L75 97', ENAMELS.red.base, 3.6),
    ],
  },
  'hearing-aid': {
    layer: 'head',
    shapes: [
      drawLine('M86 50Q83 53 86 59', PAINT.white, 1.5),
      drawShape('M85 49C91 44 97 53 93 64Q90 66 89 62C91 56 90 52 85 51Z', PAINT.sea, 1.5),
      drawShape(getCirclePath(86, 60, 2.1), PAINT.white, 1.1),
    ],
  },
  freckles: {
    layer: 'skin',
    shapes: [
      drawFill(mirrorCircle(46, 66, 5), PAINT.orange, 0.25),
      drawDottedLine(
        mirrorPath('M42 64L54 63.500M44 67.500L52 67M57.500 61L58 61'),
        '#5A2410',
        1.6,
        3.6,
      ),
    ],
  },
  'face-paint': {
    layer: 'skin',
    shapes: [
      drawShape(getStarPath(75, 66.5, 6.2), PAINT.gold, 1),
      drawShape('M47 61.5L40.5 67H44L42.5 72L49.5 65H46Z', PAINT.sky, 1),
    ],
  },
};
