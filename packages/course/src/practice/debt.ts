import { calculateMonthlyInterest, formatDollars } from '@money-quests/rules/money';
import type { QuestionTemplate } from '@money-quests/rules/review';
import { pickDollars } from './pick-dollars.ts';

/** The APR at which a month's interest is 1% of the balance. */
const ONE_PERCENT_MONTHLY_APR_BASIS_POINTS = 1200;

export const DEBT_TEMPLATES: QuestionTemplate[] = [
  {
    id: 'minimum-payment',
    misconception: 'minimum-is-enough',
    createBody(random) {
      const balance = pickDollars(random, 400, 900, 100);
      const interest = calculateMonthlyInterest(balance, 2 * ONE_PERCENT_MONTHLY_APR_BASIS_POINTS);
      const reduction = pickDollars(random, 2, 7);
      const payment = interest + reduction;
      return {
        speaker: 'kofi',
        prompt: `I owe ${formatDollars(balance)} on my card. This month it adds 2% interest. Then I pay the fixed minimum of ${formatDollars(payment)}. How much has my debt shrunk?`,
        answer: formatDollars(reduction),
        wrongAnswers: [
          {
            text: formatDollars(payment),
            explanation: 'Most of that payment only undoes the new interest.',
          },
          {
            text: formatDollars(interest),
            explanation: 'That is the part the lender keeps. The debt shrinks by what is left.',
          },
        ],
        reasoning: [
          `2% of ${formatDollars(balance)} is ${formatDollars(interest)}.`,
          `Only the other ${formatDollars(reduction)} goes at the debt.`,
        ],
      };
    },
  },
  {
    id: 'extra-payment-target',
    misconception: 'all-debts-are-equal',
    createBody(random) {
      const extra = pickDollars(random, 50, 200, 50);
      const highPercent = random.nextInteger(3, 6);
      const isCardRateHigher = random.pickItem([true, false]);
      const [highRateName, lowRateName] = isCardRateHigher ? ['card', 'loan'] : ['loan', 'card'];
      // The balances are independent of the rates, so the size of a debt does not reveal the answer.
      const highRateBalance = pickDollars(random, 300, 900, 100);
      const lowRateBalance = pickDollars(random, 300, 900, 100);
      const highSaving = calculateMonthlyInterest(
        extra,
        highPercent * ONE_PERCENT_MONTHLY_APR_BASIS_POINTS,
      );
      const lowSaving = calculateMonthlyInterest(extra, ONE_PERCENT_MONTHLY_APR_BASIS_POINTS);
      return {
        speaker: 'samira',
        prompt: `You owe ${formatDollars(lowRateBalance)} on a ${lowRateName} at 1% a month, and ${formatDollars(highRateBalance)} on a ${highRateName} at ${highPercent}% a month. Both minimums are paid. Where does a spare ${formatDollars(extra)} cut the most interest?`,
        answer: `All on the ${highRateName}`,
        wrongAnswers: [
          {
            text: `All on the ${lowRateName}`,
            explanation: 'Whatever its size, each dollar of that debt costs less.',
          },
          {
            text: 'Half on each one',
            explanation: 'That feels fair, but half the money then fights the cheap debt.',
          },
        ],
        reasoning: [
          `On the ${highRateName} it saves ${formatDollars(highSaving)} a month.`,
          `On the ${lowRateName} it saves just ${formatDollars(lowSaving)}.`,
        ],
      };
    },
  },
  {
    id: 'swapped-loan',
    misconception: 'new-loan-fixes-debt',
    createBody(random) {
      const balance = pickDollars(random, 150, 400, 10);
      const fee = pickDollars(random, 15, 40, 5);
      return {
        speaker: 'vic',
        prompt: `Wipe out your ${formatDollars(balance)} debt today! My new loan pays it off, and I just add a ${formatDollars(fee)} set-up fee. What do you owe tonight?`,
        answer: formatDollars(balance + fee),
        wrongAnswers: [
          {
            text: '$0',
            explanation: 'The old lender is paid, but with money that you now owe to Vic.',
          },
          {
            text: formatDollars(balance),
            explanation: 'The move was not free. The fee is now part of the debt.',
          },
          {
            text: formatDollars(2 * balance + fee),
            explanation: 'The old debt really is paid off. You do not owe it twice.',
          },
        ],
        reasoning: [
          `The debt moved and grew to ${formatDollars(balance + fee)}.`,
          'A swap only helps if lower interest saves more than the fee.',
        ],
      };
    },
  },
];
