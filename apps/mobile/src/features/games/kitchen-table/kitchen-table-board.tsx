import {
  listLegalMoves,
  type KitchenTableMove,
  type KitchenTableObservation,
} from '@money-quests/rules/games/kitchen-table';
import { useState, type ReactNode } from 'react';
import { Appear } from '@/ui/appear';
import { FocusTarget } from '@/ui/focus-target';
import { Column, SplitLayout } from '@/ui/layout';
import { Panel } from '@/ui/panel';
import { Text } from '@/ui/text';
import { useIsWideLayout } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';
import { CoachTip } from '../coach-tip';
import type { BoardProps } from '../game-view';
import { KitchenScene } from './kitchen-scene';
import { getTip } from './kitchen-table-tips';
import { MoveCards } from './move-cards';
import { getRetrySelection, isMoveShown, type Selection } from './selection';
import { getSelectionSpeech, getTurnSpeech } from './speech';
import { TableSummary } from './table-summary';

export function KitchenTableBoard({
  observation,
  lastTurn,
  moveCount,
  onMove,
}: BoardProps<KitchenTableObservation, KitchenTableMove>): ReactNode {
  const isWide = useIsWideLayout();
  const [draft, setDraft] = useState<{ moveCount: number; selection: Selection } | null>(null);
  const retrySelection = getRetrySelection(observation, lastTurn?.move);
  const selection = draft?.moveCount === moveCount ? draft.selection : retrySelection;
  const speech = selection
    ? getSelectionSpeech(observation, selection)
    : getTurnSpeech(observation, lastTurn);
  const isRetry = selection !== null && selection === retrySelection;
  const tip = selection ? null : getTip(observation);

  return (
    <SplitLayout
      start={
        <KitchenScene
          observation={observation}
          previous={lastTurn?.observation ?? observation}
          moveCount={moveCount}
          selection={selection}
          onSelect={(nextSelection) => setDraft({ moveCount, selection: nextSelection })}
        />
      }
      end={
        observation.phase === 'finished' ? (
          <TableSummary observation={observation} />
        ) : (
          <Column gap={isWide ? 'md' : 'sm'}>
            <Appear key={`${moveCount}-${speech.heading}`} effect={isRetry ? 'shake' : 'rise'}>
              <FocusTarget>
                <Panel gap="none" style={{ paddingVertical: isWide ? SPACING.lg : SPACING.sm }}>
                  <Text variant={isWide ? 'heading' : 'caption'} tone="link" headingLevel={2}>
                    {speech.heading}
                  </Text>
                  <Text variant={isWide ? 'body' : 'small'}>{speech.text}</Text>
                </Panel>
              </FocusTarget>
            </Appear>
            <MoveCards
              observation={observation}
              moves={listLegalMoves(observation).filter((move) => isMoveShown(move, selection))}
              onMove={onMove}
            />
            {tip ? <CoachTip speaker="pip" text={tip} /> : null}
          </Column>
        )
      }
    />
  );
}
