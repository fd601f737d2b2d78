import { expect, test } from 'vitest';
import { createMistake, createStep } from '../../test/fixtures.ts';
import { InvalidMovesError, scoreStep } from './index.ts';

const step = createStep({
  kind: 'choice',
  answer: ['a', 'b'],
  options: [
    { id: 'a', text: 'A' },
    { id: 'b', text: 'B' },
    { id: 'c', text: 'C', mistake: createMistake('myth') },
  ],
});

test.each(['a', 'b'])('accepted option %s scores 100', (optionId) => {
  expect(scoreStep(step, 1, [{ optionId }]).score).toBe(100);
});

test('a wrong option scores 0 and reports its misconception', () => {
  expect(scoreStep(step, 1, [{ optionId: 'c' }])).toMatchObject({
    score: 0,
    misconceptionIds: ['myth'],
  });
});

test('no answer scores 0 without a misconception', () => {
  expect(scoreStep(step, 1, [])).toMatchObject({ score: 0, misconceptionIds: [] });
});

test.each([{ optionId: 'z' }, { value: true }, null, 'a'])('move %j is rejected', (move) => {
  expect(() => scoreStep(step, 1, [move])).toThrow(InvalidMovesError);
});
