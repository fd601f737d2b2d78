import { screen } from '@testing-library/react-native';
import {
  createLearner,
  createMemoryServer,
  createTestDevice,
  fillField,
  openTab,
  PIN,
  pressButton,
  renderApp,
  renderAsLearner,
  signUpThroughScreens,
  submitSignIn,
} from '../support';

test('acceptance check 1: a new learner has Quest 1 open, the others locked and 0 points', async () => {
  await renderApp(createTestDevice(createMemoryServer()));

  await signUpThroughScreens('Maple_Fox');

  expect(await screen.findByRole('button', { name: /^Quest 1/ })).toBeEnabled();
  expect(
    screen.getAllByRole('button', { name: /^Quest [234].*Locked/, disabled: true }),
  ).toHaveLength(3);
  expect(screen.getByTestId('total-points')).toHaveTextContent('0 points');
});

test('acceptance check 12: a deleted account cannot sign in and is not on the leaderboard', async () => {
  const { server } = await renderAsLearner('/leaderboard', { nickname: 'Maple_Fox' });
  await screen.findByRole('group', { name: 'Place 1: Maple_Fox, 0 points' });
  await createLearner(server, { nickname: 'Neon_Lynx' });

  await openTab('Profile');
  await pressButton('Delete account');
  await fillField('PIN', PIN);
  await pressButton('Delete forever');

  await submitSignIn('Maple_Fox');
  expect(await screen.findByRole('alert')).toHaveTextContent(/doesn't match/);
  await fillField('Nickname', 'Neon_Lynx');
  await pressButton('Sign in');
  await openTab('Leaderboard');
  expect(
    await screen.findByRole('group', { name: 'Place 1: Neon_Lynx, 0 points' }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('group', { name: /Maple_Fox/ })).toBeNull();
});
