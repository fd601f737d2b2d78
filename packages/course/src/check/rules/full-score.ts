import { scoreStep, simulateStep } from '@money-quests/rules/steps';
import { createStepRule } from '../rule.ts';
import { SAMPLE_SEED } from '../step-content.ts';

export const checkFullScore = createStepRule((step) => {
  const { moves } = simulateStep(step, SAMPLE_SEED, { strategy: 'sensible' });
  const { score } = scoreStep(step, SAMPLE_SEED, moves);
  return score === 100 ? [] : [`the best reachable score is ${score}; expected 100`];
});
