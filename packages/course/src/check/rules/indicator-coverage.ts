import { listActivities } from '@money-quests/rules/content';
import { INDICATOR_IDS } from '@money-quests/rules/curriculum';
import type { CheckScope, Fault } from '../rule.ts';

export function checkIndicatorCoverage({ course }: CheckScope): Fault[] {
  const coveredIds = new Set(listActivities(course).flatMap((activity) => activity.indicators));
  return INDICATOR_IDS.filter((id) => !coveredIds.has(id)).map((id) => ({
    source: 'quests',
    message: `no activity has indicator "${id}"`,
  }));
}
