import { createRange } from '@money-quests/rules/collections';
import type { ReactNode } from 'react';
import { Illustration } from '@/ui/drawing/illustration';
import { drawShape, transformDrawing } from '@/ui/drawing/shapes';
import { ENAMELS, PAINT } from '@/ui/tokens';

const HEART_PATH = 'M6 10.5L1.8 6Q0 3.5 2 2Q4.5 0.5 6 3.2Q7.5 0.5 10 2Q12 3.5 10.2 6Z';
const HEART_UNITS = 12;

interface TrustHeartsProps {
  filledCount: number;
  totalCount?: number;
  size: number;
}

/** Decorative. The enclosing control's label states the count. */
export function TrustHearts({
  filledCount,
  totalCount = filledCount,
  size,
}: TrustHeartsProps): ReactNode {
  const drawing = createRange(totalCount).map((index) => {
    const color = index < filledCount ? ENAMELS.red.base : PAINT.white;
    return transformDrawing([drawShape(HEART_PATH, color, 1)], { x: index * HEART_UNITS });
  });
  return (
    <Illustration
      drawing={drawing}
      viewBox={`0 0 ${totalCount * HEART_UNITS} ${HEART_UNITS}`}
      style={{ width: totalCount * size, height: size }}
    />
  );
}
