import { useLingui } from '@lingui/react/macro';
import { COURSE } from '@money-quests/course';
import type { Quest } from '@money-quests/rules/content';
import { isActivityCompleted } from '@money-quests/rules/progress';
import { router, useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { NotFoundScreen } from '@/features/shell/not-found-screen';
import { useLearnerProgress } from '@/sync';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Row } from '@/ui/layout';
import { Screen, SCREEN_TOP_PADDING } from '@/ui/screen';
import { createThemedStyles, EnamelContext, getQuestEnamelName, useIsWideLayout } from '@/ui/theme';
import { BORDER_WIDTH, RADIUS, SPACING } from '@/ui/tokens';
import { NextActivityCard } from '../next-activity-card';
import { useQuestStatus } from '../use-quest-status';
import { QuestMap } from './quest-map';
import { QuestSummary } from './quest-summary';

function QuestContent({ quest }: { quest: Quest }): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const status = useQuestStatus(quest);
  const { progress } = useLearnerProgress();
  const currentActivity = quest.activities.find(({ id }) => !isActivityCompleted(progress, id));
  const mapProps = { quest, currentActivity, isCompleted: status === 'completed' };

  if (status === 'locked') {
    return (
      <Screen title={quest.title} backHref="/home">
        <EmptyState
          icon={Lock}
          title={t`This Quest is locked`}
          message={t`Finish the Quest before it to open this part of town.`}
        >
          <Button label={t`Go to Home`} onPress={() => router.dismissTo('/home')} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      title={quest.title}
      backHref="/home"
      width={isWide ? 'medium' : 'narrow'}
      isScrollable={false}
    >
      {isWide ? (
        <Row gap="xl" align="stretch" fill>
          <ScrollView style={styles.sidebar} contentContainerStyle={styles.sidebarContent}>
            <QuestSummary quest={quest} />
            {currentActivity && <NextActivityCard activity={currentActivity} />}
          </ScrollView>
          <View style={styles.framedMap}>
            <QuestMap {...mapProps} />
          </View>
        </Row>
      ) : (
        <View style={styles.fullBleedMap}>
          <QuestMap {...mapProps} header={<QuestSummary quest={quest} />} />
        </View>
      )}
    </Screen>
  );
}

export function QuestScreen(): ReactNode {
  const { questId } = useLocalSearchParams<{ questId: string }>();
  const quest = COURSE.quests.find(({ id }) => String(id) === questId);
  if (!quest) return <NotFoundScreen />;
  return (
    <EnamelContext value={getQuestEnamelName(quest.id)}>
      <QuestContent key={quest.id} quest={quest} />
    </EnamelContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fullBleedMap: { flex: 1, marginHorizontal: -SPACING.lg, marginTop: -SCREEN_TOP_PADDING },
  sidebar: { flex: 1 },
  sidebarContent: { gap: SPACING.md, paddingBottom: SPACING.lg },
  framedMap: {
    flex: 1,
    overflow: 'hidden',
    marginBottom: SPACING.lg,
    borderRadius: RADIUS.large,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
  },
}));
