import type { Handler } from '../http/handler.ts';
import { deleteCounters, recordHit } from '../limits/counters.ts';
import { getRecoveryCodeGuessLimits, getRecoveryMailLimits } from '../limits/limits.ts';
import { recordSignUp } from '../limits/sign-up-limit.ts';
import { startSession } from '../sessions/sessions.ts';
import { hashCredential } from './credential-hash.ts';
import { checkPassword } from './password-check.ts';
import { sendLeaderRecoveryCode } from './leader-recovery-code.ts';
import { checkRecoveryCode, resetCredential } from './recovery.ts';
import { findLeader, insertUser } from './users.ts';

export const signUpLeader: Handler<'signUpLeader'> = async (context, request) => {
  const { email, password } = request.body;
  await recordSignUp(context, request.address);
  const credentialHash = await hashCredential(password);
  const userId = await insertUser(context, { role: 'leader', email, credentialHash });
  return startSession(context, request.reply, userId);
};

export const signInLeader: Handler<'signInLeader'> = async (context, request) => {
  const { email, password } = request.body;
  const leader = await checkPassword(context, request.address, email, password);
  return startSession(context, request.reply, leader.id);
};

/** Responds before the account lookup, so that neither body nor timing reveals its result. */
export const requestLeaderRecovery: Handler<'requestLeaderRecovery'> = async (context, request) => {
  const { email } = request.body;
  await recordHit(context, getRecoveryMailLimits(request.address, email));
  context.backgroundTasks.runOnce('recovery mail', () => sendLeaderRecoveryCode(context, email));
  return { ok: true };
};

export const recoverLeader: Handler<'recoverLeader'> = async (context, request) => {
  const { email, recoveryCode, newPassword } = request.body;
  const limits = getRecoveryCodeGuessLimits(request.address, email);
  const candidate = await findLeader(context.db, email);
  const leader = await checkRecoveryCode(context, limits, candidate, recoveryCode);
  await resetCredential(context, leader, newPassword);
  // Wrong guesses of the old password must not block the new one.
  await deleteCounters(context, email);
  return startSession(context, request.reply, leader.id);
};
