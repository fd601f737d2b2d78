import type { Activity } from '@money-quests/rules/content';
import { sumBy } from '@money-quests/rules/math';
import { calculatePoints, scoreRun } from '@money-quests/rules/progress';
import type { Run } from '@/features/player/run';
import { getLocalDate, useServices } from '@/services';
import { useProgressStore } from '@/sync';

export interface RunOutcome {
  score: number;
  timeBonus: number;
  /** The rise in total points, which on a replay is only the part above the previous best. */
  addedPoints: number;
  totalPoints: number;
  newBadgeIds: string[];
}

export function useRecordRun(): (activity: Activity, run: Run) => Promise<RunOutcome> {
  const { clock, createId } = useServices();
  const { loadProgress, recordAttempt } = useProgressStore();

  return async (activity, { seed, moves, stepTimesUsedMs }) => {
    const finishedAt = clock.getCurrentTime();
    const timeUsedMs = sumBy(stepTimesUsedMs, (usedMs) => usedMs);
    const { score } = scoreRun(activity.steps, seed, moves);

    const previousProgress = await loadProgress();
    await recordAttempt({
      id: createId(),
      activityId: activity.id,
      revision: activity.revision,
      seed,
      moves,
      score,
      timeUsedMs,
      finishedAt: finishedAt.toISOString(),
      localDate: getLocalDate(finishedAt),
    });
    const nextProgress = await loadProgress();

    const previousBadgeIds = previousProgress.earnedBadges.map((badge) => badge.badgeId);
    return {
      score,
      timeBonus: calculatePoints(activity, score, timeUsedMs).timeBonus,
      addedPoints: nextProgress.totalPoints - previousProgress.totalPoints,
      totalPoints: nextProgress.totalPoints,
      newBadgeIds: nextProgress.earnedBadges
        .map((badge) => badge.badgeId)
        .filter((badgeId) => !previousBadgeIds.includes(badgeId)),
    };
  };
}
