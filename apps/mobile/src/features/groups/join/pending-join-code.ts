import { create } from 'zustand';

/** Holds the code of an invitation link from before sign-up or sign-in until the join screen. */
const usePendingJoinCodeStore = create<{ joinCode: string | null }>(() => ({ joinCode: null }));

export function setPendingJoinCode(joinCode: string | null): void {
  usePendingJoinCodeStore.setState({ joinCode });
}

/** The first screen of a learner who has an avatar. */
export function useLearnerStartHref(): string {
  const { joinCode } = usePendingJoinCodeStore();
  return joinCode === null ? '/home' : `/join?code=${encodeURIComponent(joinCode)}`;
}
