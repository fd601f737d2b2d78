import { createRange, getItemAt, removeDuplicates } from '@money-quests/rules/collections';
import type { Activity } from '@money-quests/rules/content';
import { isPassingScore, scoreRun } from '@money-quests/rules/progress';
import {
  getStepRules,
  simulateMoves,
  simulateStep,
  type GameStep,
  type GuessStrategy,
  type SimulatedPlayer,
  type Step,
  type StepResult,
  type Strategy,
} from '@money-quests/rules/steps';

const SEEDS = createRange(200);
const GUESS_STRATEGIES: GuessStrategy[] = [
  'first',
  'longest',
  'median',
  'shortest',
  'true',
  'false',
];

export interface LevelMetrics {
  step: GameStep;
  /** `noisy` is sensible play with one move in five random. */
  passPercents: Record<'noisy' | 'random' | 'idle' | 'badHabit', number>;
  misconceptionIds: string[];
  /** The achievements reached in passing runs. */
  achievementIds: string[];
}

export interface GuessMetrics {
  strategy: GuessStrategy;
  passPercent: number;
}

function getPassPercent(results: readonly { score: number }[]): number {
  return (100 * results.filter(({ score }) => isPassingScore(score)).length) / results.length;
}

function playLevel(step: GameStep, player: SimulatedPlayer): StepResult[] {
  const rules = getStepRules(step);
  return SEEDS.map((seed) =>
    rules.getResult(getItemAt(simulateStep(step, seed, player).states, -1)),
  );
}

export function measureLevel(step: GameStep): LevelMetrics {
  const noisy = playLevel(step, { strategy: 'sensible', randomMovePercent: 20 });
  const random = playLevel(step, { strategy: 'random' });
  const idle = playLevel(step, { strategy: 'idle' });
  const badHabit = playLevel(step, { strategy: 'badHabit' });
  const results = [...noisy, ...random, ...idle, ...badHabit];
  const passingResults = results.filter(({ score }) => isPassingScore(score));
  return {
    step,
    passPercents: {
      noisy: getPassPercent(noisy),
      random: getPassPercent(random),
      idle: getPassPercent(idle),
      badHabit: getPassPercent(badHabit),
    },
    misconceptionIds: removeDuplicates(results.flatMap((result) => result.misconceptionIds)),
    achievementIds: removeDuplicates(passingResults.flatMap((result) => result.achievementIds)),
  };
}

export function measurePassPercent(steps: readonly Step[], strategy: Strategy): number {
  return getPassPercent(
    SEEDS.map((seed) => scoreRun(steps, seed, simulateMoves(steps, seed, { strategy }))),
  );
}

/** Returns an empty list for an activity that has only game steps. */
export function measureGuessing({ steps }: Activity): GuessMetrics[] {
  if (steps.every((step) => step.kind === 'game')) return [];
  return GUESS_STRATEGIES.map((strategy) => ({
    strategy,
    passPercent: measurePassPercent(steps, strategy),
  }));
}
