import { useLingui } from '@lingui/react/macro';
import type { Quest } from '@money-quests/rules/content';
import { isActivityCompleted } from '@money-quests/rules/progress';
import { router } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLearnerProgress } from '@/sync';
import { IconButton } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { EnamelContext, getQuestEnamelName } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';
import { RuleSign } from './rule-sign';

export function QuestRules({ quest }: { quest: Quest }): ReactNode {
  const { t } = useLingui();
  const { progress } = useLearnerProgress();
  const completedActivities = quest.activities.filter(({ id }) =>
    isActivityCompleted(progress, id),
  );
  const completedCount = completedActivities.length;
  const activityCount = quest.activities.length;
  const { location } = quest;
  return (
    <EnamelContext value={getQuestEnamelName(quest.id)}>
      <Row>
        <Column gap="none" fill>
          <Text variant="title" headingLevel={2}>
            {quest.title}
          </Text>
          <Text
            variant="small"
            tone="textMuted"
          >{t`${completedCount} of ${activityCount} collected`}</Text>
        </Column>
        <IconButton
          variant="secondary"
          icon={MapIcon}
          label={t`Open the map of ${location}`}
          onPress={() => router.navigate(`/quest/${quest.id}`)}
        />
      </Row>
      <Row role="list" gap="lg" align="stretch" wrap style={styles.list}>
        {completedActivities.map((activity) => (
          <Row key={activity.id} role="listitem" align="stretch" style={styles.item}>
            <RuleSign activity={activity} caption={activity.title} />
          </Row>
        ))}
      </Row>
    </EnamelContext>
  );
}

const styles = StyleSheet.create({
  list: { marginBottom: SPACING.lg },
  item: { flexGrow: 1, flexBasis: 280 },
});
