import { t } from '@lingui/core/macro';
import {
  projectGoals,
  type FutureMeObservation,
  type Goal,
  type SavingRule,
} from '@money-quests/rules/games/future-me';
import { formatDollars } from '@money-quests/rules/money';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Appear } from '@/ui/appear';
import { Column, Row } from '@/ui/layout';
import { useStatusColors, type Status } from '@/ui/status';
import { Text } from '@/ui/text';
import { useIsWideLayout } from '@/ui/theme';
import { BORDER_WIDTH, RADIUS, SPACING } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/use-announcement';
import { formatShortfall, formatWholeDollars } from './future-me-text';
import { isTutorialTurn } from './future-me-tips';
import { GoalImage } from './goal-image';

interface GoalSummary {
  goal: Goal;
  status: Status;
  statusText: string;
}

function summarizeGoal(
  observation: FutureMeObservation,
  goal: Goal,
  surplusCents: number,
): GoalSummary {
  if (goal.status === 'met') return { goal, status: 'positive', statusText: t`Got it!` };
  if (goal.status === 'missed') return { goal, status: 'neutral', statusText: t`Missed` };
  if (isTutorialTurn(observation)) {
    return surplusCents < 0
      ? { goal, status: 'negative', statusText: t`Not yet` }
      : { goal, status: 'positive', statusText: t`On track!` };
  }
  if (surplusCents < 0) {
    return { goal, status: 'negative', statusText: formatShortfall(-surplusCents) };
  }
  const surplus = formatWholeDollars(surplusCents);
  if (surplusCents < observation.level.bufferCents)
    return { goal, status: 'warning', statusText: t`Just ${surplus} spare` };
  return { goal, status: 'positive', statusText: t`${surplus} spare` };
}

const GoalCard = memo(function GoalCard({ goal, status, statusText }: GoalSummary): ReactNode {
  const { color, backgroundColor } = useStatusColors(status);
  const isWide = useIsWideLayout();
  const variant = isWide ? 'bodyStrong' : 'caption';
  return (
    <Column
      accessible
      gap="none"
      align="center"
      style={[styles.card, { borderColor: color, backgroundColor }, isWide && styles.wideCard]}
    >
      <Row gap="xs">
        <GoalImage goal={goal} size={isWide ? 48 : 32} />
        <Column gap="none">
          <Text variant={variant}>{goal.title}</Text>
          <Text variant={variant}>{formatDollars(goal.costCents)}</Text>
        </Column>
      </Row>
      <Appear key={`${goal.status}-${status}`} effect="pop">
        <Text variant={variant} color={color}>
          {statusText}
        </Text>
      </Appear>
    </Column>
  );
});

export function GoalCards({
  observation,
  rule,
}: {
  observation: FutureMeObservation;
  rule: SavingRule;
}): ReactNode {
  const projections = projectGoals(observation, rule);
  const summaries = observation.goals.map((goal) => {
    const projection = projections.find((candidate) => candidate.goal === goal);
    return summarizeGoal(observation, goal, projection?.surplusCents ?? 0);
  });
  useAnnouncement(
    summaries
      .filter(({ goal }) => goal.status === 'pending')
      .map(({ goal, statusText }) => `${goal.title}: ${statusText}.`)
      .join(' '),
  );
  return (
    <Row gap="xs" align="stretch" wrap>
      {summaries.map((summary) => (
        <GoalCard key={summary.goal.dueMonthIndex} {...summary} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    minWidth: 86,
    padding: 1,
    borderRadius: RADIUS.small,
    borderWidth: BORDER_WIDTH,
  },
  wideCard: { flexBasis: 0, padding: SPACING.sm },
});
