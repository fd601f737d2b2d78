import { useLingui } from '@lingui/react/macro';
import { gameStepRules, scoreStep, type GameStep } from '@money-quests/rules/steps';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStepState } from '@/features/player/use-step-state';
import { Banner } from '@/ui/banner';
import { Button, IconButton } from '@/ui/button';
import { Modal } from '@/ui/modal';
import { Screen } from '@/ui/screen';
import { GameBoard } from './game-board';

interface GameRewindProps {
  step: GameStep;
  seed: number;
  moves: readonly unknown[];
  moveIndex: number;
  onClose: () => void;
}

/** Replays from `moveIndex` on the same seed. Its moves stay in memory and never reach the attempt. */
export function GameRewind({ step, seed, moves, moveIndex, onClose }: GameRewindProps): ReactNode {
  const { t } = useLingui();
  const [rewindMoves, setRewindMoves] = useState(() => moves.slice(0, moveIndex));
  const states = useStepState(gameStepRules, step, seed, rewindMoves);
  const title = t`Rewind (no points)`;

  function renderComparison(): ReactNode {
    const score = scoreStep(step, seed, moves).score;
    const rewindScore = scoreStep(step, seed, rewindMoves).score;
    return (
      <>
        <Banner
          status={rewindScore > score ? 'positive' : 'neutral'}
          message={t`Same luck, new choices: this run would score ${rewindScore}. Your real run scored ${score}.`}
        />
        <Button label={t`Back to my run`} onPress={onClose} />
      </>
    );
  }

  return (
    <Modal label={title} onClose={onClose}>
      {/* On Android a Modal is a separate native window and needs its own gesture root. */}
      <GestureHandlerRootView>
        <Screen
          title={title}
          width="medium"
          isModal
          headerActions={<IconButton icon={X} label={t`Close`} onPress={onClose} />}
          footer={gameStepRules.isComplete(states.state) && renderComparison()}
        >
          <GameBoard
            {...states}
            moves={rewindMoves}
            onMove={(move) => setRewindMoves([...rewindMoves, move])}
          />
        </Screen>
      </GestureHandlerRootView>
    </Modal>
  );
}
