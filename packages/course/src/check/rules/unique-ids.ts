import { listActivities } from '@money-quests/rules/content';
import type { Step } from '@money-quests/rules/steps';
import { listDuplicates } from '../list-duplicates.ts';
import { createActivityRule, createStepRule, type CheckScope, type Fault } from '../rule.ts';

type IdentifiedItems = readonly { id: string | number }[];

function describeDuplicates(fieldName: string, items: IdentifiedItems): string[] {
  return listDuplicates(items.map((item) => item.id)).map(
    (id) => `id "${id}" is used more than once in ${fieldName}`,
  );
}

function describeStepDuplicates(step: Step): string[] {
  switch (step.kind) {
    case 'choice':
      return describeDuplicates('options', step.options);
    case 'dragsort':
      return [
        ...describeDuplicates('categories', step.categories),
        ...describeDuplicates('items', step.items),
      ];
    case 'allocate':
      return describeDuplicates('buckets', step.buckets);
    case 'dialogue':
      return [
        ...describeDuplicates('meters', step.meters),
        ...describeDuplicates('nodes', step.nodes),
        ...step.nodes.flatMap((node) =>
          describeDuplicates(`the replies of node "${node.id}"`, node.replies),
        ),
      ];
    case 'truefalse':
    case 'game':
      return [];
  }
}

export function checkCollectionIds(source: string, items: IdentifiedItems): Fault[] {
  return describeDuplicates(source, items).map((message) => ({ source, message }));
}

export function checkUniqueIds(scope: CheckScope): Fault[] {
  const { course } = scope;
  const checkActivityIds = createActivityRule((activity) => [
    ...describeDuplicates(
      'activities',
      listActivities(course).filter(({ id }) => id === activity.id),
    ),
    ...describeDuplicates('steps', activity.steps),
  ]);
  return [
    ...checkCollectionIds('quests', course.quests),
    ...checkCollectionIds('badges.json', course.badges),
    ...checkCollectionIds('misconceptions', course.misconceptions),
    ...checkActivityIds(scope),
    ...createStepRule(describeStepDuplicates)(scope),
  ];
}
