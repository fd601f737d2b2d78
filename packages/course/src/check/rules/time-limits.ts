import { sumBy } from '@money-quests/rules/math';
import { modelStepSec } from '../../build/time-model.ts';
import { createActivityRule } from '../rule.ts';

const SLOW_READER_FACTOR = 1.5;
const ALWAYS_UNTIMED_QUEST_ID = 4;

export const checkTimeLimits = createActivityRule(({ timeLimitSec, kind, steps }, quest) => {
  if (timeLimitSec === null) return [];
  const isUntimed = !quest.timed || quest.id === ALWAYS_UNTIMED_QUEST_ID;
  if (isUntimed) return [`timeLimitSec must be null, because Quest ${quest.id} is untimed`];
  if (kind !== 'challenge') return [`timeLimitSec must be null in an activity of kind "${kind}"`];
  const minLimitSec = Math.ceil(SLOW_READER_FACTOR * sumBy(steps, modelStepSec));
  if (timeLimitSec >= minLimitSec) return [];
  return [
    `timeLimitSec is ${timeLimitSec}; expected at least ${minLimitSec} (${SLOW_READER_FACTOR} times the modelled time)`,
  ];
});
