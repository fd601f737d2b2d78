import { expect, type Locator } from '@playwright/test';

function hasPaintedPixels(canvas: HTMLCanvasElement): boolean {
  const { data } = canvas.getContext('2d')!.getImageData(0, 0, canvas.width, canvas.height);
  return data.some((channel) => channel > 0);
}

/** A Lottie canvas is also present when its player fails to load, so this checks its pixels. */
export async function waitForAnimationFrame(container: Locator): Promise<void> {
  await expect.poll(() => container.locator('canvas').evaluate(hasPaintedPixels)).toBe(true);
}
