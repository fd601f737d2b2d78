/*
 * Most of a push's cost is per statement: the round trip, the executor's start-up and the commit.
 * Pushes that arrive together therefore share one read and one write.
 */
import type { MemberSummary } from '@money-quests/rules/groups';
import type { AttemptResult, Progress } from '@money-quests/rules/progress';
import type pg from 'pg';
import { createBatcher, type BatchRow } from '../db/batcher.ts';
import { queryPrepared } from '../db/prepared-statements.ts';

interface ProgressRead {
  sessionId: string;
  resultId: string;
}

interface ProgressRow {
  rowVersion: string;
  progress: Progress;
  /** The result already stored under `resultId`, if any. */
  storedResult: AttemptResult | null;
}

interface ResultWrite {
  userId: string;
  rowVersion: string;
  result: AttemptResult;
  progress: Progress;
  summary: MemberSummary;
  receivedAt: Date;
}

export interface ProgressQueries {
  /** Returns undefined if the session is revoked. */
  readProgress(read: ProgressRead): Promise<ProgressRow | undefined>;
  /** Returns undefined, and writes nothing, if the user's row is locked or has another version. */
  writeResult(write: ResultWrite): Promise<object | undefined>;
}

const READ_SQL = `
  select input.position::integer, row_version as "rowVersion", progress, (
    select result from attempts where user_id = users.id and id = input.result_id
  ) as "storedResult"
  from unnest($1::uuid[], $2::uuid[]) with ordinality as input (session_id, result_id, position)
  join sessions on sessions.id = input.session_id
  join users on users.id = sessions.user_id`;

/**
 * It skips locked rows, so a batch neither deadlocks nor waits for one learner. Of several inputs
 * for one learner, the update applies and returns only one. The progress documents are the lines
 * of $2, because PostgreSQL would parse them three times as part of $1.
 */
const WRITE_SQL = `
  with input as materialized (
    select input.* from rows from (
      json_to_recordset($1) as (
        "userId" uuid, "rowVersion" bigint, result json, summary json, "receivedAt" timestamptz
      ),
      unnest(string_to_array($2, E'\\n'))
    ) with ordinality
      as input (user_id, row_version, result, summary, received_at, progress, position)
    join users on users.id = input.user_id and users.row_version = input.row_version
    for no key update of users skip locked
  ), updated as (
    update users
    set progress = input.progress::json, summary = input.summary, summary_course_hash = $3,
      total_points = (input.summary ->> 'totalPoints')::integer, last_active_at = received_at
    from input where id = input.user_id
    returning user_id, result, position
  ), inserted as (
    insert into attempts (user_id, id, result)
    select user_id, (result ->> 'id')::uuid, result from updated
  )
  select position::integer from updated`;

export function createProgressQueries(pool: pg.Pool, courseHash: string): ProgressQueries {
  return {
    readProgress: createBatcher((reads: ProgressRead[]) =>
      queryPrepared<ProgressRow & BatchRow>(pool, READ_SQL, [
        reads.map((read) => read.sessionId),
        reads.map((read) => read.resultId),
      ]),
    ),
    writeResult: createBatcher((writes: ResultWrite[]) =>
      queryPrepared<BatchRow>(pool, WRITE_SQL, [
        JSON.stringify(writes.map(({ progress, ...fields }) => fields)),
        writes.map(({ progress }) => JSON.stringify(progress)).join('\n'),
        courseHash,
      ]),
    ),
  };
}
