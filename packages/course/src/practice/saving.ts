import {
  calculateFutureValue,
  calculatePeriodInterest,
  formatDollars,
} from '@money-quests/rules/money';
import type { QuestionTemplate } from '@money-quests/rules/review';
import { pickDollars } from './pick-dollars.ts';

export const SAVING_TEMPLATES: QuestionTemplate[] = [
  {
    id: 'save-first',
    misconception: 'save-what-is-left',
    createBody(random) {
      const deposit = pickDollars(random, 5, 12);
      const leftover = pickDollars(random, 1, 2);
      const weekCount = random.pickItem([5, 6, 8, 10]);
      const gap = (deposit - leftover) * weekCount;
      return {
        speaker: 'samira',
        prompt: `Two friends earn the same. Theo saves ${formatDollars(deposit)} each payday. Nia aims for the same at the end of the week, but only ${formatDollars(leftover)} is ever left. How far apart are they after ${weekCount} weeks?`,
        answer: formatDollars(gap),
        wrongAnswers: [
          {
            text: '$0',
            explanation:
              'They have the same aim, but only one moves the money before it can be spent.',
          },
          {
            text: formatDollars(deposit - leftover),
            explanation: 'That is the gap after one week, and it opens again each payday.',
          },
          {
            text: formatDollars(deposit * weekCount),
            explanation: 'That is what Theo has. Nia has saved a little too.',
          },
        ],
        reasoning: [
          `Theo gains ${formatDollars(deposit - leftover)} on Nia each week.`,
          `Saving first puts him ${formatDollars(gap)} ahead.`,
        ],
      };
    },
  },
  {
    id: 'small-deposits',
    misconception: 'too-little-to-save',
    createBody(random) {
      const deposit = random.pickItem([150, 200, 250, 300, 400]);
      const weekCount = random.pickItem([20, 30, 40]);
      const price = deposit * weekCount;
      return {
        speaker: 'pip',
        prompt: `I can only save ${formatDollars(deposit)} a week. The skates I want cost ${formatDollars(price)}. How long until I can buy them?`,
        answer: `${weekCount} weeks`,
        wrongAnswers: [
          {
            text: `${4 * weekCount} weeks`,
            explanation: 'Pip saves each week, not once a month. She gets there in under a year.',
          },
          {
            text: `${weekCount / 10} years`,
            explanation: 'Small amounts feel that slow, but they add up much faster.',
          },
        ],
        reasoning: [
          `Ten weeks of ${formatDollars(deposit)} is ${formatDollars(10 * deposit)}.`,
          `So ${formatDollars(price)} takes ${weekCount} weeks.`,
        ],
      };
    },
  },
  {
    id: 'head-start',
    misconception: 'starting-later-is-the-same',
    createBody(random) {
      const initialCents = pickDollars(random, 100, 900, 100);
      const firstInterest = calculatePeriodInterest(initialCents, 1000);
      const growth =
        calculateFutureValue({ initialCents, aprBasisPoints: 1000, periodCount: 2 }) - initialCents;
      return {
        speaker: 'samira',
        prompt: `Say an account adds 10% to its balance each year. You could put in ${formatDollars(initialCents)} now, or wait two years. How much interest do you miss by waiting?`,
        answer: formatDollars(growth),
        wrongAnswers: [
          {
            text: '$0',
            explanation:
              'The deposit is the same either way. The two years of growth are what you lose.',
          },
          {
            text: formatDollars(2 * firstInterest),
            explanation: 'Close. In year two, the first interest earns interest as well.',
          },
        ],
        reasoning: [
          `Year one adds ${formatDollars(firstInterest)}.`,
          `Year two adds 10% of ${formatDollars(initialCents + firstInterest)}, so you miss ${formatDollars(growth)} in all.`,
        ],
      };
    },
  },
  {
    id: 'drawer-money',
    misconception: 'cash-keeps-its-value',
    createBody(random) {
      const price = pickDollars(random, 100, 400, 100);
      const percent = random.nextInteger(3, 9);
      const rise = calculatePeriodInterest(price, 100 * percent);
      return {
        speaker: 'nana',
        prompt: `You keep ${formatDollars(price)} in a drawer, just enough for a bike. In a year, bike prices rise ${percent}%. Where do you stand then?`,
        answer: `You are ${formatDollars(rise)} short`,
        wrongAnswers: [
          {
            text: 'You have enough',
            explanation: 'The notes are the same, but the price tag has moved.',
          },
          {
            text: `You have ${formatDollars(rise)} spare`,
            explanation: 'It is the price that grew. Cash in a drawer earns nothing.',
          },
        ],
        reasoning: [
          `The bike now costs ${formatDollars(price + rise)}.`,
          'Your cash stood still, so it buys less.',
        ],
      };
    },
  },
  {
    id: 'locked-too-long',
    misconception: 'highest-rate-is-best',
    createBody(random) {
      const savings = pickDollars(random, 100, 300, 100);
      const percent = random.nextInteger(4, 6);
      const extraInterest = calculatePeriodInterest(savings, 100 * (percent - 2));
      const fee = extraInterest + pickDollars(random, 3, 9);
      return {
        speaker: 'samira',
        prompt: `You need your ${formatDollars(savings)} in one year. Easy savings pay 2% a year. Locked savings pay ${percent}%, but leaving after one year costs ${formatDollars(fee)}. Which ends up ahead?`,
        answer: `Easy, by ${formatDollars(fee - extraInterest)}`,
        wrongAnswers: [
          {
            text: `Locked, by ${formatDollars(extraInterest)}`,
            explanation: `That is before the ${formatDollars(fee)} charge for leaving early.`,
          },
          {
            text: 'It is a tie',
            explanation:
              'The fee is bigger than all the extra interest, so they do not cancel out.',
          },
        ],
        reasoning: [
          `Locked earns ${formatDollars(extraInterest)} more but costs ${formatDollars(fee)} to leave.`,
          'Match the account to the date you need the money.',
        ],
      };
    },
  },
];
