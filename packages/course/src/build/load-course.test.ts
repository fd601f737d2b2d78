import { cpSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { COURSE_DIRECTORY } from './course-files.ts';
import { loadCourse } from './load-course.ts';

function loadCourseWithFile(fileName: string, contents: string) {
  const directory = mkdtempSync(path.join(tmpdir(), 'course-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  cpSync(path.join(COURSE_DIRECTORY, 'quests'), path.join(directory, 'quests'), {
    recursive: true,
  });
  writeFileSync(path.join(directory, 'quests/1-everyday-money', fileName), contents);
  return loadCourse(directory);
}

test('a syntax error names the file', () => {
  expect(() => loadCourseWithFile('13-new.json', '{"id": "a",}')).toThrow(
    /13-new\.json\nSyntaxError/,
  );
});

test('a schema error names the file and the field', () => {
  expect(() => loadCourseWithFile('13-new.json', '{"id": "a"}')).toThrow(
    /13-new\.json.*at maxPoints/s,
  );
});

test.each([
  ['by its id', { id: 'pens', kind: 'sort' }, 'at steps.pens.kind'],
  ['by its index if it has no id', { kind: 'sort' }, 'at steps[0].kind'],
])('a schema error names a step %s', (_, step, expectedMessage) => {
  expect(() => loadCourseWithFile('13-new.json', JSON.stringify({ steps: [step] }))).toThrow(
    expectedMessage,
  );
});

test.each([
  ['no number', 'sale.json'],
  ['a one-digit number', '5-sale.json'],
  ["another activity's number", '05-sale.json'],
])('rejects an activity file whose name has %s', (_, fileName) => {
  expect(() => loadCourseWithFile(fileName, '{}')).toThrow(
    `${fileName}\nThe file name must start with a two-digit number`,
  );
});
