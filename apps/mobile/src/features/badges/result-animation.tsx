import type { ReactNode } from 'react';
import { Animation } from '@/platform/animation';

export type ResultOutcome = 'perfect' | 'passed' | 'failed';

/** Fills its parent absolutely and ignores touches. Its final frame is empty. */
export function ResultAnimation({ outcome }: { outcome: ResultOutcome }): ReactNode {
  return <Animation name={`result-${outcome}`} />;
}
