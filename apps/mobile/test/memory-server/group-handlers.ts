import { randomUUID } from 'node:crypto';
import { ApiError, type Group } from '@money-quests/api';
import {
  calculateAverage,
  JOIN_CODE_LENGTH,
  listActivityReports,
  MAX_GROUP_MEMBERS,
  MAX_OPEN_GROUPS_PER_LEADER,
  summarizeMember,
  type GroupMember,
} from '@money-quests/rules/groups';
import { summarizeProgress } from '@money-quests/rules/progress';
import { generateCode, listMembers, OK, type Handlers, type ServerState, type User } from './state';

function generateJoinCode(state: ServerState): string {
  return state.nextJoinCodes.shift() ?? generateCode(JOIN_CODE_LENGTH);
}

function listOwnedGroups(state: ServerState, caller: User): Group[] {
  return [...state.groups.values()].filter((group) => group.leaderId === caller.id);
}

function requireOwnedGroup(state: ServerState, groupId: string, caller: User): Group {
  const group = state.groups.get(groupId);
  if (group?.leaderId !== caller.id) throw new ApiError('forbidden');
  return group;
}

function requireGroupByCode(state: ServerState, code: string): Group {
  const group = [...state.groups.values()].find(({ joinCode }) => joinCode === code);
  if (!group) throw new ApiError('join_code_inactive');
  return group;
}

function requireMember(
  state: ServerState,
  params: { groupId: string; memberId: string },
  caller: User,
): User {
  const group = requireOwnedGroup(state, params.groupId, caller);
  const member = listMembers(state, group.id).find(({ id }) => id === params.memberId);
  if (!member) throw new ApiError('member_not_found');
  return member;
}

function isGroupFull(state: ServerState, groupId: string): boolean {
  return listMembers(state, groupId).length >= MAX_GROUP_MEMBERS;
}

function convertToGroupMember(state: ServerState, user: User): GroupMember {
  return {
    ...summarizeMember(state.course, summarizeProgress(user.results)),
    id: user.id,
    nickname: user.nickname!,
    avatar: user.avatarChange?.avatar ?? null,
    joinedAt: user.membership!.joinedAt,
    lastActiveAt: user.lastActiveAt,
  };
}

function listGroupMembers(state: ServerState, groupId: string): GroupMember[] {
  return listMembers(state, groupId)
    .map((user) => convertToGroupMember(state, user))
    .sort((left, right) => left.nickname.localeCompare(right.nickname));
}

export function closeGroup(state: ServerState, groupId: string): void {
  for (const member of listMembers(state, groupId)) member.membership = null;
  state.groups.delete(groupId);
}

export const groupHandlers = {
  previewGroup(state, { body }) {
    const { id, name } = requireGroupByCode(state, body.code);
    return { name, isFull: isGroupFull(state, id) };
  },
  joinGroup(state, { body }, caller) {
    const group = requireGroupByCode(state, body.code);
    if (caller.membership?.group === group) return group;
    if (caller.membership) throw new ApiError('already_in_group');
    if (isGroupFull(state, group.id)) throw new ApiError('group_full');
    caller.membership = { group, joinedAt: new Date().toISOString() };
    return group;
  },
  leaveGroup(_state, _request, caller) {
    caller.membership = null;
    return OK;
  },
  listGroups(state, _request, caller) {
    const groups = listOwnedGroups(state, caller).map((group) => {
      const coursePercents = listGroupMembers(state, group.id).map(
        (member) => member.coursePercent,
      );
      return {
        ...group,
        memberCount: coursePercents.length,
        averageCompletion: calculateAverage(coursePercents),
      };
    });
    return { groups: groups.reverse() };
  },
  createGroup(state, { body: { name } }, caller) {
    if (listOwnedGroups(state, caller).length >= MAX_OPEN_GROUPS_PER_LEADER)
      throw new ApiError('too_many_groups');
    const createdAt = new Date().toISOString();
    const group = {
      id: randomUUID(),
      leaderId: caller.id,
      name,
      joinCode: generateJoinCode(state),
      createdAt,
    };
    state.groups.set(group.id, group);
    return group;
  },
  getGroupMembers(state, { params }, caller) {
    const group = requireOwnedGroup(state, params.groupId, caller);
    return { group, members: listGroupMembers(state, group.id) };
  },
  getMemberDetail(state, { params }, caller) {
    const member = requireMember(state, params, caller);
    const activities = listActivityReports(
      state.course,
      summarizeProgress(member.results),
      member.startedActivityIds,
    );
    return { ...convertToGroupMember(state, member), activities };
  },
  removeMember(state, { params }, caller) {
    requireMember(state, params, caller).membership = null;
    return OK;
  },
  regenerateJoinCode(state, { params }, caller) {
    const group = requireOwnedGroup(state, params.groupId, caller);
    group.joinCode = generateJoinCode(state);
    return group;
  },
  closeGroup(state, { params }, caller) {
    closeGroup(state, requireOwnedGroup(state, params.groupId, caller).id);
    return OK;
  },
} satisfies Partial<Handlers>;
