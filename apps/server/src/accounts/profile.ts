import type { Profile } from '@money-quests/api';
import type { Context } from '../context.ts';
import { querySessionRow } from '../sessions/session-check.ts';
import type { Caller } from '../sessions/token-service.ts';

interface DateColumns {
  avatarChangedAt: Date | null;
  recoveryCodeExpiresAt: Date | null;
  createdAt: Date;
}
type ProfileRow = Omit<Profile, keyof DateColumns> & DateColumns;

const PROFILE_SQL = `
    select users.id, role, nickname, email, avatar, avatar_changed_at as "avatarChangedAt",
      total_points as "totalPoints", is_on_global_leaderboard as "isOnGlobalLeaderboard",
      recovery_code_expires_at as "recoveryCodeExpiresAt", created_at as "createdAt",
      (select json_build_object('id', id, 'name', name) from groups where id = group_id) as group
    from sessions join users on users.id = sessions.user_id
    where sessions.id = $1`;

export async function loadProfile(context: Context, caller: Caller): Promise<Profile> {
  const row = await querySessionRow<ProfileRow>(context, caller, PROFILE_SQL);
  return {
    ...row,
    avatarChangedAt: row.avatarChangedAt?.toISOString() ?? null,
    recoveryCodeExpiresAt:
      row.role === 'learner' ? (row.recoveryCodeExpiresAt?.toISOString() ?? null) : null,
    createdAt: row.createdAt.toISOString(),
  };
}
