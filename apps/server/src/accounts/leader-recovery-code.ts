import { LEADER_RECOVERY_CODE_LIFETIME_MINUTES } from '@money-quests/rules/accounts';
import { addMinutes } from 'date-fns/addMinutes';
import type { Context } from '../context.ts';
import { createRecoveryMail } from '../mail/recovery-mail.ts';
import { hashRecoveryCode } from './recovery.ts';

/** Replaces any earlier code. Does nothing when `email` has no account. */
export async function sendLeaderRecoveryCode(context: Context, email: string): Promise<void> {
  const recoveryCode = context.codeGenerator.generateRecoveryCode();
  const now = context.clock.getCurrentTime();
  const leader = await context.db
    .updateTable('users')
    .set({
      recoveryCodeHash: hashRecoveryCode(context, recoveryCode),
      recoveryCodeExpiresAt: addMinutes(now, LEADER_RECOVERY_CODE_LIFETIME_MINUTES),
    })
    .where('email', '=', email)
    .returning('id')
    .executeTakeFirst();
  if (leader) await context.mailer.sendMail(createRecoveryMail(email, recoveryCode));
}
