import type { DialogueStep, Step } from '@money-quests/rules/steps';
import { createStepRule } from '../rule.ts';
import { listMistakes } from '../step-content.ts';

function describeUnknownIds(
  targetName: string,
  ids: readonly string[],
  targets: readonly { id: string }[],
): string[] {
  return ids
    .filter((id) => !targets.some((target) => target.id === id))
    .map((id) => `${targetName} "${id}" does not exist`);
}

function describeUnknownDialogueIds({ nodes, meters }: DialogueStep): string[] {
  const replies = nodes.flatMap((node) => node.replies);
  const branches = replies.flatMap((reply) => reply.branch ?? []);
  const nodeIds = [...replies, ...branches].map(({ nextNodeId }) => nextNodeId);
  const meterIds = [
    ...replies.flatMap((reply) => Object.keys(reply.effects)),
    ...branches.map((branch) => branch.meterId),
    ...nodes.flatMap((node) => node.text.match(/(?<=\{)[^}]*(?=\})/g) ?? []),
  ];
  return [
    ...describeUnknownIds('node', nodeIds, nodes),
    ...describeUnknownIds('meter', meterIds, meters),
  ];
}

function describeUnknownStepIds(step: Step): string[] {
  if (step.kind === 'choice') return describeUnknownIds('option', step.answer, step.options);
  if (step.kind === 'dialogue') return describeUnknownDialogueIds(step);
  if (step.kind !== 'dragsort') return [];
  return describeUnknownIds(
    'category',
    step.items.flatMap((item) => item.answer),
    step.categories,
  );
}

export const checkReferences = createStepRule((step, course) => [
  ...describeUnknownStepIds(step),
  ...describeUnknownIds(
    'misconception',
    listMistakes(step).map((mistake) => mistake.misconception),
    course.misconceptions,
  ),
]);
