import { screen } from '@testing-library/react-native';
import { FIRST_QUIZ } from '../drivers/course-lookup';
import { nativeAdapter } from '../drivers/native-adapter';
import { playMoves, playUntilStep } from '../drivers/play-steps';
import { pressButton, renderAsLearner } from '../support';
import { getQuizMoves } from '../support/quiz';

const { id, steps } = FIRST_QUIZ;

function findPrompt(stepIndex: number) {
  return screen.findByText(steps[stepIndex].prompt, { includeHiddenElements: true });
}

test('the first question is rendered but hidden on the intro card', async () => {
  await renderAsLearner(`/activity/${id}`, { nextActivityId: id });
  expect(await findPrompt(0)).not.toBeVisible();
});

test('the next question is rendered but hidden during feedback', async () => {
  await renderAsLearner(`/activity/${id}`, { nextActivityId: id });
  const seed = await playUntilStep(nativeAdapter, steps, 0);
  await playMoves(nativeAdapter, steps, seed, 0, getQuizMoves(100)[0]);
  await pressButton('Check');
  expect(await findPrompt(1)).not.toBeVisible();
});
