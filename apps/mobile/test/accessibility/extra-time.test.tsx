import { screen } from '@testing-library/react-native';
import { findChallenge } from '../drivers/course-lookup';
import { nativeAdapter } from '../drivers/native-adapter';
import { playSteps, playUntilStep } from '../drivers/play-steps';
import { advanceTime } from '../support';
import { openActivity } from './flows';

const CHALLENGE = findChallenge(2);
const [STEP_TIME_LIMIT_MS] = CHALLENGE.stepTimeLimitsMs;

/** Plays CHALLENGE perfectly, using `share` of each step's standard time limit. */
function playInShareOfStandardTime(share: number) {
  async function waitForTestId(testId: string) {
    await nativeAdapter.waitForTestId(testId);
    const stepIndex = testId.match(/^step-(\d+)-answering-0$/)?.[1];
    if (stepIndex) await advanceTime(CHALLENGE.stepTimeLimitsMs[stepIndex] * share);
  }
  return playSteps({ ...nativeAdapter, waitForTestId }, CHALLENGE.steps);
}

beforeEach(() => openActivity(CHALLENGE, 'Extra time'));

test('a timed step has ten times the standard limit', async () => {
  await playUntilStep(nativeAdapter, CHALLENGE.steps, 0);
  expect(screen.getByRole('progressbar', { name: 'Time left' })).toHaveAccessibilityValue({
    max: Math.ceil((10 * STEP_TIME_LIMIT_MS) / 1000),
  });
});

test('half of the standard limit earns half of the 10% bonus', async () => {
  await playInShareOfStandardTime(0.5);
  const expectedBonus = Math.round(CHALLENGE.maxPoints * 0.05);
  expect(await screen.findByText(`Time bonus: ${expectedBonus}`)).toBeOnTheScreen();
});

test('exceeding the standard limit earns full points and no bonus', async () => {
  await playInShareOfStandardTime(1.1);
  expect(await screen.findByText(`+${CHALLENGE.maxPoints} points`)).toBeOnTheScreen();
});
