import { t } from '@lingui/core/macro';
import {
  needsVerdict,
  type LeakDetectiveObservation,
  type Suspect,
} from '@money-quests/rules/games/leak-detective';
import type { AppPicture } from './app-tile';

// A suspect's id cannot contain a colon, so these never collide with one.
export const BANK_APP_ID = 'app:bank';
export const VIDEO_APP_ID = 'app:video';

export interface PhoneApp {
  id: string;
  name: string;
  picture: AppPicture;
  badge: 'unread' | 'undecided' | 'solved' | null;
}

export function isSolved(suspect: Suspect): boolean {
  return suspect.finding !== null && !needsVerdict(suspect);
}

function getBadge(suspect: Suspect, openedAppIds: readonly string[]): PhoneApp['badge'] {
  if (isSolved(suspect)) return 'solved';
  if (needsVerdict(suspect)) return 'undecided';
  return openedAppIds.includes(suspect.id) ? null : 'unread';
}

export function listPhoneApps(
  { suspects, canDispute }: LeakDetectiveObservation,
  openedAppIds: readonly string[],
): PhoneApp[] {
  const apps: PhoneApp[] = suspects.map((suspect) => ({
    ...suspect,
    badge: getBadge(suspect, openedAppIds),
  }));
  if (canDispute)
    apps.push({ id: BANK_APP_ID, name: t`Bank`, picture: { icon: 'bank' }, badge: null });
  return [...apps, { id: VIDEO_APP_ID, name: t`Clips`, picture: { icon: 'video' }, badge: null }];
}
