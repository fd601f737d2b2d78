import { createStepRule } from '../rule.ts';
import { listDialogueStates } from '../step-content.ts';

export const checkDialogueReachability = createStepRule((step) => {
  if (step.kind !== 'dialogue') return [];
  const reachedNodes = new Set(listDialogueStates(step).map((state) => state.node));
  return step.nodes
    .filter((node) => !reachedNodes.has(node))
    .map((node) => `no sequence of replies reaches node "${node.id}"`);
});
