import { expect, test, vi } from 'vitest';
import type { Tokens } from './schemas/accounts.ts';
import { createSessionClient } from './session-client.ts';
import type { Fetch } from './transport.ts';

const EXPIRED_TOKENS = { accessToken: 'expired', refreshToken: 'first' };
const FRESH_TOKENS = { accessToken: 'fresh', refreshToken: 'second' };

function createFixture(initialTokens: Partial<Tokens> | null) {
  let tokens = initialTokens;
  const storage = {
    loadTokens: async () => tokens,
    saveTokens: async (newTokens: Tokens) => {
      tokens = newTokens;
    },
  };
  const handleRefresh = vi.fn(async () => Response.json(FRESH_TOKENS));
  const fetch: Fetch = async (url, { headers }) => {
    if (url === '/auth/refresh') return handleRefresh();
    if (headers.authorization === 'Bearer fresh') return Response.json({ ok: true });
    return Response.json({ code: 'unauthorized', message: '' }, { status: 401 });
  };
  return { storage, handleRefresh, client: createSessionClient({ baseUrl: '', fetch }, storage) };
}

test('concurrent requests on an expired token share one refresh', async () => {
  const { client, handleRefresh } = createFixture(EXPIRED_TOKENS);
  await Promise.all([client.leaveGroup(), client.leaveGroup(), client.leaveGroup()]);
  expect(handleRefresh).toHaveBeenCalledOnce();
});

test('a missing access token is fetched and saved', async () => {
  const { client, storage } = createFixture({ refreshSecret: 'secret' });
  await client.leaveGroup();
  expect(await storage.loadTokens()).toEqual(FRESH_TOKENS);
});

test('a refresh that fails on the network is tried again by the next request', async () => {
  const { client, handleRefresh } = createFixture(EXPIRED_TOKENS);
  handleRefresh.mockRejectedValueOnce(new TypeError());
  await expect(client.leaveGroup()).rejects.toMatchObject({ reason: 'network' });
  expect(await client.leaveGroup()).toEqual({ ok: true });
});

test('a request after sign-out fails with session_expired', async () => {
  const { client } = createFixture(null);
  await expect(client.leaveGroup()).rejects.toMatchObject({ code: 'session_expired' });
});
