import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { SceneSign } from '@/features/quests/scene-sign';
import { TownScene } from '@/features/quests/town-scene';
import { Text } from '@/ui/text';

export function NoGroupsState(): ReactNode {
  const { t } = useLingui();
  return (
    <SceneSign scene={<TownScene />} sceneAspectRatio={2}>
      <Text variant="title" headingLevel={2} align="center">{t`Start your first group`}</Text>
      <Text align="center">
        {t`You get a code for your learners. As they play, you see who needs help and what to talk about. You don't need to be a money expert.`}
      </Text>
    </SceneSign>
  );
}
