/*
 * op-sqlite's worker requests sqlite3.wasm beside its own script, and uses Metro's asset URL only
 * after three such requests fail. They would bypass the precache and stall start-up on a slow network.
 */
import { globSync, renameSync } from 'node:fs';
import path from 'node:path';
import { BROWSER_APP_DIRECTORY } from '../apps/server/src/http/browser-app.ts';

const [assetName] = globSync('assets/**/sqlite3.*.wasm', { cwd: BROWSER_APP_DIRECTORY });
if (!assetName) throw new Error(`${BROWSER_APP_DIRECTORY} has no sqlite3.wasm asset`);

renameSync(
  path.join(BROWSER_APP_DIRECTORY, assetName),
  path.join(BROWSER_APP_DIRECTORY, '_expo/static/js/web/sqlite3.wasm'),
);
