import { gameStepRules, replayMoves, type GameStep } from '@money-quests/rules/steps';
import { useMemo, type ReactNode } from 'react';
import { getGameView } from './game-view-table';

interface GameBoardProps {
  step: GameStep;
  seed: number;
  moves: readonly unknown[];
  onMove: (move: unknown) => void;
}

export function GameBoard({ step, seed, moves, onMove }: GameBoardProps): ReactNode {
  const { state, observation, lastTurn } = useMemo(() => {
    const previousState = replayMoves(gameStepRules, step, seed, moves.slice(0, -1));
    const { rules } = previousState;
    const move = moves.at(-1);
    const state = move === undefined ? previousState : gameStepRules.applyMove(previousState, move);
    return {
      state,
      observation: rules.getObservation(state.currentState),
      lastTurn:
        move === undefined
          ? null
          : { move, observation: rules.getObservation(previousState.currentState) },
    };
  }, [step, seed, moves]);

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
