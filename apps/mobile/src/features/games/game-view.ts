import type { ComponentType } from 'react';

export interface BoardProps<Observation, Move> {
  observation: Observation;
  /** The last move and the observation before it, for animating and announcing what changed. */
  lastTurn: { observation: Observation; move: Move } | null;
  moveCount: number;
  /** Illegal moves are ignored. */
  onMove: (move: Move) => void;
}

export interface GameStat {
  label: string;
  value: string;
}

/** What a game adds to the app. The debrief, rewind and resuming are shared. */
export interface GameView<Observation, Move> {
  /** Also shows the finished game, without controls. */
  Board: ComponentType<BoardProps<Observation, Move>>;
  /** Names the moment of a decision, such as "Week 2: Bus pass". */
  describeMoment(observation: Observation): string;
  /** An imperative phrase with the move's numbers, such as "Pay $20". */
  describeMove(observation: Observation, move: Move): string;
  /** Two to four figures that sum up a finished game, always with the same labels. */
  listStats(ending: Observation): GameStat[];
  chart: {
    getTitle(): string;
    /** Maps the observations of a whole run to the points of its line. */
    listValues(run: readonly Observation[]): number[];
    formatValue(value: number): string;
  };
}
