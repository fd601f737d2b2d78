import { getTransientValue, setTransientValue } from '@/platform/transient-storage';

const STORAGE_KEY = 'pending-join-code';

/** Holds the code of an invitation link from before sign-up or sign-in until the join screen. */
export function setPendingJoinCode(joinCode: string | null): void {
  setTransientValue(STORAGE_KEY, joinCode);
}

/** The first screen of a learner who has an avatar. */
export function getLearnerStartHref(): string {
  const joinCode = getTransientValue(STORAGE_KEY);
  return joinCode === null ? '/home' : `/join?code=${joinCode}`;
}
