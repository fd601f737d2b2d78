import type { AvatarChange } from '@money-quests/api';
import { clamp } from 'date-fns/clamp';
import { sql, type Selectable, type SqlBool } from 'kysely';
import type { Context } from '../context.ts';
import type { UsersTable } from '../db/tables.ts';
import { createMissingSessionError } from '../sessions/session-check.ts';

const AVATAR_COLUMNS = ['avatar', 'avatarChangeId', 'avatarChangedAt'] as const;
export type AvatarColumns = Pick<Selectable<UsersTable>, (typeof AVATAR_COLUMNS)[number]>;

const UNIX_EPOCH = new Date(0);

export function convertToAvatarChange(columns: AvatarColumns): AvatarChange | null {
  const { avatar, avatarChangeId: id, avatarChangedAt: changedAt } = columns;
  return avatar && id && changedAt ? { id, avatar, changedAt: changedAt.toISOString() } : null;
}

async function loadAvatarChange(context: Context, userId: string): Promise<AvatarChange> {
  const columns = await context.db
    .selectFrom('users')
    .select(AVATAR_COLUMNS)
    .where('id', '=', userId)
    .executeTakeFirst();
  const change = columns && convertToAvatarChange(columns);
  if (!change) throw await createMissingSessionError(context, userId);
  return change;
}

/** Stores `change` if it is later than the stored change. Returns the later of the two. */
export async function applyAvatarChange(
  context: Context,
  userId: string,
  change: AvatarChange,
): Promise<AvatarChange> {
  const now = context.clock.getCurrentTime();
  const changedAt = clamp(change.changedAt, { start: UNIX_EPOCH, end: now });
  const { numUpdatedRows } = await context.db
    .updateTable('users')
    .set({
      avatar: JSON.stringify(change.avatar),
      avatarChangeId: change.id,
      avatarChangedAt: changedAt,
    })
    .where('id', '=', userId)
    // A repeated change keeps the time that its first receipt capped.
    .where('avatarChangeId', 'is distinct from', change.id)
    .where(
      sql<SqlBool>`(avatar is null
        or (avatar_changed_at, avatar_change_id) < (${changedAt}, ${change.id}))`,
    )
    .executeTakeFirst();
  if (numUpdatedRows === 0n) return loadAvatarChange(context, userId);
  return { ...change, changedAt: changedAt.toISOString() };
}
