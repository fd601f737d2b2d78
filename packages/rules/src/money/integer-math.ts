// The server replays games, so results must not depend on an engine's floating-point library.

export const BASIS_POINTS_PER_UNIT = 10_000n;

/** Divides to the nearest integer, with halves away from zero. `denominator` must be positive. */
export function divideRounded(numerator: bigint, denominator: bigint): number {
  const half = numerator < 0n ? -denominator : denominator;
  return Number((2n * numerator + half) / (2n * denominator));
}

/** Replaces `**`, which Babel may compile to `Math.pow`; that throws on a BigInt. */
export function raiseToPower(base: bigint, exponent: number): bigint {
  let result = 1n;
  for (let count = 0; count < exponent; count += 1) result *= base;
  return result;
}

export function assertIntegerAtLeast(name: string, value: number, minimum: number): void {
  if (!Number.isSafeInteger(value) || value < minimum) {
    throw new RangeError(`${name} must be an integer of at least ${minimum}, received ${value}`);
  }
}
