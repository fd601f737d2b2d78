import path from 'node:path';
import { generateSW } from 'workbox-build';
import {
  BROWSER_APP_DIRECTORY,
  CONTENT_HASH_PATTERN,
} from '../apps/server/src/http/browser-app.ts';

const MAX_FILE_BYTES = 20 * 1024 * 1024;

/** The API's paths, and files with an extension. All other navigations get the app. */
const SERVER_PATH_PATTERNS = [/^\/(api|auth|health)\b/, /^[^?]*\./];

/** Writes a service worker that precaches every file of the exported app in `directory`. */
export async function generateServiceWorker(directory: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: path.join(directory, 'service-worker.js'),
    globDirectory: directory,
    globPatterns: ['**/*'],
    globIgnores: ['metadata.json', '**/*.{br,gz}'],
    maximumFileSizeToCacheInBytes: MAX_FILE_BYTES,
    dontCacheBustURLsMatching: CONTENT_HASH_PATTERN,
    navigateFallback: 'index.html',
    navigateFallbackDenylist: SERVER_PATH_PATTERNS,
    importScripts: ['service-worker-routes.js'],
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(`precache is incomplete: ${warnings.join('\n')}`);
}

if (import.meta.main) await generateServiceWorker(BROWSER_APP_DIRECTORY);
