import { COURSE } from '@money-quests/course';
import { createRandomAvatar } from '@money-quests/rules/avatars';
import {
  createLearner as createEmptyLearner,
  PASSWORD,
  PIN,
  simulateAttemptsBefore,
  type ClientTarget,
  type TestLearner,
} from '@money-quests/server/test';
import { expect, type Page } from '@playwright/test';
import { fillField, getButton, pressButton } from './controls.ts';

interface LearnerOptions {
  nickname?: string;
  /** The learner has completed every activity before this one. */
  nextActivityId?: string;
  avatarSeed?: number;
}

/** Creates a learner with an avatar through the API. */
export async function createLearner(
  server: ClientTarget,
  { nickname, nextActivityId, avatarSeed = 1 }: LearnerOptions = {},
): Promise<TestLearner> {
  const learner = await createEmptyLearner(server, nickname);
  const avatar = createRandomAvatar(avatarSeed);
  await learner.client.pushAvatar({
    body: { id: learner.id, avatar, changedAt: new Date(0).toISOString() },
  });
  const attempts = nextActivityId ? simulateAttemptsBefore(COURSE, nextActivityId) : [];
  for (const attempt of attempts) await learner.client.pushAttempt({ body: attempt });
  return learner;
}

export async function waitForHome(page: Page): Promise<void> {
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
}

/** Starts on Welcome. */
export async function submitSignUp(page: Page, nickname: string, pin = PIN): Promise<void> {
  await pressButton(page, "I'm a learner");
  await fillField(page, 'Nickname', nickname);
  await fillField(page, 'PIN', pin);
  await pressButton(page, 'Create account');
}

export async function confirmRecoveryCode(page: Page): Promise<void> {
  await page.getByRole('checkbox', { name: 'I have saved my code' }).click();
  await pressButton(page, 'Continue');
}

/** Opens the app and ends on Home. */
export async function signUpThroughScreens(page: Page, nickname: string): Promise<void> {
  await page.goto('/');
  await submitSignUp(page, nickname);
  await confirmRecoveryCode(page);
  await pressButton(page, /^Save/);
  await waitForHome(page);
}

async function submitSignInForm(page: Page, nickname: string, pin = PIN): Promise<void> {
  await getButton(page, 'Sign in').waitFor();
  await fillField(page, 'Nickname', nickname);
  await fillField(page, 'PIN', pin);
  await pressButton(page, 'Sign in');
}

/** Starts on Welcome. */
export async function submitSignIn(page: Page, nickname: string, pin = PIN): Promise<void> {
  await pressButton(page, "I'm a learner");
  await pressButton(page, 'Already playing? Sign in');
  await submitSignInForm(page, nickname, pin);
}

/** Opens the app and ends on Home. */
export async function signInLearner(page: Page, learner: { nickname: string }): Promise<void> {
  await page.goto('/learner-sign-in');
  await submitSignInForm(page, learner.nickname);
  await waitForHome(page);
}

/** Opens the app and ends on Leader home. */
export async function signInLeader(page: Page, leader: { email: string }): Promise<void> {
  await page.goto('/leader-sign-in');
  await fillField(page, 'E-mail address', leader.email);
  await fillField(page, 'Password', PASSWORD);
  await pressButton(page, 'Sign in');
  await page.waitForURL('/groups');
}

export async function getServerTotal(learner: TestLearner): Promise<number> {
  return (await learner.client.getProfile()).totalPoints;
}
