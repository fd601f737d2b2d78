import type { Handler } from '../http/handler.ts';
import { getJoinCodeGuessLimits } from '../limits/limits.ts';
import { addMember, checkJoinCode, isGroupFull, NO_MEMBERSHIP } from './membership.ts';

export const previewGroup: Handler<'previewGroup'> = async (context, { caller, address, body }) => {
  const limits = getJoinCodeGuessLimits(address, caller.userId);
  const group = await checkJoinCode(context, limits, body.code);
  return { name: group.name, isFull: await isGroupFull(context.db, group.id) };
};

export const joinGroup: Handler<'joinGroup'> = async (context, { caller, address, body }) => {
  const limits = getJoinCodeGuessLimits(address, caller.userId);
  const group = await checkJoinCode(context, limits, body.code);
  await addMember(context, group.id, caller);
  return group;
};

export const leaveGroup: Handler<'leaveGroup'> = async ({ db }, { caller }) => {
  await db.updateTable('users').set(NO_MEMBERSHIP).where('id', '=', caller.userId).execute();
  return { ok: true };
};
