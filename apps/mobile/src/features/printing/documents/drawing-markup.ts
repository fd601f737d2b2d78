import type { Drawing } from '@/ui/drawing/shapes';
import { html, type Markup } from '../html';

function renderShapes(drawing: Drawing): Markup[] {
  return drawing.map((item) => {
    if ('children' in item) {
      return html`<g transform="${item.transform}">${renderShapes(item.children)}</g>`;
    }
    const {
      d,
      fill,
      stroke = 'none',
      strokeWidth = 0,
      strokeDasharray = 'none',
      opacity = 1,
    } = item;
    return html`<path
      d="${d}"
      fill="${fill}"
      stroke="${stroke}"
      stroke-width="${strokeWidth}"
      stroke-dasharray="${strokeDasharray}"
      opacity="${opacity}"
    />`;
  });
}

/** The inline SVG equivalent of the Illustration component. */
export function renderDrawing(drawing: Drawing, viewBox: string): Markup {
  return html`<svg
    aria-hidden="true"
    viewBox="${viewBox}"
    stroke-linecap="round"
    stroke-linejoin="round"
  >
    ${renderShapes(drawing)}
  </svg>`;
}
