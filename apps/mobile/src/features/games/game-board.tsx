import { gameStepRules, type GameStepState } from '@money-quests/rules/steps';
import type { ReactNode } from 'react';
import type { StepStates } from '@/features/player/use-step-state';
import { getGameView } from './game-view-table';

interface GameBoardProps extends StepStates<GameStepState> {
  moves: readonly unknown[];
  onMove: (move: unknown) => void;
}

export function GameBoard({ state, previousState, moves, onMove }: GameBoardProps): ReactNode {
  const { step, rules } = state;
  const observation = rules.getObservation(state.currentState);
  const lastTurn =
    moves.length === 0
      ? null
      : { move: moves.at(-1), observation: rules.getObservation(previousState.currentState) };

  function playMove(move: unknown): void {
    // A saved illegal move would make the run impossible to resume.
    if (gameStepRules.isLegalMove(state, move)) onMove(move);
  }

  const { Board } = getGameView(step.gameId);
  return (
    <Board
      observation={observation}
      lastTurn={lastTurn}
      moveCount={moves.length}
      onMove={playMove}
    />
  );
}
