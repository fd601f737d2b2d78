import type { Step } from '@money-quests/rules/steps';

/** Answers the first `correctCount` questions of a quiz correctly and the rest wrongly. */
export function createQuizMoves(steps: readonly Step[], correctCount: number): unknown[][] {
  return steps.map((step, index) => {
    const isCorrect = index < correctCount;
    if (step.kind === 'truefalse') return [{ value: step.answer === isCorrect }];
    if (step.kind !== 'choice') throw new TypeError(`step "${step.id}" has kind ${step.kind}`);
    return [
      { optionId: step.options.find(({ id }) => step.answer.includes(id) === isCorrect)!.id },
    ];
  });
}
