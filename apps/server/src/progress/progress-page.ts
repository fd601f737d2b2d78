import { PROGRESS_PAGE_SIZE, type ProgressPage } from '@money-quests/api';
import type { AttemptResult } from '@money-quests/rules/progress';
import type { Context } from '../context.ts';
import { querySessionRow, type SessionStatement } from '../sessions/session-check.ts';
import type { Caller } from '../sessions/token-service.ts';
import { convertToAvatarChange, type AvatarColumns } from './avatar.ts';

interface PageRow extends AvatarColumns {
  results: AttemptResult[];
  startedActivityIds: string[];
  totalPoints: number;
}

/**
 * The cursor ($2) is the id of the last result that the device has pulled. An unknown id, as after
 * a database restore, starts from the first result. The extra row shows that more pages exist.
 */
const PAGE_STATEMENT: SessionStatement = {
  name: 'progress-page',
  text: `
    select
      avatar, avatar_change_id as "avatarChangeId", avatar_changed_at as "avatarChangedAt",
      started_activity_ids as "startedActivityIds", total_points as "totalPoints",
      array_to_json(array(
        select result from attempts
        where user_id = users.id and receipt_sequence > coalesce(cursor_attempt.receipt_sequence, 0)
        order by receipt_sequence
        limit ${PROGRESS_PAGE_SIZE + 1}
      )) as results
    from sessions
    join users on users.id = sessions.user_id
    left join attempts cursor_attempt on (cursor_attempt.user_id, cursor_attempt.id) = (users.id, $2)
    where sessions.id = $1`,
};

export async function loadProgressPage(
  context: Context,
  caller: Caller,
  cursor: string | null = null,
): Promise<ProgressPage> {
  const row = await querySessionRow<PageRow>(context, caller, PAGE_STATEMENT, [cursor]);
  const results = row.results.slice(0, PROGRESS_PAGE_SIZE);
  return {
    results,
    cursor: results.at(-1)?.id ?? cursor,
    hasMore: row.results.length > PROGRESS_PAGE_SIZE,
    startedActivityIds: row.startedActivityIds,
    avatarChange: convertToAvatarChange(row),
    totalPoints: row.totalPoints,
  };
}
