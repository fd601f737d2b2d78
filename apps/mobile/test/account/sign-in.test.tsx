import { getOutcome, WRONG_PIN } from '@money-quests/server/test/accounts';
import { screen, waitFor } from '@testing-library/react-native';
import {
  confirmRecoveryCode,
  createLeader,
  createLearner,
  createMemoryServer,
  createTestDevice,
  fillField,
  PASSWORD,
  pressButton,
  renderApp,
  signInDevice,
  submitSignIn,
} from '../support';
import { createQuizAttempt } from '../support/quiz';

test('sign-in ignores case and outer spaces', async () => {
  const server = createMemoryServer();
  await createLearner(server, { nickname: 'Maple_Fox' });
  await renderApp(createTestDevice(server));

  await submitSignIn('maple_fox ');

  expect(await screen.findByText('Maple_Fox')).toBeOnTheScreen();
});

test('sign-in on a new device restores the points', async () => {
  const server = createMemoryServer();
  const { nickname, store } = await createLearner(server);
  await store.pushProgress({ body: createQuizAttempt(80) });
  await renderApp(createTestDevice(server));

  await submitSignIn(nickname);

  expect(await screen.findByTestId('total-points')).toHaveTextContent('80 points');
});

test('a locked PIN shows the remaining time', async () => {
  const server = createMemoryServer();
  const { nickname, store } = await createLearner(server);
  await renderApp(createTestDevice(server));
  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) {
    await getOutcome(store.signInLearner({ body: { nickname, pin: WRONG_PIN } }));
  }

  await submitSignIn(nickname);

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Too many tries. Try again in 15 minutes.',
  );
});

test('a learner recovers the account and confirms a new recovery code', async () => {
  const server = createMemoryServer();
  const { nickname, recoveryCode } = await createLearner(server);
  await renderApp(createTestDevice(server), '/learner-sign-in');

  await pressButton('I forgot my PIN');
  await fillField('Recovery code', recoveryCode.toLowerCase());
  await fillField('Nickname', nickname);
  await fillField('New PIN', '730914');
  await pressButton('Set new PIN');
  await confirmRecoveryCode();

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

test('a new leader goes to Leader home', async () => {
  const app = await renderApp(createTestDevice(createMemoryServer()));

  await pressButton("I'm a Quest Leader");
  await fillField('E-mail address', 'leader@example.org');
  await fillField('Password', PASSWORD);
  await pressButton('Create account');

  await waitFor(() => expect(app.getPathname()).toBe('/groups'));
});

test('a leader sets a new password with the mailed code', async () => {
  const server = createMemoryServer();
  const { email } = await createLeader(server);
  const app = await renderApp(createTestDevice(server), '/leader-recovery');

  await fillField('E-mail address', email);
  await pressButton('Send code');
  await fillField('New password', 'harbour-lantern-77');
  await fillField('Recovery code', server.sentMails[0]!.text);
  await pressButton('Set new password');

  await waitFor(() => expect(app.getPathname()).toBe('/groups'));
});

test('a leader can request another recovery code', async () => {
  await renderApp(createTestDevice(createMemoryServer()), '/leader-recovery');
  await fillField('E-mail address', 'mistyped@example.org');
  await pressButton('Send code');

  await pressButton('No code? Ask again');

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeEnabled();
});

test('a signed-out visitor is redirected from a learner route to Welcome', async () => {
  await renderApp(createTestDevice(createMemoryServer()), '/budget');
  expect(await screen.findByRole('button', { name: "I'm a learner" })).toBeOnTheScreen();
});

test('a leader is redirected from a learner route to Leader home', async () => {
  const server = createMemoryServer();
  const device = createTestDevice(server);
  await signInDevice(device, await createLeader(server));

  const app = await renderApp(device, '/budget');

  await waitFor(() => expect(app.getPathname()).toBe('/groups'));
});
