import type { ReactNode } from 'react';
import { Animation } from '@/platform/animation';
import { getScoreGrade } from './score-grade';

/** Fills its parent absolutely and ignores touches. Its final frame is empty. */
export function ResultAnimation({ score }: { score: number }): ReactNode {
  return <Animation name={`result-${getScoreGrade(score)}`} />;
}
