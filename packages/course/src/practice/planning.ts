import { formatDollars } from '@money-quests/rules/money';
import type { QuestionTemplate } from '@money-quests/rules/review';
import { pickDollars } from './pick-dollars.ts';

export const PLANNING_TEMPLATES: QuestionTemplate[] = [
  {
    id: 'weekly-target',
    misconception: 'goal-needs-no-date',
    createBody(random) {
      const weekCount = random.pickItem([4, 5, 6, 8, 10]);
      const weekly = pickDollars(random, 4, 12);
      const saved = weekCount * pickDollars(random, 2, 4);
      const price = saved + weekly * weekCount;
      return {
        speaker: 'nia',
        prompt: `The class trip costs ${formatDollars(price)} and is ${weekCount} weeks away. You have ${formatDollars(saved)}. What is the least you must save each week?`,
        answer: formatDollars(weekly),
        wrongAnswers: [
          {
            text: formatDollars(price / weekCount),
            explanation: `That would get you there, but it forgets the ${formatDollars(saved)} you have.`,
          },
          {
            text: formatDollars(weekly / 2),
            explanation: 'A guess can feel like enough. This one leaves you short on the day.',
          },
        ],
        reasoning: [
          `You still need ${formatDollars(price - saved)}.`,
          `Over ${weekCount} weeks, that is ${formatDollars(weekly)} a week.`,
        ],
      };
    },
  },
  {
    id: 'delayed-goal',
    misconception: 'no-trade-off',
    createBody(random) {
      const weekly = pickDollars(random, 4, 10);
      const weekCount = random.nextInteger(3, 7);
      return {
        speaker: 'vic',
        prompt: `You save ${formatDollars(weekly)} a week for a guitar. Go on, take ${formatDollars(weekly * weekCount)} out for these sunglasses! How much later does the guitar come?`,
        answer: `${weekCount} weeks later`,
        wrongAnswers: [
          {
            text: 'No later',
            explanation: 'The same dollars cannot buy both. Every one has to be saved again.',
          },
          {
            text: '1 week later',
            explanation: `One week only puts back ${formatDollars(weekly)}.`,
          },
        ],
        reasoning: [
          'Divide the price by what you save a week.',
          `The sunglasses cost ${weekCount} weeks of guitar.`,
        ],
      };
    },
  },
  {
    id: 'yearly-costs',
    misconception: 'rare-costs-are-surprises',
    createBody(random) {
      const monthly = pickDollars(random, 5, 12);
      const gifts = pickDollars(random, 20, 40, 10);
      const yearly = 12 * monthly;
      return {
        speaker: 'nana',
        prompt: `Each year you pay ${formatDollars(yearly - gifts)} in club fees and ${formatDollars(gifts)} for gifts. How much a month would cover both, with no shock?`,
        answer: formatDollars(monthly),
        wrongAnswers: [
          {
            text: '$0',
            explanation: `Then ${formatDollars(yearly)} lands in lumps, though you knew the dates all along.`,
          },
          {
            text: formatDollars(monthly / 2),
            explanation: `Twelve of those make just ${formatDollars(yearly / 2)}, half of what is coming.`,
          },
        ],
        reasoning: [
          `The year's costs add up to ${formatDollars(yearly)}.`,
          `Split over 12 months, that is ${formatDollars(monthly)}.`,
        ],
      };
    },
  },
  {
    id: 'new-goal-date',
    misconception: 'plan-cannot-change',
    createBody(random) {
      const weekly = pickDollars(random, 3, 8);
      const weekCount = random.nextInteger(3, 7);
      const remaining = 2 * weekly * weekCount;
      return {
        speaker: 'theo',
        prompt: `I need ${formatDollars(remaining)} more for my telescope. My hours got cut, so I can save ${formatDollars(weekly)} a week, not ${formatDollars(2 * weekly)}. What now?`,
        answer: `Plan for ${2 * weekCount} weeks`,
        wrongAnswers: [
          {
            text: `Keep it at ${weekCount} weeks`,
            explanation: 'The old date needs money that Theo no longer earns.',
          },
          {
            text: 'Drop the goal',
            explanation: 'The goal is still in reach. Only the date has to move.',
          },
        ],
        reasoning: [
          'When the facts change, redo the sum.',
          `${formatDollars(remaining)} at ${formatDollars(weekly)} a week takes ${2 * weekCount} weeks.`,
        ],
      };
    },
  },
];
