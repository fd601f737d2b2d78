import {
  listLegalMoves,
  type KitchenTableMove,
  type KitchenTableObservation,
} from '@money-quests/rules/games/kitchen-table';
import type { ReactNode } from 'react';
import { useIsWideLayout } from '@/ui/theme';
import { CoachTip } from '../coach-tip';
import type { BoardProps } from '../game-view';
import { SceneLayout } from '../scene-layout';
import { useMoveDraft } from '../use-move-draft';
import { EndRoundButton } from './end-round-button';
import { KitchenScene } from './kitchen-scene';
import { getTip } from './kitchen-table-tips';
import { MoveCards } from './move-cards';
import { ObjectiveList } from './objective-list';
import { getRecap } from './recap';
import { getRetrySelection, isMoveShown, type Selection } from './selection';
import { getSelectionSpeech, getTurnSpeech } from './speech';
import { SpeechCard } from './speech-card';
import { TableSummary } from './table-summary';

export function KitchenTableBoard({
  observation,
  lastTurn,
  moveCount,
  onMove,
}: BoardProps<KitchenTableObservation, KitchenTableMove>): ReactNode {
  const isWide = useIsWideLayout();
  const [pressedSelection, setPressedSelection] = useMoveDraft<Selection | null>(moveCount, null);
  const retrySelection = getRetrySelection(observation, lastTurn?.move);
  const selection = pressedSelection ?? retrySelection;
  const speech = selection
    ? getSelectionSpeech(observation, selection)
    : getTurnSpeech(observation, lastTurn);
  const isRetry = selection !== null && selection === retrySelection;
  const recap = lastTurn && !selection ? getRecap(lastTurn.observation, lastTurn.move) : null;
  const moves = listLegalMoves(observation).filter((move) => isMoveShown(move, selection));
  const tip = moves.length > 0 ? null : getTip(observation);

  return (
    <SceneLayout
      scene={
        <KitchenScene
          observation={observation}
          previous={lastTurn?.observation ?? observation}
          moveCount={moveCount}
          selection={selection}
          onSelect={setPressedSelection}
        />
      }
      controls={
        observation.phase === 'finished' ? (
          <TableSummary observation={observation} />
        ) : (
          <>
            <SpeechCard
              key={`${moveCount}-${speech.heading}`}
              speech={speech}
              recap={recap}
              isRejection={isRetry}
            />
            <MoveCards observation={observation} moves={moves} onMove={onMove} />
            {tip ? <CoachTip speaker="pip" text={tip} /> : null}
            <EndRoundButton observation={observation} onMove={onMove} />
            {isWide && observation.phase !== 'commitment' && (
              <ObjectiveList observation={observation} />
            )}
          </>
        )
      }
    />
  );
}
