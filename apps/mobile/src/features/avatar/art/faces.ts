import type { Expression } from '@money-quests/rules/curriculum';
import { getCirclePath, getEllipsePath, getSparklePath } from '@/ui/drawing/paths';
import { drawFill, drawLine, drawShape, type Shape } from '@/ui/drawing/shapes';
import { PAINT } from '@/ui/tokens';
import type { Skin } from './bodies';
import { mirrorPath } from './geometry';

// Darker than PAINT.ink, for contrast against the darkest skin tone.
const FEATURE_COLOR = '#140C12';
const MOUTH_COLOR = '#4A1019';
const EYE_X_POSITIONS = [49.5, 70.5];

/** Each edge describes the left eye: `upperEdge` runs inwards and `lowerEdge` runs back. */
const EYE_OUTLINES = {
  open: { upperEdge: 'M43.5 56.5C45 50.5 53.5 50 55.3 57', lowerEdge: 'C53 61 46 61 43.5 56.5' },
  wide: {
    upperEdge: 'M43.7 56C43.7 48.5 55.2 48.5 55.2 56',
    lowerEdge: 'C55 62.5 44 62.5 43.7 56',
  },
  drooping: { upperEdge: 'M43.3 57.3Q50 55.5 54.5 52.5', lowerEdge: 'C57 62 46 63.5 43.3 57.3' },
  glaring: { upperEdge: 'M43.3 53.5L55.5 56.3', lowerEdge: 'C54 62 44 62.5 43.3 53.5' },
  narrow: { upperEdge: 'M43 55Q49 53.5 55.7 55', lowerEdge: 'C56 61 45 61.5 43 55' },
};

interface Face {
  /** Null draws closed, smiling eyes. */
  eyes: {
    outline: keyof typeof EYE_OUTLINES;
    gazeX: number;
    gazeY: number;
    irisRadius: number;
  } | null;
  browPath: string;
  mouth: Shape[];
  lowerLipPath?: string;
  /** Drawn over hair and accessories. */
  overlay?: Shape;
}

const FACES: Record<Expression, Face> = {
  neutral: {
    eyes: { outline: 'open', gazeX: 0, gazeY: -0.4, irisRadius: 3.5 },
    browPath: mirrorPath('M43.5 47Q48 44 54.5 46'),
    mouth: [drawLine('M52.5 73Q60 77.5 68 72.3', FEATURE_COLOR)],
    lowerLipPath: 'M57 78.3Q60.5 79.3 64 78',
  },
  happy: {
    eyes: null,
    browPath: mirrorPath('M43.5 46.5Q48 42.5 54.5 45'),
    mouth: [
      drawShape('M49.5 70.5Q60 73 70.5 70.5C68 82 52 82 49.5 70.5Z', MOUTH_COLOR, 1.6),
      drawFill('M50.8 71.6Q60 73.8 69.2 71.6L67.5 75Q60 77.5 52.5 75Z', PAINT.white),
    ],
  },
  excited: {
    eyes: { outline: 'wide', gazeX: 0, gazeY: -0.5, irisRadius: 3.8 },
    browPath: mirrorPath('M43 45Q48 39.5 54.5 42.5'),
    mouth: [
      drawShape('M50 69.5Q60 71 70 69.5C70 87 50 87 50 69.5Z', MOUTH_COLOR, 1.6),
      drawFill('M51.2 70.6Q60 72 68.8 70.6L68.2 73.6Q60 75 51.8 73.6Z', PAINT.white),
      drawFill(getEllipsePath(60, 79.4, 4.8, 2.4), PAINT.coral),
    ],
    overlay: drawShape(getSparklePath(105, 26, 10) + getSparklePath(14, 40, 7.5), PAINT.gold, 1.5),
  },
  thinking: {
    eyes: { outline: 'wide', gazeX: 1.9, gazeY: -2.4, irisRadius: 3 },
    browPath: 'M43.5 47L54.5 47.5M65.5 44Q71 38.5 77 43.5',
    mouth: [drawLine('M58 76Q63 73.2 68 74.3', FEATURE_COLOR)],
    lowerLipPath: 'M61.5 78.2L65.5 77.4',
    overlay: drawShape(
      getCirclePath(99, 35, 2.6) + getCirclePath(105, 26, 3.8) + getCirclePath(109, 13, 5.6),
      PAINT.white,
      1.5,
    ),
  },
  worried: {
    eyes: { outline: 'wide', gazeX: 0, gazeY: 0, irisRadius: 2.3 },
    browPath: mirrorPath('M43 47.5Q50 47 55 42'),
    mouth: [
      drawShape(
        'M51.5 77C51 71 56 72.5 60 72.5S69 71 68.5 77C68 80 64 77.8 60 77.8S52 80 51.5 77Z',
        PAINT.white,
        1.7,
      ),
    ],
    overlay: drawShape(
      'M83 36C80 42 78.5 44 78.5 46.500a4.500 4.500 0 0 0 9 0C87.500 44 86 42 83 36Z',
      PAINT.sky,
      1.5,
    ),
  },
  sad: {
    eyes: { outline: 'drooping', gazeX: 0, gazeY: 1.9, irisRadius: 2.9 },
    browPath: mirrorPath('M42.500 51Q50 49.500 54.500 45'),
    mouth: [drawLine('M52.500 78Q60 70 67.500 78', FEATURE_COLOR, 2.2)],
    lowerLipPath: 'M57.500 78Q60 76.800 62.500 78',
    overlay: drawShape('M45 62C43 66 42 67 42 69a3 3 0 0 0 6 0C48 67 47 66 45 62Z', PAINT.sky, 1.2),
  },
  annoyed: {
    eyes: { outline: 'glaring', gazeX: 0, gazeY: 1.1, irisRadius: 2.6 },
    browPath: mirrorPath('M43 46L56 51'),
    mouth: [drawLine('M52.500 76.500Q55 74 60 74.300L68 75.500', FEATURE_COLOR, 2.2)],
    lowerLipPath: 'M57.500 78L63 78.200',
    overlay: drawLine(
      'M101 15q1 6-5 6M106 15q0 6 6 5M97 26q6-1 5 6M112 25q-6 0-5 6',
      PAINT.coral,
      2.8,
    ),
  },
  sly: {
    eyes: { outline: 'narrow', gazeX: 2.6, gazeY: 0.7, irisRadius: 2.7 },
    browPath: 'M43.500 48L55 50.500M65.500 47.500Q71 40 77 45.500',
    mouth: [drawShape('M52 74.500Q63 75 71.500 69C70 79 59 81 52 74.500Z', PAINT.white, 1.7)],
  },
};

function drawEyes(eyes: Face['eyes']): Shape[] {
  if (eyes === null)
    return [drawLine(mirrorPath('M44 57.500Q49.500 50 55 57.500'), FEATURE_COLOR, 2.8)];
  const { upperEdge, lowerEdge } = EYE_OUTLINES[eyes.outline];
  const { gazeX, gazeY, irisRadius } = eyes;
  const irises = EYE_X_POSITIONS.map((x) => getCirclePath(x + gazeX, 56 + gazeY, irisRadius));
  const highlights = EYE_X_POSITIONS.map((x) =>
    getCirclePath(x + gazeX + 1.1, 55 + gazeY, irisRadius / 3.2),
  );
  return [
    drawFill(mirrorPath(`${upperEdge}${lowerEdge}Z`), PAINT.white),
    drawFill(irises.join(''), FEATURE_COLOR),
    drawFill(highlights.join(''), PAINT.white),
    drawLine(mirrorPath(upperEdge), FEATURE_COLOR, 2.1),
  ];
}

export function drawFace(expression: Expression, skin: Skin): Shape[] {
  const { eyes, browPath, mouth, lowerLipPath } = FACES[expression];
  return [
    drawFill(
      getEllipsePath(44.5, 66, 4.5, 2.6) + getEllipsePath(75.5, 66, 4.5, 2.6),
      skin.blush,
      0.5,
    ),
    drawFill('M61 55L65 65Q61 69 56 66Q63 65 61 55Z', skin.shade),
    { ...drawLine('M56.300 65.700Q60 68.500 63.700 65.700', FEATURE_COLOR, 1.5), opacity: 0.75 },
    ...drawEyes(eyes),
    drawLine(browPath, FEATURE_COLOR, 2.7),
    ...(lowerLipPath ? [drawLine(lowerLipPath, skin.blush, 2.4)] : []),
    ...mouth,
  ];
}

export function drawExpressionOverlay(expression: Expression): Shape[] {
  const { overlay } = FACES[expression];
  return overlay ? [overlay] : [];
}
