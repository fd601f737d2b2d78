import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderAsLearner } from '../support';

test('two presses before the next render open one screen', async () => {
  const { app } = await renderAsLearner('/home');
  const button = await screen.findByRole('button', { name: 'Continue' });
  await act(async () => {
    await fireEvent.press(button);
    await fireEvent.press(button);
  });
  await screen.findByRole('button', { name: 'Start' });

  await act(async () => router.back());

  expect(app.getPathname()).toBe('/home');
});
