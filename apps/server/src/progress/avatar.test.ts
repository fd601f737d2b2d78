import type { AvatarChange } from '@money-quests/api';
import { createRandomAvatar } from '@money-quests/rules/avatars';
import { afterAll, expect, test } from 'vitest';
import { createFrozenClock, createLearner, startTestServer } from '../../test/index.ts';

const FUTURE_TIME = '2999-01-01T00:00:00.000Z';

const clock = createFrozenClock();
const server = await startTestServer({ services: { clock } });
afterAll(() => server.close());

function createChange(index: number, changedAt: string): AvatarChange {
  const id = `00000000-0000-4000-8000-00000000000${index}`;
  return { id, avatar: createRandomAvatar(index), changedAt };
}

/** Pushes `changes` a minute apart for a new learner, and returns the stored change. */
async function pushChanges(...changes: AvatarChange[]) {
  const { client } = await createLearner(server);
  for (const body of changes) {
    await client.pushAvatar({ body });
    clock.advanceTime({ minutes: 1 });
  }
  return (await client.pullProgress({ query: {} })).avatarChange;
}

test('the latest device time wins in either order of arrival', async () => {
  const earlier = createChange(2, '2020-01-01T00:00:00.000Z');
  const later = createChange(1, '2020-01-02T00:00:00.000Z');
  expect(await pushChanges(earlier, later)).toEqual(later);
  expect(await pushChanges(later, earlier)).toEqual(later);
});

test('the greater id wins a tie in either order of arrival', async () => {
  const lesser = createChange(1, '2020-01-01T00:00:00.000Z');
  const greater = createChange(2, '2020-01-01T00:00:00.000Z');
  expect(await pushChanges(lesser, greater)).toEqual(greater);
  expect(await pushChanges(greater, lesser)).toEqual(greater);
});

test('a future device time does not block later changes', async () => {
  const laterTime = new Date(clock.getCurrentTime().getTime() + 1000).toISOString();
  const later = createChange(1, laterTime);
  expect(await pushChanges(createChange(2, FUTURE_TIME), later)).toEqual(later);
});

test('a resent change keeps the time of its first receipt', async () => {
  const change = createChange(1, FUTURE_TIME);
  const receivedAt = clock.getCurrentTime().toISOString();
  expect(await pushChanges(change, change)).toEqual({ ...change, changedAt: receivedAt });
});

test('a stale change is answered with the stored one', async () => {
  const { client } = await createLearner(server);
  const stored = await client.pushAvatar({ body: createChange(1, '2020-01-02T00:00:00.000Z') });
  const body = createChange(2, '2020-01-01T00:00:00.000Z');
  expect(await client.pushAvatar({ body })).toEqual(stored);
});
