import { expect, test, vi } from 'vitest';
import { createApiClient } from './client.ts';
import type { Fetch } from './transport.ts';

function createClientWithResponse(status: number, body: unknown) {
  const text = typeof body === 'string' ? body : JSON.stringify(body);
  const fetch = vi.fn<Fetch>(async () => ({ status, text: async () => text }));
  return { fetch, client: createApiClient({ baseUrl: '', fetch }, 'access-token') };
}

test('path parameters are encoded', async () => {
  const { client, fetch } = createClientWithResponse(200, { ok: true });
  await client.closeGroup({ params: { groupId: 'a/b' } });
  expect(fetch.mock.calls[0]![0]).toBe('/api/groups/a%2Fb/close');
});

test("the API's error body becomes an ApiError", async () => {
  const body = { code: 'pin_locked', message: 'locked', retryAfterSec: 60 };
  const { client } = createClientWithResponse(429, body);
  await expect(client.getProfile()).rejects.toMatchObject({ name: 'ApiError', ...body });
});

test.each([
  [200, '<html>Accept the Wi-Fi terms</html>'],
  [401, '<html>Sign in to the network</html>'],
  [403, '<html>Blocked</html>'],
  [204, ''],
  [200, { status: 'captive' }],
  [403, { code: 'FORBIDDEN_SITE', message: 'Blocked' }],
  [403, { code: 'account_deleted', message: 'The status does not match the code' }],
])('status %i with the body %j is not an API response', async (status, body) => {
  const { client } = createClientWithResponse(status, body);
  await expect(client.leaveGroup()).rejects.toMatchObject({
    name: 'TransportError',
    reason: 'unexpected_response',
  });
});

test('a rejected fetch is a network failure', async () => {
  const client = createApiClient({ baseUrl: '', fetch: () => Promise.reject(new TypeError()) });
  await expect(client.getHealth()).rejects.toMatchObject({ reason: 'network' });
});

test('a response body that never ends is a timeout', async () => {
  const fetch: Fetch = async (_url, { signal }) => ({
    status: 200,
    text: () => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  });
  const client = createApiClient({ baseUrl: '', fetch, timeoutMs: 1 });
  await expect(client.getHealth()).rejects.toMatchObject({ reason: 'timeout' });
});
