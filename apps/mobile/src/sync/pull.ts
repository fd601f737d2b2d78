import { updateProfile } from '@/storage/accounts';
import { markResultsUnpulled, upsertPulledResult } from '@/storage/attempt-results';
import { findProgressCursor, saveProgressCursor } from '@/storage/progress-cursor';
import { insertStartedActivity } from '@/storage/started-activities';
import type { SyncContext } from './sync-context';

/** Results merge by id into a grow-only set, so a pull never lowers a best score. */
export async function pullProgress({
  accountId,
  database,
  sharedStore,
}: SyncContext): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const cursor = await findProgressCursor(database, accountId);
    const page = await sharedStore.pullProgress({ query: { cursor } });
    await database.runTransaction(async (transaction) => {
      if (page.isFirstPage) await markResultsUnpulled(transaction, accountId);
      for (const result of page.results) await upsertPulledResult(transaction, accountId, result);
      for (const activityId of page.startedActivityIds) {
        await insertStartedActivity(transaction, accountId, activityId);
      }
      await saveProgressCursor(transaction, accountId, page.cursor);
    });
    hasMore = page.hasMore;
  }
}

/** Copies the account's server state into the local database. */
export async function pullAccount(context: SyncContext): Promise<void> {
  const profile = await context.sharedStore.getProfile();
  await updateProfile(context.database, context.accountId, profile);
  if (profile.role === 'learner') await pullProgress(context);
}
