import type { Activity, Quest } from '@money-quests/rules/content';
import { isActivityCompleted } from '@money-quests/rules/progress';
import { Fragment, use, useRef, type ComponentRef, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { DarkModeContext } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';
import { useLearnerProgress } from '@/sync';
import { getQuestArt } from '../art/quest-art-table';
import { ActivityRow } from './activity-row';
import type { MapSide } from './map-drawings';
import { StraightRoad, Street } from './map-roads';
import { RealTaskCard } from './real-task-card';

const ACTIVITIES_PER_STREET = 2;

function getRoadSide(activityIndex: number): MapSide {
  return Math.floor(activityIndex / ACTIVITIES_PER_STREET) % 2 === 0 ? 'left' : 'right';
}

interface QuestMapProps {
  quest: Quest;
  currentActivity: Activity | undefined;
  isCompleted: boolean;
  /** Scrolls with the map, above the first activity. */
  header?: ReactNode;
}

export function QuestMap({
  quest,
  currentActivity,
  isCompleted,
  header,
}: QuestMapProps): ReactNode {
  const { progress } = useLearnerProgress();
  const { height: windowHeight } = useWindowDimensions();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const { groundColors } = getQuestArt(quest.id);
  const backgroundColor = use(DarkModeContext) ? groundColors.dark : groundColors.light;

  function scrollToRow({ nativeEvent }: LayoutChangeEvent): void {
    scrollRef.current?.scrollTo({
      y: Math.max(0, nativeEvent.layout.y - windowHeight / 2),
      animated: false,
    });
  }

  function scrollToEnd(): void {
    scrollRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <ScrollView ref={scrollRef} style={{ backgroundColor }}>
      {header ? <View style={styles.header}>{header}</View> : null}
      <View style={styles.roadStart}>
        <StraightRoad side={getRoadSide(0)} isReached />
      </View>
      {quest.activities.map((activity, index) => {
        const isCurrent = activity === currentActivity;
        return (
          <Fragment key={activity.id}>
            <ActivityRow
              // Remounts the row when it becomes current, so that onLayout fires.
              key={String(isCurrent)}
              activity={activity}
              side={getRoadSide(index)}
              isCurrent={isCurrent}
              onLayout={isCurrent ? scrollToRow : undefined}
            />
            {getRoadSide(index) !== getRoadSide(index + 1) && (
              <Street
                questId={quest.id}
                streetIndex={Math.floor(index / ACTIVITIES_PER_STREET)}
                side={getRoadSide(index)}
                isReached={isActivityCompleted(progress, activity.id)}
              />
            )}
          </Fragment>
        );
      })}
      <View
        key={String(isCompleted)}
        onLayout={isCompleted ? scrollToEnd : undefined}
        style={styles.footer}
      >
        <RealTaskCard realTask={quest.realTask} isUnlocked={isCompleted} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.xl, paddingHorizontal: SPACING.lg },
  roadStart: { height: SPACING.md },
  footer: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
});
