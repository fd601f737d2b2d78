import { getCirclePath } from '@/ui/drawing/paths';

/** Every layer uses this square. The head spans x 36 to 84 and y 23 to 85; the eyes are at y 56. */
export const PORTRAIT_SIZE = 120;
export const PORTRAIT_VIEW_BOX = `0 0 ${PORTRAIT_SIZE} ${PORTRAIT_SIZE}`;

/**
 * Returns `path` followed by its reflection in the portrait's vertical axis. `path` may use only
 * the absolute commands that take "x y" pairs: M, L, C, S, Q, T and Z.
 */
export function mirrorPath(path: string): string {
  const reflection = path.replace(
    /([\d.]+) ([\d.]+)/g,
    (_, x: string, y: string) => `${PORTRAIT_SIZE - Number(x)} ${y}`,
  );
  return path + reflection;
}

export function mirrorCircle(x: number, y: number, radius: number): string {
  return getCirclePath(x, y, radius) + getCirclePath(PORTRAIT_SIZE - x, y, radius);
}
