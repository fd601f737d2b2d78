import { calculateFeeApr, formatDollars, loanPayment } from '@money-quests/rules/money';
import { roundUpToMultiple } from '@money-quests/rules/math';
import type { QuestionTemplate } from '@money-quests/rules/review';
import { pickDollars } from './pick-dollars.ts';

export const BORROWING_TEMPLATES: QuestionTemplate[] = [
  {
    id: 'long-or-short-plan',
    misconception: 'low-payment-is-cheap',
    createBody(random) {
      const loan = {
        principalCents: pickDollars(random, 200, 400, 20),
        aprBasisPoints: 100 * random.nextInteger(24, 36),
      };
      const shortPayment = roundUpToMultiple(loanPayment({ ...loan, months: 10 }), 100);
      const longPayment = roundUpToMultiple(loanPayment({ ...loan, months: 20 }), 100);
      return {
        speaker: 'vic',
        prompt: `Same laptop, two plans: ${formatDollars(shortPayment)} a month for 10 months, or just ${formatDollars(longPayment)} a month for 20. Which costs less in all?`,
        answer: `10 months, by ${formatDollars(20 * longPayment - 10 * shortPayment)}`,
        wrongAnswers: [
          {
            text: `20 months, by ${formatDollars(shortPayment - longPayment)}`,
            explanation: 'Each payment is smaller, but there are twice as many.',
          },
          {
            text: 'They both cost the same',
            explanation: 'The laptop is the same. The longer plan charges interest for longer.',
          },
        ],
        reasoning: [
          'Multiply each payment by its months.',
          `That is ${formatDollars(10 * shortPayment)} against ${formatDollars(20 * longPayment)}.`,
        ],
      };
    },
  },
  {
    id: 'stacked-plans',
    misconception: 'pay-later-is-not-debt',
    createBody(random) {
      const shoePayment = pickDollars(random, 10, 20);
      const bagPayment = pickDollars(random, 4, 9);
      const payment = shoePayment + bagPayment;
      return {
        speaker: 'nia',
        prompt: `I used pay-later twice. My shoes have 3 payments of ${formatDollars(shoePayment)} to go. My bag has 3 of ${formatDollars(bagPayment)}. How much debt do I have?`,
        answer: formatDollars(3 * payment),
        wrongAnswers: [
          {
            text: '$0',
            explanation:
              'Nia has the goods and still has to pay. That is debt, even with no interest.',
          },
          {
            text: formatDollars(payment),
            explanation: 'That is just the next round. Two more rounds follow it.',
          },
        ],
        reasoning: [
          `Each round takes ${formatDollars(payment)}.`,
          `Three rounds make a debt of ${formatDollars(3 * payment)}.`,
        ],
      };
    },
  },
  {
    id: 'fee-as-yearly-rate',
    misconception: 'small-fee-is-cheap',
    createBody(random) {
      const feeCents = pickDollars(random, 8, 20);
      const feePercent = feeCents / 100;
      const aprPercent =
        10 * Math.round(calculateFeeApr({ feeCents, principalCents: 10_000, days: 14 }) / 1000);
      return {
        speaker: 'vic',
        prompt: `Borrow $100 for two weeks, for a tiny fee of ${formatDollars(feeCents)}! About what yearly rate is that?`,
        answer: `${aprPercent}%`,
        wrongAnswers: [
          {
            text: `${feePercent}%`,
            explanation: 'That is the rate for two weeks, not for a year.',
          },
          {
            text: `${12 * feePercent}%`,
            explanation: 'That counts one fee a month. This fee comes every two weeks.',
          },
        ],
        reasoning: [
          `The fee is ${feePercent}% for two weeks.`,
          `A year has 26 of those, so it is about ${aprPercent}%.`,
        ],
      };
    },
  },
  {
    id: 'safe-payment',
    misconception: 'approved-means-affordable',
    createBody(random) {
      const needs = pickDollars(random, 80, 150, 10);
      const spare = pickDollars(random, 15, 35, 5);
      const approved = spare + pickDollars(random, 20, 40, 5);
      return {
        speaker: 'kofi',
        prompt: `I am approved for payments of ${formatDollars(approved)} a month! In a slow month I earn ${formatDollars(needs + spare)} and needs take ${formatDollars(needs)}. What is the very most I could pay then?`,
        answer: formatDollars(spare),
        wrongAnswers: [
          {
            text: formatDollars(approved),
            explanation: `The lender picked that. It leaves Kofi ${formatDollars(approved - spare)} short in a slow month.`,
          },
          {
            text: formatDollars(needs + spare),
            misconception: 'balance-is-spendable',
            explanation: 'That is all his pay, and he still has to eat.',
          },
        ],
        reasoning: [
          'Take needs from a slow month of pay.',
          `Only ${formatDollars(spare)} is left, so a safe payment is under that.`,
        ],
      };
    },
  },
];
