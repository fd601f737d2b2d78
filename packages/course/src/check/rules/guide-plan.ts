import { sumBy } from '@money-quests/rules/math';
import { createQuestRule } from '../rule.ts';

const MEETING_MINUTES = 45;

export const checkGuidePlan = createQuestRule(({ guide }) => {
  const planMinutes = sumBy(guide.plan, (part) => part.minutes);
  if (planMinutes === MEETING_MINUTES) return [];
  return [`guide.plan adds up to ${planMinutes} minutes; expected ${MEETING_MINUTES}`];
});
