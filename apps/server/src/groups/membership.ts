import { ApiError, type JoinedGroup } from '@money-quests/api';
import { MAX_GROUP_MEMBERS } from '@money-quests/rules/groups';
import { sql } from 'kysely';
import { loadProfile } from '../accounts/profile.ts';
import type { Context } from '../context.ts';
import type { Database } from '../db/database.ts';
import type { HandlerRequest } from '../http/handler.ts';
import { recordGuess } from '../limits/counters.ts';
import { getJoinCodeGuessLimits } from '../limits/limits.ts';
import { rebuildSummary } from '../progress/summaries.ts';
import { querySessionRow } from '../sessions/session-check.ts';
import type { Caller } from '../sessions/token-service.ts';

export const NO_MEMBERSHIP = { groupId: null, joinedAt: null };

const FIND_GROUP_SQL = `
  select (
    select json_build_object('id', id, 'name', name) from groups
    where join_code = $2 and status = 'open'
  ) as group
  from sessions where id = $1`;

function createInactiveCodeError(): ApiError {
  return new ApiError('join_code_inactive', 'code does not belong to an open group');
}

/** Returns the open group that has `body.code`. Throws, and counts a wrong guess, if none has. */
export async function checkJoinCode(
  context: Context,
  { caller, address, body }: HandlerRequest<'joinGroup'>,
): Promise<JoinedGroup> {
  const { group } = await querySessionRow<{ group: JoinedGroup | null }>(
    context,
    caller,
    FIND_GROUP_SQL,
    [body.code],
  );
  await recordGuess(context, getJoinCodeGuessLimits(address, caller.userId), group !== null);
  if (!group) throw createInactiveCodeError();
  return group;
}

export async function isGroupFull(db: Database, groupId: string): Promise<boolean> {
  const { memberCount } = await db
    .selectFrom('users')
    .select((eb) => eb.fn.countAll().as('memberCount'))
    .where('groupId', '=', groupId)
    .executeTakeFirstOrThrow();
  return Number(memberCount) >= MAX_GROUP_MEMBERS;
}

/** Returns undefined, and changes nothing, if the learner has a group or the group is full. */
function assignGroup(
  transaction: Database,
  membership: { groupId: string; joinedAt: Date },
  userId: string,
): Promise<{ summaryCourseHash: string } | undefined> {
  return transaction
    .updateTable('users')
    .set(membership)
    .where('id', '=', userId)
    .where('groupId', 'is', null)
    .where(
      sql`(select count(*) from users where group_id = ${membership.groupId})`,
      '<',
      MAX_GROUP_MEMBERS,
    )
    .returning('summaryCourseHash')
    .executeTakeFirst();
}

/** Joining the current group again succeeds, so a request can be repeated. */
export async function addMember(context: Context, groupId: string, caller: Caller): Promise<void> {
  const newMember = await context.db.transaction().execute(async (transaction) => {
    // The lock serializes the joins of one group, which enforces the member cap.
    await transaction
      .selectFrom('groups')
      .select('id')
      .where((eb) => eb.and({ id: groupId, status: 'open' }))
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(createInactiveCodeError);
    const joinedAt = context.clock.getCurrentTime();
    return assignGroup(transaction, { groupId, joinedAt }, caller.userId);
  });
  if (newMember) {
    const isSummaryStale = newMember.summaryCourseHash !== context.courseHash;
    if (isSummaryStale) await rebuildSummary(context, caller.userId);
    return;
  }

  const { group: currentGroup } = await loadProfile(context, caller);
  if (!currentGroup) throw new ApiError('group_full', `group has ${MAX_GROUP_MEMBERS} members`);
  if (currentGroup.id !== groupId) {
    throw new ApiError('already_in_group', 'caller is a member of another group');
  }
}
