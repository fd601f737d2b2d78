import { hash } from 'node:crypto';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import {
  createFixtureCourse,
  createFrozenClock,
  createGroupWithMember,
  createLeader,
  createLearner,
  createQuizAttempt,
  getOutcome,
  PASSWORD,
  PIN,
  startTestServer,
  type TestServer,
} from '../../test/index.ts';
import { deleteEmptyRankCounts, foldRankChanges } from '../leaderboard/rank-counts.ts';
import { REQUEST_BATCH_SIZE } from '../limits/request-limiter.ts';

const clock = createFrozenClock();
const services = { clock, course: createFixtureCourse() };
const server = await startTestServer({ services });
afterAll(() => server.close());

async function createDeletedLearner() {
  const learner = await createLearner(server);
  await learner.client.pushAttempt({ body: createQuizAttempt(100) });
  await learner.client.deleteAccount({ body: { pin: PIN } });
  return learner;
}

async function listAllRows({ context: { pool } }: TestServer) {
  const tables = await pool.query(
    `select tablename from pg_tables where schemaname = 'public' and tablename not like 'kysely%'`,
  );
  const results = await Promise.all(tables.rows.map((row) => pool.query(`table ${row.tablename}`)));
  return results.flatMap((result) => result.rows);
}

test('a deleted learner cannot sign in', async () => {
  const { nickname, client } = await createDeletedLearner();
  const signIn = client.signInLearner({ body: { nickname, pin: PIN } });
  expect(await getOutcome(signIn)).toBe('invalid_credentials');
});

test('a deleted learner is absent from the leaderboard', async () => {
  const { nickname } = await createDeletedLearner();
  const { client } = await createLearner(server);
  const { entries } = await client.getLeaderboard({ query: { scope: 'global' } });
  expect(entries.map((entry) => entry.nickname)).not.toContain(nickname);
});

test('another device learns of the deletion, even a year later', async () => {
  const learner = await createDeletedLearner();
  clock.advanceTime({ years: 1 });
  expect(await getOutcome(learner.client.getProfile())).toBe('account_deleted');
});

test("a reused nickname does not inherit the deleted account's sessions", async () => {
  const learner = await createDeletedLearner();
  await createLearner(server, learner.nickname);
  expect(await getOutcome(learner.client.getProfile())).toBe('account_deleted');
});

test('a wrong password does not delete a leader', async () => {
  const { client } = await createLeader(server);
  const deletion = client.deleteAccount({ body: { password: 'wrong-password' } });
  expect(await getOutcome(deletion)).toBe('invalid_credentials');
  expect(await getOutcome(client.getProfile())).toBe('ok');
});

test("deleting a leader releases the group's members with their progress", async () => {
  const { leader, member } = await createGroupWithMember(server);
  await member.client.pushAttempt({ body: createQuizAttempt(80) });
  await leader.client.deleteAccount({ body: { password: PASSWORD } });
  expect(await member.client.getProfile()).toMatchObject({ group: null, totalPoints: 80 });
});

test('only the tombstones remain in the database', async () => {
  const emptyServer = await startTestServer({ services });
  onTestFinished(() => emptyServer.close());
  const { leader, member } = await createGroupWithMember(emptyServer);
  await member.client.pushAttempt({ body: createQuizAttempt(80) });
  await member.client.createGroup({ body: { name: 'Peer group' } });
  // Counters for the shared address belong to no account, and maintenance deletes them.
  await emptyServer.context.db.deleteFrom('rateLimitCounters').execute();
  await Promise.all(Array.from({ length: REQUEST_BATCH_SIZE }, () => member.client.getProfile()));

  await member.client.deleteAccount({ body: { pin: PIN } });
  await leader.client.deleteAccount({ body: { password: PASSWORD } });
  await foldRankChanges(emptyServer.context.db);
  await deleteEmptyRankCounts(emptyServer.context.db);

  const tombstones = [member, leader].map(({ id }) => ({ user_id_hash: hash('sha256', id) }));
  expect(await listAllRows(emptyServer)).toEqual(tombstones);
});
