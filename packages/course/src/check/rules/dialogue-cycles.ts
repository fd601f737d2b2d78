import { removeDuplicates } from '@money-quests/rules/collections';
import type { DialogueNode } from '@money-quests/rules/steps';
import { createStepRule } from '../rule.ts';

function listNextNodeIds(nodes: readonly DialogueNode[], nodeId: string): string[] {
  const replies = nodes.find((node) => node.id === nodeId)?.replies ?? [];
  return replies.flatMap(({ nextNodeId, branch }) =>
    branch ? [nextNodeId, branch.nextNodeId] : nextNodeId,
  );
}

function isInCycle(nodes: readonly DialogueNode[], startNodeId: string): boolean {
  // Iterating a Set also visits the items that are added during the iteration.
  const reachedNodeIds = new Set(listNextNodeIds(nodes, startNodeId));
  for (const nodeId of reachedNodeIds) {
    for (const nextNodeId of listNextNodeIds(nodes, nodeId)) reachedNodeIds.add(nextNodeId);
  }
  return reachedNodeIds.has(startNodeId);
}

export const checkDialogueCycles = createStepRule((step) => {
  if (step.kind !== 'dialogue') return [];
  return removeDuplicates(step.nodes.map((node) => node.id))
    .filter((nodeId) => isInCycle(step.nodes, nodeId))
    .map((nodeId) => `node "${nodeId}" leads back to itself`);
});
