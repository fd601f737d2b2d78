import type { Avatar } from '@money-quests/rules/avatars';
import { getStarPath } from '@/ui/drawing/paths';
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

export interface Outfit {
  color: string;
  /** Over the torso and behind the neck. */
  back?: Shape[];
  /** Over the neck. */
  front: Shape[];
}

const { red, green, plum, blue, teal } = ENAMELS;
const DENIM = { base: '#4A7FC1', light: '#7FAAE0' };
const CREW_COLLAR_PATH = 'M49.500 90C51 102 69 102 70.500 90';
export const SHIRT_COLLAR_PATH = mirrorPath('M50 86L60 98L52 104L45 91Z');
export const UNDERSHIRT_PATH = 'M48 90H72L70 124H50Z';
export const LAPELS_PATH = mirrorPath('M47 89L58 124L50 124L38 106L43 102L38 97Z');

export const OUTFIT_ART: Record<Avatar['outfit'], Outfit> = {
  hoodie: {
    color: red.base,
    back: [drawShape('M35 94C32 76 88 76 85 94L60 104Z', red.shade)],
    front: [
      drawLine(mirrorPath('M53 104L52 116'), PAINT.cream, 2.2),
      drawShape(mirrorPath('M38 85C44 92 52 96 60 99L60 104C48 108 30 100 33 91Z'), red.base),
    ],
  },
  tee: {
    color: PAINT.gold,
    front: [
      ...drawOutlinedLine(CREW_COLLAR_PATH, teal.base, 2.5),
      drawShape('M63 104L52 114H59L56 122L69 110H61Z', red.base, 1.5),
    ],
  },
  jersey: {
    color: green.base,
    front: [
      drawFill(mirrorPath('M37 95L44 92.500L44 122L37 122Z') + 'M56.500 104h7v18h-7Z', PAINT.cream),
      drawShape('M51 88L60 99L69 88L74 91L60 107L46 91Z', PAINT.gold, 1.6),
      drawShape('M73 105H84V112L78.500 117L73 112Z', PAINT.gold, 1.5),
    ],
  },
  denim: {
    color: DENIM.base,
    back: [drawShape(UNDERSHIRT_PATH, PAINT.white)],
    front: [
      drawShape(
        mirrorPath('M49 86L52 104L46 101L39 105L38 93ZM33 110L45 110L45 115L39 118L33 115Z'),
        DENIM.light,
        1.6,
      ),
      drawFill(mirrorCircle(39, 113.5, 1.5), PAINT.ink),
    ],
  },
  varsity: {
    color: PAINT.cream,
    back: [
      drawShape('M35 94.500L50 89H70L85 94.500Q89 108 87 124H33Q31 108 35 94.500Z', plum.base),
    ],
    front: [
      drawLine('M60 102V122'),
      ...drawOutlinedLine(mirrorPath('M48 89Q50 98 60 102'), PAINT.gold, 3.5),
      drawDottedLine('M55.500 109V120', PAINT.cream, 3, 7),
      drawShape(getStarPath(75, 111, 8), PAINT.gold, 1.4),
    ],
  },
  kurta: {
    color: PAINT.sea,
    front: [
      drawShape('M55.500 98H64.500V124H55.500Z', PAINT.cream, 1.5),
      drawShape(mirrorPath('M50 86Q53 93 60 94L60 101Q50 100 47 91Z'), PAINT.cream, 1.6),
      drawDottedLine('M60 106V120', PAINT.goldShade, 3, 5.5),
      drawLine(mirrorPath('M44 99L49 104L45 108L50 112L46 116L50 120'), PAINT.gold, 2),
    ],
  },
  dashiki: {
    color: PAINT.orange,
    back: [
      drawShape('M33 95L50 89H70L87 95Q84 118 60 128Q36 118 33 95Z', plum.shade, 1.6),
      drawShape('M43 92L50 89H70L77 92Q75 108 60 117Q45 108 43 92Z', PAINT.gold, 1.4),
    ],
    front: [
      drawDottedLine(mirrorPath('M39 98Q43 113 58 121'), PAINT.cream, 3, 5),
      drawLine(`M60 104V112${mirrorPath('M51 98L48 100M55 103L52 107')}`, red.base, 2.2),
    ],
  },
  overalls: {
    color: PAINT.coral,
    front: [
      ...drawOutlinedLine(CREW_COLLAR_PATH, PAINT.cream, 2),
      drawShape(`M38 109H82V124H38Z${mirrorPath('M36 94L44 91L48 109L40 109Z')}`, DENIM.base),
      drawShape(mirrorCircle(44.5, 111, 2.8), PAINT.gold, 1.4),
      drawLine('M53 121V115H67V121', DENIM.light, 1.5),
    ],
  },
  puffer: {
    color: PAINT.lilac,
    back: [drawShape('M41 82H79V98H41Z', plum.base)],
    front: [
      drawShape(mirrorPath('M60 110L20 107Q12 113 14 124L60 124Z'), PAINT.lilac),
      drawShape(mirrorPath('M60 98L40 91Q22 93 19 107Q38 114 60 111Z'), plum.base),
      drawShape(mirrorPath('M40 81Q48 91 60 94L60 103Q44 103 38 95Q35 87 40 81Z'), PAINT.lilac),
      ...drawOutlinedLine('M60 102V108', PAINT.gold, 2),
    ],
  },
  blazer: {
    color: blue.shade,
    back: [drawShape(UNDERSHIRT_PATH, PAINT.white)],
    front: [
      drawShape('M56 98H64L62 105L65 124H55L58 105Z', red.base, 1.5),
      drawShape(LAPELS_PATH, blue.base, 1.6),
      drawShape(SHIRT_COLLAR_PATH, PAINT.white, 1.6),
      drawShape('M81 110H89V115L85 119L81 115Z', PAINT.gold, 1.2),
    ],
  },
  stripes: {
    color: PAINT.white,
    back: [
      drawFill(
        'M32 97H88L94 101H26ZM22 105.500H98L100.500 110H19.500ZM18 114.500H102L103 119H17Z',
        blue.base,
      ),
    ],
    front: drawOutlinedLine(CREW_COLLAR_PATH, red.base, 2.5),
  },
  tracksuit: {
    color: teal.base,
    front: [
      drawShape('M22 104L60 113L98 104L102 112L60 123L18 112Z', PAINT.coral, 1.5),
      drawLine('M25 102L60 110L95 102', PAINT.cream, 2.5),
      drawShape(mirrorPath('M48 83Q52 92 60 95L60 103Q48 101 44 92Z'), teal.base),
      ...drawOutlinedLine('M60 97V122', PAINT.cream, 1.2),
    ],
  },
};

/** The tile colour behind an avatar, chosen to contrast with its outfit. */
export const OUTFIT_BACKGROUNDS: Record<Avatar['outfit'], string> = {
  hoodie: PAINT.sky,
  tee: PAINT.sea,
  jersey: PAINT.pink,
  denim: PAINT.gold,
  varsity: PAINT.mint,
  kurta: PAINT.gold,
  dashiki: PAINT.mint,
  overalls: PAINT.lilac,
  puffer: PAINT.sky,
  blazer: PAINT.coral,
  stripes: PAINT.pink,
  tracksuit: PAINT.lilac,
};
