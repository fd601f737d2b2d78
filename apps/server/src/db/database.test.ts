import { afterAll, expect, test } from 'vitest';
import { startDatabaseProxy } from '../../test/database-proxy.ts';
import {
  countOutcomes,
  createFixtureCourse,
  createLearner,
  createQuizAttempt,
  createTestDatabase,
  getOutcome,
  startTestServer,
} from '../../test/index.ts';
import { lockUserRow } from '../../test/row-lock.ts';

const database = await createTestDatabase();
const proxy = await startDatabaseProxy(database.url);
const server = await startTestServer({
  environment: { DATABASE_URL: proxy.url },
  services: { course: createFixtureCourse() },
});
afterAll(async () => {
  await server.close();
  proxy.disconnect();
  await database.drop();
});

test('requests get 503 during a database outage and succeed after it', async () => {
  const { client } = await createLearner(server);
  const body = createQuizAttempt(80);
  const sendRequests = () =>
    countOutcomes([client.getHealth(), client.getProfile(), client.pushAttempt({ body })]);

  proxy.disconnect();
  expect(await sendRequests()).toEqual({ service_unavailable: 3 });
  await proxy.reconnect();
  expect(await sendRequests()).toEqual({ ok: 3 });
});

test('a transaction whose connection is terminated gets 503 and can be repeated', async () => {
  const { id, client } = await createLearner(server);
  const { joinCode: code } = await client.createGroup({ body: { name: 'Club' } });
  const lock = await lockUserRow(database.url, id);
  const interruptedJoin = getOutcome(client.joinGroup({ body: { code } }));
  await expect.poll(lock.countBlockedQueries).toBe(1);

  await lock.terminateBlockedQueries();
  expect(await interruptedJoin).toBe('service_unavailable');
  await lock.release();
  expect(await getOutcome(client.joinGroup({ body: { code } }))).toBe('ok');
});
