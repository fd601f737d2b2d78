import { removeDuplicates } from '@money-quests/rules/collections';
import type { ActivityFile } from '@money-quests/rules/content';
import { sumBy } from '@money-quests/rules/math';
import { getStepRules, listPromptTexts, simulateStep, type Step } from '@money-quests/rules/steps';

export const WORDS_PER_MINUTE = 170;
export const DECISION_SEC = { simple: 8, planning: 20 };
const MODEL_SEEDS = [1, 2, 3, 4, 5];

export function countWords(text: string): number {
  return text.split(/\s+/).filter((token) => /[\p{L}\p{N}]/u.test(token)).length;
}

function getReadingSec(texts: readonly string[]): number {
  return (60 * sumBy(removeDuplicates(texts), countWords)) / WORDS_PER_MINUTE;
}

function modelRunSec(step: Step, seed: number): number {
  const rules = getStepRules(step);
  const { states } = simulateStep(step, seed, { strategy: 'sensible' });
  const turns = states.map((state) => rules.describeTurn(state));
  const texts = [...listPromptTexts(step), ...turns.flatMap((turn) => turn.texts), step.feedback];
  const decisions = turns.flatMap((turn) => turn.decisions);
  return (
    getReadingSec(texts) +
    sumBy(decisions, (decision) => DECISION_SEC[decision]) +
    sumBy(turns, (turn) => turn.simulationSec ?? 0)
  );
}

/** The mean modelled duration of a passing run over MODEL_SEEDS. */
export function modelStepSec(step: Step): number {
  return sumBy(MODEL_SEEDS, (seed) => modelRunSec(step, seed)) / MODEL_SEEDS.length;
}

export function modelActivitySec(activity: ActivityFile): number {
  return (
    getReadingSec([activity.title, activity.intro.text, activity.ruleOfThumb]) +
    sumBy(activity.steps, modelStepSec)
  );
}

/** Divides `timeLimitSec` among the steps in proportion to their modelled time. */
export function divideTimeLimit({ timeLimitSec, steps }: ActivityFile): number[] | null {
  if (timeLimitSec === null) return null;
  const durationsSec = steps.map(modelStepSec);
  const totalSec = sumBy(durationsSec, (durationSec) => durationSec);
  return durationsSec.map((durationSec) =>
    Math.round((1000 * timeLimitSec * durationSec) / totalSec),
  );
}
