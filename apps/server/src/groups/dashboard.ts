/*
 * Leaders poll the dashboard every five seconds, and most polls find no change. The compressed
 * body is cached per group and revalidated on each request against the members' row versions.
 * All users draw versions from one ascending sequence, so any update, join or departure changes
 * their count or their sum, whichever process made it.
 */
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { GroupDashboard } from '@money-quests/api';
import { sumBy } from '@money-quests/rules/math';
import { LRUCache } from 'lru-cache';
import type { Context } from '../context.ts';
import { querySessionRow } from '../sessions/session-check.ts';
import type { Caller } from '../sessions/token-service.ts';
import { convertToGroup, createOwnershipError, type GroupRow } from './groups.ts';
import { convertToGroupMember, listMemberRows } from './members.ts';

const MAX_CACHE_BYTES = 8 * 1024 * 1024;

const compressWithGzip = promisify(gzip);

interface SerializedDashboard {
  version: string;
  gzippedJson: Buffer;
}

export type DashboardCache = LRUCache<string, SerializedDashboard>;

/** `id` is null when the caller does not own the group. */
type VersionRow = { id: null } | (GroupRow & { memberCount: number; rowVersionSum: number });

const VERSION_SQL = `
    select groups.id, name, join_code as "joinCode", created_at as "createdAt", members.*
    from sessions
    left join groups on groups.id = $2 and leader_id = sessions.user_id and status = 'open'
    cross join lateral (
      select count(*)::integer as "memberCount",
        coalesce(sum(row_version), 0)::double precision as "rowVersionSum"
      from users where group_id = groups.id
    ) as members
    where sessions.id = $1`;

export function createDashboardCache(): DashboardCache {
  return new LRUCache({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: ({ gzippedJson }) => gzippedJson.length,
  });
}

function formatVersion(joinCode: string, memberCount: number, rowVersionSum: number): string {
  return `${joinCode}:${memberCount}:${rowVersionSum}`;
}

async function buildDashboard({ db }: Context, group: GroupRow): Promise<SerializedDashboard> {
  const rows = await listMemberRows(db, group.id);
  const dashboard: GroupDashboard = {
    group: convertToGroup(group),
    members: rows.map(convertToGroupMember),
  };
  // The version comes from these rows, which can be newer than the caller's version query.
  const rowVersionSum = sumBy(rows, (row) => Number(row.rowVersion));
  const version = formatVersion(group.joinCode, rows.length, rowVersionSum);
  return { version, gzippedJson: await compressWithGzip(JSON.stringify(dashboard)) };
}

export async function loadDashboard(
  context: Context,
  caller: Caller,
  groupId: string,
): Promise<SerializedDashboard> {
  const group = await querySessionRow<VersionRow>(context, caller, VERSION_SQL, [groupId]);
  if (group.id === null) throw createOwnershipError();

  const version = formatVersion(group.joinCode, group.memberCount, group.rowVersionSum);
  const cachedDashboard = context.dashboardCache.get(group.id);
  if (cachedDashboard?.version === version) return cachedDashboard;

  const dashboard = await buildDashboard(context, group);
  context.dashboardCache.set(group.id, dashboard);
  return dashboard;
}
