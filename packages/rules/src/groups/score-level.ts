import { isPassingScore } from '../progress/index.ts';

export const HIGH_SCORE_THRESHOLD = 80;

export type ScoreLevel = 'none' | 'low' | 'medium' | 'high';

/** `score` is null when nothing was attempted. */
export function getScoreLevel(score: number | null): ScoreLevel {
  if (score === null) return 'none';
  if (!isPassingScore(score)) return 'low';
  return score < HIGH_SCORE_THRESHOLD ? 'medium' : 'high';
}
