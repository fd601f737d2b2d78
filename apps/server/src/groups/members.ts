import { ApiError, type MemberDetail } from '@money-quests/api';
import type { Avatar } from '@money-quests/rules/avatars';
import {
  listActivityReports,
  type GroupMember,
  type MemberSummary,
} from '@money-quests/rules/groups';
import { sql, type NotNull } from 'kysely';
import type { Context } from '../context.ts';
import type { Database } from '../db/database.ts';
import { NO_MEMBERSHIP } from './membership.ts';

const MEMBER_COLUMNS = ['id', 'nickname', 'avatar', 'summary', 'joinedAt', 'lastActiveAt'] as const;

interface MemberRow {
  id: string;
  nickname: string;
  avatar: Avatar | null;
  summary: MemberSummary;
  joinedAt: Date;
  lastActiveAt: Date;
}

interface MemberKey {
  groupId: string;
  memberId: string;
}

function createMemberNotFoundError(): ApiError {
  return new ApiError('member_not_found', 'memberId is not a member of the group');
}

export function convertToGroupMember(row: MemberRow): GroupMember {
  return {
    id: row.id,
    nickname: row.nickname,
    avatar: row.avatar,
    joinedAt: row.joinedAt.toISOString(),
    lastActiveAt: row.lastActiveAt.toISOString(),
    ...row.summary,
  };
}

export function listMemberRows(
  db: Database,
  groupId: string,
): Promise<(MemberRow & { rowVersion: string })[]> {
  return db
    .selectFrom('users')
    .select([...MEMBER_COLUMNS, 'rowVersion'])
    .where('groupId', '=', groupId)
    .orderBy(sql`lower(nickname)`)
    .$narrowType<{ nickname: NotNull; joinedAt: NotNull }>()
    .execute();
}

export async function loadMemberDetail(
  { db, course }: Context,
  { groupId, memberId }: MemberKey,
): Promise<MemberDetail> {
  const row = await db
    .selectFrom('users')
    .select([...MEMBER_COLUMNS, 'progress', 'startedActivityIds'])
    .where((eb) => eb.and({ id: memberId, groupId }))
    .$narrowType<{ nickname: NotNull; joinedAt: NotNull }>()
    .executeTakeFirstOrThrow(createMemberNotFoundError);
  const activities = listActivityReports(course, row.progress, row.startedActivityIds);
  return { ...convertToGroupMember(row), activities };
}

export async function releaseMember(db: Database, { groupId, memberId }: MemberKey): Promise<void> {
  await db
    .updateTable('users')
    .set(NO_MEMBERSHIP)
    .where((eb) => eb.and({ id: memberId, groupId }))
    .returning('id')
    .executeTakeFirstOrThrow(createMemberNotFoundError);
}
