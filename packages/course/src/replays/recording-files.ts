import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { COURSE_DIRECTORY } from '../build/course-files.ts';
import { readJsonFile } from '../build/read-json-file.ts';
import { recordingSchema, type Recording } from './recording.ts';

const REPLAY_DIRECTORY = path.join(COURSE_DIRECTORY, 'replays');

function getRecordingPath(activityId: string): string {
  return path.join(REPLAY_DIRECTORY, `${activityId}.json`);
}

export function readRecording(activityId: string): Recording | undefined {
  const filePath = getRecordingPath(activityId);
  return existsSync(filePath) ? readJsonFile(filePath, recordingSchema) : undefined;
}

/** Writes one run per line, which keeps the file and its diffs short. */
export function writeRecording(activityId: string, { revision, runs }: Recording): void {
  const runLines = runs.map((run) => JSON.stringify(run)).join(',\n');
  mkdirSync(REPLAY_DIRECTORY, { recursive: true });
  writeFileSync(
    getRecordingPath(activityId),
    `{"revision":${revision},"runs":[\n${runLines}\n]}\n`,
  );
}
