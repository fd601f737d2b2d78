import { screen } from '@testing-library/react-native';
import { findChallenge } from '../drivers/course-lookup';
import { nativeAdapter } from '../drivers/native-adapter';
import { playSteps, playUntilStep } from '../drivers/play-steps';
import { advanceTime, pressButton, renderApp, renderAsLearner } from '../support';

function openActivity({ id }) {
  return renderAsLearner(`/activity/${id}`, { nextActivityId: id });
}

test('acceptance check 4: a Quest 4 challenge has no timer bar', async () => {
  const challenge = findChallenge(4);
  await openActivity(challenge);
  await playUntilStep(nativeAdapter, challenge.steps, 0);
  expect(screen.queryByRole('progressbar', { name: 'Time left' })).toBeNull();
});

test('acceptance check 4: a Quest 4 challenge gives no time bonus', async () => {
  const challenge = findChallenge(4);
  await openActivity(challenge);
  await playSteps(nativeAdapter, challenge.steps);
  expect(await screen.findByText(`+${challenge.maxPoints} points`)).toBeOnTheScreen();
});

test('acceptance check 5: a timed step in Quest 2 is submitted when the timer reaches 0', async () => {
  const challenge = findChallenge(2);
  await openActivity(challenge);
  await playUntilStep(nativeAdapter, challenge.steps, 0);
  expect(screen.getByRole('progressbar', { name: 'Time left' })).toBeOnTheScreen();

  await advanceTime(challenge.stepTimeLimitsMs[0]);
  expect(await screen.findByText(/^Time's up/)).toBeOnTheScreen();
  expect(screen.getByText(challenge.steps[0].feedback)).toBeOnTheScreen();
});

test('a step left with 25 s resumes from 25 s ten minutes later', async () => {
  const challenge = findChallenge(1);
  const { app, device } = await openActivity(challenge);
  await playUntilStep(nativeAdapter, challenge.steps, 0);
  await advanceTime(challenge.stepTimeLimitsMs[0] - 26_000);
  await screen.findByText('25 s');
  await app.unmount();

  await advanceTime(600_000);
  await renderApp(device, `/activity/${challenge.id}`);
  await pressButton('Resume');
  expect(await screen.findByText(/^\d+ s$/)).toHaveTextContent('25 s');
});
