import type { Context } from '../context.ts';
import { querySessionRow } from '../sessions/session-check.ts';
import type { Caller } from '../sessions/token-service.ts';

const ACTIVITY_START_SQL = `
    update users
    set started_activity_ids = array_append(array_remove(started_activity_ids, $2), $2),
      last_active_at = $3
    from sessions
    where sessions.id = $1 and users.id = sessions.user_id
    returning users.id`;

export async function recordActivityStart(
  context: Context,
  caller: Caller,
  activityId: string,
): Promise<void> {
  const now = context.clock.getCurrentTime();
  await querySessionRow(context, caller, ACTIVITY_START_SQL, [activityId, now]);
}
