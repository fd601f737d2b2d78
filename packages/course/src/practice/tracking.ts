import { formatDollars } from '@money-quests/rules/money';
import type { QuestionTemplate } from '@money-quests/rules/review';
import { pickDollars } from './pick-dollars.ts';

export const TRACKING_TEMPLATES: QuestionTemplate[] = [
  {
    id: 'daily-snack',
    misconception: 'small-buys-do-not-count',
    createBody(random) {
      const price = random.pickItem([150, 200, 250, 300, 400]);
      const dayCount = random.nextInteger(2, 5);
      const weekCount = random.pickItem([6, 8, 10]);
      const weekly = price * dayCount;
      return {
        speaker: 'nia',
        prompt: `I buy a ${formatDollars(price)} bubble tea ${dayCount} days a week. It is basically nothing. What does it cost over ${weekCount} weeks?`,
        answer: formatDollars(weekly * weekCount),
        wrongAnswers: [
          {
            text: formatDollars(weekly),
            explanation: `That is one week of tea. There are ${weekCount} of those.`,
          },
          {
            text: formatDollars(price * weekCount),
            explanation: `That counts one tea a week, and Nia buys ${dayCount}.`,
          },
        ],
        reasoning: [
          `One week costs ${formatDollars(weekly)}.`,
          `Times ${weekCount} weeks is ${formatDollars(weekly * weekCount)}.`,
        ],
      };
    },
  },
  {
    id: 'forgotten-cash',
    misconception: 'memory-is-enough',
    createBody(random) {
      const remembered = pickDollars(random, 10, 25, 5);
      const forgotten = pickDollars(random, 6, 14);
      const remaining = pickDollars(random, 2, 5);
      const spent = remembered + forgotten;
      return {
        speaker: 'pip',
        prompt: `On Monday you had ${formatDollars(spent + remaining)}. Now you have ${formatDollars(remaining)}. You only remember spending ${formatDollars(remembered)}. How much did you spend and forget?`,
        answer: formatDollars(forgotten),
        wrongAnswers: [
          {
            text: '$0',
            explanation:
              'The wallet does not match your memory, and the wallet is the one to trust.',
          },
          {
            text: formatDollars(forgotten + remaining),
            explanation: `${formatDollars(remaining)} of that is still in your pocket.`,
          },
        ],
        reasoning: [
          `The start minus what is left shows ${formatDollars(spent)} spent.`,
          `You recall ${formatDollars(remembered)}, so ${formatDollars(forgotten)} slipped by.`,
        ],
      };
    },
  },
  {
    id: 'forgotten-trial',
    misconception: 'free-trial-is-free',
    createBody(random) {
      const price = pickDollars(random, 4, 12);
      const monthCount = random.nextInteger(4, 9);
      const total = price * (monthCount - 1);
      return {
        speaker: 'blaze',
        prompt: `An app is free for one month, then ${formatDollars(price)} a month. You delete it after a week but never cancel. What have you paid after ${monthCount} months in all?`,
        answer: formatDollars(total),
        wrongAnswers: [
          {
            text: '$0',
            explanation: 'Deleting takes the icon off your phone. The billing carries on.',
          },
          {
            text: formatDollars(price),
            explanation: 'The charge does not stop after one go. It repeats until you cancel.',
          },
          {
            text: formatDollars(total + price),
            explanation: 'That bills every month, but the first one really was free.',
          },
        ],
        reasoning: [
          `One month was free, so ${monthCount - 1} were billed.`,
          `At ${formatDollars(price)} each, that is ${formatDollars(total)}.`,
        ],
      };
    },
  },
  {
    id: 'gem-packs',
    misconception: 'game-coins-are-not-money',
    createBody(random) {
      const price = pickDollars(random, 3, 8);
      const packCount = random.nextInteger(2, 4);
      const gemCount = 500 * (packCount - 1) + 100 * random.nextInteger(1, 3);
      return {
        speaker: 'blaze',
        prompt: `This cape is just ${gemCount} gems! You have none. Gems come only in packs of 500, at ${formatDollars(price)} a pack. What must you spend to get it?`,
        answer: formatDollars(price * packCount),
        wrongAnswers: [
          {
            text: formatDollars(price * (packCount - 1)),
            explanation: `That buys ${500 * (packCount - 1)} gems, which leaves you just short. It is built that way.`,
          },
          {
            text: '$0',
            explanation: 'The cape is priced in gems, but the gems are priced in dollars.',
          },
        ],
        reasoning: [
          `You need ${packCount} packs to reach ${gemCount} gems.`,
          `So the real price is ${formatDollars(price * packCount)}.`,
        ],
      };
    },
  },
  {
    id: 'double-charge',
    misconception: 'statement-is-always-right',
    createBody(random) {
      const noodles = pickDollars(random, 5, 9);
      const book = pickDollars(random, 10, 16);
      return {
        speaker: 'lin',
        prompt: `You bought one book for ${formatDollars(book)} and one bowl of noodles for ${formatDollars(noodles)}. Your statement says ${formatDollars(book + 2 * noodles)} went out. How much should you ask about?`,
        answer: formatDollars(noodles),
        wrongAnswers: [
          {
            text: '$0',
            explanation: 'Card machines do make errors, and nobody fixes them unless you ask.',
          },
          {
            text: formatDollars(book),
            explanation: 'Add up your own receipts first. The gap is smaller than the book.',
          },
        ],
        reasoning: [
          `Your receipts add up to ${formatDollars(book + noodles)}.`,
          `The extra ${formatDollars(noodles)} looks like the noodles, charged twice.`,
        ],
      };
    },
  },
  {
    id: 'unplanned-sale',
    misconception: 'discount-is-saving',
    createBody(random) {
      const price = pickDollars(random, 15, 35, 5);
      const discount = pickDollars(random, 6, 14);
      return {
        speaker: 'vic',
        prompt: `You did not plan on a lava lamp. But it is down from ${formatDollars(price + discount)} to ${formatDollars(price)}, so you buy it. What happens to your money?`,
        answer: `You have ${formatDollars(price)} less`,
        wrongAnswers: [
          {
            text: `You have ${formatDollars(discount)} more`,
            explanation: 'Nobody hands you the discount. Cash only left your pocket.',
          },
          {
            text: `You have ${formatDollars(price - discount)} less`,
            explanation: 'The discount is already in the sale price. It does not come off twice.',
          },
        ],
        reasoning: [
          'With no sale, you would have spent nothing.',
          `So the sale cost you ${formatDollars(price)}.`,
        ],
      };
    },
  },
];
