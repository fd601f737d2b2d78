/*
 * A learner's rank is one more than the number of lower `rank_key` values. Counting those rows is
 * linear in the number of learners, so `rank_counts` holds the count per key prefix at five prefix
 * lengths, like the levels of a radix tree. A rank sums the earlier siblings at each level, and
 * counts rows only inside the learner's own leaf of 64 keys.
 *
 * Writers would contend for the upper counters, so a trigger only appends to `rank_changes`, and a
 * background task folds that log into `rank_counts`. A rank includes the unfolded changes and is
 * read in one statement, hence from one snapshot, so it is exact at all times.
 */
import { sql } from 'kysely';
import type { Database } from '../db/database.ts';

const LEAF_SHIFT = 6;

/** From root to leaf: bands of 64 points, one points value, then three sizes of sequence block. */
const LEVELS_SQL = `
  (values (46, 60), (40, 46), (18, 40), (12, 18), (${LEAF_SHIFT}, 12))
  as level (shift, parent_shift)`;

/** An SQL expression for the global rank of the `users` row that has the alias `caller`. */
export const CALLER_RANK_SQL = `
  1 + (
    select coalesce(sum((
      select sum(learner_count) from rank_counts
      where shift = level.shift
        and prefix >= (caller.rank_key >> level.parent_shift) << (level.parent_shift - level.shift)
        and prefix < caller.rank_key >> level.shift
    )), 0)
    from ${LEVELS_SQL}
  ) + (
    select coalesce(sum(delta), 0) from rank_changes
    where rank_key < (caller.rank_key >> ${LEAF_SHIFT}) << ${LEAF_SHIFT}
  ) + (
    select count(*) from users
    where rank_key >= (caller.rank_key >> ${LEAF_SHIFT}) << ${LEAF_SHIFT}
      and rank_key < caller.rank_key
  )`;

const FOLD_STATEMENT = sql`
  with changes as (delete from rank_changes returning rank_key, delta)
  insert into rank_counts (shift, prefix, learner_count)
  select shift, rank_key >> shift, sum(delta)
  from changes cross join ${sql.raw(LEVELS_SQL)}
  group by shift, rank_key >> shift
  having sum(delta) <> 0
  on conflict (shift, prefix)
  do update set learner_count = rank_counts.learner_count + excluded.learner_count`;

/** Serializes the writers of `rank_counts` across processes, which prevents deadlocks. */
const LOCK_STATEMENT = sql`select pg_advisory_xact_lock(hashtext('rank_counts'))`;

export async function foldRankChanges(db: Database): Promise<void> {
  const change = await db.selectFrom('rankChanges').select('delta').limit(1).executeTakeFirst();
  if (!change) return;
  await db.transaction().execute(async (transaction) => {
    await LOCK_STATEMENT.execute(transaction);
    await FOLD_STATEMENT.execute(transaction);
  });
  // Every rank query scans the log, and autovacuum removes its dead rows only once a minute.
  await sql`vacuum (skip_locked) rank_changes`.execute(db);
}

export async function deleteEmptyRankCounts(db: Database): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    await LOCK_STATEMENT.execute(transaction);
    await transaction.deleteFrom('rankCounts').where('learnerCount', '=', 0).execute();
  });
}
