import { expect, test } from 'vitest';
import { createMistakeResult, createReviewResult } from '../../test/fixtures.ts';
import { bank, course } from '../../test/question-fixtures.ts';
import { createRange } from '../collections/index.ts';
import { planPracticeRound } from './index.ts';

function listPlannedIds(localDate: string, results, seed = 1) {
  return planPracticeRound(course, bank, { results, localDate, seed }).map(
    (question) => question.misconception,
  );
}

test('there is no round before the first activity', () => {
  expect(listPlannedIds('2027-03-01', [])).toEqual([]);
});

test('a round omits concepts that the learner has not met', () => {
  const plannedIds = createRange(20).flatMap((seed) =>
    listPlannedIds('2027-03-02', [createMistakeResult(1)], seed),
  );
  expect(plannedIds).not.toContain('d1');
});

test('a shown misconception comes first, then one that is due', () => {
  const results = [createMistakeResult(1), createReviewResult(1, { misconceptionId: 's3' })];
  expect(listPlannedIds('2027-03-09', results).slice(0, 2)).toEqual(['myth', 's3']);
});

test('a corrected misconception returns on its due day and not before', () => {
  const results = [createMistakeResult(1), createReviewResult(2)];
  expect(listPlannedIds('2027-03-04', results)).not.toContain('myth');
  expect(listPlannedIds('2027-03-05', results)[0]).toBe('myth');
});
