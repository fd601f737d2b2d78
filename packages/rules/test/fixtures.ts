import { convertReviewToResult } from '../src/progress/index.ts';
import { stepSchema } from '../src/steps/index.ts';

export function createMistake(misconception: string) {
  return { misconception, explanation: `Explains ${misconception}` };
}

export function createStep(fields: object) {
  return stepSchema.parse({ id: 'step', prompt: 'Prompt', feedback: 'Feedback', ...fields });
}

/** Ten true/false steps whose answer is true. */
export function createActivity(overrides = {}) {
  const step = createStep({ kind: 'truefalse', answer: true, mistake: createMistake('myth') });
  return {
    id: 'a1',
    revision: 2,
    kind: 'quiz',
    concepts: ['saving'],
    questId: 1,
    order: 1,
    maxPoints: 100,
    timeLimitSec: null,
    steps: Array.from({ length: 10 }, () => step),
    ...overrides,
  };
}

/** Quest 1 holds a1, a2 and a3. Quest 2 holds b1. */
export function createCourse(badges = []) {
  const firstActivities = ['a1', 'a2', 'a3'].map((id, index) =>
    createActivity({ id, order: index + 1 }),
  );
  return {
    badges,
    misconceptions: [],
    quests: [
      { id: 1, unlockAfterQuestId: null, activities: firstActivities },
      {
        id: 2,
        unlockAfterQuestId: 1,
        activities: [createActivity({ id: 'b1', questId: 2, kind: 'minigame' })],
      },
    ],
  };
}

/** Creates one result a day from 1 March 2027, from `[activityId, score]` pairs. */
export function createResults(...pairs: [string, number][]) {
  return pairs.map(([activityId, score], index) => {
    const finishedAt = new Date(Date.UTC(2027, 2, index + 1)).toISOString();
    return {
      id: `attempt-${index}`,
      activityId,
      score,
      points: score,
      finishedAt,
      localDate: finishedAt.slice(0, 10),
      misconceptionIds: [],
      achievementIds: [],
    };
  });
}

function getDayFields(day: number, hour: number) {
  const finishedAt = new Date(Date.UTC(2027, 2, day, hour)).toISOString();
  return { id: `result-${finishedAt}`, finishedAt, localDate: finishedAt.slice(0, 10) };
}

/** A failed attempt at a1 on `day` of March 2027. */
export function createMistakeResult(day: number, misconceptionIds = ['myth']) {
  return { ...createResults(['a1', 40])[0], ...getDayFields(day, 9), misconceptionIds };
}

/** A review with one answer on `day` of March 2027. */
export function createReviewResult(
  day: number,
  { isCorrect = true, kind = 'practice', hour = 12, misconceptionId = 'myth' } = {},
) {
  const answers = [{ conceptId: 'saving', misconceptionId, shownMisconceptionId: null, isCorrect }];
  return convertReviewToResult({ ...getDayFields(day, hour), kind, answers });
}
