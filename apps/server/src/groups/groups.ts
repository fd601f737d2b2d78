import { ApiError, type Group, type GroupOverview } from '@money-quests/api';
import { calculateAverage, MAX_OPEN_GROUPS_PER_LEADER } from '@money-quests/rules/groups';
import { sql, type ExpressionBuilder, type Expression, type SqlBool } from 'kysely';
import type { Context } from '../context.ts';
import type { Database } from '../db/database.ts';
import { isConstraintViolation } from '../db/errors.ts';
import type { Tables } from '../db/tables.ts';
import { NO_MEMBERSHIP } from './membership.ts';

const GROUP_COLUMNS = ['id', 'name', 'joinCode', 'createdAt'] as const;
const MAX_JOIN_CODE_TRIES = 10;

export type GroupRow = Omit<Group, 'createdAt'> & { createdAt: Date };

/** Identifies a group and the user who claims to own it. */
interface Ownership {
  groupId: string;
  leaderId: string;
}

/** The same error covers an unknown, a closed and another leader's group, to reveal none of them. */
export function createOwnershipError(): ApiError {
  return new ApiError('forbidden', 'groupId is not an open group that the caller owns');
}

function matchOwnedGroup({
  groupId,
  leaderId,
}: Ownership): (eb: ExpressionBuilder<Tables, 'groups'>) => Expression<SqlBool> {
  return (eb) => eb.and({ id: groupId, leaderId, status: 'open' });
}

export function convertToGroup({ id, name, joinCode, createdAt }: GroupRow): Group {
  return { id, name, joinCode, createdAt: createdAt.toISOString() };
}

export async function assertGroupOwned(db: Database, ownership: Ownership): Promise<void> {
  await db
    .selectFrom('groups')
    .select('id')
    .where(matchOwnedGroup(ownership))
    .executeTakeFirstOrThrow(createOwnershipError);
}

export async function listOwnedGroups(db: Database, leaderId: string): Promise<GroupOverview[]> {
  const rows = await db
    .selectFrom('groups')
    .select(GROUP_COLUMNS)
    .select(
      sql<number[]>`array(select course_percent from users where group_id = groups.id)`.as(
        'coursePercents',
      ),
    )
    .where((eb) => eb.and({ leaderId, status: 'open' }))
    .orderBy('createdAt', 'desc')
    .execute();
  return rows.map((row) => ({
    ...convertToGroup(row),
    memberCount: row.coursePercents.length,
    averageCompletion: calculateAverage(row.coursePercents),
  }));
}

/** Calls `writeGroup` with new join codes until one does not collide with an open group's. */
async function writeWithUniqueJoinCode(
  { codeGenerator }: Context,
  writeGroup: (joinCode: string) => Promise<GroupRow>,
): Promise<Group> {
  for (let tryIndex = 0; tryIndex < MAX_JOIN_CODE_TRIES; tryIndex += 1) {
    try {
      return convertToGroup(await writeGroup(codeGenerator.generateJoinCode()));
    } catch (error) {
      if (!isConstraintViolation(error, 'groups_join_code_key')) throw error;
    }
  }
  throw new Error(`${MAX_JOIN_CODE_TRIES} generated join codes were all in use`);
}

/** The lock on the leader's row serializes their requests until the transaction ends. */
async function assertBelowGroupLimit(transaction: Database, leaderId: string): Promise<void> {
  await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', leaderId)
    .forNoKeyUpdate()
    .execute();
  const openGroups = await transaction
    .selectFrom('groups')
    .select('id')
    .where((eb) => eb.and({ leaderId, status: 'open' }))
    .execute();
  if (openGroups.length >= MAX_OPEN_GROUPS_PER_LEADER) {
    throw new ApiError('too_many_groups', `caller has ${MAX_OPEN_GROUPS_PER_LEADER} open groups`);
  }
}

export function insertGroup(context: Context, leaderId: string, name: string): Promise<Group> {
  return writeWithUniqueJoinCode(context, (joinCode) =>
    context.db.transaction().execute(async (transaction) => {
      await assertBelowGroupLimit(transaction, leaderId);
      return transaction
        .insertInto('groups')
        .values({ leaderId, name, joinCode, createdAt: context.clock.getCurrentTime() })
        .returning(GROUP_COLUMNS)
        .executeTakeFirstOrThrow();
    }),
  );
}

export function replaceJoinCode(context: Context, ownership: Ownership): Promise<Group> {
  return writeWithUniqueJoinCode(context, (joinCode) =>
    context.db
      .updateTable('groups')
      .set({ joinCode })
      .where(matchOwnedGroup(ownership))
      .returning(GROUP_COLUMNS)
      .executeTakeFirstOrThrow(createOwnershipError),
  );
}

/** The first update waits for joins in progress, so the second one releases their learners too. */
export async function closeOwnedGroup(db: Database, ownership: Ownership): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    await transaction
      .updateTable('groups')
      .set({ status: 'closed' })
      .where(matchOwnedGroup(ownership))
      .returning('id')
      .executeTakeFirstOrThrow(createOwnershipError);
    await transaction
      .updateTable('users')
      .set(NO_MEMBERSHIP)
      .where('groupId', '=', ownership.groupId)
      .execute();
  });
}
