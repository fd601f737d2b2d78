import { findActivity } from '@money-quests/rules/content';
import { expect, test } from 'vitest';
import { COURSE } from '../../index.ts';
import { QUESTION_BANK } from '../../question-bank.ts';
import { checkQuestionBank } from './check-question-bank.ts';

const { situations, templates, checkUpForms } = QUESTION_BANK;

function listMessages(bankChanges) {
  return checkQuestionBank(COURSE, { ...QUESTION_BANK, ...bankChanges }).map(
    (fault) => fault.message,
  );
}

function changeFirstSituation(changes) {
  return { situations: [{ ...situations[0], ...changes }, ...situations.slice(1)] };
}

test('the shipped questions have no faults', () => {
  expect(listMessages({})).toEqual([]);
});

test.each([
  ['a duplicate id', changeFirstSituation({ id: templates[0].id }), /used more than once/],
  [
    'an unknown misconception',
    changeFirstSituation({ misconception: 'missing' }),
    /"missing" does not exist/,
  ],
  [
    'a concept with too few questions',
    { templates: [] },
    /"debt" needs 3 templates or 8 situations/,
  ],
  ['an untested misconception', { situations: [] }, /"pushy-wins" has no practice question/],
  [
    'a form that lacks a concept',
    { checkUpForms: [checkUpForms[0], checkUpForms[1].slice(1)] },
    /form 2 needs exactly one/,
  ],
  [
    'a prompt from the course',
    changeFirstSituation({ prompt: findActivity(COURSE, 'help-wanted').steps[0].prompt }),
    /also in an activity/,
  ],
  [
    'answers that are always shortest',
    { situations: situations.map((question) => ({ ...question, answer: 'Yes' })) },
    /shortest option is correct in 100%/,
  ],
  [
    'answers that are always hedged',
    { situations: situations.map((question) => ({ ...question, answer: 'It might work' })) },
    /an option with a hedge .* is correct in/,
  ],
  [
    'a long prompt',
    changeFirstSituation({ prompt: 'Pay the bill now. '.repeat(20) }),
    /words; expected at most/,
  ],
  [
    'difficult wording',
    changeFirstSituation({ prompt: 'Intergenerational diversification necessitates '.repeat(9) }),
    /reading grade/,
  ],
])('reports %s', (_, bankChanges, expectedMessage) => {
  expect(listMessages(bankChanges)).toContainEqual(expect.stringMatching(expectedMessage));
});
