import { LEADER_RECOVERY_CODE_LIFETIME_MINUTES } from '@money-quests/rules/accounts';
import type { Mail } from './mailer.ts';

export function createRecoveryMail(email: string, recoveryCode: string): Mail {
  return {
    to: email,
    subject: 'Your Money Quests recovery code',
    text: [
      'Enter this code in Money Quests to set a new password:',
      recoveryCode,
      `It works once, within ${LEADER_RECOVERY_CODE_LIFETIME_MINUTES} minutes.`,
      'If you did not ask for it, ignore this e-mail. Your password is the same.',
    ].join('\n\n'),
  };
}
