import { ApiError } from '@money-quests/api';
import type { QueryResultRow } from 'pg';
import { hasTombstone } from '../accounts/deletion.ts';
import type { Context } from '../context.ts';
import type { Caller } from './token-service.ts';

/** A prepared statement that returns one row if `sessions` has the id $1, and none otherwise. */
export interface SessionStatement {
  name: string;
  text: string;
}

const SESSION_STATEMENT: SessionStatement = {
  name: 'session',
  text: 'select id from sessions where id = $1',
};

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

/** Runs `statement` with the session id as $1, then `values`. Throws if the session is revoked. */
export async function querySessionRow<Row extends QueryResultRow>(
  context: Context,
  caller: Caller,
  statement: SessionStatement,
  values: unknown[] = [],
): Promise<Row> {
  const { rows } = await context.pool.query<Row>({
    ...statement,
    values: [caller.sessionId, ...values],
  });
  const [row] = rows;
  if (!row) throw await createMissingSessionError(context, caller.userId);
  return row;
}

export async function assertSessionExists(context: Context, caller: Caller): Promise<void> {
  await querySessionRow(context, caller, SESSION_STATEMENT);
}
