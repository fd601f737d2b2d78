import { createRange } from '@money-quests/rules/collections';
import { createRandom } from '@money-quests/rules/random';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../../test/index.ts';
import { CALLER_RANK_SQL, deleteEmptyRankCounts, foldRankChanges } from './rank-counts.ts';

const LEARNER_COUNT = 400;
/** Few values give large ties. 63 and 64 are on either side of a band boundary. */
const POINT_VALUES = [0, 0, 0, 1, 63, 64, 65, 700, 5000, 5000];

const server = await startTestServer({ environment: { DATABASE_POOL_SIZE: '6' } });
afterAll(() => server.close());
const { db, pool } = server.context;

function insertLearner(index: number, totalPoints: number) {
  return pool.query(
    `insert into users (role, nickname, total_points, credential_hash, progress, summary,
       summary_course_hash, is_on_global_leaderboard, created_at, last_active_at)
     values ('learner', $1, $2, '', '{}', '{}', '', true, now(), now())
     on conflict do nothing`,
    [`learner_${index}`, totalPoints],
  );
}

/** Compares every learner's rank with count(*) in one snapshot. */
async function listWrongRanks() {
  const { rows } = await pool.query(`
    select * from (
      select nickname, ${CALLER_RANK_SQL} as actual,
        count(*) over (order by total_points desc, points_sequence) as expected
      from users caller where is_on_global_leaderboard
    ) as ranks
    where actual is distinct from expected`);
  return rows;
}

async function writeRandomChanges(seed: number) {
  const random = createRandom(seed);
  for (let writeIndex = 0; writeIndex < 250; writeIndex += 1) {
    const index = random.nextInteger(0, LEARNER_COUNT - 1);
    const totalPoints = random.pickItem(POINT_VALUES);
    const update = db.updateTable('users').where('nickname', '=', `learner_${index}`);
    const writeChange = random.pickItem<() => Promise<unknown>>([
      () => update.set({ totalPoints }).execute(),
      () => update.set({ isOnGlobalLeaderboard: random.pickItem([true, false]) }).execute(),
      () => db.deleteFrom('users').where('nickname', '=', `learner_${index}`).execute(),
      () => insertLearner(index, totalPoints),
    ]);
    await writeChange();
  }
}

beforeAll(async () => {
  const random = createRandom(1);
  for (const index of createRange(LEARNER_COUNT)) {
    // Gaps spread the keys over sequence blocks of every size.
    await pool.query(
      `select setval('user_points_sequence', nextval('user_points_sequence') + $1)`,
      [random.pickItem([0, 0, 0, 0, 50, 3000, 100_000])],
    );
    await insertLearner(index, random.pickItem(POINT_VALUES));
  }
});

test('ranks equal count(*) when the log is folded', async () => {
  await foldRankChanges(db);
  expect(await db.selectFrom('rankChanges').selectAll().execute()).toEqual([]);
  expect(await listWrongRanks()).toEqual([]);
});

test('ranks equal count(*) during concurrent writes and folds', async () => {
  let isWriting = true;
  async function runWriters() {
    await Promise.all([1, 2, 3].map(writeRandomChanges)).finally(() => (isWriting = false));
  }
  async function runFolds() {
    while (isWriting) {
      await foldRankChanges(db);
      await deleteEmptyRankCounts(db);
    }
  }
  async function checkRanks() {
    while (isWriting) expect(await listWrongRanks()).toEqual([]);
  }

  await Promise.all([runWriters(), runFolds(), runFolds(), checkRanks()]);
  expect(await listWrongRanks()).toEqual([]);
});
