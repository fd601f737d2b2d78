import { useLingui } from '@lingui/react/macro';
import { COURSE } from '@money-quests/course';
import type { Quest } from '@money-quests/rules/content';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { createGuideHtml } from '@/features/printing/documents/quest-guide';
import { PrintButton } from '@/features/printing/print-button';
import { QuestScene } from '@/features/quests/quest-scene';
import { SceneSign } from '@/features/quests/scene-sign';
import { NotFoundScreen } from '@/features/shell/not-found-screen';
import { Column, Row, SplitLayout } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';
import { EnamelContext, getQuestEnamelName } from '@/ui/theme';
import { NumberedList } from '../numbered-list';

function MeetingPlan({ plan }: Pick<Quest['guide'], 'plan'>): ReactNode {
  const { t } = useLingui();
  return (
    <Column>
      {plan.map(({ minutes, title, text }) => (
        <Column key={title} gap="xs">
          <Row>
            <Tag label={t`${minutes} min`} />
            <Text variant="bodyStrong" headingLevel={3} style={{ flex: 1 }}>
              {title}
            </Text>
          </Row>
          <Text>{text}</Text>
        </Column>
      ))}
    </Column>
  );
}

export function GuideScreen(): ReactNode {
  const { t } = useLingui();
  const { questId } = useLocalSearchParams<{ questId: string }>();
  const quest = COURSE.quests.find(({ id }) => String(id) === questId);
  if (!quest) return <NotFoundScreen />;

  const { aims, plan, discussionQuestions, offlineActivity } = quest.guide;
  const { title: activityTitle, materials, steps } = offlineActivity;
  return (
    <EnamelContext value={getQuestEnamelName(quest.id)}>
      <Screen title={t`Quest ${questId} guide`} backHref="/groups" width="wide">
        <SplitLayout
          start={
            <>
              <SceneSign scene={<QuestScene questId={quest.id} />} sceneAspectRatio={4}>
                <Text variant="title" headingLevel={2} align="center">
                  {quest.title}
                </Text>
                <Text align="center">{quest.theme}</Text>
              </SceneSign>
              <PrintButton label={t`Print guide`} createHtml={() => createGuideHtml(quest)} />
              <Section title={t`Aims`}>
                <NumberedList items={aims} />
              </Section>
              <Section title={t`45-minute plan`}>
                <MeetingPlan plan={plan} />
              </Section>
            </>
          }
          end={
            <>
              <Section title={t`No device needed: ${activityTitle}`}>
                <Text tone="textMuted">{materials}</Text>
                <NumberedList items={steps} />
              </Section>
              <Section title={t`Discussion questions`}>
                <NumberedList items={discussionQuestions} />
              </Section>
            </>
          }
        />
      </Screen>
    </EnamelContext>
  );
}
