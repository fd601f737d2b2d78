import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { CourseFileError } from './course-file-error.ts';

function getProperty(value: unknown, key: PropertyKey): unknown {
  return value instanceof Object ? Reflect.get(value, key) : undefined;
}

/** An author can search a file for an id, but would have to count items to find an index. */
function replaceIndexesWithIds(json: unknown, issuePath: readonly PropertyKey[]): PropertyKey[] {
  const [key, ...remainingPath] = issuePath;
  if (key === undefined) return [];
  const child = getProperty(json, key);
  const id = typeof key === 'number' ? getProperty(child, 'id') : undefined;
  return [typeof id === 'string' ? id : key, ...replaceIndexesWithIds(child, remainingPath)];
}

function parseJsonFile(filePath: string): unknown {
  try {
    // TextDecoder removes the byte order mark that some editors write.
    return JSON.parse(new TextDecoder().decode(readFileSync(filePath)));
  } catch (error) {
    throw new CourseFileError(filePath, String(error));
  }
}

export function readJsonFile<Output>(filePath: string, schema: z.ZodType<Output>): Output {
  const json = parseJsonFile(filePath);
  const result = schema.safeParse(json);
  if (result.success) return result.data;
  const issues = result.error.issues.map((issue) => ({
    ...issue,
    path: replaceIndexesWithIds(json, issue.path),
  }));
  throw new CourseFileError(filePath, z.prettifyError({ issues }));
}
