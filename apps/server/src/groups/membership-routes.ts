import type { Handler } from '../http/handler.ts';
import { addMember, checkJoinCode, isGroupFull, NO_MEMBERSHIP } from './membership.ts';

export const previewGroup: Handler<'previewGroup'> = async (context, request) => {
  const group = await checkJoinCode(context, request);
  return { name: group.name, isFull: await isGroupFull(context.db, group.id) };
};

export const joinGroup: Handler<'joinGroup'> = async (context, request) => {
  const group = await checkJoinCode(context, request);
  await addMember(context, group.id, request.caller);
  return group;
};

export const leaveGroup: Handler<'leaveGroup'> = async ({ db }, { caller }) => {
  await db.updateTable('users').set(NO_MEMBERSHIP).where('id', '=', caller.userId).execute();
  return { ok: true };
};
