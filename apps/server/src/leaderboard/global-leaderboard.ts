/*
 * The top entries are the same for every caller, and serializing them costs more than the rest of
 * the request. They are cached, and each request revalidates them against their rows' versions in
 * the statement that computes the caller's rank, so a response is never stale.
 */
import { LEADERBOARD_SIZE, type LeaderboardEntry } from '@money-quests/api';
import type { Context } from '../context.ts';
import { querySessionRow } from '../sessions/session-check.ts';
import type { Caller } from '../sessions/token-service.ts';
import { PUBLIC_COLUMNS_SQL } from './public-columns.ts';
import { CALLER_RANK_SQL } from './rank-counts.ts';

export interface LeaderboardCache {
  topEntries: { version: string; json: string };
}

interface LeaderboardRow extends Omit<LeaderboardEntry, 'rank'> {
  version: string;
  /** Null when `version` equals the cached version, which is $2. */
  entriesJson: string | null;
  /** Null when the caller is not on the global leaderboard. */
  rank: number | null;
}

const TOP_ROWS_SQL = `from users where rank_key is not null order by rank_key limit ${LEADERBOARD_SIZE}`;

const GLOBAL_SQL = `
    with top_rows as materialized (select array(select row_version ${TOP_ROWS_SQL})::text as version)
    select version,
      case when version <> $2 then (
        select coalesce(json_agg(entry), '[]')::text from (
          select row_number() over (order by rank_key rows unbounded preceding) as rank,
            ${PUBLIC_COLUMNS_SQL}
          ${TOP_ROWS_SQL}
        ) as entry
      ) end as "entriesJson",
      case when caller.rank_key is not null then (${CALLER_RANK_SQL})::integer end as rank,
      ${PUBLIC_COLUMNS_SQL}
    from top_rows, sessions join users caller on caller.id = sessions.user_id
    where sessions.id = $1`;

export function createLeaderboardCache(): LeaderboardCache {
  return { topEntries: { version: '', json: '' } };
}

export async function loadGlobalLeaderboard(context: Context, caller: Caller): Promise<Buffer> {
  const cachedEntries = context.leaderboardCache.topEntries;
  const row = await querySessionRow<LeaderboardRow>(context, caller, GLOBAL_SQL, [
    cachedEntries.version,
  ]);
  const { version, entriesJson, ...ownEntry } = row;
  const json = entriesJson ?? cachedEntries.json;
  context.leaderboardCache.topEntries = { version, json };
  const ownEntryJson = JSON.stringify(ownEntry.rank === null ? null : ownEntry);
  return Buffer.from(`{"entries":${json},"ownEntry":${ownEntryJson}}`);
}
