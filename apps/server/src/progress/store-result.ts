import type { AttemptReceipt } from '@money-quests/api';
import { summarizeMember } from '@money-quests/rules/groups';
import {
  applyAttemptResult,
  getTotalPoints,
  type AttemptResult,
  type Progress,
} from '@money-quests/rules/progress';
import type { Context } from '../context.ts';
import { querySessionRow, type SessionStatement } from '../sessions/session-check.ts';
import type { Caller } from '../sessions/token-service.ts';

interface LearnerRow {
  rowVersion: string;
  progress: Progress;
  /** The result already stored under the attempt's id, if any. */
  storedResult: AttemptResult | null;
}

const READ_STATEMENT: SessionStatement = {
  name: 'read-learner-progress',
  text: `
    select row_version as "rowVersion", progress, attempts.result as "storedResult"
    from sessions
    join users on users.id = sessions.user_id
    left join attempts on attempts.user_id = users.id and attempts.id = $2
    where sessions.id = $1`,
};

/** One statement, and so one transaction. It writes nothing if `row_version` is no longer $2. */
const WRITE_STATEMENT = {
  name: 'write-attempt-result',
  text: `
    with learner as (
      update users
      set progress = $3, summary = $4, summary_course_hash = $5, total_points = $6,
        last_active_at = $7
      where id = $1 and row_version = $2
      returning id
    )
    insert into attempts (user_id, id, result) select id, $8, $9 from learner`,
};

/**
 * Stores `result` once per id, with the progress and summary derived from it. Optimistic locking
 * keeps this to two round trips. A retry means that another write committed, so retries are finite.
 */
export async function storeResult(
  context: Context,
  caller: Caller,
  result: AttemptResult,
): Promise<AttemptReceipt> {
  const learner = await querySessionRow<LearnerRow>(context, caller, READ_STATEMENT, [result.id]);
  if (learner.storedResult) {
    return { result: learner.storedResult, totalPoints: getTotalPoints(learner.progress) };
  }

  const progress = applyAttemptResult(learner.progress, result);
  const summary = summarizeMember(context.course, progress);
  const { rowCount } = await context.pool.query({
    ...WRITE_STATEMENT,
    values: [
      caller.userId,
      learner.rowVersion,
      JSON.stringify(progress),
      JSON.stringify(summary),
      context.courseHash,
      summary.totalPoints,
      context.clock.getCurrentTime(),
      result.id,
      JSON.stringify(result),
    ],
  });
  if (rowCount === 0) return storeResult(context, caller, result);
  return { result, totalPoints: summary.totalPoints };
}
