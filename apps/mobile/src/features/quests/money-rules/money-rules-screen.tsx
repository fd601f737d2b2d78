import { useLingui } from '@lingui/react/macro';
import { COURSE } from '@money-quests/course';
import { getItemAt } from '@money-quests/rules/collections';
import { listActivities } from '@money-quests/rules/content';
import { countCompletedActivities } from '@money-quests/rules/progress';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useLearnerProgress } from '@/sync';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { SpeakerSign } from '../speaker-sign';
import { QuestRules } from './quest-rules';

function EmptyRulesScreen(): ReactNode {
  const { t } = useLingui();
  const firstActivity = getItemAt(listActivities(COURSE), 0);
  return (
    <Screen title={t`My money rules`} backHref="/home">
      <SpeakerSign speaker="nana" expression="happy">
        <Text variant="title" headingLevel={2} align="center">{t`Your wall is bare`}</Text>
        <Text align="center">{t`Every activity you complete paints one money rule here, for you to keep.`}</Text>
      </SpeakerSign>
      <Button
        label={t`Earn your first rule`}
        onPress={() => router.navigate(`/activity/${firstActivity.id}`)}
      />
    </Screen>
  );
}

export function MoneyRulesScreen(): ReactNode {
  const { t } = useLingui();
  const { progress } = useLearnerProgress();
  const questsWithRules = COURSE.quests.filter(
    (quest) => countCompletedActivities(progress, quest.activities) > 0,
  );
  if (questsWithRules.length === 0) return <EmptyRulesScreen />;
  return (
    <Screen title={t`My money rules`} backHref="/home" width="medium">
      {questsWithRules.map((quest) => (
        <QuestRules key={quest.id} quest={quest} />
      ))}
    </Screen>
  );
}
