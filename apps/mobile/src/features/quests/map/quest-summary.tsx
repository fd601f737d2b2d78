import type { Quest } from '@money-quests/rules/content';
import type { ReactNode } from 'react';
import { Text } from '@/ui/text';
import { useIsWideLayout } from '@/ui/theme';
import { QuestProgressBar } from '../quest-progress-bar';
import { QuestScene } from '../quest-scene';
import { SceneSign } from '../scene-sign';

export function QuestSummary({ quest }: { quest: Quest }): ReactNode {
  const isWide = useIsWideLayout();
  return (
    <SceneSign scene={<QuestScene questId={quest.id} />} sceneAspectRatio={isWide ? 2 : 2.6}>
      <Text variant={isWide ? 'display' : 'title'} headingLevel={2}>
        {quest.location}
      </Text>
      <Text variant={isWide ? 'body' : 'small'}>{quest.theme}</Text>
      <QuestProgressBar quest={quest} />
    </SceneSign>
  );
}
