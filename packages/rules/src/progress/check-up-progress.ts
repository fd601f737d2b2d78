import type { ConceptId } from '../curriculum/index.ts';
import { compareAttempts, type AttemptResult } from './attempt.ts';

export type CheckUpStage = 'before' | 'after';

interface CheckUpRecord extends Pick<AttemptResult, 'id' | 'finishedAt'> {
  correctConceptIds: ConceptId[];
}

export type CheckUpProgress = Record<CheckUpStage, CheckUpRecord | null>;

const STAGE_BY_KIND: Record<string, CheckUpStage> = {
  'check-up-before': 'before',
  'check-up-after': 'after',
};

/** If two devices recorded the same stage, the earlier record counts. */
export function updateCheckUpProgress(
  current: CheckUpProgress,
  result: AttemptResult,
): CheckUpProgress {
  const { id, finishedAt, reviewAnswers = [] } = result;
  const stage = STAGE_BY_KIND[result.activityId];
  if (stage === undefined || reviewAnswers.length === 0) return current;
  const existingRecord = current[stage];
  if (existingRecord && compareAttempts(existingRecord, result) < 0) return current;
  const correctConceptIds = reviewAnswers
    .filter((answer) => answer.isCorrect)
    .map((answer) => answer.conceptId);
  return { ...current, [stage]: { id, finishedAt, correctConceptIds } };
}
