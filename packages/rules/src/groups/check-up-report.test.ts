import { expect, test } from 'vitest';
import { summarizeCheckUps } from './index.ts';

test('there is no report until a member has taken both check-ups', () => {
  expect(summarizeCheckUps([{ checkUpPair: null }])).toBeNull();
});

test('percents cover only the members who took both check-ups', () => {
  const report = summarizeCheckUps([
    { checkUpPair: { before: ['debt'], after: ['debt', 'risk'] } },
    { checkUpPair: { before: [], after: ['debt'] } },
    { checkUpPair: null },
  ]);
  expect(report).toMatchObject({ pairCount: 2, overall: { before: 5, after: 14 } });
  expect(report!.concepts).toContainEqual({ conceptId: 'debt', before: 50, after: 100 });
});
