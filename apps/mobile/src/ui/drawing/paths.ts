import { createRange } from '@money-quests/rules/collections';

export function getEllipsePath(x: number, y: number, radiusX: number, radiusY: number): string {
  const arc = `a${radiusX} ${radiusY} 0 1 1`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`;
}

export function getCirclePath(x: number, y: number, radius: number): string {
  return getEllipsePath(x, y, radius, radius);
}

export function getRectPath(x: number, y: number, width: number, height: number): string {
  return `M${x} ${y}h${width}v${height}h${-width}Z`;
}

/** A rectangle with a semicircular top. */
export function getArchPath(x: number, y: number, width: number, height: number): string {
  const radius = width / 2;
  return `M${x} ${y + height}V${y + radius}a${radius} ${radius} 0 0 1 ${width} 0V${y + height}Z`;
}

/** Joins `count` subpaths, so that they render as one SVG node. */
export function repeatPath(count: number, getSubpath: (index: number) => string): string {
  return createRange(count).map(getSubpath).join('');
}

/** `turns` is the clockwise angle from 12 o'clock, where 1 is a full circle. */
function formatPolarPoint(x: number, y: number, radius: number, turns: number): string {
  const angle = 2 * Math.PI * turns;
  return `${(x + radius * Math.sin(angle)).toFixed(1)} ${(y - radius * Math.cos(angle)).toFixed(1)}`;
}

/** A circle whose edge consists of `arcCount` convex arcs. */
export function getScallopPath(x: number, y: number, radius: number, arcCount: number): string {
  const arcRadius = ((3.9 * radius) / arcCount).toFixed(1);
  const arcs = repeatPath(arcCount, (index) => {
    const endPoint = formatPolarPoint(x, y, radius, (index + 1) / arcCount);
    return `A${arcRadius} ${arcRadius} 0 0 1 ${endPoint}`;
  });
  return `M${formatPolarPoint(x, y, radius, 0)}${arcs}Z`;
}

export function getStarPath(
  x: number,
  y: number,
  radius: number,
  tipCount = 5,
  innerRatio = 0.48,
): string {
  const points = createRange(2 * tipCount).map((index) =>
    formatPolarPoint(x, y, index % 2 === 0 ? radius : radius * innerRatio, index / (2 * tipCount)),
  );
  return `M${points.join('L')}Z`;
}

export function getSparklePath(x: number, y: number, radius: number): string {
  return getStarPath(x, y, radius, 4, 0.34);
}

/** `rayCount` wedges that radiate from (x, y), separated by gaps of the same angle. */
export function getRaysPath(x: number, y: number, radius: number, rayCount: number): string {
  return repeatPath(rayCount, (index) => {
    const startPoint = formatPolarPoint(x, y, radius, (index - 0.25) / rayCount);
    const endPoint = formatPolarPoint(x, y, radius, (index + 0.25) / rayCount);
    return `M${x} ${y}L${startPoint}L${endPoint}Z`;
  });
}
