import type { Random } from '@money-quests/rules/random';

/** Returns, in cents, a multiple of `increment` dollars from `minimum` to `maximum` dollars. */
export function pickDollars(
  random: Random,
  minimum: number,
  maximum: number,
  increment = 1,
): number {
  return 100 * increment * random.nextInteger(minimum / increment, maximum / increment);
}
