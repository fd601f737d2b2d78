import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { nativeAdapter } from '../drivers/native-adapter';
import {
  createLearner,
  fillField,
  openTab,
  pressButton,
  pressControl,
  renderAsLearner,
  setOnline,
  submitSignIn,
} from '../support';
import { playQuiz, QUIZ } from '../support/quiz';

/** Leaves an unsent result and a budget entry on the device, and ends online on Welcome. */
async function signOutOfflineWithLocalData() {
  const context = await renderAsLearner('/home', {
    nickname: 'Maple_Fox',
    nextActivityId: QUIZ.id,
  });
  await setOnline(context.device, false);
  await pressButton('Continue');
  await playQuiz(nativeAdapter, 80);
  await screen.findByText('+80 points');
  await pressButton('Back');
  await openTab('Budget');
  await pressButton('Add your first income');
  await fillField('Amount', '77.31');
  await pressControl({ role: 'radio', name: 'Allowance' });
  await pressButton('Save');
  await openTab('Profile');
  await screen.findByText(/not sent yet/);
  await pressButton('Sign out');
  await pressButton('Sign out anyway');
  await screen.findByRole('button', { name: "I'm a learner" });
  await setOnline(context.device, true);
  return context;
}

test("the next learner sees none of the previous learner's data", async () => {
  const { server } = await signOutOfflineWithLocalData();

  await submitSignIn((await createLearner(server)).nickname);

  expect(await screen.findByTestId('total-points')).toHaveTextContent('0 points');
  expect(router.canGoBack()).toBe(false);
  await openTab('Budget');
  await screen.findByRole('button', { name: 'Add your first income' });
  expect(screen.queryByText(/Maple_Fox|77\.31/, { includeHiddenElements: true })).toBeNull();
});

test('a returning learner has the budget back and the unsent result is sent', async () => {
  const { learner } = await signOutOfflineWithLocalData();
  const { totalPoints: initialTotal } = await learner.store.getProfile();

  await submitSignIn(learner.nickname);

  await openTab('Budget');
  expect(await screen.findByLabelText(/^Balance: .*77\.31/)).toBeOnTheScreen();
  expect((await learner.store.getProfile()).totalPoints).toBe(initialTotal + 80);
});
