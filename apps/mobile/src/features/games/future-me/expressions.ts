import { getItemAt } from '@money-quests/rules/collections';
import type { Expression } from '@money-quests/rules/curriculum';
import {
  countFundedGoals,
  countPocketSmiles,
  listMetGoals,
  MONTH_COUNT,
  MONTHS_PER_PERIOD,
  projectGoals,
  projectPeriodSmiles,
  type FutureMeObservation,
  type SavingRule,
} from '@money-quests/rules/games/future-me';

const EXPRESSIONS_BY_FUNDED_GOAL_COUNT: Expression[] = ['sad', 'annoyed', 'worried', 'excited'];

function getMonthlySmileCount(observation: FutureMeObservation, rule: SavingRule): number {
  switch (observation.phase) {
    case 'rule':
      return projectPeriodSmiles(observation, rule) / MONTHS_PER_PERIOD;
    case 'event':
      return countPocketSmiles(observation.balancesCents.pocket);
    case 'finished':
      return observation.presentSmileCount / MONTH_COUNT;
  }
}

export function getPresentExpression(
  observation: FutureMeObservation,
  rule: SavingRule,
): Expression {
  const smileCount = getMonthlySmileCount(observation, rule);
  if (smileCount >= 6) return 'excited';
  if (smileCount >= 4.5) return 'happy';
  return smileCount >= 3.5 ? 'neutral' : 'sad';
}

export function getFutureExpression(
  observation: FutureMeObservation,
  rule: SavingRule,
): Expression {
  const goalCount =
    listMetGoals(observation.goals).length + countFundedGoals(projectGoals(observation, rule));
  return getItemAt(EXPRESSIONS_BY_FUNDED_GOAL_COUNT, goalCount);
}
