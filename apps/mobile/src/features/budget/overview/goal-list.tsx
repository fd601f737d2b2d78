import { useLingui } from '@lingui/react/macro';
import type { FundedGoal } from '@money-quests/rules/budget';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { Button, IconButton } from '@/ui/button';
import { formatDate } from '@/ui/format';
import { Column, Row } from '@/ui/layout';
import { Panel } from '@/ui/panel';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { PAINT } from '@/ui/tokens';
import { formatMoney } from '../format';
import { getGoalPlanMessage } from '../goal-plan-message';
import { getEntryHref, getGoalHref } from '../routes';
import { useToday } from '../use-today';
import { TabMessage } from './tab-message';

function GoalCard({ goal }: { goal: FundedGoal }): ReactNode {
  const { t } = useLingui();
  const today = useToday();
  const { id, name, savedCents, targetCents, currency } = goal;
  const savedAmount = formatMoney(savedCents, currency);
  const targetAmount = formatMoney(targetCents, currency);
  const targetDate = formatDate(goal.targetDate, 'full');
  return (
    <Panel role="group" aria-label={name}>
      <Row>
        <Column gap="none" fill>
          <Text variant="heading" headingLevel={3}>
            {name}
          </Text>
          <Text variant="small" tone="textMuted">{t`By ${targetDate}`}</Text>
        </Column>
        <IconButton
          icon={Pencil}
          label={t`Edit ${name}`}
          onPress={() => router.navigate(getGoalHref({ id }))}
        />
      </Row>
      <ProgressBar
        label={t`Saved for ${name}`}
        value={Math.min(savedCents, targetCents)}
        maximum={targetCents}
        color={PAINT.leaf}
        height={18}
      />
      <Column gap="none">
        <Text variant="small" tone="textMuted">{t`${savedAmount} saved of ${targetAmount}`}</Text>
        <Text variant="bodyStrong">{t(getGoalPlanMessage(goal, today))}</Text>
      </Column>
      {savedCents < targetCents && (
        <Button
          variant="secondary"
          icon={PiggyBank}
          label={t`Add savings`}
          onPress={() => router.navigate(getEntryHref({ goalId: id }))}
        />
      )}
    </Panel>
  );
}

export function GoalList({ goals }: { goals: FundedGoal[] }): ReactNode {
  const { t } = useLingui();
  return (
    <Column gap="sm">
      {goals.length === 0 && (
        <TabMessage
          message={t`Saving for something? Set a target and a date, and see what to put aside each week.`}
        />
      )}
      {goals.map((goal) => (
        <GoalCard key={goal.id} goal={goal} />
      ))}
      <Button
        variant="secondary"
        icon={Target}
        label={t`New goal`}
        onPress={() => router.navigate(getGoalHref())}
      />
    </Column>
  );
}
