import { useLingui } from '@lingui/react/macro';
import { getItemAt } from '@money-quests/rules/collections';
import {
  depositPay,
  findNewlySettledGoal,
  type FutureMeMove,
  type FutureMeObservation,
} from '@money-quests/rules/games/future-me';
import { useState, type ReactNode } from 'react';
import { Button } from '@/ui/button';
import { FocusTarget } from '@/ui/focus-target';
import { Column } from '@/ui/layout';
import { Prerendered } from '@/ui/prerendered';
import { CONTENT_WIDTHS } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/use-announcement';
import type { BoardProps } from '../game-view';
import { SceneFrame, SceneLayout } from '../scene-layout';
import { BalanceBar } from './balance-bar';
import { EventControls } from './event-controls';
import { describeChanges, isTutorialTurn } from './future-me-tips';
import { GoalCards } from './goal-cards';
import { GoalResult } from './goal-result';
import { MachineScene } from './machine-scene';
import { RuleControls } from './rule-controls';
import { usePlayback } from './use-playback';
import { YearSummary } from './year-summary';
import { YearTimeline } from './year-timeline';

const RESULT_STYLE = {
  width: '100%',
  maxWidth: CONTENT_WIDTHS.narrow,
  alignSelf: 'center',
} as const;

export function FutureMeBoard({
  observation,
  lastTurn,
  moveCount,
  onMove,
}: BoardProps<FutureMeObservation, FutureMeMove>): ReactNode {
  const { t } = useLingui();
  const { level, phase, pendingEvent, payCentsByMonth } = observation;
  const [draftRule, setDraftRule] = useState(observation.rule);
  const [dismissedMoveCount, setDismissedMoveCount] = useState<number | null>(null);
  const rule = phase === 'rule' ? draftRule : observation.rule;
  const settledGoal =
    dismissedMoveCount === moveCount ? undefined : findNewlySettledGoal(observation);
  const snapshot = usePlayback(observation, { isPaused: settledGoal !== undefined });
  useAnnouncement(lastTurn ? describeChanges(lastTurn.observation, observation) : '');

  const goalResult = settledGoal && (
    <Column gap="sm" style={RESULT_STYLE}>
      {phase !== 'finished' && <GoalCards observation={observation} rule={rule} />}
      <FocusTarget>
        <GoalResult goal={settledGoal} />
      </FocusTarget>
      {phase === 'finished' ? (
        <YearSummary ending={observation} />
      ) : (
        <Button label={t`On to the next goal`} onPress={() => setDismissedMoveCount(moveCount)} />
      )}
    </Column>
  );

  const isTutorial = isTutorialTurn(observation);
  const { monthIndex, balancesCents } = snapshot ?? observation;
  // The tutorial previews the first payday, so that each stepper press visibly moves money.
  const displayedBalancesCents = isTutorial
    ? depositPay(balancesCents, getItemAt(payCentsByMonth, monthIndex), rule)
    : balancesCents;
  const machine = (
    <SceneLayout
      scene={
        <>
          <Column gap="xs">
            {!isTutorial && (
              <YearTimeline observation={observation} currentMonthIndex={monthIndex} />
            )}
            <GoalCards observation={observation} rule={rule} />
          </Column>
          <SceneFrame>
            <MachineScene
              observation={observation}
              rule={rule}
              snapshot={snapshot}
              balancesCents={displayedBalancesCents}
            />
            <BalanceBar level={level} balancesCents={displayedBalancesCents} />
          </SceneFrame>
        </>
      }
      controls={
        pendingEvent ? (
          <EventControls observation={observation} event={pendingEvent} onMove={onMove} />
        ) : (
          <RuleControls
            key={moveCount}
            observation={observation}
            rule={rule}
            onChange={setDraftRule}
            onSubmit={() => onMove({ type: 'setRule', rule })}
          />
        )
      }
    />
  );
  return (
    <>
      {goalResult}
      <Prerendered isVisible={!settledGoal}>{machine}</Prerendered>
    </>
  );
}
