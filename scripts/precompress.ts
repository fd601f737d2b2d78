import { globSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { BROWSER_APP_DIRECTORY } from '../apps/server/src/http/browser-app.ts';

const COMPRESSIBLE_FILES = '**/*.{html,js,css,json,svg,wasm,webmanifest}';

/** Writes the .br and .gz files that the server prefers to `filePath`. */
async function compressFile(filePath: string): Promise<void> {
  const content = await readFile(filePath);
  await writeFile(`${filePath}.br`, await promisify(brotliCompress)(content));
  await writeFile(
    `${filePath}.gz`,
    await promisify(gzip)(content, { level: constants.Z_BEST_COMPRESSION }),
  );
}

const fileNames = globSync(COMPRESSIBLE_FILES, { cwd: BROWSER_APP_DIRECTORY });
await Promise.all(
  fileNames.map((fileName) => compressFile(path.join(BROWSER_APP_DIRECTORY, fileName))),
);
