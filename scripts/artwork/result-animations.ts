import { createRange } from '@money-quests/rules/collections';
import { createRandom, type Random } from '@money-quests/rules/random';
import { createAnimation, type Layer, type LottieNode } from './lottie.ts';
import { COIN, CONFETTI_PIECES, SPARKLE } from './particles.ts';

const CANVAS = { width: 400, height: 700, frameCount: 170 };
const CENTER_X = CANVAS.width / 2;
const SEED = 1;

/** A particle that is launched upwards, then flips as it falls and fades out. */
function createLaunchedLayer(shapes: LottieNode[], random: Random): Layer {
  const startFrame = random.nextInteger(0, 28);
  const apexFrame = startFrame + random.nextInteger(26, 36);
  const endFrame = apexFrame + random.nextInteger(70, 100);
  const offsetX = random.nextInteger(-185, 185);
  const flipFrameCount = random.nextInteger(13, 20);
  return {
    shapes,
    position: [
      { frame: startFrame, value: [CENTER_X, 280], easing: 'easeOut' },
      {
        frame: apexFrame,
        value: [CENTER_X + 0.85 * offsetX, random.nextInteger(20, 210)],
        easing: 'easeIn',
      },
      { frame: endFrame, value: [CENTER_X + offsetX, random.nextInteger(540, 680)] },
    ],
    scalePercent: createRange(8).map((index) => ({
      frame: startFrame + index * flipFrameCount,
      value: [index % 2 === 0 ? 110 : 35, 110],
    })),
    rotationDegrees: [
      { frame: startFrame, value: [0] },
      { frame: endFrame, value: [random.nextInteger(-540, 540)] },
    ],
    opacityPercent: [
      { frame: startFrame, value: [0] },
      { frame: startFrame + 3, value: [100] },
      { frame: endFrame - 20, value: [100] },
      { frame: endFrame, value: [0] },
    ],
  };
}

export function createCelebration(coinCount: number, confettiCount: number): LottieNode {
  const random = createRandom(SEED);
  const particles = [
    ...createRange(coinCount).map(() => COIN),
    ...createRange(confettiCount).map(() => random.pickItem(CONFETTI_PIECES)),
  ];
  return createAnimation({
    ...CANVAS,
    layers: particles.map((shapes) => createLaunchedLayer(shapes, random)),
  });
}

function createRisingSparkleLayer(index: number, random: Random): Layer {
  const startFrame = 12 * index;
  const x = CENTER_X + (index % 2 === 0 ? -1 : 1) * random.nextInteger(110, 170);
  const y = random.nextInteger(140, 300);
  return {
    shapes: SPARKLE,
    position: [
      { frame: startFrame, value: [x, y] },
      { frame: startFrame + 90, value: [x, y - 60] },
    ],
    scalePercent: [
      { frame: startFrame, value: [0, 0], easing: 'easeOut' },
      { frame: startFrame + 40, value: [90, 90], easing: 'easeIn' },
      { frame: startFrame + 90, value: [0, 0] },
    ],
  };
}

export function createRisingSparkles(sparkleCount: number): LottieNode {
  const random = createRandom(SEED);
  return createAnimation({
    ...CANVAS,
    layers: createRange(sparkleCount).map((index) => createRisingSparkleLayer(index, random)),
  });
}
