import type { DebtId } from '@money-quests/rules/games/debt-hydra';
import { getCirclePath, getEllipsePath, getRectPath } from '@/ui/drawing/paths';
import {
  drawDottedLine,
  drawFill,
  drawLine,
  drawOutlinedLine,
  drawShade,
  drawShape,
  transformDrawing,
  type Drawing,
} from '@/ui/drawing/shapes';
import { ENAMELS, PAINT } from '@/ui/tokens';

export const HEAD_VIEW_BOX = '0 0 120 260';
export const HEAD_ASPECT_RATIO = 120 / 260;

export type EyeState = 'open' | 'closed' | 'crossed';

const NECK_PATH = 'M60 80C40 122 82 150 60 190S56 240 60 270';

const HEAD_STYLES: Record<DebtId, { skin: string; fin: string; accessory: Drawing }> = {
  phone: {
    skin: PAINT.leaf,
    fin: PAINT.gold,
    accessory: [
      transformDrawing(
        [
          drawShape(getRectPath(-9, -30, 18, 30), PAINT.slate),
          drawFill(getRectPath(-6, -26, 12, 21), PAINT.sky),
          drawLine('M-3-14L3-21', PAINT.white),
        ],
        { x: 59, y: 34, rotation: 8 },
      ),
    ],
  },
  card: {
    skin: PAINT.coral,
    fin: PAINT.mint,
    accessory: [
      transformDrawing(
        [
          drawShape(getRectPath(-18, -23, 36, 23), ENAMELS.blue.base),
          drawFill(getRectPath(-13, -17, 8, 6), PAINT.gold),
          drawLine('M-13-6H-5M-1-6H5M9-6H13', PAINT.cream),
        ],
        { x: 61, y: 33, rotation: -9 },
      ),
    ],
  },
  'pay-later': {
    skin: PAINT.sky,
    fin: PAINT.coral,
    accessory: [
      drawLine('M53 15V10a7 7 0 0 1 14 0V15'),
      drawShape('M47 13H73L76 34H44Z', PAINT.pink),
      drawLine('M54 22q6 7 12 0'),
    ],
  },
  'quick-loan': {
    skin: PAINT.lilac,
    fin: PAINT.orange,
    accessory: [
      drawShape('M45 30L42 3H78L75 30Z', ENAMELS.slate.shade),
      drawShape(getRectPath(45, 21, 30, 7), ENAMELS.red.base),
      ...drawOutlinedLine('M36 31H84', ENAMELS.slate.shade, 3),
      drawFill(
        'M60 67Q46 64 38 69Q32 70 30 63Q28 77 42 76Q54 76 60 71Q66 76 78 76Q92 77 90 63Q88 70 82 69Q74 64 60 67Z',
        PAINT.ink,
      ),
    ],
  },
};

const EYES: Record<EyeState, Drawing> = {
  open: [
    drawShape('M35 44L55 51C54 63 33 62 35 44ZM85 44L65 51C66 63 87 62 85 44Z', PAINT.gold),
    drawFill(getEllipsePath(45, 53, 2.2, 4.6) + getEllipsePath(75, 53, 2.2, 4.6), PAINT.ink),
    drawLine('M33 42L56 50M87 42L64 50', PAINT.ink, 3.5),
  ],
  closed: [
    drawLine('M36 52q9 8 18 0M66 52q9 8 18 0', PAINT.ink, 3),
    drawLine('M97 18h8l-8 9h8M108 4h9l-9 10h9'),
  ],
  crossed: [drawLine('M39 46l12 12m0-12l-12 12M69 46l12 12m0-12l-12 12', PAINT.ink, 3.5)],
};

const CLOSED_MOUTH: Drawing = [
  drawShape('M41 79l4 10l5-8ZM79 79l-4 10l-5-8Z', PAINT.white, 1.5),
  drawLine('M34 75Q60 88 86 75', PAINT.ink, 2.5),
];

function drawOpenMouth(skin: string): Drawing {
  return [
    drawShape('M29 80C28 122 92 122 91 80', skin),
    drawShape('M35 76Q60 70 85 76C85 113 35 113 35 76Z', ENAMELS.red.shade),
    drawFill(getEllipsePath(60, 97, 12, 5.5), PAINT.pink),
    drawShape(
      'M38 76l5 13l5-14ZM82 76l-5 13l-5-14ZM51 74l4 7l5-8l5 8l4-7ZM45 99l3-8l4 11ZM75 99l-3-8l-4 11Z',
      PAINT.white,
      1.5,
    ),
  ];
}

export function drawHead(debtId: DebtId, eyeState: EyeState, isMouthOpen: boolean): Drawing {
  const { skin, fin, accessory } = HEAD_STYLES[debtId];
  return [
    drawShape('M68 112l17 4l-11 12l17 8l-12 9l15 12l-15 6l9 15l-18 2Z', fin),
    ...drawOutlinedLine(NECK_PATH, skin, 30),
    { ...drawDottedLine(NECK_PATH, PAINT.cream, 13, 15), opacity: 0.6 },
    drawShape(
      'M30 48L6 34Q13 45 4 52Q14 56 8 68L28 66ZM90 48L114 34Q107 45 116 52Q106 56 112 68L92 66Z',
      fin,
    ),
    drawShape('M36 37Q22 26 26 10Q33 23 46 28ZM84 37Q98 26 94 10Q87 23 74 28Z', PAINT.cream),
    drawShape(
      'M60 26C82 26 94 40 93 58C98 66 97 80 88 88C80 97 40 97 32 88C23 80 22 66 27 58C26 40 38 26 60 26Z',
      skin,
    ),
    drawShade('M80 31C90 37 94 47 93 58C98 66 97 80 88 88Q93 70 86 60Q88 42 80 31Z'),
    ...(isMouthOpen ? drawOpenMouth(skin) : CLOSED_MOUTH),
    drawFill(getCirclePath(55, 65, 1.8) + getCirclePath(65, 65, 1.8), PAINT.ink),
    ...EYES[eyeState],
    ...accessory,
  ];
}
