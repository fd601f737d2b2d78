import { normalizeNickname } from '@money-quests/rules/accounts';
import type { Handler } from '../http/handler.ts';
import { getRecoveryCodeGuessLimits } from '../limits/limits.ts';
import { recordSignUp } from '../limits/sign-up-limit.ts';
import { startSession } from '../sessions/sessions.ts';
import { hashCredential } from './credential-hash.ts';
import { assertNicknameAllowed } from './nickname-blocklist.ts';
import { checkPin } from './pin-check.ts';
import {
  createLearnerRecoveryCode,
  decryptLearnerRecoveryCode,
  replaceLearnerRecoveryCode,
} from './learner-recovery-code.ts';
import { checkRecoveryCode, resetCredential } from './recovery.ts';
import { findLearner, insertUser, loadAccount } from './users.ts';

export const signUpLearner: Handler<'signUpLearner'> = async (context, request) => {
  const { nickname, pin } = request.body;
  assertNicknameAllowed(nickname);
  await recordSignUp(context, request.address);
  const credentialHash = await hashCredential(pin);
  const { recoveryCode, columns } = await createLearnerRecoveryCode(context);
  const userId = await insertUser(context, {
    role: 'learner',
    nickname,
    credentialHash,
    ...columns,
  });
  return { ...(await startSession(context, request.reply, userId)), recoveryCode };
};

export const signInLearner: Handler<'signInLearner'> = async (context, request) => {
  const { nickname, pin } = request.body;
  const candidate = await findLearner(context.db, nickname);
  const learner = await checkPin(context, request.address, candidate, pin);
  return startSession(context, request.reply, learner.id);
};

export const recoverLearner: Handler<'recoverLearner'> = async (context, request) => {
  const { nickname, recoveryCode, newPin } = request.body;
  const limits = getRecoveryCodeGuessLimits(request.address, normalizeNickname(nickname));
  const candidate = await findLearner(context.db, nickname);
  const learner = await checkRecoveryCode(context, limits, candidate, recoveryCode);
  const nextCode = await createLearnerRecoveryCode(context);
  await resetCredential(context, learner, newPin, nextCode.columns);
  const session = await startSession(context, request.reply, learner.id);
  return { ...session, recoveryCode: nextCode.recoveryCode };
};

/** A code that no longer works is replaced instead of shown. */
export const revealRecoveryCode: Handler<'revealRecoveryCode'> = async (context, request) => {
  const learner = await loadAccount(context, request.caller.userId);
  await checkPin(context, request.address, learner, request.body.pin);
  const currentCode = await decryptLearnerRecoveryCode(context, learner);
  return currentCode ?? replaceLearnerRecoveryCode(context, learner.id);
};

export const renewRecoveryCode: Handler<'renewRecoveryCode'> = async (context, request) => {
  const learner = await loadAccount(context, request.caller.userId);
  await checkPin(context, request.address, learner, request.body.pin);
  return replaceLearnerRecoveryCode(context, learner.id);
};
