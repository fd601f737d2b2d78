import { createRandomAvatar } from '@money-quests/rules/avatars';
import { listActivities, type Activity } from '@money-quests/rules/content';
import { MAX_SEED, type Random } from '@money-quests/rules/random';
import { createPracticeReview } from '@money-quests/server/test/fixture-course';
import { getProfile } from '@/storage/accounts';
import { createExecutor } from '@/storage/sql';
import { findQueuedAvatarChange, saveAvatar } from '@/sync/avatar-changes';
import { ACHIEVEMENT_ID, GAME, GAME_RUNS } from './courses';
import { ProcessKilledError, type App, type AppSession } from './device';
import type { LearnerModel } from './model';
import type { Device, Simulation } from './simulation';

interface ActionContext {
  simulation: Simulation;
  device: Device;
  session: AppSession;
  model: LearnerModel;
}

function createResultIdentity({ clock, createId }: App) {
  const finishedAt = clock.getCurrentTime().toISOString();
  return { id: createId(), finishedAt, localDate: finishedAt.slice(0, 10) };
}

function createRun({ id, steps }: Activity, random: Random) {
  if (id === GAME.id) return random.pickItem(GAME_RUNS);
  const correctCount = random.nextInteger(1, steps.length);
  const moves = steps.map((_, index) => [
    { optionId: index < correctCount ? 'correct' : 'incorrect' },
  ]);
  return {
    seed: 1,
    moves,
    score: (100 * correctCount) / steps.length,
    achievementIds: [] as string[],
  };
}

async function finishActivity({ simulation, device, session, model }: ActionContext) {
  const activity = simulation.random.pickItem(listActivities(device.course));
  const { seed, moves, score, achievementIds } = createRun(activity, simulation.random);
  const timeUsedMs = simulation.random.nextInteger(0, (activity.timeLimitSec ?? 0) * 1000);
  const outcome = {
    ...createResultIdentity(device.app),
    activityId: activity.id,
    score,
    timeUsedMs,
  };
  await session.markActivityStarted(activity.id);
  await session.recordAttempt({ ...outcome, revision: activity.revision, seed, moves });
  model.attempts.push({ ...outcome, hasAchievement: achievementIds.includes(ACHIEVEMENT_ID) });
  simulation.countEvent('attempts');
}

async function finishPractice({ simulation, device, session, model }: ActionContext) {
  const identity = createResultIdentity(device.app);
  await session.recordReview({ ...createPracticeReview(identity.localDate), ...identity });
  model.reviewIds.push(identity.id);
  simulation.countEvent('practice reviews');
}

async function changeAvatar({ simulation, device, session, model }: ActionContext) {
  // Reads through the connection, which still works if the app is killed meanwhile.
  const executor = createExecutor(device.connection);
  const shown =
    (await findQueuedAvatarChange(executor, session.accountId)) ??
    (await getProfile(executor, session.accountId));
  const avatar = createRandomAvatar(simulation.random.nextInteger(0, MAX_SEED));
  // The model identifies a change by its avatar.
  if (model.hasAvatar(avatar)) return;
  await saveAvatar({ ...device.app, ...session }, avatar);
  const { changedAt } = (await findQueuedAvatarChange(executor, session.accountId))!;
  model.recordAvatarChange(
    shown.avatar,
    avatar,
    Date.parse(changedAt) > simulation.getTrueTimeMs(),
  );
  simulation.countEvent('avatar changes');
}

async function switchLearner({ simulation, device }: ActionContext) {
  await device.app.sessionManager.signOut();
  await simulation.startSignIn(device, simulation.random.pickItem(simulation.learners));
  simulation.countEvent('sign-outs');
}

/** An action's weight is its number of entries. */
const ACTIONS = [
  ...Array<typeof finishActivity>(6).fill(finishActivity),
  finishPractice,
  changeAvatar,
  changeAvatar,
  switchLearner,
];

/** An action enters the model only if the app confirmed it before being killed. */
export async function runLearnerAction(simulation: Simulation): Promise<void> {
  const { random, devices, learners } = simulation;
  const device = random.pickItem(devices);
  if (device.app.isSigningIn) return;
  const session = device.app.findSession();
  if (session === null) return simulation.startSignIn(device, random.pickItem(learners));
  const { model } = learners.find(({ id }) => id === session.accountId)!;
  try {
    await random.pickItem(ACTIONS)({ simulation, device, session, model });
  } catch (error) {
    if (!(error instanceof ProcessKilledError)) throw error;
  }
}
