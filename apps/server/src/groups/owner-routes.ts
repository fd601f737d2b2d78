import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import type { Handler } from '../http/handler.ts';
import { loadDashboard } from './dashboard.ts';
import {
  assertGroupOwned,
  closeOwnedGroup,
  insertGroup,
  listOwnedGroups,
  replaceJoinCode,
} from './groups.ts';
import { loadMemberDetail, releaseMember } from './members.ts';

const decompressGzip = promisify(gunzip);

export const listGroups: Handler<'listGroups'> = async ({ db }, { caller }) => ({
  groups: await listOwnedGroups(db, caller.userId),
});

export const createGroup: Handler<'createGroup'> = (context, { caller, body }) =>
  insertGroup(context, caller.userId, body.name);

export const getGroupMembers: Handler<'getGroupMembers'> = async (context, request) => {
  const { caller, params, reply } = request;
  const { gzippedJson } = await loadDashboard(context, caller, params.groupId);
  const encoding = negotiate(reply.request.headers['accept-encoding'] ?? '', ['gzip']);
  if (encoding === null) return decompressGzip(gzippedJson);
  reply.header('content-encoding', encoding);
  return gzippedJson;
};

export const getMemberDetail: Handler<'getMemberDetail'> = async (context, { caller, params }) => {
  await assertGroupOwned(context.db, { groupId: params.groupId, leaderId: caller.userId });
  return loadMemberDetail(context, params);
};

export const removeMember: Handler<'removeMember'> = async ({ db }, { caller, params }) => {
  await assertGroupOwned(db, { groupId: params.groupId, leaderId: caller.userId });
  await releaseMember(db, params);
  return { ok: true };
};

export const regenerateJoinCode: Handler<'regenerateJoinCode'> = (context, { caller, params }) =>
  replaceJoinCode(context, { groupId: params.groupId, leaderId: caller.userId });

export const closeGroup: Handler<'closeGroup'> = async ({ db }, { caller, params }) => {
  await closeOwnedGroup(db, { groupId: params.groupId, leaderId: caller.userId });
  return { ok: true };
};
