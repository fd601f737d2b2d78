import { findMaxBy } from '../collections/index.ts';
import type { Activity, Course, Misconception } from '../content/index.ts';
import { isStuck, summarizeProgress, type AttemptResult } from '../progress/index.ts';
import { createRandom } from '../random/index.ts';
import { pickQuestion } from './practice-round.ts';
import type { Question, QuestionBank } from './question.ts';

export interface WorkedExample {
  misconception: Misconception;
  question: Question;
}

/**
 * Returns null unless the learner is stuck on `activity`. The example addresses the misconception
 * shown in most attempts, or one from the activity's concepts when the attempts showed none.
 */
export function findWorkedExample(
  course: Course,
  bank: QuestionBank,
  activity: Activity,
  results: readonly AttemptResult[],
): WorkedExample | null {
  const attempts = results.filter((result) => result.activityId === activity.id);
  const activityProgress = summarizeProgress(attempts).activities[activity.id];
  if (!activityProgress || !isStuck(activityProgress)) return null;

  const shownIds = attempts.flatMap((result) => result.misconceptionIds);
  const candidates = course.misconceptions.filter(
    ({ id, concept }) => shownIds.includes(id) || activity.concepts.includes(concept),
  );
  // Seeding by the number of attempts varies the example after each further attempt.
  const random = createRandom(attempts.length);
  const misconception = findMaxBy(
    random.shuffleItems(candidates),
    ({ id }) => shownIds.filter((shownId) => shownId === id).length,
  );
  return { misconception, question: pickQuestion(bank, misconception.id, random) };
}
