import { parseArgs } from 'node:util';
import { listActivities } from '@money-quests/rules/content';
import { runCourseCommand } from '../build/course-file-error.ts';
import { loadCourse } from '../build/load-course.ts';
import { readRecording, writeRecording } from './recording-files.ts';
import { createRecording } from './recording.ts';

// --overwrite also replaces recordings of the current revision. That hides a forgotten revision
// increase, so it is only for revisions that have never been released.
const { overwrite } = parseArgs({ options: { overwrite: { type: 'boolean' } } }).values;

runCourseCommand(() => {
  for (const activity of listActivities(loadCourse())) {
    const recordedRevision = readRecording(activity.id)?.revision ?? 0;
    if (overwrite || activity.revision > recordedRevision) {
      writeRecording(activity.id, createRecording(activity));
      console.log(`Recorded ${activity.id}, revision ${activity.revision}`);
    }
  }
});
