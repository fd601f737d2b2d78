import { listActivities } from '@money-quests/rules/content';
import { sumBy } from '@money-quests/rules/math';
import type { ChoiceOption, Step } from '@money-quests/rules/steps';
import type { CheckScope, Fault } from '../rule.ts';
import { WORDING_CUES } from '../wording-cues.ts';

/** A rarer cue gives a learner too few examples to notice a pattern. */
const MIN_DECISION_COUNT = 10;
const MAX_DEVIATION_POINTS = 20;

interface Decision {
  prompt: string;
  options: ChoiceOption[];
}

function listDecisions(step: Step): Decision[] {
  if (step.kind === 'choice') return [step];
  if (step.kind !== 'dialogue') return [];
  return step.nodes.map(({ text, replies }) => ({ prompt: text, options: replies }));
}

/** The expected share of correct answers when one option of each list is picked at random. */
function getCorrectPercent(optionLists: readonly ChoiceOption[][]): number {
  const expectedCount = sumBy(
    optionLists,
    (options) => options.filter(({ mistake }) => !mistake).length / options.length,
  );
  return Math.round((100 * expectedCount) / optionLists.length);
}

/** Compares each cue with chance, over the decisions in which only some options have it. */
export function describeUnbalancedCues(steps: readonly Step[]): string[] {
  return Object.entries(WORDING_CUES).flatMap(([cueName, hasCue]) => {
    const decisions = steps
      .flatMap(listDecisions)
      .map(({ prompt, options }) => ({
        options,
        matches: options.filter(({ text }) => hasCue(text, prompt)),
      }))
      .filter(({ options, matches }) => matches.length > 0 && matches.length < options.length);
    if (decisions.length < MIN_DECISION_COUNT) return [];
    const cuePercent = getCorrectPercent(decisions.map(({ matches }) => matches));
    const chancePercent = getCorrectPercent(decisions.map(({ options }) => options));
    if (Math.abs(cuePercent - chancePercent) <= MAX_DEVIATION_POINTS) return [];
    return `an option with ${cueName} is correct in ${cuePercent}% of ${decisions.length} decisions; expected within ${MAX_DEVIATION_POINTS} points of ${chancePercent}%`;
  });
}

export function checkCueBalance({ course }: CheckScope): Fault[] {
  const steps = listActivities(course).flatMap((activity) => activity.steps);
  return describeUnbalancedCues(steps).map((message) => ({ source: 'quests', message }));
}
