import { t } from '@lingui/core/macro';
import {
  projectGoals,
  type FutureMeObservation,
  type Goal,
  type SavingRule,
} from '@money-quests/rules/games/future-me';
import { roundUpToMultiple } from '@money-quests/rules/math';
import { formatDollars } from '@money-quests/rules/money';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Appear } from '@/ui/appear';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { useStatusColors, type Status } from '@/ui/status';
import { Text } from '@/ui/text';
import { useIsWideLayout } from '@/ui/theme';
import { BORDER_WIDTH, RADIUS, SPACING } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/use-announcement';
import { formatSmileCount, formatWholeDollars } from './future-me-text';
import { GOAL_ICONS } from './goal-icons';

interface GoalSummary {
  goal: Goal;
  status: Status;
  statusText: string;
}

function summarizeGoal(goal: Goal, surplusCents: number, bufferCents: number): GoalSummary {
  if (goal.status === 'met') return { goal, status: 'positive', statusText: t`Got it!` };
  if (goal.status === 'missed') return { goal, status: 'neutral', statusText: t`Missed` };
  if (surplusCents < 0) {
    const shortfall = formatDollars(roundUpToMultiple(-surplusCents, 100));
    return { goal, status: 'negative', statusText: t`${shortfall} short` };
  }
  const surplus = formatWholeDollars(surplusCents);
  if (surplusCents < bufferCents)
    return { goal, status: 'warning', statusText: t`Just ${surplus} spare` };
  return { goal, status: 'positive', statusText: t`${surplus} spare` };
}

function GoalCard({ goal, status, statusText }: GoalSummary): ReactNode {
  const { color, backgroundColor } = useStatusColors(status);
  const isWide = useIsWideLayout();
  const variant = isWide ? 'bodyStrong' : 'caption';
  const monthNumber = goal.dueMonthIndex + 1;
  return (
    <Column
      accessible
      gap="none"
      align="center"
      style={[styles.card, { borderColor: color, backgroundColor }, isWide && styles.wideCard]}
    >
      <Row gap="xs">
        <Icon icon={GOAL_ICONS[goal.icon]} size={isWide ? 20 : 14} />
        <Text variant={variant}>{`${goal.title} ${formatDollars(goal.costCents)}`}</Text>
      </Row>
      <Text variant="caption" tone="textMuted">{t`Month ${monthNumber}`}</Text>
      <Text variant="caption" tone="textMuted">
        {formatSmileCount(goal.smileCount)}
      </Text>
      <Appear key={`${goal.status}-${status}`} effect="pop">
        <Text variant={variant} color={color}>
          {statusText}
        </Text>
      </Appear>
    </Column>
  );
}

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
    return summarizeGoal(goal, projection?.surplusCents ?? 0, observation.level.bufferCents);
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
