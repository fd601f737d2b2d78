import { COURSE } from '@money-quests/course';
import { createRange } from '@money-quests/rules/collections';
import { listActivities } from '@money-quests/rules/content';
import { scoreAttempt } from '@money-quests/rules/progress';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import {
  createFixtureCourse,
  createGroupWithMember,
  createLearner,
  createQuizAttempt,
  getOutcome,
  simulateAttempt,
  startTestServer,
} from '../../test/index.ts';

const server = await startTestServer({ services: { course: createFixtureCourse() } });
afterAll(() => server.close());

test('the server scores the moves and ignores the claimed score', async () => {
  const { client } = await createLearner(server);
  const receipt = await client.pushAttempt({ body: createQuizAttempt(40, { score: 100 }) });
  expect(receipt).toMatchObject({ result: { score: 40, points: 40 }, totalPoints: 40 });
});

test('the total is the sum of the best results', async () => {
  const { client } = await createLearner(server);
  const attempts = [80, 90, 65].map((score) => createQuizAttempt(score));
  const totals = [];
  for (const body of [...attempts, createQuizAttempt(50, { activityId: 'quiz-2' })]) {
    totals.push((await client.pushAttempt({ body })).totalPoints);
  }
  expect(totals).toEqual([80, 90, 90, 140]);
});

test('a resent attempt counts once, also in parallel', async () => {
  const { leader, member, memberParams } = await createGroupWithMember(server);
  const body = createQuizAttempt(100);
  await Promise.all(createRange(8).map(() => member.client.pushAttempt({ body })));
  const detail = await leader.client.getMemberDetail({ params: memberParams });
  expect(detail.totalPoints).toBe(100);
  expect(detail.activities[0]!.attemptCount).toBe(1);
});

test('a reused attempt id returns the stored result', async () => {
  const { client } = await createLearner(server);
  const receipt = await client.pushAttempt({ body: createQuizAttempt(40) });
  const body = createQuizAttempt(100, { id: receipt.result.id });
  expect(await client.pushAttempt({ body })).toEqual(receipt);
});

test("an attempt id does not collide with another learner's", async () => {
  const [first, second] = [await createLearner(server), await createLearner(server)];
  const { result } = await first.client.pushAttempt({ body: createQuizAttempt(40) });
  const body = createQuizAttempt(90, { id: result.id });
  expect((await second.client.pushAttempt({ body })).totalPoints).toBe(90);
});

test('parallel pushes by one learner are all counted', async () => {
  const { leader, member, memberParams } = await createGroupWithMember(server);
  const attempts = createRange(21).map((index) => createQuizAttempt(index * 5));
  await Promise.all(attempts.map((body) => member.client.pushAttempt({ body })));
  const { activities } = await leader.client.getMemberDetail({ params: memberParams });
  expect(activities[0]).toMatchObject({ attemptCount: 21, bestScore: 100 });
});

test('an attempt is accepted before the attempt that unlocked it', async () => {
  const { client } = await createLearner(server);
  const body = createQuizAttempt(80, { activityId: 'quiz-2' });
  expect((await client.pushAttempt({ body })).totalPoints).toBe(80);
});

test('a future device time is capped at the time of receipt', async () => {
  const { client } = await createLearner(server);
  const body = createQuizAttempt(80, { finishedAt: '2999-01-01T00:00:00.000Z' });
  const { result } = await client.pushAttempt({ body });
  expect(Date.parse(result.finishedAt)).toBeLessThanOrEqual(Date.now());
});

test("an earlier revision keeps the device's score", async () => {
  const { client } = await createLearner(server);
  const body = createQuizAttempt(0, { revision: 1, moves: [], score: 73 });
  expect((await client.pushAttempt({ body })).totalPoints).toBe(73);
});

test.each([
  ['a newer revision', { revision: 3 }, 'newer_revision'],
  ['an unknown activity', { activityId: 'next-release' }, 'unknown_activity'],
  ['missing steps', { moves: [[]] }, 'invalid_attempt'],
  [
    'illegal moves',
    { moves: createRange(20).map(() => [{ optionId: 'other' }]) },
    'invalid_attempt',
  ],
  ['a score above 100', { revision: 1, score: 101 }, 'invalid_attempt'],
  ['201 moves in a step', { revision: 1, moves: [createRange(201)] }, 'invalid_attempt'],
])('an attempt with %s is rejected', async (_description, overrides, expectedCode) => {
  const { client } = await createLearner(server);
  const push = client.pushAttempt({ body: createQuizAttempt(80, overrides) });
  expect(await getOutcome(push)).toBe(expectedCode);
});

test("every activity of the real course gets the device's result", async () => {
  const realServer = await startTestServer();
  onTestFinished(() => realServer.close());
  const { client } = await createLearner(realServer);
  for (const activity of listActivities(COURSE)) {
    const body = simulateAttempt(activity, { strategy: 'sensible', randomMovePercent: 20 });
    expect((await client.pushAttempt({ body })).result).toEqual(scoreAttempt(activity, body));
  }
});
