import { COURSE } from '@money-quests/course';
import { findActivity } from '@money-quests/rules/content';
import { getActivityStatus } from '@money-quests/rules/progress';
import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ResumablePlayer } from '@/features/player/resumable-player';
import { SceneQuestIdContext } from '@/features/player/speaker-scene';
import { useLearnerProgress, useProgressStore } from '@/sync';
import { EnamelContext, getQuestEnamelName } from '@/ui/theme';
import { ActivityIntro } from './activity-intro';
import { ResultsScreen } from './results-screen';
import { useRecordRun, type RunOutcome } from './use-record-run';

export function ActivityScreen({ activityId }: { activityId: string }): ReactNode {
  const { progress } = useLearnerProgress();
  const { markActivityStarted } = useProgressStore();
  const recordRun = useRecordRun();
  const [outcome, setOutcome] = useState<RunOutcome | null>(null);

  const activity = findActivity(COURSE, activityId);
  if (!activity || getActivityStatus(COURSE, progress, activity) === 'locked')
    return <Redirect href="/home" />;

  return (
    <EnamelContext value={getQuestEnamelName(activity.questId)}>
      <SceneQuestIdContext value={activity.questId}>
        {outcome ? (
          <ResultsScreen activity={activity} outcome={outcome} onReplay={() => setOutcome(null)} />
        ) : (
          <ResumablePlayer
            runKey={activity.id}
            title={activity.title}
            intro={<ActivityIntro activity={activity} />}
            steps={activity.steps}
            stepTimeLimitsMs={activity.stepTimeLimitsMs}
            showsFeedback
            markStarted={() => markActivityStarted(activity.id)}
            finishRun={async (run) => setOutcome(await recordRun(activity, run))}
          />
        )}
      </SceneQuestIdContext>
    </EnamelContext>
  );
}
