import { useLingui } from '@lingui/react/macro';
import { getItemAt } from '@money-quests/rules/collections';
import type { StormSeasonObservation } from '@money-quests/rules/games/storm-season';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { SceneLayout } from '../scene-layout';
import { FundChart } from './fund-chart';
import { ReportScene } from './report-scene';
import { SeasonSimulation } from './season-simulation';
import { WeekResult } from './week-result';

interface ReportViewProps {
  observation: StormSeasonObservation;
  onDismiss: () => void;
}

/** The outcome of the week that has just ended. */
export function ReportView({ observation, onDismiss }: ReportViewProps): ReactNode {
  const { t } = useLingui();
  const report = getItemAt(observation.reports, -1);
  return (
    <SceneLayout
      scene={<ReportScene report={report} />}
      controls={
        observation.phase === 'finished' ? (
          <>
            <WeekResult report={report} />
            <SeasonSimulation observation={observation} />
          </>
        ) : (
          <>
            <FundChart scenarios={report.scenarios} drawnIndex={report.drawnIndex} />
            <WeekResult report={report} />
            <Button label={t`Next week`} onPress={onDismiss} />
          </>
        )
      }
    />
  );
}
