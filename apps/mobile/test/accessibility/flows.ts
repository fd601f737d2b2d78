import { openTab, pressButton, pressControl, renderAsLearner } from '../support';
import { screen } from '@testing-library/react-native';

/** Turns on the Profile switch named `settingName`, if given, then opens the intro of `activity`. */
export async function openActivity(activity: { id: string }, settingName?: string) {
  await renderAsLearner('/profile', { nextActivityId: activity.id });
  if (settingName) {
    await pressControl({ role: 'switch', name: new RegExp(settingName) });
    await screen.findByRole('switch', { name: new RegExp(settingName), checked: true });
  }
  await openTab('Home');
  await pressButton('Continue');
}
