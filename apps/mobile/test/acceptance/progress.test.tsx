import { COURSE } from '@money-quests/course';
import { screen, waitFor, within } from '@testing-library/react-native';
import { listPendingItems } from '@/sync/pending-sync';
import { escapePattern } from '../drivers/control';
import { nativeAdapter } from '../drivers/native-adapter';
import { playSteps } from '../drivers/play-steps';
import { openTab, pressButton, renderApp, renderAsLearner, setOnline } from '../support';
import { createQuizAttempt, playQuiz, QUIZ } from '../support/quiz';

const FIRST_QUEST = COURSE.quests[0]!;

async function renderAtQuiz(initialUrl: string) {
  const context = await renderAsLearner(initialUrl, { nextActivityId: QUIZ.id });
  const getServerTotal = async () => (await context.learner.store.getProfile()).totalPoints;
  return { ...context, getServerTotal, initialTotal: await getServerTotal() };
}

function matchActivity({ title }: { title: string }, status: string): RegExp {
  return new RegExp(`${escapePattern(title)}.*${status}`);
}

test('acceptance check 2: a score of 80 awards 80 points and opens the next activity', async () => {
  const nextActivity = FIRST_QUEST.activities[FIRST_QUEST.activities.indexOf(QUIZ) + 1]!;
  await renderAtQuiz('/home');
  await pressButton(/^Quest 1/);
  expect(
    await screen.findByRole('button', { name: matchActivity(nextActivity, 'Locked') }),
  ).toBeDisabled();

  await pressButton(matchActivity(QUIZ, 'Open'));
  await playQuiz(nativeAdapter, 80);

  expect(await screen.findByText('+80 points')).toBeOnTheScreen();
  await pressButton('Back');
  expect(
    await screen.findByRole('button', { name: matchActivity(QUIZ, 'Completed') }),
  ).toBeEnabled();
  expect(screen.getByRole('button', { name: matchActivity(nextActivity, 'Open') })).toBeEnabled();
});

test('acceptance check 3: a replay adds only the points above the best result', async () => {
  const { learner, device, initialTotal, getServerTotal } = await renderAtQuiz(
    `/activity/${QUIZ.id}`,
  );
  await learner.store.pushProgress({ body: createQuizAttempt(80) });
  await setOnline(device, true);

  await playQuiz(nativeAdapter, 90);
  expect(await screen.findByText('+10 points')).toBeOnTheScreen();

  await pressButton('Play again');
  await playQuiz(nativeAdapter, 70);
  expect(await screen.findByText('+0 points')).toBeOnTheScreen();
  await pressButton('Back');
  expect(await screen.findByTestId('total-points')).toHaveTextContent(
    `${initialTotal + 90} points`,
  );
  expect(await getServerTotal()).toBe(initialTotal + 90);
});

test('acceptance check 10: an offline result persists and is sent on reconnection', async () => {
  const { learner, device, app, initialTotal, getServerTotal } = await renderAtQuiz(
    `/activity/${QUIZ.id}`,
  );
  await setOnline(device, false);
  await playQuiz(nativeAdapter, 80);
  await screen.findByText('+80 points');
  await app.unmount();

  await renderApp(device);
  expect(await screen.findByTestId('total-points')).toHaveTextContent(
    `${initialTotal + 80} points`,
  );
  await openTab('Profile');
  expect(await screen.findByText('2 updates not sent yet')).toBeOnTheScreen();
  expect(await getServerTotal()).toBe(initialTotal);

  await setOnline(device, true);

  expect(await screen.findByText('All your work is sent')).toBeOnTheScreen();
  expect(await listPendingItems(device.database, learner.id)).toEqual([]);
  expect(await getServerTotal()).toBe(initialTotal + 80);
});

test('acceptance check 11: the Quest 1 badge animates on Results and is earned on Badges', async () => {
  const lastActivity = FIRST_QUEST.activities.at(-1)!;
  await renderAsLearner('/home', { nextActivityId: lastActivity.id });
  await pressButton('Continue');

  await playSteps(nativeAdapter, lastActivity.steps);

  const badgeReveal = await screen.findByTestId('badge-animation-quest-1');
  const animation = within(badgeReveal).getByTestId('lottie-badge-burst', {
    includeHiddenElements: true,
  });
  await waitFor(() => expect(animation).not.toBeEmptyElement());
  await pressButton('Back');
  await openTab('Profile');
  await pressButton('Badges');
  expect(await screen.findByTestId('badge-quest-1')).toHaveTextContent(/Earned on/);
  expect(screen.getByTestId('badge-quest-2')).toHaveTextContent(/Locked/);
});
