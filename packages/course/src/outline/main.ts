import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { COURSE_DIRECTORY, loadCourse } from '../build/load-course.ts';
import { formatOutline } from './format-outline.ts';

const outputPath = path.join(COURSE_DIRECTORY, '../../docs/course-outline.md');
writeFileSync(outputPath, formatOutline(loadCourse()));
