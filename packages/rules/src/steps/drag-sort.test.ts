import { expect, test } from 'vitest';
import { createMistake, createStep } from '../../test/fixtures.ts';
import { InvalidMovesError, scoreStep } from './index.ts';

const step = createStep({
  kind: 'dragsort',
  categories: [
    { id: 'need', text: 'Need' },
    { id: 'want', text: 'Want' },
  ],
  items: [
    { id: 'rent', text: 'Rent', answer: ['need'], mistake: createMistake('rent-myth') },
    { id: 'game', text: 'Game', answer: ['want'], mistake: createMistake('game-myth') },
    { id: 'phone', text: 'Phone', answer: ['need', 'want'], mistake: createMistake('phone-myth') },
  ],
});

function scoreSort(categoryIdByItemId) {
  return scoreStep(step, 1, [{ categoryIdByItemId }]);
}

test.each(['need', 'want'])('an item with two answers is correct in %s', (phone) => {
  expect(scoreSort({ rent: 'need', game: 'want', phone }).score).toBe(100);
});

test('a partial sort scores its correct items', () => {
  expect(scoreSort({ rent: 'need' })).toMatchObject({ score: 33, misconceptionIds: [] });
});

test('a wrongly sorted item is named in its mistake', () => {
  expect(scoreSort({ game: 'need' }).mistakes).toMatchObject([
    { subject: 'Game', misconception: 'game-myth' },
  ]);
});

test('an unknown category is rejected', () => {
  expect(() => scoreSort({ rent: 'other' })).toThrow(InvalidMovesError);
});
