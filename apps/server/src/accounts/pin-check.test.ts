import { createRange } from '@money-quests/rules/collections';
import { afterAll, expect, test } from 'vitest';
import {
  countOutcomes,
  createFrozenClock,
  createLearner,
  createTestClient,
  getOutcome,
  PIN,
  startTestServer,
  WRONG_PIN,
  type TestLearner,
} from '../../test/index.ts';

const clock = createFrozenClock();
const server = await startTestServer({ services: { clock } });
afterAll(() => server.close());
const client = createTestClient(server);

function signIn({ nickname }: TestLearner, pin: string) {
  return client.signInLearner({ body: { nickname, pin } });
}

function sendWrongPins(learner: TestLearner, guessCount: number) {
  return countOutcomes(createRange(guessCount).map(() => signIn(learner, WRONG_PIN)));
}

async function createLockedLearner() {
  const learner = await createLearner(server);
  await sendWrongPins(learner, 5);
  return learner;
}

test('five wrong PINs lock out the correct PIN for 15 minutes', async () => {
  const learner = await createLockedLearner();
  await expect(signIn(learner, PIN)).rejects.toMatchObject({
    code: 'pin_locked',
    retryAfterSec: 900,
  });
});

test('parallel guesses reveal exactly five outcomes', async () => {
  const learner = await createLearner(server);
  expect(await sendWrongPins(learner, 30)).toEqual({ invalid_credentials: 5, pin_locked: 25 });
});

test('parallel sign-ins with the correct PIN all succeed', async () => {
  const learner = await createLearner(server);
  expect(await countOutcomes(createRange(10).map(() => signIn(learner, PIN)))).toEqual({ ok: 10 });
});

test('a correct PIN resets the failure count', async () => {
  const learner = await createLearner(server);
  await sendWrongPins(learner, 4);
  await signIn(learner, PIN);
  expect(await sendWrongPins(learner, 4)).toEqual({ invalid_credentials: 4 });
});

test('guesses during the lock do not extend it', async () => {
  const learner = await createLockedLearner();
  clock.advanceTime({ minutes: 14 });
  await sendWrongPins(learner, 5);
  clock.advanceTime({ minutes: 1 });
  expect(await getOutcome(signIn(learner, PIN))).toBe('ok');
});

test('an expired lock allows five new guesses', async () => {
  const learner = await createLockedLearner();
  clock.advanceTime({ minutes: 15 });
  expect(await sendWrongPins(learner, 6)).toEqual({ invalid_credentials: 5, pin_locked: 1 });
});

test('the lock signs no device out', async () => {
  const { refreshToken } = await createLockedLearner();
  expect(await getOutcome(client.refreshSession({ body: { refreshToken } }))).toBe('ok');
});

test("one learner's lock does not affect another at the same address", async () => {
  const classmate = await createLearner(server);
  await createLockedLearner();
  expect(await getOutcome(signIn(classmate, PIN))).toBe('ok');
});

test('recovery works during the lock and clears it', async () => {
  const learner = await createLockedLearner();
  const { nickname, recoveryCode } = learner;
  await client.recoverLearner({ body: { nickname, recoveryCode, newPin: '730418' } });
  expect(await getOutcome(signIn(learner, '730418'))).toBe('ok');
});

const CONFIRMED_ENDPOINTS = ['revealRecoveryCode', 'renewRecoveryCode', 'deleteAccount'] as const;

test.each(CONFIRMED_ENDPOINTS)('the lock also rejects %s', async (name) => {
  const learner = await createLockedLearner();
  expect(await getOutcome(learner.client[name]({ body: { pin: PIN } }))).toBe('pin_locked');
});

test.each(CONFIRMED_ENDPOINTS)('a wrong PIN for %s counts toward the lock', async (name) => {
  const learner = await createLearner(server);
  await sendWrongPins(learner, 4);
  await getOutcome(learner.client[name]({ body: { pin: WRONG_PIN } }));
  expect(await getOutcome(signIn(learner, PIN))).toBe('pin_locked');
});
