import type { ReactElement } from 'react';

export interface StepViewProps<Step, Move> {
  step: Step;
  seed: number;
  moves: readonly unknown[];
  /** Null until the step is submitted. The view decides where it goes. */
  feedback: ReactElement | null;
  onMove: (move: Move) => void;
}
