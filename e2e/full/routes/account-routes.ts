import { parseCommand } from '../../../apps/server/src/admin/commands.ts';
import {
  addFirstIncome,
  fillField,
  openTab,
  PASSWORD,
  PIN,
  pressButton,
  submitSignUp,
  confirmRecoveryCode,
} from '../../support/index.ts';
import { auditState } from '../audit/index.ts';
import {
  auditDialog,
  auditStateWithText,
  blockApiRequests,
  exhaustStorageQuota,
  LONG_NICKNAME,
  signInNewLearner,
  type RouteAudits,
} from './route-audit.ts';

/** Submitting the empty form adds its error messages to everything that it already shows. */
async function auditInvalidForm(page, path: string, submitLabel: string) {
  await page.goto(path);
  await pressButton(page, submitLabel);
  await page.getByRole('alert').first().waitFor();
  await auditState(page, 'invalid form');
}

export const ACCOUNT_ROUTE_AUDITS: RouteAudits = {
  async 'index.tsx'(page) {
    await page.goto('/');
    await page.waitForURL('/welcome');
    const secondTab = await page.context().newPage();
    await secondTab.goto('/');
    await auditStateWithText(secondTab, 'Open in another tab');
  },
  async '+not-found.tsx'(page) {
    await page.goto('/no-such-page');
    await auditStateWithText(page, 'Page not found');
  },
  async 'privacy.tsx'(page) {
    await page.goto('/privacy');
    await auditStateWithText(page, 'Your privacy');
  },
  async '(auth)/welcome.tsx'(page, server) {
    await page.goto('/');
    await auditStateWithText(page, "I'm a learner");
    await signInNewLearner(page, server);
    await page.context().clearCookies();
    await page.reload();
    await auditStateWithText(page, 'Please sign in again');
  },
  '(auth)/learner-sign-up.tsx': (page) =>
    auditInvalidForm(page, '/learner-sign-up', 'Create account'),
  '(auth)/learner-sign-in.tsx': (page) => auditInvalidForm(page, '/learner-sign-in', 'Sign in'),
  '(auth)/learner-recovery.tsx': (page) =>
    auditInvalidForm(page, '/learner-recovery', 'Set new PIN'),
  async '(auth)/leader-sign-up.tsx'(page) {
    await auditInvalidForm(page, '/leader-sign-up', 'Create account');
    await blockApiRequests(page);
    await fillField(page, 'E-mail address', 'ana@example.org');
    await fillField(page, 'Password', PASSWORD);
    await pressButton(page, 'Create account');
    await auditStateWithText(page, "Can't reach the server, try again");
  },
  '(auth)/leader-sign-in.tsx': (page) => auditInvalidForm(page, '/leader-sign-in', 'Sign in'),
  async '(auth)/leader-recovery.tsx'(page) {
    await auditInvalidForm(page, '/leader-recovery', 'Send code');
    await fillField(page, 'E-mail address', 'ana@example.org');
    await pressButton(page, 'Send code');
    await auditStateWithText(page, 'Check your e-mail');
  },
  async 'recovery-code.tsx'(page) {
    await page.goto('/');
    await submitSignUp(page, LONG_NICKNAME);
    await auditStateWithText(page, 'I have saved my code');
  },
  async '(learner)/avatar.tsx'(page, server) {
    await page.goto('/');
    await submitSignUp(page, LONG_NICKNAME);
    await confirmRecoveryCode(page);
    await auditStateWithText(page, 'Shuffle');
    await exhaustStorageQuota(page, server);
    await pressButton(page, /^Save/);
    await auditStateWithText(page, 'This device is out of space');
    await pressButton(page, 'OK');
    await auditStateWithText(page, 'Your avatar was not saved. Try again.');
  },
  async 'unknown-account.tsx'(page, server) {
    await signInNewLearner(page, server);
    await addFirstIncome(page, '20');
    await parseCommand(['delete', LONG_NICKNAME])(server.context.db, new Date());
    await page.reload();
    await auditStateWithText(page, "We can't find your account");
    await auditDialog(page, 'Sign out');
  },
  async '(learner)/(tabs)/profile.tsx'(page, server) {
    await signInNewLearner(page, server);
    await openTab(page, 'Profile');
    await auditStateWithText(page, 'All your work is sent');
    await auditDialog(page, 'Delete account');
    await pressButton(page, /^Recovery code/);
    await auditStateWithText(page, 'Show code');
    await fillField(page, 'PIN', PIN);
    await pressButton(page, 'Show code');
    await auditStateWithText(page, 'Copy code');
    await pressButton(page, 'Close');

    await blockApiRequests(page);
    await pressButton(page, 'Edit avatar');
    await pressButton(page, 'Shuffle');
    await pressButton(page, /^Save/);
    await auditStateWithText(page, '1 update not sent yet');
    await auditDialog(page, 'Sign out');
  },
};
