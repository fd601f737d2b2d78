import { randomUUID } from 'node:crypto';
import type { LeaderboardScope } from '@money-quests/api';
import { createRandomAvatar } from '@money-quests/rules/avatars';
import { createRange } from '@money-quests/rules/collections';
import { afterAll, beforeEach, expect, test } from 'vitest';
import {
  createFixtureCourse,
  createLeader,
  createLearner,
  createQuizAttempt,
  startTestServer,
  type TestLearner,
} from '../../test/index.ts';

const server = await startTestServer({ services: { course: createFixtureCourse() } });
afterAll(() => server.close());
beforeEach(async () => {
  await server.context.db.deleteFrom('users').execute();
});

function pushScore({ client }: TestLearner, score: number) {
  return client.pushAttempt({ body: createQuizAttempt(score) });
}

function getLeaderboard({ client }: TestLearner, scope: LeaderboardScope) {
  return client.getLeaderboard({ query: { scope } });
}

async function listNicknames(viewer: TestLearner, scope: LeaderboardScope) {
  return (await getLeaderboard(viewer, scope)).entries.map((entry) => entry.nickname);
}

async function createClassmates(learnerCount: number) {
  const leader = await createLeader(server);
  const { joinCode: code } = await leader.client.createGroup({ body: { name: 'Class' } });
  const learners = await Promise.all(createRange(learnerCount).map(() => createLearner(server)));
  await Promise.all(learners.map(({ client }) => client.joinGroup({ body: { code } })));
  return learners as [TestLearner, TestLearner, ...TestLearner[]];
}

const SCOPES = ['global', 'group'] as const;

test.each(SCOPES)('a %s entry has only rank, nickname, avatar and points', async (scope) => {
  const [learner] = await createClassmates(1);
  await pushScore(learner, 80);
  const entry = { rank: 1, nickname: learner.nickname, avatar: null, totalPoints: 80 };
  // The typed client would strip additional fields.
  const response = await fetch(`${server.url}/api/leaderboard?scope=${scope}`, {
    headers: { authorization: `Bearer ${learner.accessToken}` },
  });
  expect(await response.json()).toEqual({ entries: [entry], ownEntry: entry });
});

test.each(SCOPES)('a %s tie goes to the total that arrived first', async (scope) => {
  const [slower, faster] = await createClassmates(2);
  await pushScore(slower, 40);
  await pushScore(faster, 80);
  await pushScore(slower, 80);
  expect(await listNicknames(slower, scope)).toEqual([faster.nickname, slower.nickname]);
});

test('a replay that adds no points keeps the rank', async () => {
  const [first, second] = await createClassmates(2);
  await pushScore(first, 80);
  await pushScore(second, 80);
  await pushScore(first, 70);
  expect(await listNicknames(first, 'global')).toEqual([first.nickname, second.nickname]);
});

test.each(SCOPES)('a learner outside the %s top 50 gets an exact rank', async (scope) => {
  const [viewer, ...classmates] = await createClassmates(53);
  await Promise.all(classmates.map((classmate) => pushScore(classmate, 60)));
  const { entries, ownEntry } = await getLeaderboard(viewer, scope);
  expect(entries.map((entry) => entry.rank)).toEqual(createRange(50).map((index) => index + 1));
  expect(ownEntry).toMatchObject({ rank: 53, nickname: viewer.nickname });
});

test('the group scope omits learners outside the group', async () => {
  const [member] = await createClassmates(1);
  await createClassmates(1);
  await createLearner(server);
  expect(await listNicknames(member, 'group')).toEqual([member.nickname]);
});

test('the group scope is empty for a learner without a group', async () => {
  const learner = await createLearner(server);
  expect(await getLeaderboard(learner, 'group')).toEqual({ entries: [], ownEntry: null });
});

test('a learner who opts out is absent from the global scope only', async () => {
  const [learner] = await createClassmates(1);
  await learner.client.updateProfile({ body: { isOnGlobalLeaderboard: false } });
  expect(await getLeaderboard(learner, 'global')).toEqual({ entries: [], ownEntry: null });
  expect(await listNicknames(learner, 'group')).toEqual([learner.nickname]);
});

async function createCachedLeaderboard() {
  const viewer = await createLearner(server);
  const rival = await createLearner(server);
  await getLeaderboard(viewer, 'global');
  return { viewer, rival };
}

test('cached global entries come with the own entry of each caller', async () => {
  const { viewer, rival } = await createCachedLeaderboard();
  expect(await getLeaderboard(rival, 'global')).toMatchObject({
    entries: [{ nickname: viewer.nickname }, { nickname: rival.nickname }],
    ownEntry: { rank: 2, nickname: rival.nickname },
  });
});

test('cached global entries are replaced after a change of points', async () => {
  const { viewer, rival } = await createCachedLeaderboard();
  await pushScore(rival, 80);
  expect(await listNicknames(viewer, 'global')).toEqual([rival.nickname, viewer.nickname]);
});

test('cached global entries are replaced after a change of avatar', async () => {
  const { viewer, rival } = await createCachedLeaderboard();
  const avatar = createRandomAvatar(1);
  await rival.client.pushAvatar({
    body: { id: randomUUID(), avatar, changedAt: new Date().toISOString() },
  });
  expect((await getLeaderboard(viewer, 'global')).entries[1]).toMatchObject({ avatar });
});

test('cached global entries are replaced after an opt-out', async () => {
  const { viewer, rival } = await createCachedLeaderboard();
  await rival.client.updateProfile({ body: { isOnGlobalLeaderboard: false } });
  expect(await listNicknames(viewer, 'global')).toEqual([viewer.nickname]);
});
