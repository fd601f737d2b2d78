import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { runCourseCommand } from './course-file-error.ts';
import { COURSE_DIRECTORY } from './course-files.ts';
import { loadCourse, loadQuestionFiles } from './load-course.ts';

const outputDirectory = path.join(COURSE_DIRECTORY, 'dist');

/** JavaScript engines parse a JSON string faster than the equivalent object literal. */
function formatJsonExpression(value: unknown): string {
  return `JSON.parse(${JSON.stringify(JSON.stringify(value))})`;
}

runCourseCommand(() => {
  const courseSource = `import type { Course } from '@money-quests/rules/content';
export const COURSE: Course = ${formatJsonExpression(loadCourse())};
`;

  const questionsSource = `import type { QuestionBank } from '@money-quests/rules/review';
export const QUESTION_FILES: Omit<QuestionBank, 'templates'> = ${formatJsonExpression(loadQuestionFiles())};
`;

  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(path.join(outputDirectory, 'course.ts'), courseSource);
  writeFileSync(path.join(outputDirectory, 'questions.ts'), questionsSource);
});
