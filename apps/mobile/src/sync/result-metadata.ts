import type { AttemptResult } from '@money-quests/rules/progress';
import { getLocalDate } from '@/services/clock';
import type { DeviceServices } from '@/services/device-services';

type ResultMetadata = Pick<AttemptResult, 'id' | 'finishedAt' | 'localDate'>;

/** Returns the id and timestamps of an attempt or review that finishes now. */
export function createResultMetadata({ clock, createId }: DeviceServices): ResultMetadata {
  const now = clock.getCurrentTime();
  return { id: createId(), finishedAt: now.toISOString(), localDate: getLocalDate(now) };
}
