import type { LevelMetrics } from '../pass-rates.ts';
import { createLevelRule } from '../rule.ts';

function describeLevelFaults({ step, passPercents }: LevelMetrics): string[] {
  const isFirstLevel = step.level.number === 1;
  const limits = [
    {
      name: 'sensible play with one move in five random',
      percent: passPercents.noisy,
      min: isFirstLevel ? 90 : 70,
      max: 100,
    },
    { name: 'random play', percent: passPercents.random, min: 0, max: isFirstLevel ? 40 : 15 },
    { name: 'idle play', percent: passPercents.idle, min: 0, max: 5 },
    { name: 'the bad habit', percent: passPercents.badHabit, min: 0, max: 5 },
  ];
  return limits
    .filter(({ percent, min, max }) => percent < min || percent > max)
    .map(
      ({ name, percent, min, max }) =>
        `${name} passes on ${percent}% of seeds; expected ${min}% to ${max}%`,
    );
}

export const checkGameBalance = createLevelRule(describeLevelFaults);
