import { createApiClient } from '@money-quests/api';
import { afterAll, expect, test } from 'vitest';
import { generateNickname, getOutcome, PIN, startTestServer } from '../../test/index.ts';

const server = await startTestServer({ environment: { TRUST_PROXY: 'loopback' } });
afterAll(() => server.close());

/** A client in cookie mode with a one-cookie jar, behind a TLS proxy. */
function createBrowser() {
  const jar = { setCookieHeader: '' };
  const client = createApiClient({
    baseUrl: server.url,
    refreshMode: 'cookie',
    async fetch(url, init) {
      const cookie = jar.setCookieHeader.split(';')[0]!;
      const headers = { ...init.headers, cookie, 'x-forwarded-proto': 'https' };
      const response = await fetch(url, { ...init, headers });
      jar.setCookieHeader = response.headers.get('set-cookie') ?? jar.setCookieHeader;
      return response;
    },
  });
  const signUp = () => client.signUpLearner({ body: { nickname: generateNickname(), pin: PIN } });
  return { jar, client, signUp };
}

test('cookie mode keeps the refresh token out of the response body', async () => {
  expect(await createBrowser().signUp()).not.toHaveProperty('refreshToken');
});

test('the cookie is HttpOnly, Secure, SameSite and limited to /auth', async () => {
  const { jar, signUp } = createBrowser();
  await signUp();
  expect(jar.setCookieHeader.split('; ')).toEqual(
    expect.arrayContaining(['HttpOnly', 'Secure', 'SameSite=Strict', 'Path=/auth']),
  );
});

test('the cookie and its secret refresh the session repeatedly', async () => {
  const { client, signUp } = createBrowser();
  const { refreshSecret } = await signUp();
  await client.refreshSession({ body: { refreshSecret } });
  await client.refreshSession({ body: { refreshSecret } });
  expect(await client.refreshSession({ body: { refreshSecret } })).toEqual({
    accessToken: expect.any(String),
    refreshSecret,
  });
});

test('the cookie alone, as left by an offline sign-out, is rejected', async () => {
  const { client, signUp } = createBrowser();
  await signUp();
  expect(await getOutcome(client.refreshSession({ body: {} }))).toBe('session_expired');
});

test("the cookie's value is rejected as a refresh token in the body", async () => {
  const { jar, client, signUp } = createBrowser();
  await signUp();
  const refreshToken = jar.setCookieHeader.match(/=([^;]+)/)![1];
  expect(await getOutcome(client.refreshSession({ body: { refreshToken } }))).toBe(
    'session_expired',
  );
});

test("an earlier account's secret does not unlock the current cookie", async () => {
  const { client, signUp } = createBrowser();
  const { refreshSecret } = await signUp();
  await signUp();
  expect(await getOutcome(client.refreshSession({ body: { refreshSecret } }))).toBe(
    'session_expired',
  );
});

test('signing out clears the cookie', async () => {
  const { jar, client, signUp } = createBrowser();
  const { refreshSecret } = await signUp();
  await client.signOut({ body: { refreshSecret } });
  expect(jar.setCookieHeader).toMatch(/^refresh_token=; Max-Age=0/);
});
