import type { Drawing } from './shapes';

/** `color` is "#RRGGBB" or "none". The result has reduced contrast, so that it looks inactive. */
function convertColorToGrey(color: string): string {
  if (color === 'none') return color;
  const red = parseInt(color.slice(1, 3), 16);
  const green = parseInt(color.slice(3, 5), 16);
  const blue = parseInt(color.slice(5, 7), 16);
  const luma = 0.3 * red + 0.59 * green + 0.11 * blue;
  const level = Math.round(72 + 0.6 * luma);
  return `rgb(${level}, ${level}, ${level})`;
}

export function convertToGreyscale(drawing: Drawing): Drawing {
  return drawing.map((item) =>
    'children' in item
      ? { ...item, children: convertToGreyscale(item.children) }
      : {
          ...item,
          fill: convertColorToGrey(item.fill),
          stroke: convertColorToGrey(item.stroke ?? 'none'),
        },
  );
}
