import type { EarnedBadge } from '@money-quests/rules/badges';
import type { Activity } from '@money-quests/rules/content';
import { sumBy } from '@money-quests/rules/math';
import { calculatePoints } from '@money-quests/rules/progress';
import { useQueryClient } from '@tanstack/react-query';
import type { Run } from '@/features/player/run';
import { useServices } from '@/services';
import { createResultMetadata, useProgressStore } from '@/sync';
import { useProgressQueryOptions } from '@/sync/use-progress';

export interface RunOutcome {
  score: number;
  timeBonus: number;
  /** The increase in total points, which on a replay is only the part above the previous best. */
  addedPoints: number;
  /** The badges that were earned before this run. */
  previousBadges: EarnedBadge[];
}

export function useRecordRun(): (activity: Activity, run: Run) => Promise<RunOutcome> {
  const services = useServices();
  const queryClient = useQueryClient();
  const progressQueryOptions = useProgressQueryOptions();
  const { recordAttempt } = useProgressStore();

  return async (activity, { seed, moves, stepTimesUsedMs }) => {
    const timeUsedMs = sumBy(stepTimesUsedMs, (usedMs) => usedMs);
    const { progress, earnedBadges } = await queryClient.ensureQueryData(progressQueryOptions);
    const previousPoints = progress.activities[activity.id]?.pointsAwarded ?? 0;
    const { score, points } = await recordAttempt({
      ...createResultMetadata(services),
      activityId: activity.id,
      revision: activity.revision,
      seed,
      moves,
      timeUsedMs,
    });
    return {
      score,
      timeBonus: calculatePoints(activity, score, timeUsedMs).timeBonus,
      addedPoints: Math.max(0, points - previousPoints),
      previousBadges: earnedBadges,
    };
  };
}
