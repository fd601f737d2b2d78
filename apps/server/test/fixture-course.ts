import { randomUUID } from 'node:crypto';
import { COURSE } from '@money-quests/course';
import { createRange } from '@money-quests/rules/collections';
import type { Activity, Course, Quest } from '@money-quests/rules/content';
import type { Attempt, Review } from '@money-quests/rules/progress';
import type { Step } from '@money-quests/rules/steps';
import { simulateAttempt } from './attempts.ts';

const QUESTION_COUNT = 20;

export const QUIZ_MISCONCEPTION_ID = COURSE.misconceptions[0]!.id;

function createQuestion(index: number): Step {
  const mistake = { misconception: QUIZ_MISCONCEPTION_ID, explanation: 'Explanation' };
  return {
    id: `question-${index}`,
    kind: 'choice',
    prompt: 'Prompt',
    feedback: 'Feedback',
    weight: 1,
    options: [
      { id: 'correct', text: 'Correct' },
      { id: 'incorrect', text: 'Incorrect', mistake },
    ],
    answer: ['correct'],
  };
}

function createQuiz(order: number): Activity {
  return {
    ...COURSE.quests[0]!.activities[0]!,
    id: `quiz-${order}`,
    order,
    revision: 2,
    kind: 'quiz',
    concepts: ['saving'],
    maxPoints: 100,
    timeLimitSec: null,
    stepTimeLimitsMs: null,
    steps: createRange(QUESTION_COUNT).map(createQuestion),
  };
}

/** Returns a course of one Quest, so that expected values do not depend on the real content. */
export function createFixtureCourse(quizCount = 2): Course {
  const activities = createRange(quizCount).map((index) => createQuiz(index + 1));
  const quest: Quest = { ...COURSE.quests[0]!, activities };
  return { ...COURSE, quests: [quest] };
}

/** Returns an attempt at `quiz-1` whose moves earn `score`, a multiple of 5. */
export function createQuizAttempt(score: number, overrides: Partial<Attempt> = {}): Attempt {
  const correctCount = (score * QUESTION_COUNT) / 100;
  const moves = createRange(QUESTION_COUNT).map((index) => [
    { optionId: index < correctCount ? 'correct' : 'incorrect' },
  ]);
  return { ...simulateAttempt(createQuiz(1)), moves, score, ...overrides };
}

/** Returns a practice round with one correct answer about `misconceptionId`. */
export function createPracticeReview(
  localDate: string,
  misconceptionId = QUIZ_MISCONCEPTION_ID,
): Review {
  return {
    id: randomUUID(),
    kind: 'practice',
    answers: [
      { conceptId: 'saving', misconceptionId, shownMisconceptionId: null, isCorrect: true },
    ],
    finishedAt: `${localDate}T12:00:00.000Z`,
    localDate,
  };
}
