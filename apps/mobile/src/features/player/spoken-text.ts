import {
  getStepRules,
  listPromptTexts,
  replayMoves,
  scoreStep,
  type Step,
} from '@money-quests/rules/steps';
import { getStepMoves, getStepSeed, type Run } from './run';

function listSpokenTexts(step: Step, run: Run): string[] {
  const seed = getStepSeed(run);
  if (run.stepStatus !== 'answering') {
    const { mistakes } = scoreStep(step, seed, getStepMoves(run));
    return [...mistakes.map((mistake) => mistake.explanation), step.feedback];
  }
  const rules = getStepRules(step);
  // Editing a draft must not restart the speech.
  const moves = rules.inputMode === 'draft' ? [] : getStepMoves(run);
  const { texts } = rules.describeTurn(replayMoves(rules, step, seed, moves));
  return moves.length === 0 ? [...listPromptTexts(step), ...texts] : texts;
}

export function getSpokenText(step: Step, run: Run): string {
  return listSpokenTexts(step, run).join('\n');
}
