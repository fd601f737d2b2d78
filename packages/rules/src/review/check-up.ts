import { getItemAt } from '../collections/index.ts';
import type { Course } from '../content/index.ts';
import {
  findNextActivity,
  type AttemptResult,
  type CheckUpStage,
  type Progress,
} from '../progress/index.ts';
import type { Question, QuestionBank } from './question.ts';

/** An account id is a random UUID, so every device derives the same random seed from it. */
export function getLearnerSeed(accountId: string): number {
  return Number.parseInt(accountId.slice(0, 8), 16);
}

export function getCheckUpForm(
  bank: QuestionBank,
  accountId: string,
  stage: CheckUpStage,
): Question[] {
  const stageOffset = stage === 'before' ? 0 : 1;
  return getItemAt(bank.checkUpForms, (getLearnerSeed(accountId) + stageOffset) % 2);
}

/** Returns the check-up that the learner has reached and has neither taken nor skipped. */
export function findOfferedCheckUp(
  course: Course,
  progress: Progress,
  results: readonly AttemptResult[],
): CheckUpStage | null {
  if (Object.keys(progress.activities).length === 0) return null;
  const stage = findNextActivity(course, progress) ? 'before' : 'after';
  const isRecorded = results.some(
    ({ activityId }) => activityId === `check-up-${stage}` || activityId === 'check-up-after',
  );
  return isRecorded ? null : stage;
}
