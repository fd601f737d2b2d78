import { createRange } from '@money-quests/rules/collections';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import {
  countOutcomes,
  createFrozenClock,
  createLearner,
  createTestClient,
  getOutcome,
  PIN,
  startTestServer,
  type ClientTarget,
} from '../../test/index.ts';

const NEW_PIN = '730418';

const clock = createFrozenClock();
const server = await startTestServer({ services: { clock } });
afterAll(() => server.close());
const client = createTestClient(server);

function recoverAccount(nickname: string, recoveryCode: string) {
  return client.recoverLearner({ body: { nickname, recoveryCode, newPin: NEW_PIN } });
}

async function signIn(nickname: string, pin = PIN, target: ClientTarget = server) {
  const session = await createTestClient(target).signInLearner({ body: { nickname, pin } });
  return createTestClient(target, session.accessToken);
}

test('recovery replaces the PIN', async () => {
  const { nickname, recoveryCode } = await createLearner(server);
  await recoverAccount(nickname, recoveryCode);
  expect(await getOutcome(signIn(nickname, PIN))).toBe('invalid_credentials');
  expect(await getOutcome(signIn(nickname, NEW_PIN))).toBe('ok');
});

test('a code is accepted in lower case with spaces and dashes', async () => {
  const { nickname, recoveryCode } = await createLearner(server);
  const typedCode = ` ${recoveryCode.slice(0, 5)} - ${recoveryCode.slice(5)}`.toLowerCase();
  expect(await getOutcome(recoverAccount(nickname, typedCode))).toBe('ok');
});

test("another learner's code is rejected", async () => {
  const { nickname } = await createLearner(server);
  const { recoveryCode } = await createLearner(server);
  expect(await getOutcome(recoverAccount(nickname, recoveryCode))).toBe('recovery_code_rejected');
});

test('a code works once, also in parallel requests', async () => {
  const { nickname, recoveryCode } = await createLearner(server);
  const recoveries = createRange(4).map(() => recoverAccount(nickname, recoveryCode));
  expect(await countOutcomes(recoveries)).toEqual({ ok: 1, recovery_code_rejected: 3 });
});

test('recovery returns a new working code', async () => {
  const { nickname, recoveryCode } = await createLearner(server);
  const session = await recoverAccount(nickname, recoveryCode);
  expect(await getOutcome(recoverAccount(nickname, session.recoveryCode))).toBe('ok');
});

test('recovery signs other devices out at once', async () => {
  const learner = await createLearner(server);
  await recoverAccount(learner.nickname, learner.recoveryCode);
  expect(await getOutcome(learner.client.getProfile())).toBe('session_expired');
});

test.each([
  [23, 'ok'],
  [25, 'recovery_code_rejected'],
])('a code that is %i months old gives %s', async (months, expectedOutcome) => {
  const { nickname, recoveryCode } = await createLearner(server);
  clock.advanceTime({ months });
  expect(await getOutcome(recoverAccount(nickname, recoveryCode))).toBe(expectedOutcome);
});

test('revealing returns the current code and its expiry', async () => {
  const learner = await createLearner(server);
  expect(await learner.client.revealRecoveryCode({ body: { pin: PIN } })).toEqual({
    recoveryCode: learner.recoveryCode,
    expiresAt: learner.profile.recoveryCodeExpiresAt,
  });
});

test('revealing an expired code returns a working one', async () => {
  const { nickname } = await createLearner(server);
  clock.advanceTime({ months: 25 });
  const device = await signIn(nickname);
  const { recoveryCode } = await device.revealRecoveryCode({ body: { pin: PIN } });
  expect(await getOutcome(recoverAccount(nickname, recoveryCode))).toBe('ok');
});

test('revealing after a change of APP_SECRET returns a new code', async () => {
  const learner = await createLearner(server);
  const rotatedServer = await startTestServer({
    environment: { DATABASE_URL: server.databaseUrl, APP_SECRET: crypto.randomUUID() },
    services: { clock },
  });
  onTestFinished(() => rotatedServer.close());
  const device = await signIn(learner.nickname, PIN, rotatedServer);
  const { recoveryCode } = await device.revealRecoveryCode({ body: { pin: PIN } });
  expect(recoveryCode).not.toBe(learner.recoveryCode);
});

test('renewing replaces the code', async () => {
  const { nickname, recoveryCode, client: device } = await createLearner(server);
  const renewed = await device.renewRecoveryCode({ body: { pin: PIN } });
  expect(await getOutcome(recoverAccount(nickname, recoveryCode))).toBe('recovery_code_rejected');
  expect(await getOutcome(recoverAccount(nickname, renewed.recoveryCode))).toBe('ok');
});
