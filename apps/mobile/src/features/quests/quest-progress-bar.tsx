import { useLingui } from '@lingui/react/macro';
import type { Quest } from '@money-quests/rules/content';
import { countCompletedActivities } from '@money-quests/rules/progress';
import type { ReactNode } from 'react';
import { useLearnerProgress } from '@/sync';
import { Column, Row } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';

export function QuestProgressBar({ quest }: { quest: Quest }): ReactNode {
  const { t } = useLingui();
  const completedCount = countCompletedActivities(useLearnerProgress().progress, quest.activities);
  const activityCount = quest.activities.length;
  return (
    <Row>
      <Column fill>
        <ProgressBar
          label={t`Activities completed`}
          value={completedCount}
          maximum={activityCount}
        />
      </Column>
      <Text variant="smallStrong">{t`${completedCount} of ${activityCount}`}</Text>
    </Row>
  );
}
