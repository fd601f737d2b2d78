import { getItemAt } from '@money-quests/rules/collections';
import type { JarAmounts, PaydayMove, PaydayObservation } from '@money-quests/rules/games/payday';
import type { ReactNode } from 'react';
import { CoachTip } from '../coach-tip';
import type { BoardProps } from '../game-view';
import { SceneLayout } from '../scene-layout';
import { useMoveDraft } from '../use-move-draft';
import { EventCard } from './event-card';
import { EventMoves } from './event-moves';
import { JarShelf } from './jar-shelf';
import { MonthSummary } from './month-summary';
import { describeWeekEnd, getTip } from './payday-tips';
import { ShiftPicker } from './shift-picker';
import { SplitActions, SplitSteppers } from './split-controls';
import { WeekAgenda } from './week-agenda';

const EMPTY_SPLIT: JarAmounts = { needs: 0, wants: 0, savings: 0 };

export function PaydayBoard({
  observation,
  lastTurn,
  moveCount,
  onMove,
}: BoardProps<PaydayObservation, PaydayMove>): ReactNode {
  const { phase, weekIndex } = observation;
  const [splitCents, setSplitCents] = useMoveDraft(moveCount, EMPTY_SPLIT);
  const splitProps = { observation, splitCents, onChange: setSplitCents };

  const previous = lastTurn?.observation ?? observation;
  const tip =
    previous.weekIndex < weekIndex
      ? describeWeekEnd(getItemAt(observation.weekSummaries, -1))
      : getTip(observation);

  return (
    <SceneLayout
      scene={
        <>
          <JarShelf
            observation={observation}
            previous={previous}
            splitCents={splitCents}
            moveCount={moveCount}
          />
          {phase === 'split' && <SplitSteppers {...splitProps} />}
        </>
      }
      controls={
        <>
          {phase === 'split' && <SplitActions {...splitProps} onMove={onMove} />}
          {tip ? <CoachTip speaker="nana" text={tip} /> : null}
          {(phase === 'work' || phase === 'split') && <WeekAgenda observation={observation} />}
          {phase === 'work' && <ShiftPicker observation={observation} onMove={onMove} />}
          {phase === 'event' && (
            <>
              <EventCard key={moveCount} observation={observation} />
              <EventMoves observation={observation} onMove={onMove} />
            </>
          )}
          {phase === 'finished' && <MonthSummary observation={observation} />}
        </>
      }
    />
  );
}
