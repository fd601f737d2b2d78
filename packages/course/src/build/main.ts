import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { COURSE_DIRECTORY, loadCourse } from './load-course.ts';

const outputDirectory = path.join(COURSE_DIRECTORY, 'dist');

// JavaScript engines parse a JSON string faster than the equivalent object literal.
const source = `import type { Course } from '@money-quests/rules/content';
export const COURSE: Course = JSON.parse(${JSON.stringify(JSON.stringify(loadCourse()))});
`;

mkdirSync(outputDirectory, { recursive: true });
writeFileSync(path.join(outputDirectory, 'course.ts'), source);
