import { createRange } from '@money-quests/rules/collections';
import {
  createCircle,
  createFilledShape,
  createPolygon,
  type LottieNode,
  type Point,
} from './lottie.ts';

export const GOLD = '#FFC53D';
const GOLD_SHADE = '#D9930D';
const CONFETTI_COLORS = ['#F4715F', '#2FA3B8', '#3DB06B', '#C9A0E0', '#F2802E', '#F8B4C0'];

/** `turns` is the clockwise angle from 12 o'clock, where 1 is a full circle. */
export function getPolarPoint(radius: number, turns: number, [x, y]: Point = [0, 0]): Point {
  const angle = 2 * Math.PI * turns;
  return [Math.round(x + radius * Math.sin(angle)), Math.round(y - radius * Math.cos(angle))];
}

export function createStar(tipCount: number, outerRadius: number, innerRadius: number): LottieNode {
  const vertexCount = 2 * tipCount;
  return createPolygon(
    createRange(vertexCount).map((index) =>
      getPolarPoint(index % 2 === 0 ? outerRadius : innerRadius, index / vertexCount),
    ),
  );
}

export const COIN = [
  createFilledShape(createStar(5, 8, 4), GOLD_SHADE),
  createFilledShape(createCircle(26), GOLD, 2),
];

export const SPARKLE = [createFilledShape(createStar(4, 13, 4), GOLD, 1.5)];

export const CONFETTI_PIECES = CONFETTI_COLORS.map((color) => [
  createFilledShape(
    createPolygon([
      [-8, -4],
      [8, -4],
      [8, 4],
      [-8, 4],
    ]),
    color,
  ),
]);
