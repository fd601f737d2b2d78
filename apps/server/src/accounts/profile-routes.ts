import { ApiError } from '@money-quests/api';
import type { Handler } from '../http/handler.ts';
import { deleteCounters } from '../limits/counters.ts';
import { replaceUserWithTombstone } from './deletion.ts';
import { checkPassword } from './password-check.ts';
import { checkPin } from './pin-check.ts';
import { loadProfile } from './profile.ts';
import { loadAccount } from './users.ts';

export const getProfile: Handler<'getProfile'> = (context, { caller }) =>
  loadProfile(context, caller);

export const updateProfile: Handler<'updateProfile'> = async (context, { caller, body }) => {
  await context.db
    .updateTable('users')
    .set({ isOnGlobalLeaderboard: body.isOnGlobalLeaderboard })
    .where('id', '=', caller.userId)
    .execute();
  return loadProfile(context, caller);
};

export const deleteAccount: Handler<'deleteAccount'> = async (context, request) => {
  const { caller, address, body } = request;
  const account = await loadAccount(context, caller.userId);
  if (caller.role === 'learner' && 'pin' in body) {
    await checkPin(context, address, account, body.pin);
  } else if (account.email !== null && 'password' in body) {
    await checkPassword(context, address, account.email, body.password);
  } else {
    throw new ApiError('invalid_request', 'a learner must send pin, and a leader password');
  }

  await deleteCounters(context, account.id);
  if (account.email !== null) await deleteCounters(context, account.email);
  await replaceUserWithTombstone(context.db, account.id);
  return { ok: true };
};
