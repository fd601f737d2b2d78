import { isDeepStrictEqual } from 'node:util';
import type { Step } from '@money-quests/rules/steps';
import { measurePassPercent } from '../pass-rates.ts';
import { createActivityRule } from '../rule.ts';
import { WORDING_CUES, type OptionPredicate } from '../wording-cues.ts';

/** Above the limit for blind guessing, since a cue may mark one answer of a short quiz by chance. */
const MAX_PASS_PERCENT = 30;

/** Keeps the options and replies that satisfy `predicate`, or all of them where none does. */
function filterStepOptions(step: Step, predicate: OptionPredicate): Step {
  function filterOptions<Option extends { text: string }>(
    options: Option[],
    prompt: string,
  ): Option[] {
    const matches = options.filter(({ text }) => predicate(text, prompt));
    return matches.length > 0 ? matches : options;
  }
  if (step.kind === 'choice') return { ...step, options: filterOptions(step.options, step.prompt) };
  if (step.kind !== 'dialogue') return step;
  const nodes = step.nodes.map((node) => ({
    ...node,
    replies: filterOptions(node.replies, node.text),
  }));
  return { ...step, nodes };
}

function describeGuess(steps: Step[], description: string, predicate: OptionPredicate): string[] {
  const filteredSteps = steps.map((step) => filterStepOptions(step, predicate));
  if (isDeepStrictEqual(filteredSteps, steps)) return [];
  const passPercent = measurePassPercent(filteredSteps, 'random');
  if (passPercent <= MAX_PASS_PERCENT) return [];
  return [
    `always choosing an option ${description} passes on ${passPercent}% of seeds; expected at most ${MAX_PASS_PERCENT}%`,
  ];
}

export const checkCueGuessing = createActivityRule(({ steps }) =>
  Object.entries(WORDING_CUES).flatMap(([cueName, hasCue]) => [
    ...describeGuess(steps, `with ${cueName}`, hasCue),
    ...describeGuess(steps, `without ${cueName}`, (text, prompt) => !hasCue(text, prompt)),
  ]),
);
