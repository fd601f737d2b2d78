import { getCirclePath } from '@/ui/drawing/paths';
import { drawDottedLine, drawFill, drawLine, drawShade, drawShape } from '@/ui/drawing/shapes';
import { ENAMELS, PAINT } from '@/ui/tokens';
import type { HairColor, Hairstyle } from './hairstyle';

export function drawHijab(color: HairColor): Hairstyle {
  const faceOpening = 'M35.500 62C35 44 46 31 60 28C74 31 85 44 84.500 62';
  return {
    coversEars: true,
    middle: [
      drawShape(
        'M60 14C40 14 28 30 28 54C28 68 30 80 36 88Q30 92 29 98C38 108 52 112 64 111C76 110 86 104 91 97Q89 91 84 88C90 80 92 68 92 54C92 30 80 14 60 14Z',
        color.base,
      ),
      drawShade('M35 74Q46 96 64 93Q82 88 90 66L84 62Z'),
      drawLine('M88 76C80 94 60 101 40 92M84 94Q70 106 50 103', color.detail, 1.8),
    ],
    front: [
      drawShape('M39 44Q42 26 60 25Q78 26 81 44Q72 36 60 36T39 44Z', PAINT.cream, 1.5),
      drawFill(`${faceOpening}H88C91 32 78 18 60 18S29 32 32 62Z`, color.base),
      drawLine(faceOpening),
      drawLine('M35 38Q43 23 58 20', color.detail, 1.8),
      drawShape(getCirclePath(85, 42, 2.3), PAINT.gold, 1.2),
    ],
  };
}

export function drawTurban(color: HairColor): Hairstyle {
  return {
    front: [
      drawShape('M49 37L60 24L71 37Q60 35 49 37Z', PAINT.gold, 1.5),
      drawShape('M86 57C94 44 94 28 85 18Q74 7 58 7L48 22C64 33 80 38 86 57Z', color.base),
      drawLine('M66 27Q81 33 88 45M72 20Q83 25 89 34', color.detail, 1.7),
      drawShape('M34 57C26 44 26 28 35 18Q46 7 60 6Q68 7 73 11C68 34 42 34 34 57Z', color.base),
      drawLine('M32 45C40 29 60 27 67 11M32 33C40 22 52 20 58 11', color.detail, 1.7),
    ],
  };
}

export function drawHeadwrap(color: HairColor): Hairstyle {
  return {
    front: [
      drawShape(
        'M35 53C26 40 27 24 38 17Q60 6 82 17C93 24 94 40 85 53Q80 37 60 35Q40 37 35 53Z',
        color.base,
      ),
      drawLine('M33 40Q41 28 58 27M87 40Q79 28 64 27', ENAMELS.teal.base, 3.5),
      drawDottedLine(
        'M34 30Q39 23 47 21M86 30Q83 25 77 22M39 41Q48 33 60 32Q72 33 82 42',
        color.detail,
        2.2,
        5,
      ),
      drawShape(
        'M62 22C50 24 40 16 41 6C52 3 61 10 62 22C63 9 74 2 86 7C85 18 74 25 62 22Z',
        color.base,
      ),
      drawLine('M47 10L57 18M79 10L68 18', color.detail, 2.2),
      drawShape('M56 18Q62 13 68 18L67 28Q62 31 57 28Z', ENAMELS.teal.base),
    ],
  };
}
