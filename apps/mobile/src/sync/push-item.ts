import { hasErrorCode, type ApiErrorCode } from '@money-quests/api';
import { getEntityHandler } from './entities';
import {
  deletePendingItem,
  incrementTries,
  markItemRejected,
  type PendingSync,
} from './pending-sync';
import type { SyncContext } from './sync-context';

export type PushOutcome = 'sent' | 'discarded' | 'rejected' | 'deferred';

/** The server will never accept this payload. */
const INVALID_PAYLOAD_CODES: ApiErrorCode[] = [
  'invalid_attempt',
  'invalid_request',
  'payload_too_large',
];

/** An upgraded server may accept this payload, and the current one may accept the next item. */
const DEFERRAL_CODES: ApiErrorCode[] = [
  'newer_revision',
  'unknown_activity',
  'not_found',
  'internal_error',
];

/** Rethrows the errors that every other item would also get, such as a timeout or status 503. */
export async function pushItem(context: SyncContext, item: PendingSync): Promise<PushOutcome> {
  const { database } = context;
  const handler = getEntityHandler(item.entity);
  try {
    await handler.push(context, item.payload);
    await deletePendingItem(database, item.id);
    return 'sent';
  } catch (error) {
    if (hasErrorCode(error, 'forbidden')) {
      await handler.revert?.(context, item.payload);
      await deletePendingItem(database, item.id);
      return 'discarded';
    }
    await incrementTries(database, item.id);
    if (hasErrorCode(error, ...INVALID_PAYLOAD_CODES)) {
      await markItemRejected(database, item.id);
      return 'rejected';
    }
    if (hasErrorCode(error, ...DEFERRAL_CODES)) return 'deferred';
    throw error;
  }
}
