import { useLingui } from '@lingui/react/macro';
import type { CostliestDecision } from '@money-quests/rules/games';
import type { ReactNode } from 'react';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import type { GameView } from './game-view';
import { StatComparison } from './stat-comparison';

interface CostliestDecisionSummaryProps {
  view: GameView<unknown, unknown>;
  decision: CostliestDecision<unknown, unknown>;
}

export function CostliestDecisionSummary({
  view,
  decision,
}: CostliestDecisionSummaryProps): ReactNode {
  const { t } = useLingui();
  const { observation } = decision;
  return (
    <>
      <Column gap="none">
        <Text variant="heading" headingLevel={2}>{t`Your costliest decision`}</Text>
        <Text variant="smallStrong" tone="textMuted">
          {view.describeMoment(observation)}
        </Text>
      </Column>
      <Column gap="none">
        <Text variant="caption" tone="negative">{t`Your move`}</Text>
        <Text>{view.describeMove(observation, decision.playedMove)}</Text>
      </Column>
      <Column gap="none">
        <Text variant="caption" tone="positive">{t`Better move`}</Text>
        <Text>{view.describeMove(observation, decision.betterMove)}</Text>
      </Column>
      <Text
        variant="small"
        tone="textMuted"
      >{t`How each one ends, with careful play after it:`}</Text>
      <StatComparison
        leftTitle={t`Your move`}
        rightTitle={t`Better move`}
        leftStats={view.listStats(decision.playedEnding)}
        rightStats={view.listStats(decision.betterEnding)}
      />
    </>
  );
}
