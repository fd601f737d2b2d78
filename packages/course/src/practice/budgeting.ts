import { formatDollars } from '@money-quests/rules/money';
import type { QuestionTemplate } from '@money-quests/rules/review';
import { pickDollars } from './pick-dollars.ts';

export const BUDGETING_TEMPLATES: QuestionTemplate[] = [
  {
    id: 'savings-share',
    misconception: 'percent-is-an-amount',
    createBody(random) {
      const pay = pickDollars(random, 30, 90, 5);
      const tenth = pay / 10;
      return {
        speaker: 'theo',
        prompt: `You earn ${formatDollars(pay)} and plan to save 20% of it. How much goes into savings?`,
        answer: formatDollars(2 * tenth),
        wrongAnswers: [
          { text: '$20', explanation: `$20 is 20% of $100, and you earned ${formatDollars(pay)}.` },
          {
            text: formatDollars(tenth),
            explanation: `${formatDollars(tenth)} is one tenth, which is only 10%.`,
          },
        ],
        reasoning: [
          `10% of ${formatDollars(pay)} is ${formatDollars(tenth)}.`,
          `Double it to get 20%: ${formatDollars(2 * tenth)}.`,
        ],
      };
    },
  },
  {
    id: 'take-home-pay',
    misconception: 'headline-pay-is-mine',
    createBody(random) {
      const pay = pickDollars(random, 30, 70, 5);
      const fee = pickDollars(random, 3, 7);
      const fare = pickDollars(random, 2, 4);
      const takeHome = pay - fee - 2 * fare;
      return {
        speaker: 'kofi',
        prompt: `A job pays ${formatDollars(pay)}. The app takes ${formatDollars(fee)}, and the bus is ${formatDollars(fare)} each way. How much can you plan to spend?`,
        answer: formatDollars(takeHome),
        wrongAnswers: [
          {
            text: formatDollars(pay),
            explanation:
              'That is the number in the ad. The app and the bus get paid before you do.',
          },
          {
            text: formatDollars(pay - fee),
            explanation: `Getting there and back costs another ${formatDollars(2 * fare)}.`,
          },
        ],
        reasoning: [
          `The fee and two fares come to ${formatDollars(pay - takeHome)}.`,
          `Take that from ${formatDollars(pay)} and you keep ${formatDollars(takeHome)}.`,
        ],
      };
    },
  },
  {
    id: 'heavy-needs',
    misconception: 'split-is-fixed-law',
    createBody(random) {
      const pay = pickDollars(random, 80, 200, 20);
      const needs = (pay * random.pickItem([60, 65, 70, 75])) / 100;
      return {
        speaker: 'nana',
        prompt: `You earn ${formatDollars(pay)} a month. Your true needs cost ${formatDollars(needs)}, which is over half. How much should your plan give to needs?`,
        answer: formatDollars(needs),
        wrongAnswers: [
          {
            text: formatDollars(pay / 2),
            explanation: `Sticking to 50% would leave ${formatDollars(needs - pay / 2)} of real bills unpaid.`,
          },
          {
            text: formatDollars(pay),
            misconception: 'budget-means-no-fun',
            explanation: `Needs do not take it all. ${formatDollars(pay - needs)} is left for wants and savings.`,
          },
        ],
        reasoning: [
          `Needs get what they really cost: ${formatDollars(needs)}.`,
          `Then bend the rule and share out the other ${formatDollars(pay - needs)}.`,
        ],
      };
    },
  },
  {
    id: 'skill-raise',
    misconception: 'only-hours-raise-pay',
    createBody(random) {
      const rate = pickDollars(random, 6, 9);
      const raise = pickDollars(random, 2, 3);
      const hourCount = random.nextInteger(6, 10);
      const gain = raise * hourCount;
      return {
        speaker: 'rosa',
        prompt: `You work ${hourCount} hours a week at ${formatDollars(rate)} an hour. You could add one hour, or pass a course that adds ${formatDollars(raise)} to each hour. Which adds more a week?`,
        answer: `The course, by ${formatDollars(gain - rate)}`,
        wrongAnswers: [
          {
            text: `The extra hour, by ${formatDollars(rate - raise)}`,
            explanation: `The raise counts on all ${hourCount} hours, not just on one.`,
          },
          {
            text: 'They both add the same',
            explanation: `One hour adds ${formatDollars(rate)}. The course adds ${formatDollars(gain)} with no more time.`,
          },
        ],
        reasoning: [
          `${hourCount} hours at ${formatDollars(raise)} more is ${formatDollars(gain)}.`,
          `That beats one more hour by ${formatDollars(gain - rate)}.`,
        ],
      };
    },
  },
  {
    id: 'needs-beside-a-craving',
    misconception: 'want-is-a-need',
    createBody(random) {
      const fares = pickDollars(random, 8, 15);
      const medicine = pickDollars(random, 4, 7);
      const ticket = pickDollars(random, 16, 25);
      return {
        speaker: 'nia',
        prompt: `My week: ${formatDollars(fares)} for the only bus to school, ${formatDollars(medicine)} for my inhaler and ${formatDollars(ticket)} for a show I cannot live without. How much is needs?`,
        answer: formatDollars(fares + medicine),
        wrongAnswers: [
          {
            text: formatDollars(fares + medicine + ticket),
            explanation: 'Missing the show would sting, but Nia would still be safe and in school.',
          },
          {
            text: formatDollars(medicine),
            misconception: 'need-is-a-want',
            explanation: 'With no other way to get to school, the bus is a need too.',
          },
        ],
        reasoning: [
          'Ask what breaks if you do not pay.',
          `School and health depend on ${formatDollars(fares)} plus ${formatDollars(medicine)}: ${formatDollars(fares + medicine)}.`,
        ],
      };
    },
  },
  {
    id: 'needs-beyond-food',
    misconception: 'need-is-a-want',
    createBody(random) {
      const lunches = pickDollars(random, 10, 18);
      const power = pickDollars(random, 5, 9);
      const skin = pickDollars(random, 3, 8);
      return {
        speaker: 'kofi',
        prompt: `You pay ${formatDollars(lunches)} for lunches, ${formatDollars(power)} to keep the lights on at home and ${formatDollars(skin)} for a game skin. How much goes on needs?`,
        answer: formatDollars(lunches + power),
        wrongAnswers: [
          {
            text: formatDollars(lunches),
            explanation: 'Your family counts on that power money, so it is a need like food.',
          },
          {
            text: formatDollars(lunches + power + skin),
            misconception: 'want-is-a-need',
            explanation: 'The game still works without the skin. That one is a want.',
          },
        ],
        reasoning: [
          'Helping to run your home counts as a need.',
          `${formatDollars(lunches)} plus ${formatDollars(power)} makes ${formatDollars(lunches + power)}.`,
        ],
      };
    },
  },
  {
    id: 'room-for-fun',
    misconception: 'budget-means-no-fun',
    createBody(random) {
      const needs = pickDollars(random, 20, 40, 5);
      const savings = pickDollars(random, 8, 14);
      const fun = pickDollars(random, 10, 20);
      return {
        speaker: 'theo',
        prompt: `I earn ${formatDollars(needs + savings + fun)} a week. Needs take ${formatDollars(needs)} and my goal takes ${formatDollars(savings)}. What is the most I can spend on fun and still be on plan?`,
        answer: formatDollars(fun),
        wrongAnswers: [
          {
            text: '$0',
            explanation:
              'Needs and the goal are both covered. Fun with the rest is part of the plan.',
          },
          {
            text: formatDollars(fun + savings),
            misconception: 'save-what-is-left',
            explanation: `That would eat the ${formatDollars(savings)} meant for the goal.`,
          },
        ],
        reasoning: [
          `Needs and savings take ${formatDollars(needs + savings)}.`,
          `The other ${formatDollars(fun)} is for enjoying, with no guilt.`,
        ],
      };
    },
  },
];
