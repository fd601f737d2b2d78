import { filterByQuest, sumTimes, type ActivityMetrics } from '../metrics.ts';
import type { Fault, MeasuredScope } from '../rule.ts';

const QUEST_MINUTES = { min: 56, max: 64 };
const COURSE_MINUTES = { min: 225, max: 255 };

function checkTotals(
  source: Fault['source'],
  metrics: readonly ActivityMetrics[],
  { min, max }: typeof QUEST_MINUTES,
): Fault[] {
  const { modelledMinutes, estMinutes } = sumTimes(metrics);
  return Object.entries({ 'modelled minutes': modelledMinutes, estMinutes })
    .filter(([, minutes]) => minutes < min || minutes > max)
    .map(([name, minutes]) => ({
      source,
      message: `${name} add up to ${minutes.toFixed(1)}; expected ${min} to ${max}`,
    }));
}

export function checkQuestMinutes({ quests, metrics }: MeasuredScope): Fault[] {
  return quests.flatMap((quest) =>
    checkTotals(quest, filterByQuest(metrics, quest), QUEST_MINUTES),
  );
}

export function checkCourseMinutes({ metrics }: MeasuredScope): Fault[] {
  return checkTotals('quests', metrics, COURSE_MINUTES);
}
