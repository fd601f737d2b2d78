import { createRange } from '@money-quests/rules/collections';
import pLimit from 'p-limit';
import { afterAll, beforeEach, expect, test } from 'vitest';
import {
  countOutcomes,
  createFixtureCourse,
  createFrozenClock,
  createLeader,
  createLearner,
  createQuizAttempt,
  createTestClient,
  generateNickname,
  getOutcome,
  PASSWORD,
  PIN,
  startTestServer,
  WRONG_PIN,
} from '../../test/index.ts';
import { runMaintenance } from '../server.ts';

const WRONG_RECOVERY = { recoveryCode: 'AAAAAAAAAA', newPin: PIN };
const WRONG_JOIN_CODE = { code: 'ZZZZZZ' };

const clock = createFrozenClock();
const server = await startTestServer({
  environment: { TRUST_PROXY: 'loopback' },
  services: { clock, course: createFixtureCourse() },
});
afterAll(() => server.close());
// Ends every window of the previous test.
beforeEach(() => clock.advanceTime({ hours: 1 }));
const client = createTestClient(server);

function sendRequests(requestCount: number, send: (index: number) => Promise<unknown>) {
  const limitConcurrency = pLimit(20);
  return countOutcomes(createRange(requestCount).map((index) => limitConcurrency(send, index)));
}

test('200 error-prone learners behind one address meet no limit within one minute', async () => {
  const leader = await createLeader(server);
  const { joinCode: code } = await leader.client.createGroup({ body: { name: 'School' } });

  async function attendLesson() {
    const { nickname, client: device } = await createLearner(server);
    const mistakes = await countOutcomes([
      device.signInLearner({ body: { nickname, pin: WRONG_PIN } }),
      device.signInLearner({ body: { nickname: generateNickname(), pin: PIN } }),
      device.recoverLearner({ body: { nickname, ...WRONG_RECOVERY } }),
      device.previewGroup({ body: WRONG_JOIN_CODE }),
    ]);
    expect(mistakes).not.toHaveProperty('rate_limited');
    await device.joinGroup({ body: { code } });
    await device.pushAttempt({ body: createQuizAttempt(80) });
  }

  expect(await sendRequests(200, attendLesson)).toEqual({ ok: 200 });
});

test('guessing one PIN across nicknames blocks the address, also for a correct guess', async () => {
  const victim = await createLearner(server);
  const signIn = (nickname: string) => client.signInLearner({ body: { nickname, pin: PIN } });
  const outcomes = await sendRequests(1210, () => signIn(generateNickname()));
  expect(outcomes).toEqual({ invalid_credentials: 1200, rate_limited: 10 });
  expect(await getOutcome(signIn(victim.nickname))).toBe('rate_limited');
});

test("guessing one leader's password from many addresses stops after 10 guesses", async () => {
  const { email } = await createLeader(server);
  const outcomes = await sendRequests(14, (index) => {
    const device = createTestClient({ url: server.url, forwardedFor: `192.0.2.${index}` });
    return device.signInLeader({ body: { email, password: `guess-${index}` } });
  });
  expect(outcomes).toEqual({ invalid_credentials: 10, rate_limited: 4 });
});

test('guessing one password across e-mail addresses stops after 100 guesses', async () => {
  const outcomes = await sendRequests(103, (index) =>
    client.signInLeader({ body: { email: `leader${index}@example.org`, password: PASSWORD } }),
  );
  expect(outcomes).toEqual({ invalid_credentials: 100, rate_limited: 3 });
});

test("guessing one learner's recovery code stops after 10 guesses", async () => {
  const body = { nickname: (await createLearner(server)).nickname, ...WRONG_RECOVERY };
  const outcomes = await sendRequests(13, () => client.recoverLearner({ body }));
  expect(outcomes).toEqual({ recovery_code_rejected: 10, rate_limited: 3 });
});

test("wrong recovery codes from another address do not block the learner's recovery", async () => {
  const { nickname, recoveryCode } = await createLearner(server);
  const outsider = createTestClient({ url: server.url, forwardedFor: '192.0.2.1' });
  await sendRequests(11, () => outsider.recoverLearner({ body: { nickname, ...WRONG_RECOVERY } }));
  const recovery = client.recoverLearner({ body: { nickname, recoveryCode, newPin: PIN } });
  expect(await getOutcome(recovery)).toBe('ok');
});

test.each(['previewGroup', 'joinGroup'] as const)('%s stops after 10 wrong codes', async (name) => {
  const learner = await createLearner(server);
  const outcomes = await sendRequests(13, () => learner.client[name]({ body: WRONG_JOIN_CODE }));
  expect(outcomes).toEqual({ join_code_inactive: 10, rate_limited: 3 });
});

test('a limit ends after retryAfterSec', async () => {
  const learner = await createLearner(server);
  const guessCode = () => learner.client.joinGroup({ body: WRONG_JOIN_CODE });
  await sendRequests(10, guessCode);
  await expect(guessCode()).rejects.toMatchObject({ code: 'rate_limited', retryAfterSec: 900 });
  clock.advanceTime({ seconds: 900 });
  expect(await getOutcome(guessCode())).toBe('join_code_inactive');
});

test('one recipient gets at most 3 recovery mails an hour', async () => {
  const { email } = await createLeader(server);
  const outcomes = await sendRequests(8, () => client.requestLeaderRecovery({ body: { email } }));
  expect(outcomes).toEqual({ ok: 3, rate_limited: 5 });
  await expect.poll(() => server.sentMails).toHaveLength(3);
});

test('one address requests at most 20 recovery mails an hour', async () => {
  const outcomes = await sendRequests(22, (index) =>
    client.requestLeaderRecovery({ body: { email: `leader${index}@example.org` } }),
  );
  expect(outcomes).toEqual({ ok: 20, rate_limited: 2 });
});

test('maintenance deletes expired counters', async () => {
  await createLearner(server);
  clock.advanceTime({ hours: 1 });
  await runMaintenance(server.context);
  expect(await server.context.db.selectFrom('rateLimitCounters').selectAll().execute()).toEqual([]);
});
