import { createRange, getItemAt } from '@money-quests/rules/collections';
import { getRaysPath, getRectPath, getStarPath, repeatPath } from '@/ui/drawing/paths';
import { drawFill, drawLine, drawShape, transformDrawing, type Drawing } from '@/ui/drawing/shapes';
import { ENAMELS, PAINT } from '@/ui/tokens';

export const RESULT_RECT = { x: 0, y: 0, width: 324, height: 190 };
const BACKGROUND_PATH = getRectPath(0, 0, RESULT_RECT.width, RESULT_RECT.height);
const CAPTION_PATH = getRectPath(2, 2, 132, 28);
const CONFETTI_COLORS = [PAINT.coral, PAINT.sea, PAINT.leaf, PAINT.lilac, PAINT.white];

const CONFETTI: Drawing = createRange(36).map((index) => {
  const color = getItemAt(CONFETTI_COLORS, index % CONFETTI_COLORS.length);
  return transformDrawing([drawShape(getRectPath(-4, -2, 8, 4), color, 1)], {
    x: 5 + index * 9,
    y: 8 + ((index * index * 37) % 175),
    rotation: index * 47,
  });
});

const RAIN: Drawing = [
  drawLine(
    repeatPath(20, (index) => `M${8 + index * 7} ${(index * index * 29) % 160}l-3 10`),
    PAINT.sky,
    1.4,
  ),
];

interface GoalResultArt {
  background: Drawing;
  captionPlate: Drawing;
  particles: Drawing;
}

export const MET_GOAL_ART: GoalResultArt = {
  background: [
    drawFill(BACKGROUND_PATH, PAINT.gold),
    drawFill(getRaysPath(228, 88, 300, 14), PAINT.orange, 0.4),
    drawShape(getStarPath(228, 88, 84, 16, 0.86), PAINT.cream),
  ],
  captionPlate: [drawShape(CAPTION_PATH, PAINT.mint)],
  particles: CONFETTI,
};

/** A shop window that displays the goal. */
export const MISSED_GOAL_ART: GoalResultArt = {
  background: [
    drawFill(BACKGROUND_PATH, ENAMELS.slate.shade),
    drawShape(getRectPath(146, 12, 164, 180), PAINT.woodShade),
    drawShape(getRectPath(156, 20, 144, 126), ENAMELS.slate.tint),
    drawLine('M164 58l18-18M164 72l30-30', PAINT.white, 3),
    ...createRange(8).map((index) =>
      drawShape(
        `M${140 + index * 22} 4h22v14a11 9 0 0 1-22 0z`,
        index % 2 === 0 ? PAINT.coral : PAINT.cream,
      ),
    ),
  ],
  captionPlate: [drawShape(CAPTION_PATH, ENAMELS.red.tint)],
  particles: RAIN,
};
