import { removeDuplicates } from '@money-quests/rules/collections';
import type { Course } from '@money-quests/rules/content';
import type { DialogueStep, Step } from '@money-quests/rules/steps';
import { createStepRule } from '../rule.ts';
import { listMistakes } from '../step-content.ts';

function describeUnknownIds(
  targetName: string,
  ids: readonly string[],
  targets: readonly { id: string }[],
): string[] {
  return removeDuplicates(ids)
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

export function describeUnknownMisconceptions(ids: readonly string[], course: Course): string[] {
  return describeUnknownIds('misconception', ids, course.misconceptions).map(
    (message) => `${message} in misconceptions/`,
  );
}

export const checkReferences = createStepRule((step, course) => [
  ...describeUnknownStepIds(step),
  ...describeUnknownMisconceptions(
    listMistakes(step).map((mistake) => mistake.misconception),
    course,
  ),
]);
