import { PAINT } from '../tokens';

const OUTLINE_WIDTH = 2;

/** The attributes of one SVG path. */
export interface Shape {
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
  strokeDasharray?: string;
  opacity?: number;
}

export interface ShapeGroup {
  transform: string;
  children: Drawing;
}

/** Shapes in paint order, from back to front. */
export type Drawing = readonly (Shape | ShapeGroup)[];

/** A filled shape with the ink outline. */
export function drawShape(d: string, fill: string, strokeWidth = OUTLINE_WIDTH): Shape {
  return { d, fill, stroke: PAINT.ink, strokeWidth };
}

/** A filled shape without an outline. */
export function drawFill(d: string, fill: string, opacity = 1): Shape {
  return { d, fill, opacity };
}

/** Darkens the shapes behind it. */
export function drawShade(d: string): Shape {
  return drawFill(d, PAINT.ink, 0.18);
}

export function drawLine(
  d: string,
  stroke: string = PAINT.ink,
  strokeWidth = OUTLINE_WIDTH,
): Shape {
  return { d, fill: 'none', stroke, strokeWidth };
}

/** Circles along the path `d`, with `spacing` between their centres. */
export function drawDottedLine(d: string, color: string, diameter: number, spacing: number): Shape {
  return { ...drawLine(d, color, diameter), strokeDasharray: `0.1 ${spacing}` };
}

export function drawOutlinedLine(d: string, color: string, width: number): Shape[] {
  return [drawLine(d, PAINT.ink, width + 3.5), drawLine(d, color, width)];
}

interface Transform {
  x?: number;
  y?: number;
  scale?: number;
  rotation?: number;
}

/** Scales and rotates `children` about their origin, then moves the origin to (x, y). */
export function transformDrawing(
  children: Drawing,
  { x = 0, y = 0, scale = 1, rotation = 0 }: Transform,
): ShapeGroup {
  return { transform: `translate(${x} ${y}) rotate(${rotation}) scale(${scale})`, children };
}
