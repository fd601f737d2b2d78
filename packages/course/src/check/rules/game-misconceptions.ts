import type { Fault, MeasuredScope } from '../rule.ts';

export function checkGameMisconceptions({ course, metrics }: MeasuredScope): Fault[] {
  const knownIds = new Set(course.misconceptions.map(({ id }) => id));
  return metrics.flatMap(({ activity, levels }) =>
    levels.flatMap(({ step, misconceptionIds }) =>
      misconceptionIds
        .filter((id) => !knownIds.has(id))
        .map((id) => ({
          source: activity,
          stepId: step.id,
          message: `game "${step.gameId}" reports misconception "${id}", which does not exist`,
        })),
    ),
  );
}
