import { useLingui } from '@lingui/react/macro';
import { COURSE } from '@money-quests/course';
import { getItemAt } from '@money-quests/rules/collections';
import { listActivities } from '@money-quests/rules/content';
import { countCompletedActivities } from '@money-quests/rules/progress';
import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';
import { useLearnerProgress } from '@/sync';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { QuestRules } from './quest-rules';

export function MoneyRulesScreen(): ReactNode {
  const { t } = useLingui();
  const { progress } = useLearnerProgress();
  const questsWithRules = COURSE.quests.filter(
    (quest) => countCompletedActivities(progress, quest.activities) > 0,
  );
  const firstActivity = getItemAt(listActivities(COURSE), 0);
  return (
    <Screen title={t`My money rules`} backHref="/home" width="medium">
      {questsWithRules.map((quest) => (
        <QuestRules key={quest.id} quest={quest} />
      ))}
      {questsWithRules.length === 0 && (
        <EmptyState
          icon={Signpost}
          title={t`Your wall is bare`}
          message={t`Every activity you complete paints one money rule here, for you to keep.`}
        >
          <Button
            label={t`Earn your first rule`}
            onPress={() => router.navigate(`/activity/${firstActivity.id}`)}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
