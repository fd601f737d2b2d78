import { isPassingScore } from '@money-quests/rules/progress';

export type ScoreGrade = 'perfect' | 'passed' | 'failed';

export function getScoreGrade(score: number): ScoreGrade {
  if (score === 100) return 'perfect';
  return isPassingScore(score) ? 'passed' : 'failed';
}
