import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  createLearner,
  createMemoryServer,
  createTestDevice,
  pressButton,
  renderApp,
  submitSignUp,
} from '../support';

const RECOVERY_CODE_PATTERN = /^[A-Z2-9]{5}-[A-Z2-9]{5}$/;

async function renderFreshInstall() {
  const server = createMemoryServer();
  const device = createTestDevice(server);
  return { server, device, app: await renderApp(device) };
}

test.each(['Hassan_12', 'Cassidy7', 'Yamashita'])('accepts the nickname %s', async (nickname) => {
  await renderFreshInstall();
  await submitSignUp(nickname);
  expect(await screen.findByText(RECOVERY_CODE_PATTERN)).toBeOnTheScreen();
});

test.each([
  ['ab', '004821', 'Use at least 3 characters.'],
  ['Maple Fox', '004821', 'Use only the letters A to Z, digits and _.'],
  ['s_h_1_t', '004821', "That nickname isn't allowed. Pick another."],
  ['Maple_Fox', '4821', 'A PIN is exactly 6 digits.'],
  ['Maple_Fox', '123456', 'That PIN is too easy to guess. Pick another.'],
])('rejects nickname "%s" with PIN %s inline', async (nickname, pin, expectedMessage) => {
  await renderFreshInstall();
  await submitSignUp(nickname, pin);
  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

test('announces an inline error to the screen reader', async () => {
  await renderFreshInstall();
  await submitSignUp('ab');
  await screen.findByRole('alert');
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
    'Use at least 3 characters.',
    { queue: true },
  );
});

test('rejects a nickname that differs from an existing one only in case', async () => {
  const { server } = await renderFreshInstall();
  await createLearner(server, { nickname: 'Maple_Fox' });
  await submitSignUp('MAPLE_FOX');
  expect(await screen.findByRole('alert')).toHaveTextContent(
    'That nickname is taken. Pick another.',
  );
});

test('keeps the input and reports an unreachable server', async () => {
  const { device } = await renderFreshInstall();
  device.setOnline(false);
  await submitSignUp('Maple_Fox');
  expect(await screen.findByRole('alert')).toHaveTextContent("Can't reach the server, try again");
  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Maple_Fox');
});

test('succeeds on resubmission after the connection returns', async () => {
  const { device } = await renderFreshInstall();
  device.setOnline(false);
  await submitSignUp('Maple_Fox');
  await screen.findByRole('alert');
  device.setOnline(true);
  await pressButton('Create account');
  expect(await screen.findByText(RECOVERY_CODE_PATTERN)).toBeOnTheScreen();
});

test('suggests a nickname', async () => {
  await renderFreshInstall();
  await pressButton("I'm a learner");
  await pressButton('Suggest a name');
  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue(/^[A-Za-z]+_[A-Za-z]+\d\d$/);
});

test('still requires the recovery code confirmation after a restart', async () => {
  const { device, app } = await renderFreshInstall();
  await submitSignUp('Maple_Fox');
  const recoveryCode = (await screen.findByText(RECOVERY_CODE_PATTERN)).props.children;
  await app.unmount();

  await renderApp(device, '/profile');

  expect(await screen.findByText(recoveryCode)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});
