import { afterAll, beforeEach, expect, test } from 'vitest';
import {
  createFrozenClock,
  createLearner,
  createTestClient,
  getOutcome,
  startTestServer,
  type TestServer,
} from '../../test/index.ts';

const clock = createFrozenClock();
const environment = { REQUESTS_PER_MINUTE: '50' };
const directServer = await startTestServer({ environment, services: { clock } });
const proxiedServer = await startTestServer({
  environment: { ...environment, DATABASE_URL: directServer.databaseUrl, TRUST_PROXY: 'loopback' },
  services: { clock },
});
afterAll(async () => {
  await proxiedServer.close();
  await directServer.close();
});
beforeEach(() => clock.advanceTime({ minutes: 1 }));

/** Sends the limit plus one batch, and returns the outcome of one more request. */
async function exceedLimit(send: (index: number) => Promise<unknown>) {
  for (let index = 0; index < 100; index += 1) await getOutcome(send(index));
  return getOutcome(send(100));
}

function sendAnonymousRequest({ url }: TestServer, forwardedFor: string) {
  return createTestClient({ url, forwardedFor }).signOut({ body: {} });
}

test('an account over the limit does not block another at the same address', async () => {
  const [flooder, classmate] = [
    await createLearner(directServer),
    await createLearner(directServer),
  ];
  expect(await exceedLimit(() => flooder.client.getProfile())).toBe('rate_limited');
  expect(await getOutcome(classmate.client.getProfile())).toBe('ok');
});

test('the block ends with the minute', async () => {
  const { client } = await createLearner(directServer);
  await exceedLimit(() => client.getProfile());
  clock.advanceTime({ minutes: 1 });
  expect(await getOutcome(client.getProfile())).toBe('ok');
});

test('behind a trusted proxy, each forwarded address has its own limit', async () => {
  expect(await exceedLimit(() => sendAnonymousRequest(proxiedServer, '192.0.2.1'))).toBe(
    'rate_limited',
  );
  expect(await getOutcome(sendAnonymousRequest(proxiedServer, '192.0.2.2'))).toBe('ok');
});

test('behind a trusted proxy, addresses that the client prepends are ignored', async () => {
  const outcome = await exceedLimit((index) =>
    sendAnonymousRequest(proxiedServer, `198.51.100.${index}, 192.0.2.3`),
  );
  expect(outcome).toBe('rate_limited');
});

test('without TRUST_PROXY, X-Forwarded-For is ignored', async () => {
  const outcome = await exceedLimit((index) =>
    sendAnonymousRequest(directServer, `192.0.2.${index}`),
  );
  expect(outcome).toBe('rate_limited');
});

test('the health check has no limit', async () => {
  expect(await exceedLimit(() => createTestClient(directServer).getHealth())).toBe('ok');
});
