import { findActivity } from '@money-quests/rules/content';
import { expect, test } from 'vitest';
import { loadCourse } from '../build/load-course.ts';
import { checkCourse } from './check-course.ts';
import { formatReport } from './format-report.ts';

test('the report names the file and the step of a fault', () => {
  const course = loadCourse();
  const [step] = findActivity(course, 'help-wanted').steps;
  step.answer = ['absent'];

  expect(formatReport(checkCourse(course, 1))).toContain(
    `02-help-wanted.json, step "${step.id}": option "absent" does not exist`,
  );
});
