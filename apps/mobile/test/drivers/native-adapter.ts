import { screen } from '@testing-library/react-native';
import { pressControl } from '../support/controls';
import type { ScreenAdapter } from './play-steps.ts';

export const nativeAdapter: ScreenAdapter = {
  pressControl,
  async waitForTestId(testId) {
    await screen.findByTestId(testId);
  },
  async readText(pattern) {
    return (await screen.findByText(pattern)).children.join('');
  },
};
