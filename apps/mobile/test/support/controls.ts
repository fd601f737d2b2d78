import { fireEvent, screen } from '@testing-library/react-native';
import { nativeAdapter } from '../drivers/native-adapter';

/** Waits until the control exists and is enabled. */
export const { pressControl } = nativeAdapter;

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl({ role: 'button', name });
}

export function openTab(name: string): Promise<void> {
  return pressControl({ role: 'tab', name });
}

export async function fillField(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}
