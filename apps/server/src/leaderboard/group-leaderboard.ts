import { LEADERBOARD_SIZE } from '@money-quests/api';
import type { Context } from '../context.ts';
import { querySessionRow } from '../sessions/session-check.ts';
import type { Caller } from '../sessions/token-service.ts';
import { PUBLIC_COLUMNS_SQL } from './public-columns.ts';

const GROUP_SQL = `
  select (
    select json_build_object(
      'entries', coalesce(
        json_agg(entry order by rank) filter (where rank <= ${LEADERBOARD_SIZE}), '[]'
      ),
      'ownEntry', json_agg(entry) filter (where entry.nickname = caller.nickname) -> 0
    )
    from (
      select row_number() over (order by total_points desc, points_sequence) as rank,
        ${PUBLIC_COLUMNS_SQL}
      from users where group_id = caller.group_id
    ) as entry
  )::text as body
  from sessions join users caller on caller.id = sessions.user_id
  where sessions.id = $1`;

/** PostgreSQL builds the response body, which saves parsing and serializing 50 rows here. */
export async function loadGroupLeaderboard(context: Context, caller: Caller): Promise<Buffer> {
  const { body } = await querySessionRow<{ body: string }>(context, caller, GROUP_SQL);
  return Buffer.from(body);
}
