import type {
  StormSeasonMove,
  StormSeasonObservation,
} from '@money-quests/rules/games/storm-season';
import { useState, type ReactNode } from 'react';
import { Prerendered } from '@/ui/prerendered';
import type { BoardProps } from '../game-view';
import { ProtectPhase } from './protect-phase';
import { RecoveryPhase } from './recovery-phase';
import { ReportView } from './report-view';
import { WorkPhase } from './work-phase';

const PHASE_VIEWS = { recovery: RecoveryPhase, work: WorkPhase, protect: ProtectPhase };
type PlanningPhase = keyof typeof PHASE_VIEWS;

/** Each phase, followed by the one that its move leads to. The report after `protect` is unknown. */
const PHASE_SEQUENCES: Record<StormSeasonObservation['phase'], PlanningPhase[]> = {
  recovery: ['recovery', 'work'],
  work: ['work', 'protect'],
  protect: ['protect'],
  finished: [],
};

export function StormSeasonBoard({
  observation,
  moveCount,
  onMove,
}: BoardProps<StormSeasonObservation, StormSeasonMove>): ReactNode {
  const { hasNewReport, reports } = observation;
  const [dismissedReportCount, setDismissedReportCount] = useState(0);
  const isReportShown =
    observation.phase === 'finished' || (hasNewReport && dismissedReportCount < reports.length);

  return (
    <>
      {isReportShown && (
        <ReportView
          observation={observation}
          onDismiss={() => setDismissedReportCount(reports.length)}
        />
      )}
      {PHASE_SEQUENCES[observation.phase].map((phase, index) => {
        const PhaseView = PHASE_VIEWS[phase];
        return (
          <Prerendered key={moveCount + index} isVisible={index === 0 && !isReportShown}>
            <PhaseView observation={observation} onMove={onMove} />
          </Prerendered>
        );
      })}
    </>
  );
}
