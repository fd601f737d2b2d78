import { screen } from '@testing-library/react-native';
import { playHaptic } from '@/platform/haptics';
import { FIRST_QUIZ } from '../drivers/course-lookup';
import { nativeAdapter } from '../drivers/native-adapter';
import { playUntilStep } from '../drivers/play-steps';
import { openActivity } from './flows';

jest.mock('@/platform/haptics');

async function answerFirstQuestion(settingName?: string) {
  await openActivity(FIRST_QUIZ, settingName);
  await screen.findByText('Start');
  jest.clearAllMocks();
  await playUntilStep(nativeAdapter, FIRST_QUIZ.steps, 1);
}

test('presses and feedback play haptics by default', async () => {
  await answerFirstQuestion();
  expect(playHaptic).toHaveBeenCalledWith('press');
  expect(playHaptic).toHaveBeenCalledWith('success');
});

test('the reduced-motion setting stops haptics', async () => {
  await answerFirstQuestion('Reduce motion');
  expect(playHaptic).not.toHaveBeenCalled();
});
