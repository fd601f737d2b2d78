import { createMetricsRule } from '../rule.ts';

const TOLERANCE_RATIO = 0.25;
const MIN_TOLERANCE_MINUTES = 1;

export const checkEstimatedMinutes = createMetricsRule(({ activity, modelledMinutes }) => {
  const toleranceMinutes = Math.max(MIN_TOLERANCE_MINUTES, modelledMinutes * TOLERANCE_RATIO);
  if (Math.abs(activity.estMinutes - modelledMinutes) <= toleranceMinutes) return [];
  return [
    `estMinutes is ${activity.estMinutes}, but the model gives ${modelledMinutes.toFixed(1)}`,
  ];
});
