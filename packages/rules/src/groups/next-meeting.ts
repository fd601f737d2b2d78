import type { Course, Misconception } from '../content/index.ts';
import type { GroupMember, StuckActivity } from './member-summary.ts';

const INACTIVITY_THRESHOLD_MS = 7 * 24 * 60 * 60 * 1000;
const COMMON_MISCONCEPTION_COUNT = 3;

type StuckMember = GroupMember & { stuckActivity: StuckActivity };

export interface CommonMisconception {
  misconception: Misconception;
  memberCount: number;
}

export interface NextMeeting {
  /** Highest attempt count first. */
  stuckMembers: StuckMember[];
  /** Members last active at least seven days ago, least recently active first. */
  inactiveMembers: GroupMember[];
  /** At most three, highest member count first. Ties keep course order. */
  commonMisconceptions: CommonMisconception[];
}

function isStuckMember(member: GroupMember): member is StuckMember {
  return member.stuckActivity !== null;
}

function listCommonMisconceptions(
  course: Course,
  members: readonly GroupMember[],
): CommonMisconception[] {
  const memberCounts = new Map<string, number>();
  for (const id of members.flatMap((member) => member.misconceptionIds)) {
    memberCounts.set(id, (memberCounts.get(id) ?? 0) + 1);
  }
  return course.misconceptions
    .map((misconception) => ({
      misconception,
      memberCount: memberCounts.get(misconception.id) ?? 0,
    }))
    .filter(({ memberCount }) => memberCount > 0)
    .sort((left, right) => right.memberCount - left.memberCount)
    .slice(0, COMMON_MISCONCEPTION_COUNT);
}

export function planNextMeeting(
  course: Course,
  members: readonly GroupMember[],
  now: Date,
): NextMeeting {
  const getInactiveMs = (member: GroupMember): number =>
    now.getTime() - Date.parse(member.lastActiveAt);
  return {
    stuckMembers: members
      .filter(isStuckMember)
      .sort((left, right) => right.stuckActivity.attemptCount - left.stuckActivity.attemptCount),
    inactiveMembers: members
      .filter((member) => getInactiveMs(member) >= INACTIVITY_THRESHOLD_MS)
      .sort((left, right) => getInactiveMs(right) - getInactiveMs(left)),
    commonMisconceptions: listCommonMisconceptions(course, members),
  };
}
