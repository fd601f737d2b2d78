import { randomUUID } from 'node:crypto';
import { createRandomAvatar } from '@money-quests/rules/avatars';
import { getOutcome } from '@money-quests/server/test';
import { expect, test } from 'vitest';
import type { SharedStore } from '@/sync/shared-store';
import { createLeader, createLearner, PIN } from '../support/accounts';
import { createQuizAttempt, QUIZ } from '../support/quiz';
import { describeContract } from './backends';

function pushScore(store: SharedStore, score: number) {
  return store.pushProgress({ body: createQuizAttempt(score) });
}

async function listRankedNicknames(store: SharedStore): Promise<string[]> {
  const { entries } = await store.getLeaderboard({ query: { scope: 'global' } });
  return entries.map((entry) => entry.nickname);
}

describeContract((backend) => {
  test('the total is the best result', async () => {
    const { store } = await createLearner(backend);
    expect((await pushScore(store, 80)).totalPoints).toBe(80);
    expect((await pushScore(store, 90)).totalPoints).toBe(90);
    expect((await pushScore(store, 70)).totalPoints).toBe(90);
  });

  test('the moves determine the score, not the claimed value', async () => {
    const { store } = await createLearner(backend);
    const { result } = await store.pushProgress({ body: { ...createQuizAttempt(40), score: 100 } });
    expect(result).toMatchObject({ score: 40, points: 40 });
  });

  test('a repeated attempt is stored once', async () => {
    const { store } = await createLearner(backend);
    const attempt = createQuizAttempt(80);
    await store.pushProgress({ body: attempt });
    await store.pushProgress({ body: attempt });
    expect((await store.pullProgress({ query: {} })).results).toHaveLength(1);
  });

  test.each([
    [{ moves: [] }, 'invalid_attempt'],
    [{ revision: QUIZ.revision + 1 }, 'newer_revision'],
    [{ activityId: 'not-in-the-course' }, 'unknown_activity'],
    [{ score: 101 }, 'invalid_attempt'],
  ])('an attempt with %j fails with %s', async (changes, expectedCode) => {
    const { store } = await createLearner(backend);
    const body = { ...createQuizAttempt(80), ...changes };
    expect(await getOutcome(store.pushProgress({ body }))).toBe(expectedCode);
  });

  test('a leader cannot push progress', async () => {
    const { store } = await createLeader(backend);
    expect(await getOutcome(pushScore(store, 80))).toBe('forbidden');
  });

  test('a pull returns only the results after its cursor', async () => {
    const { store } = await createLearner(backend);
    await pushScore(store, 60);
    const { cursor } = await store.pullProgress({ query: {} });
    const { result } = await pushScore(store, 70);
    expect((await store.pullProgress({ query: { cursor: cursor! } })).results).toEqual([result]);
  });

  test('a pull returns the started activities', async () => {
    const { store } = await createLearner(backend);
    await store.pushActivityStart({ body: { activityId: QUIZ.id } });
    expect((await store.pullProgress({ query: {} })).startedActivityIds).toEqual([QUIZ.id]);
  });

  test('a review is stored as a result without points', async () => {
    const { store } = await createLearner(backend);
    const { id, finishedAt, localDate } = createQuizAttempt(80);
    await store.pushReview({ body: { id, finishedAt, localDate, kind: 'practice', answers: [] } });
    expect(await store.pullProgress({ query: {} })).toMatchObject({
      results: [{ id, activityId: 'practice' }],
      totalPoints: 0,
    });
  });

  test('the latest avatar change wins, regardless of arrival order', async () => {
    const { store } = await createLearner(backend);
    const latest = {
      id: randomUUID(),
      avatar: createRandomAvatar(2),
      changedAt: '2026-02-01T00:00:00.000Z',
    };
    const earlier = {
      id: randomUUID(),
      avatar: createRandomAvatar(3),
      changedAt: '2026-01-01T00:00:00.000Z',
    };
    await store.pushAvatar({ body: latest });
    expect(await store.pushAvatar({ body: earlier })).toEqual(latest);
  });

  test('the leaderboard ranks by points, then by who reached the total first', async () => {
    const laterLearner = await createLearner(backend);
    const earlierLearner = await createLearner(backend);
    await pushScore(earlierLearner.store, 100);
    await pushScore(laterLearner.store, 100);
    const nicknames = await listRankedNicknames(laterLearner.store);
    expect(nicknames.slice(0, 2)).toEqual([earlierLearner.nickname, laterLearner.nickname]);
  });

  test('a leaderboard entry has only rank, nickname, avatar and points', async () => {
    const { store, nickname } = await createLearner(backend);
    const { entries, ownEntry } = await store.getLeaderboard({ query: { scope: 'global' } });
    expect(ownEntry).toEqual({
      rank: entries.length,
      nickname,
      avatar: createRandomAvatar(1),
      totalPoints: 0,
    });
  });

  test('a learner can opt out of the global leaderboard', async () => {
    const { store, nickname } = await createLearner(backend);
    await store.updateProfile({ body: { isOnGlobalLeaderboard: false } });
    expect(await listRankedNicknames(store)).not.toContain(nickname);
  });

  test('a deleted learner is not on the leaderboard', async () => {
    const [learner, observer] = [await createLearner(backend), await createLearner(backend)];
    await learner.store.deleteAccount({ body: { pin: PIN } });
    expect(await listRankedNicknames(observer.store)).not.toContain(learner.nickname);
  });
});
