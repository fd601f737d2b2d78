import type { AvatarChange } from '@money-quests/api';
import type { Avatar } from '@money-quests/rules/avatars';
import type { DeviceServices } from '@/services/device-services';
import { getProfile } from '@/storage/accounts';
import type { SqlExecutor } from '@/storage/database';
import { deleteEntityItems, hasEntity, listPendingItems } from './pending-sync';
import type { SyncEngine } from './sync-engine';

interface AvatarContext extends Pick<DeviceServices, 'clock' | 'createId' | 'database'> {
  accountId: string;
  syncEngine: SyncEngine;
}

export async function findQueuedAvatarChange(
  executor: SqlExecutor,
  accountId: string,
): Promise<AvatarChange | undefined> {
  const items = await listPendingItems(executor, accountId);
  return items.filter((item) => hasEntity(item, 'avatar')).findLast((item) => !item.isRejected)
    ?.payload;
}

/** Later than every change that the device knows, so that a slow clock cannot void a new one. */
async function getNextChangeTime({ accountId, clock, database }: AvatarContext): Promise<string> {
  const queuedChange = await findQueuedAvatarChange(database, accountId);
  const { avatarChangedAt } = await getProfile(database, accountId);
  const lowerBoundsMs = [queuedChange?.changedAt, avatarChangedAt].map((changedAt) =>
    changedAt ? Date.parse(changedAt) + 1 : 0,
  );
  return new Date(Math.max(clock.getCurrentTime().getTime(), ...lowerBoundsMs)).toISOString();
}

/** Replaces any queued change, which a retry could otherwise deliver after this one. */
export async function saveAvatar(context: AvatarContext, avatar: Avatar): Promise<void> {
  const change = { id: context.createId(), avatar, changedAt: await getNextChangeTime(context) };
  await context.syncEngine.enqueueWrite('avatar', change, (transaction) =>
    deleteEntityItems(transaction, context.accountId, 'avatar'),
  );
}
