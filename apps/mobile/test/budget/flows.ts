import type { Budget } from '@money-quests/rules/budget';
import { mockAndroidDialogDateChange } from '@react-native-community/datetimepicker/jest';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { fillField, pressButton, pressControl, renderApp } from '../support';
import { createBudgetDevice } from './fixtures';

export async function renderBudget(budget: Partial<Budget> = {}, initialUrl = '/budget') {
  const context = await createBudgetDevice(budget);
  return { ...context, app: await renderApp(context.device, initialUrl) };
}

export function selectOption(name: string) {
  return pressControl({ role: 'radio', name });
}

/** Waits until the Budget screen is showing again. */
export async function saveForm() {
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Budget settings' });
}

export async function addExpense(amount: string, category: string) {
  await pressButton('Add entry');
  await fillField('Amount', amount);
  await selectOption(category);
  await saveForm();
}

/** Emits the native picker's event, which bypasses the picker's own date limits. */
export async function pickDate(date: Date) {
  if (Platform.OS === 'android') {
    mockAndroidDialogDateChange(date);
    await pressButton('Date');
  } else {
    const nativeEvent = { timestamp: date.getTime() };
    await fireEvent(await screen.findByLabelText('Date'), 'change', { nativeEvent });
  }
}
