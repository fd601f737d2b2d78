import { randomUUID } from 'node:crypto';
import type { ApiClient } from '@money-quests/api';
import { COURSE } from '@money-quests/course';
import { suggestNickname } from '@money-quests/rules/accounts';
import { createRandomAvatar } from '@money-quests/rules/avatars';
import { getOrCreate } from '@money-quests/rules/collections';
import { listActivities, type Activity } from '@money-quests/rules/content';
import { CONCEPT_IDS, type ConceptId } from '@money-quests/rules/curriculum';
import { MAX_GROUP_MEMBERS } from '@money-quests/rules/groups';
import {
  isPassingScore,
  type Attempt,
  type CheckUpStage,
  type Review,
} from '@money-quests/rules/progress';
import { createRandom, deriveSeed, type Random } from '@money-quests/rules/random';
import { createLeader, createLearner, type ClientTarget } from './accounts.ts';
import { simulateAttempt } from './attempts.ts';

const ACTIVITIES = listActivities(COURSE);
const PROGRESS_SEED = 1;
const SEEDS_PER_ACTIVITY = 3;

/** For each kind of player, the percent of random moves in each successive try at an activity. */
const PLAYER_PROFILES = [
  [10, 0],
  [25, 10, 0],
  [40, 25, 0],
  [60, 40, 25, 0],
  [60, 60, 40],
];

/** Members share simulated runs, because simulating a game takes far longer than storing it. */
const attemptCache = new Map<string, Attempt>();

function createAttempt(activity: Activity, randomMovePercent: number, seed: number): Attempt {
  const attempt = getOrCreate(attemptCache, `${activity.id} ${randomMovePercent} ${seed}`, () =>
    simulateAttempt(activity, { strategy: 'sensible', randomMovePercent }, seed),
  );
  return { ...attempt, id: randomUUID() };
}

export function createCheckUpReview(stage: CheckUpStage, correctIds: readonly ConceptId[]): Review {
  const finishedAt = new Date().toISOString();
  return {
    id: randomUUID(),
    kind: `check-up-${stage}`,
    answers: CONCEPT_IDS.map((conceptId) => ({
      conceptId,
      misconceptionId: COURSE.misconceptions.find(({ concept }) => concept === conceptId)!.id,
      shownMisconceptionId: null,
      isCorrect: correctIds.includes(conceptId),
    })),
    finishedAt,
    localDate: finishedAt.slice(0, 10),
  };
}

async function takeCheckUp(client: ApiClient, stage: CheckUpStage, random: Random) {
  const correctIds = CONCEPT_IDS.filter(() => random.nextInteger(1, 100) <= 60);
  await client.pushReview({ body: createCheckUpReview(stage, correctIds) });
}

/** Resolves to false if every try in `profile` failed. */
async function playActivity(
  client: ApiClient,
  activity: Activity,
  profile: number[],
  random: Random,
) {
  for (const randomMovePercent of profile) {
    const seed = random.nextInteger(1, SEEDS_PER_ACTIVITY);
    const attempt = createAttempt(activity, randomMovePercent, seed);
    await client.pushAttempt({ body: attempt });
    if (isPassingScore(attempt.score)) return true;
  }
  return false;
}

/** About one player in ten attempts the whole course. The others stop in its first half. */
async function playCourse(client: ApiClient, random: Random) {
  const profile = random.pickItem(PLAYER_PROFILES);
  const playsWholeCourse = random.nextInteger(1, 10) === 1;
  const activityCount = playsWholeCourse
    ? ACTIVITIES.length
    : random.nextInteger(0, Math.floor(ACTIVITIES.length / 2));

  if (activityCount > 0) await takeCheckUp(client, 'before', random);
  for (const activity of ACTIVITIES.slice(0, activityCount)) {
    if (!(await playActivity(client, activity, profile, random))) return;
  }
  if (playsWholeCourse) await takeCheckUp(client, 'after', random);
}

function listNicknames(count: number): string[] {
  const nicknames = new Set<string>();
  for (let seed = 0; nicknames.size < count; seed += 1) nicknames.add(suggestNickname(seed));
  return [...nicknames];
}

/**
 * Creates, through the API, a group whose members range from not started through stuck to
 * finished. Nicknames and progress are seeded, so one database can hold only one such group.
 */
export async function createSimulatedGroup(target: ClientTarget, memberCount = MAX_GROUP_MEMBERS) {
  const leader = await createLeader(target);
  const group = await leader.client.createGroup({ body: { name: 'Harbour Youth Club' } });
  const members = await Promise.all(
    listNicknames(memberCount).map(async (nickname, index) => {
      const member = await createLearner(target, nickname);
      const avatar = createRandomAvatar(index);
      const changedAt = new Date().toISOString();
      await member.client.pushAvatar({ body: { id: randomUUID(), avatar, changedAt } });
      await member.client.joinGroup({ body: { code: group.joinCode } });
      await playCourse(member.client, createRandom(deriveSeed(PROGRESS_SEED, index)));
      return member;
    }),
  );
  return { leader, group, members };
}
