import type { GuessStrategy } from '@money-quests/rules/steps';
import { createMetricsRule } from '../rule.ts';

const MAX_PASS_PERCENT = 20;

export const GUESS_DESCRIPTIONS: Record<GuessStrategy, string> = {
  first: 'always choosing the first option shown',
  longest: 'always choosing the longest option',
  median: 'always choosing the middle-length option',
  shortest: 'always choosing the shortest option',
  true: 'choosing "true" where it is offered and at random elsewhere',
  false: 'choosing "false" where it is offered and at random elsewhere',
};

export const checkGuessing = createMetricsRule(({ guesses }) =>
  guesses
    .filter(({ passPercent }) => passPercent > MAX_PASS_PERCENT)
    .map(
      ({ strategy, passPercent }) =>
        `${GUESS_DESCRIPTIONS[strategy]} passes on ${passPercent}% of seeds; expected at most ${MAX_PASS_PERCENT}%`,
    ),
);
