import type { GameStep } from '@money-quests/rules/steps';
import { useState, type ReactNode } from 'react';
import type { StepViewProps } from '@/features/player/steps/step-view-props';
import { GameBoard } from './game-board';
import { GameDebrief } from './game-debrief';
import { GameRewind } from './game-rewind';

export function GameStepView({
  feedback,
  onMove,
  ...game
}: StepViewProps<GameStep, unknown>): ReactNode {
  const [rewindMoveIndex, setRewindMoveIndex] = useState<number | null>(null);
  if (!feedback) return <GameBoard {...game} onMove={onMove} />;
  if (rewindMoveIndex !== null) {
    return (
      <GameRewind {...game} moveIndex={rewindMoveIndex} onClose={() => setRewindMoveIndex(null)} />
    );
  }
  return <GameDebrief {...game} feedback={feedback} onRewind={setRewindMoveIndex} />;
}
