import { formatDollars } from '@money-quests/rules/money';
import type { QuestionTemplate } from '@money-quests/rules/review';
import { pickDollars } from './pick-dollars.ts';

export const CASH_FLOW_TEMPLATES: QuestionTemplate[] = [
  {
    id: 'skipped-bill',
    misconception: 'bills-can-wait',
    createBody(random) {
      const bill = pickDollars(random, 10, 25);
      const fee = pickDollars(random, 3, 8);
      return {
        speaker: 'kofi',
        prompt: `My phone bill is ${formatDollars(bill)} a month. I will skip this one. There is a ${formatDollars(fee)} late fee. What must I pay next month to catch up?`,
        answer: formatDollars(2 * bill + fee),
        wrongAnswers: [
          {
            text: formatDollars(bill),
            explanation: 'The skipped bill has not gone. It waits for Kofi, with a fee on top.',
          },
          {
            text: formatDollars(bill + fee),
            explanation: 'That clears the old bill, but a new one is due as well.',
          },
        ],
        reasoning: [
          `Two bills come to ${formatDollars(2 * bill)}.`,
          `Add the fee and it is ${formatDollars(2 * bill + fee)}.`,
        ],
      };
    },
  },
  {
    id: 'rent-before-iou',
    misconception: 'profit-is-cash',
    createBody(random) {
      const cash = pickDollars(random, 15, 30, 5);
      const shortfall = pickDollars(random, 4, 12);
      const owed = pickDollars(random, 25, 45, 5);
      const rent = cash + shortfall;
      return {
        speaker: 'theo',
        prompt: `Our tin holds ${formatDollars(cash)}. A cafe will pay us ${formatDollars(owed)} next week. The ${formatDollars(rent)} stall rent is due today. Where do we stand today?`,
        answer: `${formatDollars(shortfall)} short`,
        wrongAnswers: [
          {
            text: `${formatDollars(owed - shortfall)} spare`,
            explanation: 'That will be true next week. The rent cannot be paid with a promise.',
          },
          {
            text: `${formatDollars(rent)} short`,
            explanation: 'That is the whole rent. The cash in the tin covers most of it.',
          },
        ],
        reasoning: [
          'Count only the cash you hold on the due date.',
          `${formatDollars(cash)} against ${formatDollars(rent)} leaves you ${formatDollars(shortfall)} short.`,
        ],
      };
    },
  },
  {
    id: 'free-to-spend',
    misconception: 'balance-is-spendable',
    createBody(random) {
      const phone = pickDollars(random, 8, 14);
      const busPass = pickDollars(random, 15, 25, 5);
      const spare = pickDollars(random, 5, 18);
      const balance = phone + busPass + spare;
      return {
        speaker: 'nia',
        prompt: `Your app shows ${formatDollars(balance)}. Before payday, your phone will take ${formatDollars(phone)} and your bus pass ${formatDollars(busPass)}. How much is safe to spend tonight?`,
        answer: formatDollars(spare),
        wrongAnswers: [
          {
            text: formatDollars(balance),
            explanation:
              'The app shows what is there now. It does not know what is already promised.',
          },
          {
            text: formatDollars(balance - phone),
            explanation: 'That covers the phone but leaves nothing for the bus pass.',
          },
        ],
        reasoning: [
          `Bills before payday come to ${formatDollars(phone + busPass)}.`,
          `That leaves ${formatDollars(spare)} that is really free.`,
        ],
      };
    },
  },
  {
    id: 'uneven-weeks',
    misconception: 'best-week-is-normal',
    createBody(random) {
      const lowest = pickDollars(random, 15, 30);
      const middle = lowest + pickDollars(random, 10, 20);
      const highest = middle + pickDollars(random, 15, 30);
      const weeks = random.shuffleItems([lowest, middle, highest]).map(formatDollars).join(', ');
      return {
        speaker: 'kofi',
        prompt: `My last three weeks paid ${weeks}. I have no savings. Which weekly pay should I plan my fixed bills around?`,
        answer: formatDollars(lowest),
        wrongAnswers: [
          {
            text: formatDollars(highest),
            explanation: `In a slow week that plan falls ${formatDollars(highest - lowest)} short.`,
          },
          {
            text: formatDollars(middle),
            explanation: 'A middle figure works once there is a buffer. Kofi has none yet.',
          },
        ],
        reasoning: [
          'Fixed bills come in slow weeks too.',
          `Plan on ${formatDollars(lowest)}, and put the extra from good weeks aside.`,
        ],
      };
    },
  },
  {
    id: 'stall-profit',
    misconception: 'sales-are-profit',
    createBody(random) {
      const sales = pickDollars(random, 45, 80, 5);
      const stock = pickDollars(random, 15, 28);
      const stallFee = pickDollars(random, 5, 10);
      return {
        speaker: 'lin',
        prompt: `You sold out and took ${formatDollars(sales)}. The fruit cost you ${formatDollars(stock)} and the stall cost ${formatDollars(stallFee)}. What is your profit?`,
        answer: formatDollars(sales - stock - stallFee),
        wrongAnswers: [
          {
            text: formatDollars(sales),
            explanation: 'That is what came in. Much of it just pays you back for your costs.',
          },
          {
            text: formatDollars(sales - stock),
            explanation: 'The fruit is not the only cost. The stall had to be paid for too.',
          },
        ],
        reasoning: [
          `Your costs were ${formatDollars(stock + stallFee)}.`,
          `Sales minus costs is ${formatDollars(sales - stock - stallFee)}.`,
        ],
      };
    },
  },
];
