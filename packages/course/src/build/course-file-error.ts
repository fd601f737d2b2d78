import path from 'node:path';

export class CourseFileError extends Error {
  override name = 'CourseFileError';

  constructor(filePath: string, reason: string) {
    super(`${path.relative(process.cwd(), filePath)}\n${reason}`);
  }
}

/** Prints a CourseFileError without a stack trace, since its reader is a content author. */
export function runCourseCommand(command: () => void): void {
  try {
    command();
  } catch (error) {
    if (!(error instanceof CourseFileError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
