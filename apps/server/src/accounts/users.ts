import { ApiError } from '@money-quests/api';
import { normalizeNickname } from '@money-quests/rules/accounts';
import { summarizeMember } from '@money-quests/rules/groups';
import { EMPTY_PROGRESS } from '@money-quests/rules/progress';
import { sql, type Insertable, type Selectable } from 'kysely';
import type { Context } from '../context.ts';
import type { Database } from '../db/database.ts';
import { isConstraintViolation } from '../db/errors.ts';
import type { UsersTable } from '../db/tables.ts';
import { createMissingSessionError } from '../sessions/session-check.ts';

const ACCOUNT_COLUMNS = [
  'id',
  'email',
  'credentialHash',
  'pinLockedUntil',
  'recoveryCodeHash',
  'recoveryCodeCiphertext',
  'recoveryCodeExpiresAt',
] as const;

/** The columns of a user that authentication reads. */
export type Account = Pick<Selectable<UsersTable>, (typeof ACCOUNT_COLUMNS)[number]>;

type NewUser = Pick<Insertable<UsersTable>, 'role' | 'nickname' | keyof Account>;

export function findLearner(db: Database, nickname: string): Promise<Account | undefined> {
  return db
    .selectFrom('users')
    .select(ACCOUNT_COLUMNS)
    .where(sql`lower(nickname)`, '=', normalizeNickname(nickname))
    .executeTakeFirst();
}

export function findLeader(db: Database, email: string): Promise<Account | undefined> {
  return db
    .selectFrom('users')
    .select(ACCOUNT_COLUMNS)
    .where('email', '=', email)
    .executeTakeFirst();
}

export async function loadAccount(context: Context, userId: string): Promise<Account> {
  const account = await context.db
    .selectFrom('users')
    .select(ACCOUNT_COLUMNS)
    .where('id', '=', userId)
    .executeTakeFirst();
  if (!account) throw await createMissingSessionError(context, userId);
  return account;
}

/** Rethrows `error`, as an ApiError if it reports a duplicate nickname or e-mail address. */
export function rethrowDuplicateName(error: unknown): never {
  if (isConstraintViolation(error, 'users_nickname_key')) {
    throw new ApiError('nickname_taken', 'nickname belongs to another account');
  }
  if (isConstraintViolation(error, 'users_email_key')) {
    throw new ApiError('email_taken', 'email belongs to another account');
  }
  throw error;
}

/** Returns the id of the new user. */
export async function insertUser(context: Context, user: NewUser): Promise<string> {
  const now = context.clock.getCurrentTime();
  const { id } = await context.db
    .insertInto('users')
    .values({
      ...user,
      isOnGlobalLeaderboard: user.role === 'learner',
      progress: JSON.stringify(EMPTY_PROGRESS),
      summary: JSON.stringify(summarizeMember(context.course, EMPTY_PROGRESS)),
      summaryCourseHash: context.courseHash,
      createdAt: now,
      lastActiveAt: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow()
    .catch(rethrowDuplicateName);
  return id;
}
