import { createQuestRule } from '../rule.ts';

export const checkQuestUnlocking = createQuestRule(({ id, unlockAfterQuestId }) => {
  const expectedId = id === 1 ? null : id - 1;
  if (unlockAfterQuestId === expectedId) return [];
  return [`unlockAfterQuestId is ${unlockAfterQuestId}; expected ${expectedId}`];
});
