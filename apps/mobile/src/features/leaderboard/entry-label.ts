import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import type { LeaderboardEntry } from '@money-quests/api';

export function getEntryLabel({
  rank,
  nickname,
  totalPoints,
}: LeaderboardEntry): MessageDescriptor {
  return msg`Place ${rank}: ${nickname}, ${plural(totalPoints, { one: '# point', other: '# points' })}`;
}
