import { listActivities, type Course, type Misconception } from '../content/index.ts';
import {
  listActiveMisconceptionIds,
  summarizeProgress,
  type AttemptResult,
  type Progress,
} from '../progress/index.ts';
import { createRandom, type Random } from '../random/index.ts';
import { createPracticeSchedule, getDayNumber } from './practice-schedule.ts';
import { createQuestion, type Question, type QuestionBank } from './question.ts';

/** About three minutes in the course's time model. */
const PRACTICE_QUESTION_COUNT = 5;

const PRIORITY = { activeAndDue: 0, active: 1, due: 2, unseen: 3, notDue: 4 };

interface PracticeRequest {
  results: readonly AttemptResult[];
  /** The learner's calendar date, as YYYY-MM-DD. */
  localDate: string;
  seed: number;
}

export function pickQuestion(
  bank: QuestionBank,
  misconceptionId: string,
  random: Random,
): Question {
  const sources = [...bank.templates, ...bank.situations].filter(
    (source) => source.misconception === misconceptionId,
  );
  return createQuestion(random.pickItem(sources), random);
}

function listEligibleMisconceptions(course: Course, progress: Progress): Misconception[] {
  const attemptedConceptIds = listActivities(course)
    .filter((activity) => activity.id in progress.activities)
    .flatMap((activity) => activity.concepts);
  return course.misconceptions.filter(
    ({ id, concept }) => attemptedConceptIds.includes(concept) || id in progress.misconceptions,
  );
}

/** Returns no questions until the learner has attempted an activity. */
export function planPracticeRound(
  course: Course,
  bank: QuestionBank,
  { results, localDate, seed }: PracticeRequest,
): Question[] {
  const progress = summarizeProgress(results);
  const schedule = createPracticeSchedule(results);
  const activeIds = listActiveMisconceptionIds(progress.misconceptions);

  function getPriority({ id }: Misconception): number {
    const entry = schedule.get(id);
    if (!entry) return PRIORITY.unseen;
    const isActive = activeIds.includes(id);
    if (entry.dueDay <= getDayNumber(localDate))
      return isActive ? PRIORITY.activeAndDue : PRIORITY.due;
    // A mistake comes up once before its due day, and then follows the schedule.
    const { lastShownAt = '', correctAnswers = [] } = progress.misconceptions[id] ?? {};
    const isCorrected = correctAnswers.some((answer) => answer.finishedAt > lastShownAt);
    return isActive && !isCorrected ? PRIORITY.active : PRIORITY.notDue;
  }

  function getDueDay({ id }: Misconception): number {
    return schedule.get(id)?.dueDay ?? 0;
  }

  const random = createRandom(seed);
  return random
    .shuffleItems(listEligibleMisconceptions(course, progress))
    .sort(
      (left, right) => getPriority(left) - getPriority(right) || getDueDay(left) - getDueDay(right),
    )
    .slice(0, PRACTICE_QUESTION_COUNT)
    .map(({ id }) => pickQuestion(bank, id, random));
}
