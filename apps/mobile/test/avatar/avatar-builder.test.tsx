import { screen } from '@testing-library/react-native';
import { openTab, pressButton, pressControl, renderAsLearner } from '../support';

async function findPreviewLabel(): Promise<string> {
  return (await screen.findByLabelText(/^Preview: /)).props['aria-label'];
}

test.each([
  ['Body', 'Broad'],
  ['Skin', 'Deep brown'],
  ['Hair', 'Turban'],
  ['Outfit', 'Kurta'],
  ['Extras', 'Hearing aid'],
  ['Extras', 'No accessory'],
])('the %s option "%s" updates the preview', async (tabName, optionName) => {
  await renderAsLearner('/avatar');
  await openTab(tabName);
  await pressControl({ role: 'radio', name: optionName });
  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(optionName);
  expect(await findPreviewLabel()).toContain(optionName);
});

test('the selected option is named with its part', async () => {
  await renderAsLearner('/avatar');
  await pressControl({ role: 'radio', name: 'Bob' });
  expect(screen.getByText('Hair: Bob')).toBeOnTheScreen();
});

test('Shuffle changes the preview', async () => {
  await renderAsLearner('/avatar');
  const initialLabel = await findPreviewLabel();
  await pressButton('Shuffle');
  expect(await findPreviewLabel()).not.toBe(initialLabel);
});

test('Save sends the edited avatar to the server', async () => {
  const { learner } = await renderAsLearner('/avatar');
  await pressControl({ role: 'radio', name: 'Hijab' });
  await pressButton('Save');
  await screen.findByRole('tab', { name: 'Profile' });
  const { profile } = await learner.createSession();
  expect(profile.avatar?.hair).toBe('hijab');
});

test('Save returns to Profile when the learner already had an avatar', async () => {
  await renderAsLearner('/avatar');
  await pressButton('Save');
  expect(await screen.findByRole('tab', { name: 'Profile', selected: true })).toBeOnTheScreen();
});

test('a failed save shows an error and keeps the selection', async () => {
  const { device } = await renderAsLearner('/avatar');
  await pressControl({ role: 'radio', name: 'Hijab' });
  await device.database.execute('PRAGMA query_only = ON');
  await pressButton('Save');
  expect(await screen.findByText('Your avatar was not saved. Try again.')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Hijab' })).toBeChecked();
});
