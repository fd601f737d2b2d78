import type { Fault, MeasuredScope } from '../rule.ts';

export const MAX_READING_GRADE = 7;

export function checkReadability({ metrics }: MeasuredScope): Fault[] {
  return metrics
    .filter(({ readingGrade }) => readingGrade > MAX_READING_GRADE)
    .map(({ activity, readingGrade }) => ({
      source: activity,
      message: `the reading grade is ${readingGrade.toFixed(1)}; expected at most ${MAX_READING_GRADE}`,
    }));
}
