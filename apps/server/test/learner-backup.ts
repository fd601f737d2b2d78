import { sql } from 'kysely';
import type { Database } from '../src/db/database.ts';

const RESTORED_COLUMNS = sql.raw(`avatar, avatar_change_id, avatar_changed_at, started_activity_ids,
  progress, summary, summary_course_hash, total_points`);

/**
 * Returns the function that rolls the learner's progress, results and sessions back to their
 * current state, as restoring a database dump would.
 */
export async function backUpLearner(db: Database, userId: string): Promise<() => Promise<void>> {
  const { rows } = await sql<{ userJson: string; receiptIds: string[]; sessionIds: string[] }>`
    select row_to_json(users)::text as user_json,
      array(select receipt_id from attempts where user_id = users.id) as receipt_ids,
      array(select id from sessions where user_id = users.id) as session_ids
    from users where id = ${userId}`.execute(db);
  const { userJson, receiptIds, sessionIds } = rows[0]!;

  return async () => {
    await sql`
      with
        later_attempts as (delete from attempts where user_id = ${userId} and receipt_id <> all(${receiptIds})),
        later_sessions as (delete from sessions where user_id = ${userId} and id <> all(${sessionIds}))
      update users
      set (${RESTORED_COLUMNS}) = (select ${RESTORED_COLUMNS} from json_populate_record(null::users, ${userJson}))
      where id = ${userId}`.execute(db);
  };
}
