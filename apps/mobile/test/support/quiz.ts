import { COURSE } from '@money-quests/course';
import { findActivity } from '@money-quests/rules/content';
import type { Attempt } from '@money-quests/rules/progress';
import { simulateAttempt } from '@money-quests/server/test/attempts';
import { playSteps, type ScreenAdapter } from '../drivers/play-steps.ts';
import { createQuizMoves } from '../drivers/quiz-moves.ts';

/** The course's second activity: ten equally weighted questions, untimed, with maxPoints 100. */
export const QUIZ = findActivity(COURSE, 'help-wanted')!;

export function getQuizMoves(score: number): unknown[][] {
  return createQuizMoves(QUIZ.steps, (QUIZ.steps.length * score) / 100);
}

export function createQuizAttempt(score: number): Attempt {
  return { ...simulateAttempt(QUIZ), moves: getQuizMoves(score), score };
}

/** Plays from the intro card to Results. */
export function playQuiz(screen: ScreenAdapter, score: number): Promise<void> {
  return playSteps(screen, QUIZ.steps, () => getQuizMoves(score));
}
