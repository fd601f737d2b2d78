import type { Fault, MeasuredScope } from '../rule.ts';

/** An achievement id starts with the id of its game, which assigns it to a Quest. */
export function checkBadgeAchievements({ course, metrics, isWholeCourse }: MeasuredScope): Fault[] {
  const levels = metrics.flatMap((item) => item.levels);
  const reachedIds = new Set(levels.flatMap((level) => level.achievementIds));
  return course.badges.flatMap(({ id, rule }) => {
    if (rule.type !== 'achievement' || reachedIds.has(rule.achievementId)) return [];
    const isInScope =
      isWholeCourse || levels.some(({ step }) => rule.achievementId.startsWith(`${step.gameId}-`));
    if (!isInScope) return [];
    return {
      source: 'badges.json',
      message: `badge "${id}": no simulated passing run reaches achievement "${rule.achievementId}"`,
    };
  });
}
