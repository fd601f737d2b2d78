import { activityKindSchema } from '@money-quests/rules/curriculum';
import { createQuestRule } from '../rule.ts';

export const checkActivityOrder = createQuestRule(({ order, activities }) => {
  const messages = activityKindSchema.options
    .filter((kind) => !activities.some((activity) => activity.kind === kind))
    .map((kind) => `no activity has kind "${kind}"`);
  for (const [index, activity] of activities.entries()) {
    if (activity.kind === 'quiz' && activities[index - 1]?.kind === 'quiz') {
      messages.push(`quiz "${activity.id}" directly follows another quiz`);
    }
  }
  if (order === 1 && activities[0]?.steps[0]?.kind !== 'game') {
    messages.push('the first activity of the course must start with a game step');
  }
  if (activities.at(-1)?.kind !== 'challenge') {
    messages.push('the last activity must be a challenge; the file numbers set the order');
  }
  return messages;
});
