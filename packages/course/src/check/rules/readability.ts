import { createMetricsRule } from '../rule.ts';

const MAX_READING_GRADE = 7;

export function describeExcessGrade(grade: number): string[] {
  if (grade <= MAX_READING_GRADE) return [];
  return [`the reading grade is ${grade.toFixed(1)}; expected at most ${MAX_READING_GRADE}`];
}

export const checkReadability = createMetricsRule(({ readingGrade }) =>
  describeExcessGrade(readingGrade),
);
