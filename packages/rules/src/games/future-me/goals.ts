import type { FutureMeObservation, Goal } from './state.ts';

/** Returns the latest goal that fell due during the last move, if any. */
export function findNewlySettledGoal(observation: FutureMeObservation): Goal | undefined {
  const { goals, snapshots, newSnapshotCount } = observation;
  const endedMonthIndexes = snapshots
    .slice(snapshots.length - newSnapshotCount)
    .filter(({ stage }) => stage === 'monthEnd')
    .map(({ monthIndex }) => monthIndex);
  return goals.filter((goal) => endedMonthIndexes.includes(goal.dueMonthIndex)).at(-1);
}

/** `goal` must be settled. */
export function getGoalResultText(goal: Goal): string {
  return goal.status === 'met' ? goal.metText : goal.missedText;
}
