import { LEADERBOARD_SIZE } from '@money-quests/api';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createLeader,
  createLearner,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  renderAsLearner,
  setOnline,
} from '../support';
import { createQuizAttempt } from '../support/quiz';

function findEntry(name: string) {
  return screen.findByRole('group', { name });
}

async function renderLeaderboard() {
  const context = await renderAsLearner('/leaderboard', { nickname: 'Maple_Fox' });
  await findEntry('Place 1: Maple_Fox, 0 points');

  async function addRival(nickname?: string) {
    const rival = await createLearner(context.server, { nickname });
    await rival.store.pushProgress({ body: createQuizAttempt(80) });
    return rival;
  }

  return { ...context, addRival };
}

test('the pinned row shows an exact rank outside the top 50', async () => {
  const { addRival } = await renderLeaderboard();
  for (let index = 0; index < LEADERBOARD_SIZE + 2; index += 1) await addRival();

  await pressButton('Refresh');

  expect(await findEntry('You. Place 53: Maple_Fox, 0 points')).toBeOnTheScreen();
});

test('the leaderboard is fetched again when its tab is reopened', async () => {
  const { addRival } = await renderLeaderboard();
  await openTab('Profile');
  await addRival('Neon_Lynx');

  await openTab('Leaderboard');

  expect(await findEntry('Place 1: Neon_Lynx, 80 points')).toBeOnTheScreen();
});

test('an offline start shows the cached copy with the Offline banner', async () => {
  const { device, app } = await renderLeaderboard();
  await app.unmount();
  device.setOnline(false);

  await renderApp(device, '/leaderboard');

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  expect(await findEntry('Place 1: Maple_Fox, 0 points')).toBeOnTheScreen();
});

test('the Offline banner disappears on reconnection', async () => {
  const { device } = await renderLeaderboard();
  await setOnline(device, false);
  await screen.findByText('Offline');

  await setOnline(device, true);

  await waitFor(() => expect(screen.queryByText('Offline')).toBeNull());
});

test('"My group" offers "Join a group" to a learner without one', async () => {
  await renderLeaderboard();
  await openTab('My group');
  expect(await screen.findByRole('button', { name: 'Join a group' })).toBeEnabled();
});

test('a member of a group that has closed is offered "Join a group"', async () => {
  const { server, learner } = await renderAsLearner('/home');
  const { store } = await createLeader(server);
  const group = await store.createGroup({ body: { name: 'Tuesday club' } });
  await learner.store.joinGroup({ body: { code: group.joinCode } });
  await openTab('Profile');
  await screen.findByText(/Tuesday club/);
  await store.closeGroup({ params: { groupId: group.id } });

  await openTab('Leaderboard');
  await openTab('My group');

  expect(await screen.findByText('Better with friends')).toBeOnTheScreen();
});

test('the leaderboard switches to "My group" after the learner joins one', async () => {
  const { server, learner } = await renderLeaderboard();
  const { store } = await createLeader(server);
  const group = await store.createGroup({ body: { name: 'Tuesday club' } });
  await learner.store.joinGroup({ body: { code: group.joinCode } });
  await openTab('Profile');

  await openTab('Leaderboard');

  expect(await screen.findByRole('tab', { name: 'My group', selected: true })).toBeOnTheScreen();
});

test('pulling down fetches the leaderboard again', async () => {
  const { addRival } = await renderLeaderboard();
  await addRival('Neon_Lynx');

  await fireEvent(screen.getByTestId('leaderboard-list'), 'refresh');

  expect(await findEntry('Place 1: Neon_Lynx, 80 points')).toBeOnTheScreen();
});

test('a learner who opts out is not on the global leaderboard', async () => {
  const { addRival } = await renderLeaderboard();
  await addRival('Neon_Lynx');
  await openTab('Profile');

  await pressControl({ role: 'switch', name: /global leaderboard/ });
  await openTab('Leaderboard');

  expect(await screen.findByText(/hidden from this leaderboard/)).toBeOnTheScreen();
  expect(screen.queryByRole('group', { name: /Maple_Fox/ })).toBeNull();
});
