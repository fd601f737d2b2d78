import { WRONG_PIN } from '@money-quests/server/test/accounts';
import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { insertPendingItem } from '@/sync/pending-sync';
import {
  createLeader,
  createLearner,
  createMemoryServer,
  createTestDevice,
  fillField,
  openTab,
  PASSWORD,
  PIN,
  pressButton,
  pressControl,
  renderApp,
  renderAsLearner,
  setOnline,
  signInDevice,
  submitSignIn,
} from '../support';
import { createQuizAttempt } from '../support/quiz';

async function submitPin(pin: string): Promise<void> {
  await fillField('PIN', pin);
  await pressButton('Show code');
}

test('the correct PIN reveals the recovery code', async () => {
  const { learner } = await renderAsLearner('/profile');
  await pressButton('Recovery code');
  await submitPin(PIN);
  const expectedText = `${learner.recoveryCode.slice(0, 5)}-${learner.recoveryCode.slice(5)}`;
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a wrong PIN shows an inline error instead of the recovery code', async () => {
  await renderAsLearner('/profile');
  await pressButton('Recovery code');
  await submitPin(WRONG_PIN);
  expect(await screen.findByRole('alert')).toHaveTextContent(/doesn't match/);
});

test('a recovery code near its expiry is offered for renewal', async () => {
  const { server, device, learner } = await renderAsLearner('/profile');
  const user = server.users.get(learner.id)!;
  user.recovery!.expiresAt = new Date().toISOString();
  await setOnline(device, true);

  await pressButton('Get a new code');
  await submitPin(PIN);
  await screen.findByText(/It works until/);
  await pressButton('Close');

  expect(user.recovery!.recoveryCode).not.toBe(learner.recoveryCode);
  expect(screen.queryByText('Time for a new recovery code')).toBeNull();
});

test('a setting persists across a restart', async () => {
  const { device, app } = await renderAsLearner('/profile');
  await pressControl({ role: 'switch', name: /^Extra time/ });
  await screen.findByRole('switch', { name: /^Extra time/, checked: true });
  await app.unmount();

  await renderApp(device, '/profile');

  expect(await screen.findByRole('switch', { name: /^Extra time/ })).toBeChecked();
});

test("a setting does not apply to the device's next account", async () => {
  const { server } = await renderAsLearner('/profile');
  await pressControl({ role: 'switch', name: /^Extra time/ });
  await pressButton('Sign out');

  await submitSignIn((await createLearner(server)).nickname);
  await openTab('Profile');

  expect(await screen.findByRole('switch', { name: /^Extra time/ })).not.toBeChecked();
});

test('the leaderboard switch keeps its value when the server is unreachable', async () => {
  const { device } = await renderAsLearner('/profile');
  await setOnline(device, false);

  await pressControl({ role: 'switch', name: /global leaderboard/ });

  expect(await screen.findByRole('alert')).toHaveTextContent("Can't reach the server, try again");
  expect(screen.getByRole('switch', { name: /global leaderboard/ })).toBeChecked();
});

test('an attempt that the server rejects is shown as unsent', async () => {
  const { device, learner } = await renderAsLearner('/profile');
  const payload = { ...createQuizAttempt(80), moves: [] };
  const item = {
    id: payload.id,
    entity: 'attempt',
    payload,
    createdAt: payload.finishedAt,
  } as const;
  await insertPendingItem(device.database, learner.id, item);

  await setOnline(device, true);

  expect(await screen.findByText(/could not accept 1 result/)).toBeOnTheScreen();
});

test('sign-out leaves no screen for the Back button to return to', async () => {
  await renderAsLearner('/home');
  await openTab('Profile');

  await pressButton('Sign out');

  await screen.findByRole('button', { name: "I'm a learner" });
  expect(router.canGoBack()).toBe(false);
});

async function renderRevokedSession() {
  const { device, learner } = await renderAsLearner('/profile');
  const { nickname, recoveryCode } = learner;
  await learner.store.recoverLearner({ body: { nickname, recoveryCode, newPin: '730914' } });

  await setOnline(device, true);
}

test('a revoked session returns to Welcome with an explanation', async () => {
  await renderRevokedSession();
  expect(await screen.findByText('Please sign in again')).toBeOnTheScreen();
});

test('after a revoked session, Welcome leads to sign-in instead of sign-up', async () => {
  await renderRevokedSession();
  await pressButton("I'm a learner");
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('an account that the host removed is offered the budget export', async () => {
  const { server, device, learner } = await renderAsLearner('/profile');
  server.users.delete(learner.id);

  await setOnline(device, true);

  expect(await screen.findByText("We can't find your account")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Export/ })).toBeEnabled();
});

test('a leader deletes the account with the password', async () => {
  const server = createMemoryServer();
  const device = createTestDevice(server);
  await signInDevice(device, await createLeader(server));
  await renderApp(device, '/account');

  await pressButton('Delete account');
  await fillField('Password', PASSWORD);
  await pressButton('Delete forever');

  await waitFor(() => expect(server.users.size).toBe(0));
  expect(await screen.findByText('Your account has been deleted')).toBeOnTheScreen();
});
