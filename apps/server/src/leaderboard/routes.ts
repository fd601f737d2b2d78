import { LEADERBOARD_SIZE, type LeaderboardScope } from '@money-quests/api';
import type { Handler } from '../http/handler.ts';
import { querySessionRow, type SessionStatement } from '../sessions/session-check.ts';
import { CALLER_RANK_SQL } from './rank-counts.ts';

/** The only columns of a user that a leaderboard shows. */
const PUBLIC_COLUMNS_SQL = 'nickname, avatar, total_points as "totalPoints"';

const GLOBAL_SQL = `
  select json_build_object(
    'entries', (
      select coalesce(json_agg(entry), '[]') from (
        select row_number() over (order by rank_key rows unbounded preceding) as rank,
          ${PUBLIC_COLUMNS_SQL}
        from users where rank_key is not null
        order by rank_key limit ${LEADERBOARD_SIZE}
      ) as entry
    ),
    'ownEntry', (
      select to_json(entry) from (select ${CALLER_RANK_SQL} as rank, ${PUBLIC_COLUMNS_SQL}) as entry
      where caller.rank_key is not null
    )
  )::text as body
  from sessions join users caller on caller.id = sessions.user_id
  where sessions.id = $1`;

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

const STATEMENTS: Record<LeaderboardScope, SessionStatement> = {
  global: { name: 'global-leaderboard', text: GLOBAL_SQL },
  group: { name: 'group-leaderboard', text: GROUP_SQL },
};

/** PostgreSQL builds the response body, which saves parsing and serializing 50 rows here. */
export const getLeaderboard: Handler<'getLeaderboard'> = async (context, { caller, query }) => {
  const row = await querySessionRow<{ body: string }>(context, caller, STATEMENTS[query.scope]);
  return Buffer.from(row.body);
};
