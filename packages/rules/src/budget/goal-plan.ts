import { countDaysBetween } from './calendar.ts';
import type { SavingsGoal } from './model.ts';

export const DAYS_PER_WEEK = 7;

export interface FundedGoal extends SavingsGoal {
  savedCents: number;
}

type GoalPlan =
  | { status: 'reached' }
  | { status: 'overdue'; remainingCents: number }
  | { status: 'active'; weekCount: number; weeklyCents: number };

/** The weekly amount rounds up, so that following it always reaches the target. */
export function planGoal(goal: FundedGoal, today: string): GoalPlan {
  const remainingCents = goal.targetCents - goal.savedCents;
  if (remainingCents <= 0) return { status: 'reached' };
  if (goal.targetDate < today) return { status: 'overdue', remainingCents };
  const dayCount = countDaysBetween(today, goal.targetDate);
  const weekCount = Math.max(1, Math.ceil(dayCount / DAYS_PER_WEEK));
  return { status: 'active', weekCount, weeklyCents: Math.ceil(remainingCents / weekCount) };
}
