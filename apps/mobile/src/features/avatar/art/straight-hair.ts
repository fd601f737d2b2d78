import {
  drawDottedLine,
  drawFill,
  drawLine,
  drawOutlinedLine,
  drawShade,
  drawShape,
} from '@/ui/drawing/shapes';
import { PAINT } from '@/ui/tokens';
import { mirrorPath } from './geometry';
import { CROPPED_HAIR_PATH, type HairColor, type Hairstyle } from './hairstyle';

const SHAVED_HAIR_PATH =
  'M36 55V50C36 32 46 23 60 23S84 32 84 50V55L81 53L80 43L76 36Q60 33 44 36L40 43L39 53Z';

export function drawBuzzCut(color: HairColor): Hairstyle {
  return {
    front: [
      drawShape(CROPPED_HAIR_PATH, color.base),
      drawDottedLine('M43 31Q60 26 78 31M50 25.500Q60 22.500 72 26', color.detail, 1.4, 4),
    ],
  };
}

export function drawFringe(color: HairColor): Hairstyle {
  return {
    front: [
      drawShape(
        'M35 56C29 46 28 36 32 28L27 25Q34 24 37 21C44 12 56 11 64 14L71 9L71 15C88 17 94 36 85 56L81 50L79 36Q73 41 63 41L67 34Q57 42 47 41L50 36Q45 41 40 42L39 51Z',
        color.base,
      ),
      drawLine('M40 30Q47 20 59 20M54 30Q63 27 68 22M77 23Q83 27 84 35', color.detail),
    ],
  };
}

export function drawBob(color: HairColor): Hairstyle {
  return {
    back: [
      drawShape(
        'M60 15C36 15 27 32 26 54C25 68 24 80 34 86H86C96 80 95 68 94 54C93 32 84 15 60 15Z',
        color.base,
      ),
      drawFill('M26.500 73H93.500Q93 81 85.500 85H34.500Q27 81 26.500 73Z', color.detail),
    ],
    front: [
      drawFill(
        'M33 53C30 30 42 19 60 19S90 30 87 53H82L79 39.500H55L53 33L51 39.500H41L38 53Z',
        color.base,
      ),
      drawLine('M38 31Q43 23 52 22M58 21.500H63', color.detail, 2.4),
    ],
  };
}

export function drawLongHair(color: HairColor): Hairstyle {
  return {
    back: [drawShape('M32 46H88V98H32Z', color.base), drawShade('M32 46H88V98H32Z')],
    middle: [
      drawShape(
        mirrorPath(
          'M34 34C24 46 28 58 24 70S26 88 23 96C22 106 30 112 39 113C35 106 45 100 43 88L44 50Z',
        ),
        color.base,
      ),
      drawLine(mirrorPath('M31 72C28 82 35 88 31 100'), color.detail),
    ],
    front: [
      drawShape(
        'M28 54C25 28 42 14 60 15S95 28 92 54L84 52C78 46 72 38 69 30C60 39 44 36 36 52Z',
        color.base,
      ),
      drawLine('M36 36Q43 24 60 22M76 25Q84 31 86 42', color.detail),
    ],
  };
}

export function drawPonytail(color: HairColor): Hairstyle {
  return {
    back: [
      drawShape(
        'M70 20C72 4 96 3 101 24C104 40 96 50 104 68Q97 69 94 64Q94 76 98 82C82 78 84 56 84 40Z',
        color.base,
      ),
      drawLine('M85 14C98 20 92 40 93 52', color.detail),
    ],
    front: [
      drawShape(
        'M35 56C28 32 42 18 60 18S91 30 85 56C83 44 79 38 72 33C60 40 42 36 35 56Z',
        color.base,
      ),
      drawLine('M41 34Q50 25 67 24M55 32Q64 31 70 27', color.detail),
      ...drawOutlinedLine('M73 18Q80 20 83 27', PAINT.coral, 3.5),
    ],
  };
}

export function drawMohawk(color: HairColor): Hairstyle {
  return {
    front: [
      drawFill(SHAVED_HAIR_PATH, PAINT.ink, 0.42),
      drawShape(
        'M50 35L43 20L50 22L48 9L56 14L61 4L66 14L74 9L71 22L78 20L70 35L60 40Z',
        color.base,
      ),
      drawLine('M55 31L54 22M61 33V16M66 30L67 23', color.detail),
    ],
  };
}
