import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { runCourseCommand } from '../build/course-file-error.ts';
import { COURSE_DIRECTORY } from '../build/course-files.ts';
import { loadCourse } from '../build/load-course.ts';
import { formatOutline } from './format-outline.ts';

const outputPath = path.join(COURSE_DIRECTORY, '../../docs/course-outline.md');

runCourseCommand(() => {
  writeFileSync(outputPath, formatOutline(loadCourse()));
});
