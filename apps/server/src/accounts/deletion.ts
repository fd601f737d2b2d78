import { hash } from 'node:crypto';
import type { Database } from '../db/database.ts';

function hashUserId(userId: string): string {
  return hash('sha256', userId);
}

/** Foreign keys delete the user's sessions, attempts and groups, and release the groups' members. */
export async function replaceUserWithTombstone(db: Database, userId: string): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('users').where('id', '=', userId).execute();
    await transaction
      .insertInto('tombstones')
      .values({ userIdHash: hashUserId(userId) })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

export async function hasTombstone(db: Database, userId: string): Promise<boolean> {
  const tombstone = await db
    .selectFrom('tombstones')
    .selectAll()
    .where('userIdHash', '=', hashUserId(userId))
    .executeTakeFirst();
  return tombstone !== undefined;
}
