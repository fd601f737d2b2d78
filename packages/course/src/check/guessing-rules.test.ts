import { createRange } from '@money-quests/rules/collections';
import { describe, expect, test } from 'vitest';
import {
  createActivity,
  createChoiceStep,
  createDialogueStep,
  createMistake,
  createScope,
  createStep,
  joinMessages,
} from '../../test/fixtures.ts';
import { checkCueBalance } from './rules/cue-balance.ts';
import { checkCueGuessing } from './rules/cue-guessing.ts';
import { checkSpeakerBalance } from './rules/speaker-balance.ts';

function checkSteps(checkRule, steps) {
  return joinMessages(checkRule(createScope([createActivity({ steps })])));
}

function createChoiceSteps(stepCount: number, correctText: string, wrongText: string) {
  const options = [
    { id: 'right', text: correctText },
    { id: 'wrong', text: wrongText, mistake: createMistake() },
  ];
  return createRange(stepCount).map(() => createChoiceStep({ prompt: 'Which ticket?', options }));
}

describe('checkCueGuessing', () => {
  test('rejects a dialogue in which only the correct reply is polite', () => {
    const step = createDialogueStep({ goodReply: { text: 'Yes, please' } });
    expect(checkSteps(checkCueGuessing, [step])).toMatch(/option with .*"please" passes on 100%/);
  });

  test('rejects a dialogue in which only the wrong reply is polite', () => {
    const step = createDialogueStep({ badReply: { text: 'Sorry' } });
    expect(checkSteps(checkCueGuessing, [step])).toMatch(/option without .*"sorry".* on 100%/);
  });

  test('accepts a cue that every option has', () => {
    expect(checkSteps(checkCueGuessing, createChoiceSteps(1, '$5', '$6'))).toBe('');
  });

  test('accepts a cue that marks correct and wrong options equally often', () => {
    const steps = [...createChoiceSteps(1, '$5', 'Wait'), ...createChoiceSteps(1, 'Wait', '$5')];
    expect(checkSteps(checkCueGuessing, steps)).toBe('');
  });
});

describe('checkCueBalance', () => {
  test.each([
    ['a question mark', 'When is it due?'],
    ['a number', 'Pay $5'],
    ['an opening "No"', 'No. Pay later'],
    ['a reason', 'Pay, as it is due'],
    ['an absolute word', 'Never pay'],
    ['a hedge', 'It might fall'],
    ['a long word from the prompt', 'The day ticket'],
  ])('rejects correct options that are marked by %s', (cueName, correctText) => {
    expect(checkSteps(checkCueBalance, createChoiceSteps(10, correctText, 'Wait'))).toMatch(
      new RegExp(`^an option with ${cueName}.* is correct in 100% of 10 decisions`),
    );
  });

  test('rejects a cue that marks only wrong options', () => {
    expect(checkSteps(checkCueBalance, createChoiceSteps(10, 'Wait', 'Never pay'))).toContain(
      'is correct in 0% of 10 decisions; expected within 20 points of 50%',
    );
  });

  test('accepts a cue that is 20 points from chance', () => {
    const steps = [...createChoiceSteps(7, '$5', 'Wait'), ...createChoiceSteps(3, 'Wait', '$5')];
    expect(checkSteps(checkCueBalance, steps)).toBe('');
  });

  test('ignores a cue in fewer than 10 decisions', () => {
    expect(checkSteps(checkCueBalance, createChoiceSteps(9, '$5', 'Wait'))).toBe('');
  });
});

describe('checkSpeakerBalance', () => {
  function createTrueFalseSteps(speaker: string, answers: boolean[]) {
    return answers.map((answer) =>
      createStep({ kind: 'truefalse', speaker, answer, mistake: createMistake() }),
    );
  }

  test('rejects each speaker who predicts the answer', () => {
    const steps = [
      ...createTrueFalseSteps('nana', [true, true]),
      ...createTrueFalseSteps('vic', [false, false]),
    ];
    expect(checkSteps(checkSpeakerBalance, steps)).toMatch(
      /"nana" has 2 true and 0 false.*"vic" has 0 true and 2 false/s,
    );
  });

  test.each([
    ['one step', [false]],
    ['one true step in four', [true, false, false, false]],
  ])('accepts a speaker with %s', (_, answers) => {
    expect(checkSteps(checkSpeakerBalance, createTrueFalseSteps('vic', answers))).toBe('');
  });
});
