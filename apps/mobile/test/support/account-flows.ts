import { PIN } from './accounts';
import { fillField, pressButton, pressControl } from './controls';

/** Starts on Welcome. */
export async function submitSignUp(nickname: string, pin = PIN): Promise<void> {
  await pressButton("I'm a learner");
  await fillField('Nickname', nickname);
  await fillField('PIN', pin);
  await pressButton('Create account');
}

export async function confirmRecoveryCode(): Promise<void> {
  await pressControl({ role: 'checkbox', name: 'I have saved my code' });
  await pressButton('Continue');
}

/** Goes from Welcome to Home. */
export async function signUpThroughScreens(nickname: string): Promise<void> {
  await submitSignUp(nickname);
  await confirmRecoveryCode();
  await pressButton(/^Save/);
}

/** Starts on Welcome. */
export async function submitSignIn(nickname: string, pin = PIN): Promise<void> {
  await pressButton("I'm a learner");
  await pressButton('Already playing? Sign in');
  await fillField('Nickname', nickname);
  await fillField('PIN', pin);
  await pressButton('Sign in');
}
