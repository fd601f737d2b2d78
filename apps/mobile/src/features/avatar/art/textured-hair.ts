import { getScallopPath } from '@/ui/drawing/paths';
import {
  drawDottedLine,
  drawFill,
  drawLine,
  drawOutlinedLine,
  drawShape,
  type Shape,
} from '@/ui/drawing/shapes';
import { PAINT } from '@/ui/tokens';
import { mirrorCircle, mirrorPath } from './geometry';
import { CROPPED_HAIR_PATH, PARTED_HAIR_PATH, type HairColor, type Hairstyle } from './hairstyle';

function drawBraids(path: string, color: HairColor, width: number): Shape[] {
  const spacing = width * 0.8;
  return [
    drawDottedLine(path, PAINT.ink, width + 2.5, spacing),
    drawDottedLine(path, color.base, width, spacing),
    drawDottedLine(path, color.detail, width * 0.42, spacing),
  ];
}

/** `points` is a comma-separated list of "x y" pairs, with one curl at each. */
function drawCurlMarks(points: string, color: HairColor): Shape {
  const curls = points.split(',').map((point) => `M${point}a2.400 2.400 0 1 1 4 1.500`);
  return drawLine(curls.join(''), color.detail, 1.5);
}

export function drawAfro(color: HairColor): Hairstyle {
  return {
    back: [drawShape(getScallopPath(60, 42, 36, 19), color.base)],
    front: [
      drawFill(
        'M34 52C31 30 44 19 60 19S89 30 86 52L82 51Q81 41 76 37Q60 31 44 37Q39 41 38 51Z',
        color.base,
      ),
      drawCurlMarks('29 38,35 25,46 16,59 12,72 17,82 27,87 40,48 27,61 23,72 29', color),
    ],
  };
}

export function drawBoxBraids(color: HairColor): Hairstyle {
  return {
    back: [drawShape('M32 46H88V96H32Z', color.base)],
    middle: [
      ...drawBraids(
        mirrorPath(
          'M48 21C32 24 27 38 26 56S25 84 23 98M34 48C33 70 33 88 31 106M41 70Q41 92 39 110',
        ),
        color,
        6,
      ),
      drawShape(
        mirrorCircle(23, 100, 3) + mirrorCircle(31, 108, 3) + mirrorCircle(39, 112, 3),
        PAINT.gold,
        1.5,
      ),
    ],
    front: [
      drawShape(PARTED_HAIR_PATH, color.base),
      ...drawBraids(
        mirrorPath('M56.500 20C43 20 33 30 31 47M56.500 28C46 31 38 37 36 50'),
        color,
        6,
      ),
    ],
  };
}

export function drawLocs(color: HairColor): Hairstyle {
  const outerLocs = mirrorPath(
    'M54 19C34 16 24 36 23 62M44 28C30 38 29 58 27 76M38 50Q36 68 35 84',
  );
  const crownLocs = 'M62 18C46 12 33 26 30 48M64 18C78 13 89 28 90 48';
  const fringeLocs =
    'M62 24C48 21 38 32 37 47M62 27Q50 28 46 38M63 27Q57 30 55 37M66 24C77 23 83 34 83 47M66 28Q73 30 75 38';
  return {
    back: [drawShape('M30 44C30 10 90 10 90 44L86 80H34Z', color.base)],
    middle: [
      ...drawOutlinedLine(outerLocs, color.base, 5),
      drawDottedLine(outerLocs, color.detail, 2.2, 5),
    ],
    front: [
      drawFill(CROPPED_HAIR_PATH, color.base),
      ...drawOutlinedLine(crownLocs, color.base, 5),
      ...drawOutlinedLine(fringeLocs, color.base, 5),
      drawDottedLine(crownLocs + fringeLocs, color.detail, 2.2, 5),
      drawShape('M20 53h7v5h-7ZM89.500 67h7v5h-7ZM79 38h7v5h-7Z', PAINT.gold, 1.3),
    ],
  };
}

export function drawCornrows(color: HairColor): Hairstyle {
  return {
    middle: [
      ...drawBraids(mirrorPath('M40 66Q40 82 36 94'), color, 5.5),
      drawShape(mirrorCircle(35.5, 96, 2.8) + mirrorCircle(34, 101.5, 2.8), PAINT.cream, 1.5),
    ],
    front: [
      drawFill(CROPPED_HAIR_PATH, color.base, 0.35),
      ...drawBraids(
        `M60 34V18${mirrorPath('M50.500 35Q49.500 26 53 19M42.500 38Q40 29 46 22M36 49Q33 38 38 29')}`,
        color,
        4.8,
      ),
    ],
  };
}

export function drawPuffs(color: HairColor): Hairstyle {
  return {
    back: [
      drawShape(getScallopPath(31, 23, 16, 11) + getScallopPath(89, 23, 16, 11), color.base),
      drawCurlMarks('20 24,27 14,36 17,25 32,80 16,90 14,96 24,91 32', color),
    ],
    front: [
      drawShape(PARTED_HAIR_PATH, color.base),
      drawLine(`M60 20V30${mirrorPath('M54 27Q49 25 45 26M46 34L41 31')}`, color.detail, 1.5),
      ...drawOutlinedLine(mirrorPath('M34 33Q37 26 43 22'), PAINT.gold, 3),
    ],
  };
}

export function drawFade(color: HairColor): Hairstyle {
  return {
    front: [
      drawFill(mirrorPath('M36 56L36 38L44 34L40 44L39 54Z'), color.base, 0.5),
      drawShape(
        'M36.500 41L35 22Q35 15 41 14Q44 10 49 11.500Q54 8 60 10Q66 8 71 11.500Q76 10 79 14Q85 15 85 22L83.500 41L78 35Q60 32.500 42 35Z',
        color.base,
      ),
      drawCurlMarks('41 22,50 17,60 16,70 18,47 28,57 25,66 27', color),
      drawLine('M75 32L82 25', color.detail, 1.8),
    ],
  };
}

export function drawCurls(color: HairColor): Hairstyle {
  return {
    back: [drawShape(getScallopPath(37, 60, 16, 9) + getScallopPath(83, 60, 16, 9), color.base)],
    front: [
      drawShape(
        'M36 52a8 8 0 0 1-11-11a9 9 0 0 1 5-15a10 10 0 0 1 13-10a11 11 0 0 1 17-4a11 11 0 0 1 17 4a10 10 0 0 1 13 10a9 9 0 0 1 5 15a8 8 0 0 1-11 11q-5-4-3-11q-7 1-9-6a7 7 0 0 1-12 0a7 7 0 0 1-12 0q-2 7-9 6q2 7-3 11Z',
        color.base,
      ),
      drawCurlMarks(
        '29 42,35 30,45 22,57 19,69 22,80 29,87 41,52 31,64 30,24 60,28 70,92 60,87 70',
        color,
      ),
    ],
  };
}
