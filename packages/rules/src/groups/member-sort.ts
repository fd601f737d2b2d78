import type { GroupMember } from './member-summary.ts';

/** Null means that the member has attempted nothing that the value covers. */
export type SortValue = string | number | null;
export type SortDirection = 'ascending' | 'descending';

/** Returns a sorted copy. Null values are last in both directions, and ties keep their order. */
export function sortMembers(
  members: readonly GroupMember[],
  getValue: (member: GroupMember) => SortValue,
  direction: SortDirection,
): GroupMember[] {
  const sign = direction === 'ascending' ? 1 : -1;
  return [...members].sort((leftMember, rightMember) => {
    const left = getValue(leftMember);
    const right = getValue(rightMember);
    if (left === right) return 0;
    if (left === null) return 1;
    if (right === null) return -1;
    return left > right ? sign : -sign;
  });
}
