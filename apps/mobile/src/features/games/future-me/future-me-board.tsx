import type { FutureMeMove, FutureMeObservation } from '@money-quests/rules/games/future-me';
import { useState, type ReactNode } from 'react';
import { Column } from '@/ui/layout';
import { useAnnouncement } from '@/ui/use-announcement';
import type { BoardProps } from '../game-view';
import { SceneFrame, SceneLayout } from '../scene-layout';
import { BalanceBar } from './balance-bar';
import { EventControls } from './event-controls';
import { describeChanges } from './future-me-tips';
import { GoalCards } from './goal-cards';
import { MachineScene } from './machine-scene';
import { RuleControls } from './rule-controls';
import { usePlayback } from './use-playback';
import { YearSummary } from './year-summary';
import { YearTimeline } from './year-timeline';

export function FutureMeBoard({
  observation,
  lastTurn,
  moveCount,
  onMove,
}: BoardProps<FutureMeObservation, FutureMeMove>): ReactNode {
  const { level, phase, pendingEvent } = observation;
  const [draftRule, setDraftRule] = useState(observation.rule);
  const rule = phase === 'rule' ? draftRule : observation.rule;
  const snapshot = usePlayback(observation);
  const { monthIndex, balancesCents } = snapshot ?? observation;
  useAnnouncement(lastTurn ? describeChanges(lastTurn.observation, observation) : '');

  return (
    <SceneLayout
      scene={
        <>
          <Column gap="xs">
            <YearTimeline observation={observation} currentMonthIndex={monthIndex} />
            <GoalCards observation={observation} rule={rule} />
          </Column>
          <SceneFrame>
            <MachineScene observation={observation} rule={rule} snapshot={snapshot} />
            <BalanceBar level={level} balancesCents={balancesCents} />
          </SceneFrame>
        </>
      }
      controls={
        <>
          {phase === 'rule' && (
            <RuleControls
              key={moveCount}
              observation={observation}
              rule={rule}
              onChange={setDraftRule}
              onSubmit={() => onMove({ type: 'setRule', rule })}
            />
          )}
          {pendingEvent && (
            <EventControls
              key={pendingEvent.id}
              observation={observation}
              event={pendingEvent}
              onMove={onMove}
            />
          )}
          {phase === 'finished' && <YearSummary ending={observation} />}
        </>
      }
    />
  );
}
