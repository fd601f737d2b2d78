import { createRandomAvatar } from '@money-quests/rules/avatars';
import { startTestServer } from '@money-quests/server/test';
import { afterAll, expect, test } from 'vitest';
import { saveAvatar } from '@/sync/avatar-changes';
import { createLearner } from '../support/accounts';
import { createRestBackend, createRestDevice, signInHeadlessApp } from '../support/headless-app';
import { respondWithError } from './faults';

const FIRST_AVATAR = createRandomAvatar(2);
const SECOND_AVATAR = createRandomAvatar(3);

const server = await startTestServer();
afterAll(() => server.close());

async function startDevice(learner: Awaited<ReturnType<typeof createLearner>>, deviceTime: string) {
  const device = createRestDevice(server);
  device.clock.getCurrentTime = () => new Date(deviceTime);
  return { ...device, ...(await signInHeadlessApp(device, learner)) };
}

test('a change on a device with a slow clock replaces the avatar that it shows', async () => {
  const learner = await createLearner(createRestBackend(server));
  const accurateDevice = await startDevice(learner, '2026-01-01');
  await saveAvatar(accurateDevice, FIRST_AVATAR);
  await accurateDevice.syncEngine.waitUntilIdle();
  const slowDevice = await startDevice(learner, '2010-01-01');

  await saveAvatar(slowDevice, SECOND_AVATAR);
  await slowDevice.syncEngine.waitUntilIdle();

  expect((await learner.store.getProfile()).avatar).toEqual(SECOND_AVATAR);
});

test('a change after the clock is set back replaces the acknowledged change', async () => {
  const learner = await createLearner(createRestBackend(server));
  const device = await startDevice(learner, '2026-01-01');
  await saveAvatar(device, FIRST_AVATAR);
  await device.syncEngine.waitUntilIdle();
  device.clock.getCurrentTime = () => new Date('2010-01-01');

  await saveAvatar(device, SECOND_AVATAR);
  await device.syncEngine.waitUntilIdle();

  expect((await learner.store.getProfile()).avatar).toEqual(SECOND_AVATAR);
});

test('a change replaces the queued change, so a retry cannot reorder them', async () => {
  const device = await startDevice(await createLearner(createRestBackend(server)), '2999-01-01');
  device.transport.fetch = respondWithError('internal_error');

  await saveAvatar(device, FIRST_AVATAR);
  await saveAvatar(device, SECOND_AVATAR);

  expect(await device.listQueue()).toMatchObject([{ payload: { avatar: SECOND_AVATAR } }]);
});
