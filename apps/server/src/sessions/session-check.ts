import { ApiError } from '@money-quests/api';
import type { QueryResultRow } from 'pg';
import { hasTombstone } from '../accounts/deletion.ts';
import type { Context } from '../context.ts';
import { queryPrepared } from '../db/prepared-statements.ts';
import type { Caller } from './token-service.ts';

const SESSION_SQL = 'select id from sessions where id = $1';

/** Tells a revoked session from a deleted account, which the device handles differently. */
export async function createMissingSessionError(
  { db }: Context,
  userId: string,
): Promise<ApiError> {
  const user = await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .executeTakeFirst();
  if (user) return new ApiError('session_expired', 'session is expired or revoked');
  return (await hasTombstone(db, userId))
    ? new ApiError('account_deleted', 'account was deleted by its owner')
    : new ApiError('account_unknown', 'account does not exist');
}

/**
 * Runs `statement` with the session id as $1, then `values`, and throws if the session is revoked.
 * `statement` must return one row if `sessions` has that id, and none otherwise.
 */
export async function querySessionRow<Row extends QueryResultRow>(
  context: Context,
  caller: Caller,
  statement: string,
  values: unknown[] = [],
): Promise<Row> {
  const { rows } = await queryPrepared<Row>(context.pool, statement, [caller.sessionId, ...values]);
  const [row] = rows;
  if (!row) throw await createMissingSessionError(context, caller.userId);
  return row;
}

export async function assertSessionExists(context: Context, caller: Caller): Promise<void> {
  await querySessionRow(context, caller, SESSION_SQL);
}
