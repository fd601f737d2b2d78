import { COURSE } from '@money-quests/course';
import type { CheckUpStage } from '@money-quests/rules/progress';
import { findOfferedCheckUp } from '@money-quests/rules/review';
import { useLearnerProgress } from '@/sync';

export function useOfferedCheckUp(): CheckUpStage | null {
  const { progress, results } = useLearnerProgress();
  return findOfferedCheckUp(COURSE, progress, results);
}
