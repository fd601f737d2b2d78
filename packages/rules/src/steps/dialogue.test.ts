import { expect, test } from 'vitest';
import { createMistake, createStep } from '../../test/fixtures.ts';
import {
  dialogueRules,
  getNodeText,
  InvalidMovesError,
  replayMoves,
  scoreStep,
  simulateStep,
} from './index.ts';

function createNode(id: string, fields: object) {
  return { id, speaker: 'vic', expression: 'sly', text: 'It costs {price}.', ...fields };
}

const step = createStep({
  kind: 'dialogue',
  meters: [
    { id: 'price', text: 'Price', unit: 'cents', initialValue: 5000 },
    { id: 'trust', text: 'Trust', unit: 'level', initialValue: 2 },
  ],
  nodes: [
    createNode('opening', {
      replies: [
        { id: 'greet', text: 'Hello', nextNodeId: 'offer' },
        {
          id: 'insult',
          text: 'Junk',
          nextNodeId: 'offer',
          effects: { trust: -1 },
          mistake: { ...createMistake('pushy'), penalty: 10 },
        },
      ],
    }),
    createNode('offer', {
      replies: [
        {
          id: 'counter',
          text: 'Less?',
          nextNodeId: 'deal',
          effects: { price: -1000 },
          branch: { meterId: 'trust', below: 2, nextNodeId: 'refusal' },
        },
        { id: 'leave', text: 'Bye', nextNodeId: 'refusal' },
      ],
    }),
    createNode('deal', { endingScore: 100 }),
    createNode('refusal', { endingScore: 40 }),
  ],
});

function createMoves(...replyIds: string[]) {
  return replyIds.map((replyId) => ({ replyId }));
}

test('node text shows the current meter value', () => {
  expect(getNodeText(replayMoves(dialogueRules, step, 1, createMoves('greet', 'counter')))).toBe(
    'It costs $40.',
  );
});

test('a low meter takes the branch', () => {
  expect(replayMoves(dialogueRules, step, 1, createMoves('insult', 'counter')).node.id).toBe(
    'refusal',
  );
});

test('penalties are subtracted from the ending score', () => {
  expect(scoreStep(step, 1, createMoves('insult', 'leave'))).toMatchObject({
    score: 30,
    misconceptionIds: ['pushy'],
  });
});

test('a reply after the ending is rejected', () => {
  expect(() => scoreStep(step, 1, createMoves('greet', 'leave', 'counter'))).toThrow(
    InvalidMovesError,
  );
});

test('the sensible strategy finds the best ending', () => {
  expect(simulateStep(step, 1, { strategy: 'sensible' }).moves).toEqual(
    createMoves('greet', 'counter'),
  );
});
