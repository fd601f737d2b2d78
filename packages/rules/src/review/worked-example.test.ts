import { expect, test } from 'vitest';
import { createMistakeResult, createResults } from '../../test/fixtures.ts';
import { bank, course } from '../../test/question-fixtures.ts';
import { findWorkedExample } from './index.ts';

function findExample(...results) {
  return findWorkedExample(course, bank, course.quests[0].activities[0], results);
}

test('one failed attempt gives no example', () => {
  expect(findExample(createMistakeResult(1))).toBeNull();
});

test('a completed activity gives no example', () => {
  expect(findExample(...createResults(['a1', 30], ['a1', 30], ['a1', 60]))).toBeNull();
});

test('the example addresses the misconception shown in most attempts', () => {
  const example = findExample(
    createMistakeResult(1, ['s1', 's4']),
    createMistakeResult(2, ['s4', 's2']),
  );
  expect(example!.question.misconception).toBe('s4');
});

test("without a shown misconception, the example comes from the activity's concepts", () => {
  expect(
    findExample(createMistakeResult(1, []), createMistakeResult(2, []))!.misconception.concept,
  ).toBe('saving');
});
