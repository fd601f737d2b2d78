import {
  dialogueRules,
  getStepRules,
  listPromptTexts,
  simulateStep,
  type DialogueState,
  type DialogueStep,
  type Mistake,
  type Step,
} from '@money-quests/rules/steps';

/** For results that do not depend on the order of options. */
export const SAMPLE_SEED = 1;

export function listMistakes(step: Step): Mistake[] {
  switch (step.kind) {
    case 'choice':
      return step.options.flatMap((option) => option.mistake ?? []);
    case 'truefalse':
      return [step.mistake];
    case 'dragsort':
      return step.items.map((item) => item.mistake);
    case 'allocate':
      return step.buckets.map((bucket) => bucket.mistake);
    case 'dialogue':
      return step.nodes.flatMap((node) => node.replies).flatMap((reply) => reply.mistake ?? []);
    case 'game':
      return [];
  }
}

export function listExplanations(step: Step): string[] {
  return listMistakes(step).map((mistake) => mistake.explanation);
}

/** Returns every reachable state. The dialogue must be acyclic. */
export function listDialogueStates(step: DialogueStep): DialogueState[] {
  function listStatesFrom(state: DialogueState): DialogueState[] {
    const nextStates = state.node.replies.map((reply) =>
      dialogueRules.applyMove(state, { replyId: reply.id }),
    );
    return [state, ...nextStates.flatMap(listStatesFrom)];
  }
  return listStatesFrom(dialogueRules.createInitialState(step, SAMPLE_SEED));
}

function listTurnTexts(step: Step): string[] {
  if (step.kind === 'allocate') {
    return step.buckets.flatMap((bucket) => bucket.consequences).map(({ text }) => text);
  }
  const states =
    step.kind === 'dialogue'
      ? listDialogueStates(step)
      : simulateStep(step, SAMPLE_SEED, { strategy: 'sensible' }).states;
  return states.flatMap((state) => getStepRules(step).describeTurn(state).texts);
}

/** For a game, returns the texts of one run. May contain duplicates. */
export function listStepTexts(step: Step): string[] {
  return [
    ...listPromptTexts(step),
    ...listTurnTexts(step),
    step.feedback,
    ...listExplanations(step),
  ];
}
