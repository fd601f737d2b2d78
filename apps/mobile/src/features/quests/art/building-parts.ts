import { getArchPath, getRectPath, repeatPath } from '@/ui/drawing/paths';
import { drawLine, drawShade, drawShape, type Shape } from '@/ui/drawing/shapes';
import { PAINT } from '@/ui/tokens';

// Every landmark has its origin at the centre of its base, so heights are negative y values.

export function drawWall(width: number, height: number, color: string): Shape[] {
  return [
    drawShape(getRectPath(-width / 2, -height, width, height), color),
    drawShade(getRectPath(width / 2 - 7, -height, 7, height)),
  ];
}

/** A centred row of arched windows whose top is at `y`. */
export function drawWindowRow(count: number, y: number, spacing: number): Shape[] {
  const firstX = (-(count - 1) * spacing) / 2;
  return [
    drawShape(
      repeatPath(count, (index) => getArchPath(firstX + index * spacing - 6, y, 12, 19)),
      PAINT.cream,
      1.6,
    ),
    drawLine(
      repeatPath(count, (index) => `M${firstX + index * spacing} ${y}v19m-6-10h12m-14 10h16`),
      PAINT.ink,
      1.4,
    ),
  ];
}

/** `stripeCount` must be odd, so that both outer stripes have `color`. */
export function drawAwning(stripeCount: number, y: number, color: string): Shape[] {
  const stripeWidth = 12;
  const width = stripeCount * stripeWidth;

  function getStripePath(index: number): string {
    const left = index * stripeWidth - width / 2;
    const topLeft = (left * 0.88).toFixed(1);
    const topRight = ((left + stripeWidth) * 0.88).toFixed(1);
    return `M${topLeft} ${y}L${left} ${y + 13}a6 6 0 0 0 ${stripeWidth} 0L${topRight} ${y}Z`;
  }

  return [
    drawShape(repeatPath(stripeCount, getStripePath), PAINT.cream, 1.6),
    drawShape(
      repeatPath((stripeCount + 1) / 2, (index) => getStripePath(2 * index)),
      color,
      1.6,
    ),
  ];
}
