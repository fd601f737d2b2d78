import { cpSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findActivity } from '@money-quests/rules/content';
import { expect, onTestFinished, test } from 'vitest';
import { COURSE_DIRECTORY, loadCourse } from '../build/load-course.ts';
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

test('a schema error names the file and the field', () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'course-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  cpSync(path.join(COURSE_DIRECTORY, 'quests'), path.join(directory, 'quests'), {
    recursive: true,
  });
  writeFileSync(path.join(directory, 'quests/1-everyday-money/13-invalid.json'), '{"id": "a"}');

  expect(() => loadCourse(directory)).toThrow(/13-invalid\.json.*at maxPoints/s);
});
