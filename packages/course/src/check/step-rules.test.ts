import { expect, test } from 'vitest';
import {
  createActivity,
  createAllocateStep,
  createChoiceStep,
  createDialogueStep,
  createMistake,
  createScope,
  createStep,
} from '../../test/fixtures.ts';
import { checkAllocations } from './rules/allocations.ts';
import { checkDialogueCycles } from './rules/dialogue-cycles.ts';
import { checkDialogueReachability } from './rules/dialogue-reachability.ts';
import { checkFullScore } from './rules/full-score.ts';
import { checkReferences } from './rules/references.ts';
import { checkStepWordCount } from './rules/screen-word-count.ts';
import { checkUniqueExplanations } from './rules/unique-explanations.ts';
import { checkUniqueIds } from './rules/unique-ids.ts';
import { checkWrongOptions } from './rules/wrong-options.ts';

function createSortStep(answer: string[]) {
  return createStep({
    kind: 'dragsort',
    categories: ['needs', 'wants'].map((id) => ({ id, text: id })),
    items: ['a', 'b', 'c', 'd'].map((id) => ({
      id,
      text: 'pay '.repeat(20),
      answer,
      mistake: createMistake(),
    })),
  });
}

function checkStep(checkRule, step) {
  return checkRule(createScope([createActivity({ steps: [step] })]));
}

const UNKNOWN_MISTAKE = { misconception: 'absent', explanation: 'No.', penalty: 0 };
const UNTAKEN_BRANCH = { meterId: 'trust', below: 1, nextNodeId: 'lose' };
const CONSEQUENCES_FROM_100 = [100, 500].map((fromCents) => ({ fromCents, text: 'Text' }));

test.each([
  [
    'id "good" is used more than once',
    checkUniqueIds,
    createDialogueStep({ badReply: { id: 'good' } }),
  ],
  ['option "absent" does not exist', checkReferences, createChoiceStep({ answer: ['absent'] })],
  ['category "absent" does not exist', checkReferences, createSortStep(['absent'])],
  [
    'node "absent" does not exist',
    checkReferences,
    createDialogueStep({ badReply: { nextNodeId: 'absent' } }),
  ],
  [
    'meter "absent" does not exist',
    checkReferences,
    createDialogueStep({ badReply: { effects: { absent: 1 } } }),
  ],
  ['meter "price" does not exist', checkReferences, createDialogueStep({ startText: '{price}' })],
  [
    'misconception "absent" does not exist',
    checkReferences,
    createDialogueStep({ badReply: { mistake: UNKNOWN_MISTAKE } }),
  ],
  [
    'node "start" leads back to itself',
    checkDialogueCycles,
    createDialogueStep({ badReply: { nextNodeId: 'start' } }),
  ],
  [
    'no sequence of replies reaches node "lose"',
    checkDialogueReachability,
    createDialogueStep({ badReply: { nextNodeId: 'win', branch: UNTAKEN_BRANCH } }),
  ],
  [
    'the best reachable score is 90',
    checkFullScore,
    createDialogueStep({ goodReply: { mistake: { ...createMistake(), penalty: 10 } } }),
  ],
  ['the answers add up to', checkAllocations, createAllocateStep({ totalCents: 1200 })],
  ['multiples of incrementCents', checkAllocations, createAllocateStep({ incrementCents: 200 })],
  [
    'must ascend from 0',
    checkAllocations,
    createAllocateStep({}, { consequences: CONSEQUENCES_FROM_100 }),
  ],
  ['is wrong but has no mistake', checkWrongOptions, createChoiceStep({ answer: ['wrong'] })],
  ['is correct but has a mistake', checkWrongOptions, createChoiceStep({ answer: ['wrong'] })],
  [
    'none of them has a mistake',
    checkWrongOptions,
    createDialogueStep({ badReply: { mistake: undefined } }),
  ],
  ['"That costs more." is used more than once', checkUniqueExplanations, createAllocateStep()],
  [
    'the question shows 71 words',
    checkStepWordCount,
    createChoiceStep({ prompt: 'pay '.repeat(64) }),
  ],
  [
    'the feedback and an explanation shows 71 words',
    checkStepWordCount,
    createChoiceStep({ feedback: 'pay '.repeat(68) }),
  ],
])('reports the step with the fault: %s', (expectedMessage, checkRule, step) => {
  expect(checkStep(checkRule, step)).toContainEqual(
    expect.objectContaining({ stepId: step.id, message: expect.stringContaining(expectedMessage) }),
  );
});

test('the word count of a sort includes one item at a time', () => {
  expect(checkStep(checkStepWordCount, createSortStep(['needs']))).toEqual([]);
});
