import { randomUUID } from 'node:crypto';
import { PROGRESS_PAGE_SIZE } from '@money-quests/api';
import { createRange } from '@money-quests/rules/collections';
import { afterAll, expect, test } from 'vitest';
import {
  createFixtureCourse,
  createLearner,
  createQuizAttempt,
  startTestServer,
} from '../../test/index.ts';

const server = await startTestServer({ services: { course: createFixtureCourse() } });
afterAll(() => server.close());

async function createLearnerWithResult() {
  const learner = await createLearner(server);
  const { result } = await learner.client.pushAttempt({ body: createQuizAttempt(80) });
  return { ...learner, result };
}

test('a new learner has an empty page', async () => {
  const { client } = await createLearner(server);
  expect(await client.pullProgress({ query: {} })).toEqual({
    results: [],
    cursor: null,
    isFirstPage: true,
    hasMore: false,
    startedActivityIds: [],
    avatarChange: null,
    totalPoints: 0,
  });
});

test('a pull with nothing new has no results and keeps the cursor', async () => {
  const { client } = await createLearnerWithResult();
  const cursor = (await client.pullProgress({ query: {} })).cursor!;
  expect(await client.pullProgress({ query: { cursor } })).toMatchObject({ results: [], cursor });
});

test('a result that arrives late with an early device time is after the cursor', async () => {
  const { client } = await createLearnerWithResult();
  const cursor = (await client.pullProgress({ query: {} })).cursor!;
  const body = createQuizAttempt(65, { finishedAt: '2020-01-01T00:00:00.000Z' });
  const { result } = await client.pushAttempt({ body });
  expect((await client.pullProgress({ query: { cursor } })).results).toEqual([result]);
});

test('an unknown cursor starts from the first result', async () => {
  const { client, result } = await createLearnerWithResult();
  expect((await client.pullProgress({ query: { cursor: randomUUID() } })).results).toEqual([
    result,
  ]);
});

test('a long history is split into pages', async () => {
  const { id: userId, client, result } = await createLearnerWithResult();
  const ids = createRange(PROGRESS_PAGE_SIZE).map(() => randomUUID());
  const rows = ids.map((id) => ({ userId, id, result: JSON.stringify({ ...result, id }) }));
  await server.context.db.insertInto('attempts').values(rows).execute();

  const firstPage = await client.pullProgress({ query: {} });
  const secondPage = await client.pullProgress({ query: { cursor: firstPage.cursor! } });

  expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
  const pulledIds = [...firstPage.results, ...secondPage.results].map(({ id }) => id);
  expect(pulledIds).toEqual([result.id, ...ids]);
});

test('an activity that is started twice is listed once', async () => {
  const { client } = await createLearner(server);
  await client.pushActivityStart({ body: { activityId: 'quiz-1' } });
  await client.pushActivityStart({ body: { activityId: 'quiz-1' } });
  expect((await client.pullProgress({ query: {} })).startedActivityIds).toEqual(['quiz-1']);
});
