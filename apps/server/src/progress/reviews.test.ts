import { afterAll, expect, test } from 'vitest';
import {
  createFixtureCourse,
  createGroupWithMember,
  createLearner,
  createPracticeReview,
  createQuizAttempt,
  getOutcome,
  QUIZ_MISCONCEPTION_ID,
  startTestServer,
} from '../../test/index.ts';

const server = await startTestServer({ services: { course: createFixtureCourse() } });
afterAll(() => server.close());

test('a review earns no points', async () => {
  const { client } = await createLearner(server);
  const receipt = await client.pushReview({ body: createPracticeReview('2020-01-02') });
  expect(receipt.totalPoints).toBe(0);
});

test('a resent review is pulled once, with its answers', async () => {
  const { client } = await createLearner(server);
  const body = createPracticeReview('2020-01-02');
  await client.pushReview({ body });
  await client.pushReview({ body });
  const { results } = await client.pullProgress({ query: {} });
  expect(results).toMatchObject([{ id: body.id, reviewAnswers: body.answers }]);
});

test('a review with an unknown misconception is deferred', async () => {
  const { client } = await createLearner(server);
  const body = createPracticeReview('2020-01-02', 'next-release');
  expect(await getOutcome(client.pushReview({ body }))).toBe('unknown_activity');
});

test("correct practice on a second day clears a misconception from the leader's view", async () => {
  const { leader, member, memberParams: params } = await createGroupWithMember(server);
  const listMisconceptionIds = async () =>
    (await leader.client.getMemberDetail({ params })).misconceptionIds;
  const attempt = createQuizAttempt(40, { finishedAt: '2020-01-01T12:00:00.000Z' });
  await member.client.pushAttempt({ body: attempt });

  await member.client.pushReview({ body: createPracticeReview('2020-01-02') });
  expect(await listMisconceptionIds()).toEqual([QUIZ_MISCONCEPTION_ID]);
  await member.client.pushReview({ body: createPracticeReview('2020-01-03') });
  expect(await listMisconceptionIds()).toEqual([]);
});
