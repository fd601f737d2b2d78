import { findMaxBy, removeDuplicates } from '@money-quests/rules/collections';
import { sumBy } from '@money-quests/rules/math';
import { listPromptTexts, type Step } from '@money-quests/rules/steps';
import { countWords } from '../../build/time-model.ts';
import { createActivityRule, createStepRule } from '../rule.ts';
import { listMistakes } from '../step-content.ts';

const MAX_SCREEN_WORD_COUNT = 70;

interface Turn {
  name: string;
  items: { text: string }[];
}

function findLongest(items: readonly { text: string }[]): { text: string } {
  return findMaxBy(items, ({ text }) => countWords(text));
}

/** Lists the most text that each turn shows below the prompt. */
function listTurns(step: Step): Turn[] {
  switch (step.kind) {
    case 'choice':
      return [{ name: 'the question', items: step.options }];
    case 'truefalse':
      return [{ name: 'the question', items: [] }];
    case 'dragsort':
      return [{ name: 'the longest item', items: [...step.categories, findLongest(step.items)] }];
    case 'allocate': {
      const items = step.buckets.flatMap((bucket) => [bucket, findLongest(bucket.consequences)]);
      return [{ name: 'the allocation', items }];
    }
    case 'dialogue':
      return step.nodes.map((node) => ({
        name: `node "${node.id}"`,
        items: [node, ...node.replies],
      }));
    case 'game':
      return [];
  }
}

function describeExcess(screenName: string, texts: readonly string[]): string[] {
  const wordCount = sumBy(texts, countWords);
  if (wordCount <= MAX_SCREEN_WORD_COUNT) return [];
  return [
    `the screen with ${screenName} shows ${wordCount} words; expected at most ${MAX_SCREEN_WORD_COUNT}`,
  ];
}

export const checkIntroWordCount = createActivityRule(({ title, intro }) =>
  describeExcess('the intro', [title, intro.text]),
);

export function describeExcessWords(step: Step): string[] {
  return removeDuplicates([
    ...listTurns(step).flatMap(({ name, items }) =>
      describeExcess(name, [...listPromptTexts(step), ...items.map(({ text }) => text)]),
    ),
    ...describeExcess('the feedback', [step.feedback]),
    ...listMistakes(step).flatMap(({ explanation }) =>
      describeExcess('the feedback and an explanation', [step.feedback, explanation]),
    ),
  ]);
}

export const checkStepWordCount = createStepRule(describeExcessWords);
