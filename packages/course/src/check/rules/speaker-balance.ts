import { listActivities } from '@money-quests/rules/content';
import { CHARACTER_IDS } from '@money-quests/rules/curriculum';
import type { CheckScope, Fault } from '../rule.ts';

const MIN_STEP_COUNT = 2;
const MAX_SAME_ANSWER_PERCENT = 75;

export function checkSpeakerBalance({ course }: CheckScope): Fault[] {
  const trueFalseSteps = listActivities(course)
    .flatMap((activity) => activity.steps)
    .filter((step) => step.kind === 'truefalse');
  return CHARACTER_IDS.flatMap((speaker) => {
    const steps = trueFalseSteps.filter((step) => step.speaker === speaker);
    if (steps.length < MIN_STEP_COUNT) return [];
    const trueCount = steps.filter((step) => step.answer).length;
    const falseCount = steps.length - trueCount;
    if ((100 * Math.max(trueCount, falseCount)) / steps.length <= MAX_SAME_ANSWER_PERCENT)
      return [];
    return {
      source: 'quests',
      message: `speaker "${speaker}" has ${trueCount} true and ${falseCount} false truefalse steps; expected at most ${MAX_SAME_ANSWER_PERCENT}% with one answer`,
    };
  });
}
