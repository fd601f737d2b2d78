import { globSync } from 'node:fs';
import path from 'node:path';
import { CourseFileError } from './course-file-error.ts';

export const COURSE_DIRECTORY = path.resolve(import.meta.dirname, '../..');

export function listFiles(directory: string, pattern: string): string[] {
  return globSync(pattern, { cwd: directory })
    .sort()
    .map((file) => path.join(directory, file));
}

export function listQuestFiles(courseDirectory: string): string[] {
  return listFiles(courseDirectory, 'quests/*/quest.json');
}

/** Throws CourseFileError if the file names do not define one order. */
export function listActivityFiles(questFilePath: string): string[] {
  const filePaths = listFiles(path.dirname(questFilePath), '*.json').filter(
    (filePath) => filePath !== questFilePath,
  );
  const usedPrefixes = new Set<string>();
  for (const filePath of filePaths) {
    const prefix = /^\d\d-/.exec(path.basename(filePath))?.[0];
    if (prefix === undefined || usedPrefixes.has(prefix)) {
      throw new CourseFileError(
        filePath,
        'The file name must start with a two-digit number that is unique in its Quest, as in 02-help-wanted.json.',
      );
    }
    usedPrefixes.add(prefix);
  }
  return filePaths;
}
