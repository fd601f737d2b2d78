import { createRange, getItemAt } from '@money-quests/rules/collections';
import {
  createAnimation,
  createFilledShape,
  type Layer,
  type LottieNode,
  type Point,
} from './lottie.ts';
import { CONFETTI_PIECES, createStar, getPolarPoint, GOLD, SPARKLE } from './particles.ts';

const SIZE = 240;
const CENTER: Point = [SIZE / 2, SIZE / 2];
const FRAME_COUNT = 100;
const PARTICLE_COUNT = 18;
const PARTICLES = CONFETTI_PIECES.flatMap((confetti) => [SPARKLE, confetti]);

function createStarburstLayer(radius: number, rotationDegrees: number): Layer {
  return {
    shapes: [createFilledShape(createStar(12, radius, 0.62 * radius), GOLD)],
    scalePercent: [
      { frame: 0, value: [0, 0], easing: 'easeOut' },
      { frame: 36, value: [100, 100] },
    ],
    rotationDegrees: [
      { frame: 0, value: [0], easing: 'easeOut' },
      { frame: FRAME_COUNT, value: [rotationDegrees] },
    ],
    opacityPercent: [
      { frame: 0, value: [100] },
      { frame: FRAME_COUNT, value: [40] },
    ],
  };
}

function createParticleLayer(index: number): Layer {
  const startFrame = 6 + 9 * (index % 3);
  const endFrame = startFrame + 64;
  return {
    shapes: getItemAt(PARTICLES, index % PARTICLES.length),
    position: [
      { frame: startFrame, value: CENTER, easing: 'easeOut' },
      { frame: endFrame, value: getPolarPoint(110, index / PARTICLE_COUNT, CENTER) },
    ],
    scalePercent: [
      { frame: endFrame - 24, value: [100, 100] },
      { frame: endFrame, value: [0, 0] },
    ],
    rotationDegrees: [
      { frame: startFrame, value: [40 * index] },
      { frame: endFrame, value: [40 * index + 180] },
    ],
  };
}

export function createBadgeBurst(): LottieNode {
  return createAnimation({
    width: SIZE,
    height: SIZE,
    frameCount: FRAME_COUNT,
    layers: [
      ...createRange(PARTICLE_COUNT).map(createParticleLayer),
      createStarburstLayer(100, -45),
      createStarburstLayer(118, 60),
    ],
  });
}
