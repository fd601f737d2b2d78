import { getSharePercents } from './accounts.ts';
import { countFundedGoals, projectGoals } from './projection.ts';
import type { FutureMeObservation, Goal, SavingRule } from './state.ts';
import { chooseSensibleRule } from './strategies.ts';

/** `underfunded` means that another rule funds more goals, and `unreachable` that none does. */
type RuleAssessment =
  | { status: 'underfunded' | 'unreachable'; goal: Goal }
  | { status: 'unbuffered' | 'sufficient' | 'excessive' };

export function assessRule(observation: FutureMeObservation, rule: SavingRule): RuleAssessment {
  const sensibleRule = chooseSensibleRule(observation);
  const projections = projectGoals(observation, rule);
  const deficit = projections.find(({ surplusCents }) => surplusCents < 0);
  if (deficit) {
    const fundableGoalCount = countFundedGoals(projectGoals(observation, sensibleRule));
    const canImprove = fundableGoalCount > countFundedGoals(projections);
    return { status: canImprove ? 'underfunded' : 'unreachable', goal: deficit.goal };
  }
  if (projections.some(({ surplusCents }) => surplusCents < observation.level.bufferCents)) {
    return { status: 'unbuffered' };
  }
  const isExcessive = getSharePercents(rule).pocket < getSharePercents(sensibleRule).pocket;
  return { status: isExcessive ? 'excessive' : 'sufficient' };
}
