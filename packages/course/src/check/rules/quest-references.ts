import { createQuestRule, type CheckScope, type Fault } from '../rule.ts';

export const checkQuestUnlocking = createQuestRule(({ id, unlockAfterQuestId }) => {
  const expectedId = id === 1 ? null : id - 1;
  if (unlockAfterQuestId === expectedId) return [];
  return [`unlockAfterQuestId is ${unlockAfterQuestId}; expected ${expectedId}`];
});

export function checkBadgeQuests({ course }: CheckScope): Fault[] {
  const questIds = course.quests.map((quest) => quest.id);
  return course.badges.flatMap(({ id, rule }) =>
    rule.type === 'questCompleted' && !questIds.includes(rule.questId)
      ? { source: 'badges.json', message: `badge "${id}": Quest ${rule.questId} does not exist` }
      : [],
  );
}
