import { findMaxBy } from '../collections/index.ts';
import type { Course, Quest } from '../content/index.ts';
import { calculateAverage, type GroupMember } from './member-summary.ts';

/** Averages the members whose value is not null. Returns null when there are none. */
export function calculateGroupAverage(
  members: readonly GroupMember[],
  getValue: (member: GroupMember) => number | null,
): number | null {
  return calculateAverage(members.flatMap((member) => getValue(member) ?? []));
}

/** A member who has completed the course counts towards the last Quest. */
function getCurrentQuestIndex({ questPercents }: GroupMember): number {
  const index = questPercents.findIndex((percent) => percent < 100);
  return index === -1 ? questPercents.length - 1 : index;
}

/** Returns the Quest that the most members are playing. The earlier Quest wins a tie. */
export function findMostCommonQuest(course: Course, members: readonly GroupMember[]): Quest {
  const currentQuests = members.map((member) => course.quests[getCurrentQuestIndex(member)]);
  return findMaxBy(
    course.quests,
    (quest) => currentQuests.filter((currentQuest) => currentQuest === quest).length,
  );
}
