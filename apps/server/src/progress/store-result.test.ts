import { afterAll, expect, onTestFinished, test } from 'vitest';
import {
  createFixtureCourse,
  createLearner,
  createQuizAttempt,
  getOutcome,
  startTestServer,
  type TestLearner,
} from '../../test/index.ts';
import { lockUserRow } from '../../test/row-lock.ts';
import { scoreReceivedAttempt } from './scoring.ts';
import { storeResult } from './store-result.ts';

const server = await startTestServer({ services: { course: createFixtureCourse() } });
afterAll(() => server.close());
const { context } = server;

/** A direct call instead of a request, so that consecutive calls are certain to share a batch. */
function storeScore({ accessToken }: TestLearner, score: number) {
  const result = scoreReceivedAttempt(context.course, createQuizAttempt(score), new Date());
  return storeResult(context, context.tokenService.verifyAccessToken(accessToken)!, result);
}

async function pullScores({ client }: TestLearner) {
  const { results } = await client.pullProgress({ query: {} });
  return results.map(({ score }) => score).sort();
}

function createTwoLearners() {
  return Promise.all([createLearner(server), createLearner(server)]);
}

test('a batch stores each result for its own learner', async () => {
  const [first, second] = await createTwoLearners();
  await Promise.all([storeScore(first, 40), storeScore(second, 90)]);
  expect([await pullScores(first), await pullScores(second)]).toEqual([[40], [90]]);
});

test("each of one learner's results in a batch is stored once", async () => {
  const learner = await createLearner(server);
  await Promise.all([40, 65, 90].map((score) => storeScore(learner, score)));
  expect(await pullScores(learner)).toEqual([40, 65, 90]);
});

test('a revoked session fails only its own result in a batch', async () => {
  const [signedOut, signedIn] = await createTwoLearners();
  await signedOut.client.signOut({ body: { refreshToken: signedOut.refreshToken } });
  const receipts = [storeScore(signedOut, 40), storeScore(signedIn, 90)];
  expect(await Promise.all(receipts.map(getOutcome))).toEqual(['session_expired', 'ok']);
});

test("a lock on one learner's row delays only that learner's result", async () => {
  const [locked, unlocked] = await createTwoLearners();
  const lock = await lockUserRow(server.databaseUrl, locked.id);
  onTestFinished(lock.release);
  const delayedReceipt = storeScore(locked, 40);
  expect((await storeScore(unlocked, 90)).totalPoints).toBe(90);
  await lock.release();
  expect((await delayedReceipt).totalPoints).toBe(40);
});
