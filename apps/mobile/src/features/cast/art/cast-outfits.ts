import { mirrorCircle, mirrorPath } from '@/features/avatar/art/geometry';
import {
  LAPELS_PATH,
  SHIRT_COLLAR_PATH,
  UNDERSHIRT_PATH,
  type Outfit,
} from '@/features/avatar/art/outfits';
import { drawDottedLine, drawLine, drawOutlinedLine, drawShape } from '@/ui/drawing/shapes';
import { ENAMELS, PAINT } from '@/ui/tokens';

const { red, green, plum, blue, slate } = ENAMELS;
const APRON_PATH = `M38 107H82L84 124H36Z${mirrorPath('M39 93L44 91L47 107L41 107Z')}`;
const NECKLACE_PATH = 'M49 93Q60 116 71 93';

export const BAKER_APRON: Outfit = {
  color: PAINT.white,
  front: [
    drawShape(APRON_PATH, red.base),
    drawShape(
      'M49 88Q60 97 71 88L72 94L62 101L68 108L60 105L52 108L58 101L48 94Z',
      PAINT.gold,
      1.6,
    ),
    drawLine('M52 117L55 113M59 117L62 113M66 117L69 113', PAINT.cream),
  ],
};

export const WORK_APRON: Outfit = {
  color: PAINT.slate,
  front: [
    drawShape(APRON_PATH, PAINT.wood),
    drawShape(SHIRT_COLLAR_PATH, slate.tint, 1.6),
    ...drawOutlinedLine('M66 118V109', red.base, 2.5),
    ...drawOutlinedLine('M73 118L74 110', PAINT.gold, 2),
    drawShape('M60 115H79V124H60Z', PAINT.woodShade, 1.5),
  ],
};

export const SWEATER_VEST: Outfit = {
  color: blue.tint,
  back: [drawShape('M34 95L50 89H70L86 95Q83 110 88 124H32Q37 110 34 95Z', green.base)],
  front: [
    drawLine('M38 113L45 107L60 119L75 107L82 113L75 119L60 107L45 119Z', PAINT.gold, 1.6),
    drawShape(SHIRT_COLLAR_PATH, PAINT.white, 1.6),
  ],
};

export const CARDIGAN: Outfit = {
  color: PAINT.goldShade,
  back: [drawShape(UNDERSHIRT_PATH, plum.base)],
  front: [
    drawShape(mirrorPath('M48 87Q46 108 55 124L44 124Q34 106 39 92Z'), PAINT.gold),
    drawDottedLine(NECKLACE_PATH, PAINT.ink, 6, 4.4),
    drawDottedLine(NECKLACE_PATH, PAINT.white, 3.8, 4.4),
  ],
};

export const PINSTRIPE_SUIT: Outfit = {
  color: plum.base,
  back: [
    drawLine(
      mirrorPath('M23 107L23 122M29 100L29 122M35 97L35 122M41 110L41 122'),
      PAINT.lilac,
      0.9,
    ),
    drawShape(UNDERSHIRT_PATH, PAINT.ink),
  ],
  front: [
    drawShape(LAPELS_PATH, plum.shade, 1.6),
    drawShape(mirrorPath('M50 86L56 100L41 103L45 91Z'), PAINT.pink, 1.6),
    drawShape('M80 116L83 108L86 112L90 108L91 116Z', PAINT.gold, 1.3),
  ],
};

export const ADVISER_JACKET: Outfit = {
  color: PAINT.cream,
  back: [drawShape(UNDERSHIRT_PATH, blue.shade)],
  front: [
    drawShape(LAPELS_PATH, PAINT.white, 1.6),
    drawShape('M80 110H95V117H80Z', PAINT.gold, 1.4),
    drawLine('M84 113.500H91', PAINT.ink, 1.3),
  ],
};

export const STREAMER_JACKET: Outfit = {
  color: slate.shade,
  front: [
    drawShape(
      mirrorPath('M20 124Q19 114 25 108L28 115Q29 106 36 102Q35 111 40 114L44 109Q50 116 48 124Z'),
      PAINT.orange,
      1.4,
    ),
    drawShape(mirrorPath('M44 82Q50 93 60 97L60 105Q44 102 39 92Z'), red.base),
    drawLine('M60 105V122', PAINT.gold),
    drawShape(mirrorCircle(46, 94, 1.8), PAINT.gold, 1),
  ],
};
