import { useLingui } from '@lingui/react/macro';
import { getItemAt } from '@money-quests/rules/collections';
import type {
  StormSeasonMove,
  StormSeasonObservation,
} from '@money-quests/rules/games/storm-season';
import { useState, type ReactNode } from 'react';
import { Button } from '@/ui/button';
import type { BoardProps } from '../game-view';
import { SceneLayout } from '../scene-layout';
import { FundChart } from './fund-chart';
import { ProtectPhase } from './protect-phase';
import { RecoveryPhase } from './recovery-phase';
import { ReportScene } from './report-scene';
import { SeasonSimulation } from './season-simulation';
import { WeekResult } from './week-result';
import { WorkPhase } from './work-phase';

const PHASE_VIEWS = { recovery: RecoveryPhase, work: WorkPhase, protect: ProtectPhase };

export function StormSeasonBoard({
  observation,
  moveCount,
  onMove,
}: BoardProps<StormSeasonObservation, StormSeasonMove>): ReactNode {
  const { t } = useLingui();
  const { phase, hasNewReport, reports } = observation;
  const [dismissedReportCount, setDismissedReportCount] = useState(0);
  const isReportShown = hasNewReport && dismissedReportCount < reports.length;

  if (phase !== 'finished' && !isReportShown) {
    const PhaseView = PHASE_VIEWS[phase];
    return <PhaseView key={moveCount} observation={observation} onMove={onMove} />;
  }

  const report = getItemAt(reports, -1);
  return (
    <SceneLayout
      scene={<ReportScene report={report} />}
      controls={
        phase === 'finished' ? (
          <>
            <WeekResult report={report} />
            <SeasonSimulation observation={observation} />
          </>
        ) : (
          <>
            <FundChart scenarios={report.scenarios} drawnIndex={report.drawnIndex} />
            <WeekResult report={report} />
            <Button label={t`Next week`} onPress={() => setDismissedReportCount(reports.length)} />
          </>
        )
      }
    />
  );
}
