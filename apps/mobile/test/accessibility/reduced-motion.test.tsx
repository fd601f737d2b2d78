import { screen } from '@testing-library/react-native';
import { notificationAsync, selectionAsync } from 'expo-haptics';
import { FIRST_QUIZ } from '../drivers/course-lookup';
import { nativeAdapter } from '../drivers/native-adapter';
import { playUntilStep } from '../drivers/play-steps';
import { openActivity } from './flows';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
}));

async function answerFirstQuestion(settingName?: string) {
  await openActivity(FIRST_QUIZ, settingName);
  await screen.findByText('Start');
  jest.clearAllMocks();
  await playUntilStep(nativeAdapter, FIRST_QUIZ.steps, 1);
}

test('presses and feedback play haptics by default', async () => {
  await answerFirstQuestion();
  expect(selectionAsync).toHaveBeenCalled();
  expect(notificationAsync).toHaveBeenCalled();
});

test('the reduced-motion setting stops haptics', async () => {
  await answerFirstQuestion('Reduce motion');
  expect(selectionAsync).not.toHaveBeenCalled();
  expect(notificationAsync).not.toHaveBeenCalled();
});
