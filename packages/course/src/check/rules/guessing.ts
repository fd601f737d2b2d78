import type { Fault, MeasuredScope } from '../rule.ts';

const MAX_PASS_PERCENT = 20;

export function checkGuessing({ metrics }: MeasuredScope): Fault[] {
  return metrics.flatMap(({ activity, guesses }) =>
    guesses
      .filter(({ passPercent }) => passPercent > MAX_PASS_PERCENT)
      .map(({ strategy, passPercent }) => ({
        source: activity,
        message: `always choosing "${strategy}" passes on ${passPercent}% of seeds; expected at most ${MAX_PASS_PERCENT}%`,
      })),
  );
}
