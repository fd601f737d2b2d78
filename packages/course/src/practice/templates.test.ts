import { createRange } from '@money-quests/rules/collections';
import { createRandom } from '@money-quests/rules/random';
import { convertQuestionToStep, createQuestion } from '@money-quests/rules/review';
import { scoreStep } from '@money-quests/rules/steps';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { QUESTION_TEMPLATES } from './templates.ts';

describe.each(QUESTION_TEMPLATES)('template $id', (template) => {
  function createStep(seed: number) {
    return convertQuestionToStep(createQuestion(template, createRandom(seed)));
  }

  function assertForSeeds(isValid) {
    return fc.assert(
      fc.property(fc.nat(), (seed) => isValid(createStep(seed))),
      { seed: 1, numRuns: 300 },
    );
  }

  test('has exactly one option that scores', () =>
    assertForSeeds(
      (step) =>
        step.options.filter(({ id }) => scoreStep(step, 1, [{ optionId: id }]).score > 0).length ===
        1,
    ));

  test('has distinct options', () =>
    assertForSeeds(
      ({ options }) => new Set(options.map(({ text }) => text)).size === options.length,
    ));

  test('shows no negative or malformed number', () =>
    assertForSeeds((step) => !/−|NaN|undefined|\.\d{3}|by \$0\b/.test(JSON.stringify(step))));

  test('varies its numbers with the seed', () => {
    expect(
      new Set(createRange(40).map((seed) => createStep(seed).prompt)).size,
    ).toBeGreaterThanOrEqual(8);
  });
});
