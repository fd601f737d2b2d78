import {
  createLearner,
  expect,
  fillField,
  getButton,
  openTab,
  PIN,
  pressButton,
  signInLearner,
  signUpThroughScreens,
  submitSignIn,
  test,
} from './support/index.ts';

test('acceptance check 1: a new learner has Quest 1 open, the others locked and 0 points', async ({
  page,
}) => {
  await signUpThroughScreens(page, 'Maple_Fox');

  await expect(getButton(page, /^Quest 1/)).toBeEnabled();
  await expect(
    page.getByRole('button', { name: /^Quest [234].*Locked/, disabled: true }),
  ).toHaveCount(3);
  await expect(page.getByTestId('total-points')).toHaveText('0 points');
});

test('acceptance check 12: a deleted account cannot sign in and is not on the leaderboard', async ({
  page,
  server,
}) => {
  await signInLearner(page, await createLearner(server, { nickname: 'Maple_Fox' }));
  await createLearner(server, { nickname: 'Neon_Lynx' });
  await openTab(page, 'Leaderboard');
  await expect(page.getByLabel(/^Place 1: Maple_Fox/)).toBeVisible();

  await openTab(page, 'Profile');
  await pressButton(page, 'Delete account');
  await fillField(page, 'PIN', PIN);
  await pressButton(page, 'Delete forever');

  await submitSignIn(page, 'Maple_Fox');
  await expect(page.getByRole('alert')).toContainText("doesn't match");
  await fillField(page, 'Nickname', 'Neon_Lynx');
  await pressButton(page, 'Sign in');
  await openTab(page, 'Leaderboard');
  await expect(page.getByLabel(/^Place 1: Neon_Lynx/)).toBeVisible();
  await expect(page.getByText('Maple_Fox')).toHaveCount(0);
});
