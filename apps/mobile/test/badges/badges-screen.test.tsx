import { COURSE } from '@money-quests/course';
import { simulateAttempt } from '@money-quests/server/test/attempts';
import { screen, within } from '@testing-library/react-native';
import { updateBudgetSettings } from '@/features/budget/storage/settings';
import {
  createLearner,
  createMemoryServer,
  createTestDevice,
  renderApp,
  renderAsLearner,
  signInDevice,
} from '../support';

async function createSignedInLearner() {
  const server = createMemoryServer();
  const device = createTestDevice(server);
  const learner = await createLearner(server);
  await signInDevice(device, learner);
  return { device, learner };
}

test('a locked badge shows its condition', async () => {
  await renderAsLearner('/badges');
  const tile = within(await screen.findByTestId('badge-quest-1'));
  expect(tile.getByText('Locked')).toBeOnTheScreen();
  expect(tile.getByText('Finish Quest 1.')).toBeOnTheScreen();
});

test('an earned badge shows the local date of the attempt that earned it', async () => {
  const { device, learner } = await createSignedInLearner();
  const attempt = simulateAttempt(COURSE.quests[0].activities[0]);
  await learner.store.pushProgress({
    body: { ...attempt, finishedAt: '2026-04-01T06:30:00.000Z', localDate: '2026-03-31' },
  });
  await renderApp(device, '/badges');
  const tile = within(await screen.findByTestId('badge-first-steps'));
  expect(await tile.findByText('Earned on Mar 31, 2026')).toBeOnTheScreen();
});

test('the Saver badge comes from the budget on the device', async () => {
  const { device, learner } = await createSignedInLearner();
  await updateBudgetSettings(device.database, learner.id, { saverBadgeEarnedOn: '2026-05-02' });
  await renderApp(device, '/badges');
  const tile = within(await screen.findByTestId('badge-saver'));
  expect(await tile.findByText('Earned on May 2, 2026')).toBeOnTheScreen();
});
