import { useLingui } from '@lingui/react/macro';
import type { Quest } from '@money-quests/rules/content';
import { countCompletedActivities } from '@money-quests/rules/progress';
import type { ReactNode } from 'react';
import { useLearnerProgress } from '@/sync';
import { Column, Row } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { useIsWideLayout } from '@/ui/theme';
import { QuestScene } from '../quest-scene';
import { SceneSign } from '../scene-sign';

export function QuestSummary({ quest }: { quest: Quest }): ReactNode {
  const { t } = useLingui();
  const { progress } = useLearnerProgress();
  const isWide = useIsWideLayout();
  const completedCount = countCompletedActivities(progress, quest.activities);
  const activityCount = quest.activities.length;
  return (
    <SceneSign scene={<QuestScene questId={quest.id} />} sceneAspectRatio={isWide ? 2 : 2.6}>
      <Text variant={isWide ? 'display' : 'title'} headingLevel={2}>
        {quest.location}
      </Text>
      <Text variant={isWide ? 'body' : 'small'}>{quest.theme}</Text>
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
    </SceneSign>
  );
}
