import { dialogueRules, type ChoiceStep, type DialogueStep } from '@money-quests/rules/steps';
import { createStepRule } from '../rule.ts';
import { listDialogueStates } from '../step-content.ts';

function describeChoiceFaults({ options, answer }: ChoiceStep): string[] {
  return options.flatMap(({ id, mistake }) => {
    const isCorrect = answer.includes(id);
    if (isCorrect && mistake) return `option "${id}" is correct but has a mistake`;
    if (!isCorrect && !mistake) return `option "${id}" is wrong but has no mistake`;
    return [];
  });
}

function describeDialogueFaults(step: DialogueStep): string[] {
  const unexplainedEnding = listDialogueStates(step)
    .filter((state) => dialogueRules.isComplete(state))
    .find((state) => {
      const { score, mistakes } = dialogueRules.getResult(state);
      return score < 100 && mistakes.length === 0;
    });
  if (!unexplainedEnding) return [];
  const replyIds = unexplainedEnding.chosenReplies.map((reply) => `"${reply.id}"`);
  return [`replies ${replyIds.join(', ')} score under 100, but none of them has a mistake`];
}

export const checkWrongOptions = createStepRule((step) => {
  if (step.kind === 'choice') return describeChoiceFaults(step);
  return step.kind === 'dialogue' ? describeDialogueFaults(step) : [];
});
