import type { CheckScope, Fault } from '../rule.ts';

export function checkBadgeQuests({ course }: CheckScope): Fault[] {
  const questIds = course.quests.map((quest) => quest.id);
  return course.badges.flatMap(({ id, rule }) =>
    rule.type === 'questCompleted' && !questIds.includes(rule.questId)
      ? { source: 'badges.json', message: `badge "${id}": Quest ${rule.questId} does not exist` }
      : [],
  );
}
