import assert from 'node:assert/strict';
import type { AttemptResult, Progress } from '@money-quests/rules/progress';
import { getProfile } from '@/storage/accounts';
import { createExecutor } from '@/storage/sql';
import { listPendingItems } from '@/sync/pending-sync';
import type { LearnerState } from './model';
import type { Device, Learner, Simulation } from './simulation';

function convertToLearnerState(
  results: Pick<AttemptResult, 'id'>[],
  progress: Progress,
  totalPoints: number,
  badgeIds: string[],
): LearnerState {
  const activities: LearnerState['activities'] = {};
  for (const [activityId, activity] of Object.entries(progress.activities)) {
    const { attemptCount, bestScore, pointsAwarded } = activity;
    activities[activityId] = { attemptCount, bestScore, pointsAwarded };
  }
  const resultIds = results.map(({ id }) => id).sort();
  return { resultIds, totalPoints, activities, badgeIds: badgeIds.toSorted() };
}

export async function assertQueueIsEmpty({ app, connection }: Device): Promise<void> {
  const session = app.findSession();
  if (session === null) return;
  const queue = await listPendingItems(createExecutor(connection), session.accountId);
  assert.deepEqual({ queue }, { queue: [] });
}

/** Returns the learner's row, which every device must agree with. */
export async function assertServerMatchesModel({ server }: Simulation, { id, model }: Learner) {
  const row = await server.db
    .selectFrom('users')
    .select(['progress', 'summary', 'totalPoints', 'avatar'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const results = await server.db
    .selectFrom('attempts')
    .select('id')
    .where('userId', '=', id)
    .execute();
  const state = convertToLearnerState(results, row.progress, row.totalPoints, row.summary.badgeIds);
  assert.deepEqual({ server: state }, { server: model.predictState() });
  assert.ok(model.isAllowedAvatar(row.avatar), 'the server has an avatar that was replaced');
  return row;
}
export type ServerRow = Awaited<ReturnType<typeof assertServerMatchesModel>>;

export async function assertDeviceMatchesModel(
  device: Device,
  { id, model }: Learner,
  serverRow: ServerRow,
): Promise<void> {
  await assertQueueIsEmpty(device);
  const { results, progress, totalPoints, earnedBadges } = await device.app
    .findSession()!
    .loadProgress();
  const badgeIds = earnedBadges.map(({ badgeId }) => badgeId);
  const state = convertToLearnerState(results, progress, totalPoints, badgeIds);
  assert.deepEqual({ device: state }, { device: model.predictState() });

  const { avatar } = await getProfile(device.app.database, id);
  assert.deepEqual(
    { progress, avatar },
    { progress: serverRow.progress, avatar: serverRow.avatar },
  );
}
