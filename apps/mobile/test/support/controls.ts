import { fireEvent, screen } from '@testing-library/react-native';
import type { Control } from '../drivers/control';

/** Waits until the control exists and is enabled. */
export async function pressControl({ role, name }: Control): Promise<void> {
  await fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl({ role: 'button', name });
}

export function openTab(name: string): Promise<void> {
  return pressControl({ role: 'tab', name });
}

export async function fillField(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}
