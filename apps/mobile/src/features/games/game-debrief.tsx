import { useLingui } from '@lingui/react/macro';
import { getItemAt } from '@money-quests/rules/collections';
import { createDebrief } from '@money-quests/rules/games';
import { gameStepRules, type GameStep } from '@money-quests/rules/steps';
import Rewind from 'lucide-react-native/icons/rewind';
import { useMemo, type ReactNode } from 'react';
import { Button } from '@/ui/button';
import { SplitLayout } from '@/ui/layout';
import { Panel } from '@/ui/panel';
import { Text } from '@/ui/text';
import { CostliestDecisionSummary } from './costliest-decision-summary';
import { getGameView } from './game-view-table';
import { RunChart } from './run-chart';
import { StatComparison } from './stat-comparison';

interface GameDebriefProps {
  step: GameStep;
  seed: number;
  moves: readonly unknown[];
  feedback: ReactNode;
  onRewind: (moveIndex: number) => void;
}

export function GameDebrief({
  step,
  seed,
  moves,
  feedback,
  onRewind,
}: GameDebriefProps): ReactNode {
  const { t } = useLingui();
  const view = getGameView(step.gameId);
  const { playedRun, referenceRun, costliestDecision } = useMemo(() => {
    const { rules, initialState } = gameStepRules.createInitialState(step, seed);
    return createDebrief(rules, initialState, moves);
  }, [step, seed, moves]);

  return (
    <SplitLayout
      start={
        <>
          {feedback}
          <Panel>
            <RunChart
              title={view.chart.getTitle()}
              playedValues={view.chart.listValues(playedRun)}
              referenceValues={view.chart.listValues(referenceRun)}
              formatValue={view.chart.formatValue}
            />
            <StatComparison
              leftTitle={t`You`}
              rightTitle={t`Careful player`}
              leftStats={view.listStats(getItemAt(playedRun, -1))}
              rightStats={view.listStats(getItemAt(referenceRun, -1))}
            />
          </Panel>
        </>
      }
      end={
        <Panel gap="md">
          {costliestDecision ? (
            <CostliestDecisionSummary view={view} decision={costliestDecision} />
          ) : (
            <>
              <Text variant="heading" headingLevel={2}>{t`No costly decisions`}</Text>
              <Text variant="small">{t`Every move was as good as a careful player's. Curious what another way would do?`}</Text>
            </>
          )}
          <Button
            variant="secondary"
            icon={Rewind}
            label={costliestDecision ? t`Rewind to that moment` : t`Rewind to the start`}
            onPress={() => onRewind(costliestDecision?.moveIndex ?? 0)}
          />
        </Panel>
      }
    />
  );
}
