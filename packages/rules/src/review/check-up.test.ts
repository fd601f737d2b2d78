import { expect, test } from 'vitest';
import { createResults } from '../../test/fixtures.ts';
import { bank, course } from '../../test/question-fixtures.ts';
import { convertReviewToResult, summarizeProgress } from '../progress/index.ts';
import { findOfferedCheckUp, getCheckUpForm } from './index.ts';

const firstActivity = createResults(['a1', 80]);
const wholeCourse = createResults(['a1', 80], ['a2', 80], ['a3', 80], ['b1', 80]);

function createSkip(kind) {
  return convertReviewToResult({ id: kind, kind, answers: [], finishedAt: '', localDate: '' });
}

test.each([
  ['before any activity', [], null],
  ['after the first activity', firstActivity, 'before'],
  ['after skipping the first check-up', [...firstActivity, createSkip('check-up-before')], null],
  ['after the course', [...wholeCourse, createSkip('check-up-before')], 'after'],
  ['after skipping the second check-up', [...wholeCourse, createSkip('check-up-after')], null],
])('the offered check-up %s', (_, results, expectedStage) => {
  expect(findOfferedCheckUp(course, summarizeProgress(results), results)).toBe(expectedStage);
});

test.each([
  ['0000000a-rest', ['form-a', 'form-b']],
  ['0000000b-rest', ['form-b', 'form-a']],
])('account %s takes the forms in the order %j', (accountId, expectedForms) => {
  expect(['before', 'after'].flatMap((stage) => getCheckUpForm(bank, accountId, stage))).toEqual(
    expectedForms,
  );
});
