import type { Activity, Quest } from '@money-quests/rules/content';
import { sumBy } from '@money-quests/rules/math';
import { modelActivitySec, modelStepSec } from '../build/time-model.ts';
import {
  measureGuessing,
  measureLevel,
  type GuessMetrics,
  type LevelMetrics,
} from './pass-rates.ts';
import { calculateReadingGrade } from './reading-grade.ts';

export interface ActivityMetrics {
  activity: Activity;
  modelledMinutes: number;
  /** The part of `modelledMinutes` spent in game steps. */
  gameMinutes: number;
  readingGrade: number;
  levels: LevelMetrics[];
  guesses: GuessMetrics[];
}

export interface TimeTotals {
  modelledMinutes: number;
  estMinutes: number;
  gamePercent: number;
}

export function measureActivity(activity: Activity): ActivityMetrics {
  const gameSteps = activity.steps.filter((step) => step.kind === 'game');
  return {
    activity,
    modelledMinutes: modelActivitySec(activity) / 60,
    gameMinutes: sumBy(gameSteps, modelStepSec) / 60,
    readingGrade: calculateReadingGrade(activity),
    levels: gameSteps.map(measureLevel),
    guesses: measureGuessing(activity),
  };
}

export function filterByQuest(
  metrics: readonly ActivityMetrics[],
  quest: Quest,
): ActivityMetrics[] {
  return metrics.filter(({ activity }) => activity.questId === quest.id);
}

export function sumTimes(metrics: readonly ActivityMetrics[]): TimeTotals {
  const modelledMinutes = sumBy(metrics, (item) => item.modelledMinutes);
  return {
    modelledMinutes,
    estMinutes: sumBy(metrics, (item) => item.activity.estMinutes),
    gamePercent: (100 * sumBy(metrics, (item) => item.gameMinutes)) / modelledMinutes,
  };
}
