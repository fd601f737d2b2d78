import type { AvatarChange } from '@money-quests/api';
import type { Attempt, Review } from '@money-quests/rules/progress';
import { updateProfile } from '@/storage/accounts';
import { deleteResult, upsertResult } from '@/storage/attempt-results';
import type { SyncContext } from './sync-context';

/** The payload of each queued entity. A new entity needs a line here and a handler below. */
export interface SyncPayloads {
  attempt: Attempt;
  review: Review;
  activityStart: { activityId: string };
  avatar: AvatarChange;
}
export type SyncEntity = keyof SyncPayloads;

interface EntityHandler<Payload> {
  /** Sends the payload and stores the response. It may run more than once per payload. */
  push(context: SyncContext, payload: Payload): Promise<void>;
  /** Undoes the local write after the server denies permission. */
  revert?(context: SyncContext, payload: Payload): Promise<void>;
}

const ENTITY_HANDLERS: { [Entity in SyncEntity]: EntityHandler<SyncPayloads[Entity]> } = {
  attempt: {
    async push({ accountId, database, sharedStore }, attempt) {
      const { result } = await sharedStore.pushProgress({ body: attempt });
      await upsertResult(database, accountId, result);
    },
    revert: ({ accountId, database }, attempt) => deleteResult(database, accountId, attempt.id),
  },
  review: {
    async push({ accountId, database, sharedStore }, review) {
      const { result } = await sharedStore.pushReview({ body: review });
      await upsertResult(database, accountId, result);
    },
    revert: ({ accountId, database }, review) => deleteResult(database, accountId, review.id),
  },
  activityStart: {
    async push({ sharedStore }, activityStart) {
      await sharedStore.pushActivityStart({ body: activityStart });
    },
  },
  avatar: {
    async push({ accountId, database, sharedStore }, change) {
      const { avatar, changedAt } = await sharedStore.pushAvatar({ body: change });
      await updateProfile(database, accountId, { avatar, avatarChangedAt: changedAt });
    },
  },
};

export function getEntityHandler<Entity extends SyncEntity>(
  entity: Entity,
): EntityHandler<SyncPayloads[Entity]> {
  return ENTITY_HANDLERS[entity];
}
