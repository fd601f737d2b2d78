import { fireEvent, screen } from '@testing-library/react-native';
import type { ScreenAdapter } from './play-steps.ts';

export const nativeAdapter: ScreenAdapter = {
  async pressControl({ role, name }) {
    await fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
  },
  async waitForTestId(testId) {
    await screen.findByTestId(testId);
  },
  async readText(pattern) {
    return (await screen.findByText(pattern)).children.join('');
  },
};
