import { gameStepRules, type GameStep } from '@money-quests/rules/steps';
import { useState, type ReactNode } from 'react';
import type { StepViewProps } from '@/features/player/steps/step-view-props';
import { useStepState } from '@/features/player/use-step-state';
import { Prerendered } from '@/ui/prerendered';
import { GameBoard } from './game-board';
import { GameDebrief } from './game-debrief';
import { GameRewind } from './game-rewind';

export function GameStepView({
  feedback,
  onMove,
  ...game
}: StepViewProps<GameStep, unknown>): ReactNode {
  const [rewindMoveIndex, setRewindMoveIndex] = useState<number | null>(null);
  const states = useStepState(gameStepRules, game.step, game.seed, game.moves);
  if (rewindMoveIndex !== null) {
    return (
      <GameRewind {...game} moveIndex={rewindMoveIndex} onClose={() => setRewindMoveIndex(null)} />
    );
  }
  return (
    <>
      {!feedback && <GameBoard {...states} moves={game.moves} onMove={onMove} />}
      {gameStepRules.isComplete(states.state) || feedback ? (
        <Prerendered isVisible={Boolean(feedback)}>
          <GameDebrief {...game} feedback={feedback} onRewind={setRewindMoveIndex} />
        </Prerendered>
      ) : null}
    </>
  );
}
