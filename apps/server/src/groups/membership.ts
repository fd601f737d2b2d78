import { ApiError, type JoinedGroup } from '@money-quests/api';
import { MAX_GROUP_MEMBERS } from '@money-quests/rules/groups';
import type { Context } from '../context.ts';
import type { Database } from '../db/database.ts';
import { recordGuess } from '../limits/counters.ts';
import type { RateLimit } from '../limits/limits.ts';
import { rebuildSummary } from '../progress/summaries.ts';

export const NO_MEMBERSHIP = { groupId: null, joinedAt: null };

function createInactiveCodeError(): ApiError {
  return new ApiError('join_code_inactive', 'code does not belong to an open group');
}

/** Returns the open group that has `joinCode`. Throws, and counts a wrong guess, if none has. */
export async function checkJoinCode(
  context: Context,
  limits: readonly RateLimit[],
  joinCode: string,
): Promise<JoinedGroup> {
  const group = await context.db
    .selectFrom('groups')
    .select(['id', 'name'])
    .where((eb) => eb.and({ joinCode, status: 'open' }))
    .executeTakeFirst();
  await recordGuess(context, limits, group !== undefined);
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

/**
 * The lock on the group's row enforces the member cap, and the lock on the learner's row enforces
 * the one-group rule. Joining the current group again succeeds, so a request can be repeated.
 */
export async function addMember(context: Context, groupId: string, userId: string): Promise<void> {
  const { summaryCourseHash } = await context.db.transaction().execute(async (transaction) => {
    await transaction
      .selectFrom('groups')
      .select('id')
      .where((eb) => eb.and({ id: groupId, status: 'open' }))
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(createInactiveCodeError);
    const learner = await transaction
      .selectFrom('users')
      .select(['groupId', 'summaryCourseHash'])
      .where('id', '=', userId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();

    if (learner.groupId === groupId) return learner;
    if (learner.groupId !== null) {
      throw new ApiError('already_in_group', 'caller is a member of another group');
    }
    if (await isGroupFull(transaction, groupId)) {
      throw new ApiError('group_full', `group has ${MAX_GROUP_MEMBERS} members`);
    }
    await transaction
      .updateTable('users')
      .set({ groupId, joinedAt: context.clock.getCurrentTime() })
      .where('id', '=', userId)
      .execute();
    return learner;
  });
  if (summaryCourseHash !== context.courseHash) await rebuildSummary(context, userId);
}
