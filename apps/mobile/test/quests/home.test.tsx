import { COURSE } from '@money-quests/course';
import { listActivities } from '@money-quests/rules/content';
import { simulateAttempt } from '@money-quests/server/test/attempts';
import { screen } from '@testing-library/react-native';
import {
  createLearner,
  createMemoryServer,
  createTestDevice,
  pressButton,
  renderApp,
  renderAsLearner,
  signInDevice,
} from '../support';

const [FIRST_QUEST, SECOND_QUEST] = COURSE.quests;
const SECOND_ACTIVITY = FIRST_QUEST.activities[1];

function findQuestCard(questId: number) {
  return screen.findByRole('button', { name: new RegExp(`^Quest ${questId}`) });
}

test('a locked Quest card is disabled and names the Quest that unlocks it', async () => {
  await renderAsLearner('/home');
  const card = await findQuestCard(2);
  expect(card).toBeDisabled();
  expect(card).toHaveTextContent(/Finish Quest 1 first/);
});

test('a Quest card shows the completed percentage, rounded down', async () => {
  await renderAsLearner('/home', { nextActivityId: SECOND_ACTIVITY.id });
  const expectedPercent = Math.floor(100 / FIRST_QUEST.activities.length);
  expect(await screen.findByText(`${expectedPercent}%`)).toBeOnTheScreen();
});

test('the card of Quest 2 opens its map once Quest 1 is completed', async () => {
  await renderAsLearner('/home', { nextActivityId: SECOND_QUEST.activities[0].id });
  await pressButton(/^Quest 2/);
  expect(await screen.findByText(SECOND_QUEST.location)).toBeOnTheScreen();
});

test('Continue opens the first activity that is not completed', async () => {
  await renderAsLearner('/home', { nextActivityId: SECOND_ACTIVITY.id });
  await screen.findByText(SECOND_ACTIVITY.title);
  await pressButton('Continue');
  expect(await screen.findByText(SECOND_ACTIVITY.intro.text)).toBeOnTheScreen();
});

test('a completed course replaces Continue with a message', async () => {
  const server = createMemoryServer();
  const device = createTestDevice(server);
  const learner = await createLearner(server);
  for (const activity of listActivities(COURSE)) {
    await learner.store.pushProgress({ body: simulateAttempt(activity) });
  }
  await signInDevice(device, learner);
  await renderApp(device, '/home');
  expect(await screen.findByText('You finished every Quest!')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
});
