import { createRange } from '../src/collections/index.ts';
import { createStep } from './fixtures.ts';

function createEvents(prefix: string, costCents: number, moodChange: number) {
  return createRange(4).map((index) => ({
    id: `${prefix}-${index}`,
    title: prefix,
    text: prefix,
    speaker: 'nana',
    icon: 'bus',
    costCents,
    moodChange,
  }));
}

/** Each week pays $50 and has one $20 need, one $10 want and, before week 4, a $5 surprise. */
export const paydayStep = createStep({
  kind: 'game',
  gameId: 'payday',
  level: {
    number: 1,
    scoreRange: 30_000,
    initialMood: 5,
    splitIncrementCents: 500,
    needsPerWeek: 1,
    wantsPerWeek: 1,
    shiftOptions: [{ shiftCount: 2, payCents: 5000, moodChange: 0 }],
    needs: createEvents('need', 2000, 0),
    wants: createEvents('want', 1000, 2),
    surprises: createEvents('surprise', 500, 0),
  },
});
