import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { ENDPOINTS } from '@money-quests/api';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../test/index.ts';

const BUNDLE_PATH = '/entry-0123456789abcdef0123456789abcdef.js';
const INDEX_HTML = '<!doctype html><title>Money Quests</title>';

const browserAppDirectory = mkdtempSync(path.join(tmpdir(), 'browser-app-'));
const files = {
  'index.html': INDEX_HTML,
  'index.html.br': brotliCompressSync(INDEX_HTML),
  'sw.js': 'service worker',
  [BUNDLE_PATH]: 'bundle',
  [`${BUNDLE_PATH}.br`]: brotliCompressSync('bundle'),
  [`${BUNDLE_PATH}.gz`]: gzipSync('bundle'),
};
for (const [name, content] of Object.entries(files)) {
  writeFileSync(path.join(browserAppDirectory, name), content);
}

const server = await startTestServer({ browserAppDirectory });
afterAll(async () => {
  await server.close();
  rmSync(browserAppDirectory, { recursive: true });
});

function fetchPath(urlPath: string, encoding = 'br, gzip') {
  return fetch(server.url + urlPath, { headers: { 'accept-encoding': encoding } });
}

test.each(['br', 'gzip'])('a bundle is served from its %s file', async (encoding) => {
  const response = await fetchPath(BUNDLE_PATH, encoding);
  expect(response.headers.get('content-encoding')).toBe(encoding);
  expect(await response.text()).toBe('bundle');
});

test.each([
  [BUNDLE_PATH, 'public, max-age=31536000, immutable'],
  ['/', 'no-cache'],
  ['/sw.js', 'no-cache'],
  ['/quests/1', 'no-cache'],
  ['/api/profile', 'no-store'],
])('%s has Cache-Control %s', async (urlPath, expectedHeader) => {
  expect((await fetchPath(urlPath)).headers.get('cache-control')).toBe(expectedHeader);
});

test.each(['/', '/quests/1', '/join?code=K7PX2M&from=a.b'])(
  '%s serves the app',
  async (urlPath) => {
    const response = await fetchPath(urlPath);
    expect([response.status, await response.text()]).toEqual([200, INDEX_HTML]);
  },
);

test.each(['/sqlite3.wasm', '/api/unknown', '/auth/unknown'])('%s is a 404', async (urlPath) => {
  expect((await fetchPath(urlPath)).status).toBe(404);
});

test.each(['/', '/quests/1'])('%s allows no inline script and no other host', async (urlPath) => {
  const policy = (await fetchPath(urlPath)).headers.get('content-security-policy')!;
  expect(policy.split(';')).toEqual(
    expect.arrayContaining([
      "default-src 'none'",
      "script-src 'self' 'wasm-unsafe-eval'",
      "connect-src 'self'",
    ]),
  );
});

test('an API response has the security headers', async () => {
  expect((await fetchPath('/health')).headers.get('x-content-type-options')).toBe('nosniff');
});

test('a missing build is logged with the command that creates it', async () => {
  const missingDirectory = path.join(browserAppDirectory, 'missing');
  const unbuiltServer = await startTestServer({ browserAppDirectory: missingDirectory });
  onTestFinished(() => unbuiltServer.close());
  expect(unbuiltServer.logLines.join('')).toContain('npm run build');
});

test('the OpenAPI description has every endpoint', async () => {
  const description = await (await fetchPath('/openapi.json')).text();
  const operationIds = [...description.matchAll(/"operationId":"(\w+)"/g)].map((match) => match[1]);
  expect(operationIds.sort()).toEqual(Object.keys(ENDPOINTS).sort());
});
