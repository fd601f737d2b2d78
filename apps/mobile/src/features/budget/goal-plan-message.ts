import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import { planGoal, type FundedGoal } from '@money-quests/rules/budget';
import { formatMoney } from './format';

export function getGoalPlanMessage(goal: FundedGoal, today: string): MessageDescriptor {
  const plan = planGoal(goal, today);
  if (plan.status === 'reached') return msg`You reached it!`;
  if (plan.status === 'overdue') {
    const amount = formatMoney(plan.remainingCents, goal.currency);
    return msg`${amount} to go. Pick a new date for a fresh plan.`;
  }
  const { weekCount, weeklyCents } = plan;
  const amount = formatMoney(weeklyCents, goal.currency);
  return msg({
    message: plural(weekCount, {
      one: `Put aside ${amount} this week.`,
      other: `Put aside ${amount} a week for # weeks.`,
    }),
  });
}
