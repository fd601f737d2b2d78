import { plural, t } from '@lingui/core/macro';
import { COURSE } from '@money-quests/course';
import { findActivity, type Quest } from '@money-quests/rules/content';
import type { ActivityReport, GroupMember, StuckActivity } from '@money-quests/rules/groups';
import { getLocalDate } from '@/services';
import { formatDate } from '@/ui/format';

const NO_VALUE = '–';

export function formatNumber(value: number | null): string {
  return value === null ? NO_VALUE : String(value);
}

export function formatPercent(percent: number | null): string {
  return percent === null ? NO_VALUE : `${percent}%`;
}

/** The accessible name of a table cell. Screen readers skip a lone dash. */
export function formatCellLabel(columnLabel: string, text: string): string {
  return text === NO_VALUE ? t`${columnLabel}: not tried` : `${columnLabel}: ${text}`;
}

export function formatMemberCount(memberCount: number): string {
  return plural(memberCount, { one: '# member', other: '# members' });
}

/** Returns YYYY-MM-DD in the device's time zone. */
export function getLastActiveDate(member: GroupMember): string {
  return getLocalDate(new Date(member.lastActiveAt));
}

export function formatLastActive(member: GroupMember): string {
  return formatDate(getLastActiveDate(member), 'short');
}

export function formatQuestTitle({ id: questId, title }: Quest): string {
  return t`Quest ${questId}: ${title}`;
}

export function getActivityTitle(activityId: string): string {
  // A server with a newer course can report an activityId that this version does not have.
  return findActivity(COURSE, activityId)?.title ?? t`A new activity`;
}

/** `separator` goes between the activity's title and the attempt figures. */
export function formatStuckActivity(
  { activityId, attemptCount, bestScore }: StuckActivity,
  separator = ' · ',
): string {
  const figures = t`${plural(attemptCount, { one: '# try', other: '# tries' })} · best ${bestScore}`;
  return getActivityTitle(activityId) + separator + figures;
}

export function formatScoresLabel(
  scores: Pick<ActivityReport, 'bestScore' | 'firstTryScore'>,
): string {
  return [
    formatCellLabel(t`Best`, formatNumber(scores.bestScore)),
    formatCellLabel(t`First try`, formatNumber(scores.firstTryScore)),
  ].join('. ');
}
