import { afterAll, expect, test } from 'vitest';
import {
  createLeader,
  createLearner,
  getOutcome,
  PIN,
  startTestServer,
  WRONG_PIN,
} from '../test/index.ts';

const server = await startTestServer({
  environment: { TRUST_PROXY: 'loopback' },
  services: { mailer: { sendMail: ({ to }) => Promise.reject(new Error(`550 <${to}> rejected`)) } },
});
afterAll(() => server.close());

const readLog = () => server.logLines.join('');

test('request logs hold no address, nickname, PIN or token', async () => {
  const forwardedFor = '192.0.2.77';
  const learner = await createLearner({ url: server.url, forwardedFor });
  const { id, nickname, accessToken, refreshToken, recoveryCode, client } = learner;
  await getOutcome(client.signInLearner({ body: { nickname, pin: WRONG_PIN } }));
  await getOutcome(client.revealRecoveryCode({ body: { pin: PIN } }));
  await getOutcome(client.refreshSession({ body: { refreshToken } }));
  await getOutcome(client.getMemberDetail({ params: { groupId: id, memberId: id } }));
  await fetch(`${server.url}/${nickname}?token=${accessToken}`);

  expect(readLog()).toContain('"route":"/auth/learner/login"');
  expect(readLog()).not.toMatch(new RegExp(`"(${PIN}|${WRONG_PIN})`));
  for (const value of [forwardedFor, id, nickname, accessToken, refreshToken, recoveryCode]) {
    expect(readLog()).not.toContain(value);
  }
});

test('a logged database error omits the row that caused it', async () => {
  await server.context.pool.query(`alter table users add check (nickname <> 'Maple_Fox')`);
  expect(await getOutcome(createLearner(server, 'Maple_Fox'))).toBe('internal_error');
  expect(readLog()).toContain('"type":"DatabaseError","code":"23514"');
  expect(readLog()).not.toContain('Maple_Fox');
});

test('a logged mail error omits the recipient', async () => {
  const { email, client } = await createLeader(server);
  await client.requestLeaderRecovery({ body: { email } });
  await expect.poll(readLog).toContain('"task":"recovery mail"');
  expect(readLog()).not.toContain(email);
});
