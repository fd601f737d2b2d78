import { useLingui } from '@lingui/react/macro';
import { COURSE } from '@money-quests/course';
import type { Quest } from '@money-quests/rules/content';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { QuestScene } from '@/features/quests/quest-scene';
import { SceneSign } from '@/features/quests/scene-sign';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { EnamelContext, getQuestEnamelName, useIsWideLayout } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { formatQuestTitle } from '../format';
import { getGuideHref } from '../routes';

function GuideTile({ quest }: { quest: Quest }): ReactNode {
  const isWide = useIsWideLayout();
  return (
    <Touchable
      onPress={() => router.navigate(getGuideHref(quest.id))}
      style={{ flexGrow: 1, width: isWide ? '40%' : '100%' }}
    >
      <EnamelContext value={getQuestEnamelName(quest.id)}>
        <SceneSign scene={<QuestScene questId={quest.id} />} sceneAspectRatio={isWide ? 2 : 4}>
          <Text variant="bodyStrong" align="center">
            {formatQuestTitle(quest)}
          </Text>
          <Text variant="small" align="center">
            {quest.theme}
          </Text>
        </SceneSign>
      </EnamelContext>
    </Touchable>
  );
}

export function GuideLinks(): ReactNode {
  const { t } = useLingui();
  return (
    <Column gap="sm">
      <Text variant="heading" headingLevel={2}>{t`Quest guides`}</Text>
      <Text variant="small" tone="textMuted">
        {t`A ready 45-minute meeting for each Quest. Read it here or print it.`}
      </Text>
      <Row gap="md" align="flex-start" wrap>
        {COURSE.quests.map((quest) => (
          <GuideTile key={quest.id} quest={quest} />
        ))}
      </Row>
    </Column>
  );
}
