import type { Session, Tokens } from '@money-quests/api';
import { COURSE } from '@money-quests/course';
import { createRandomAvatar } from '@money-quests/rules/avatars';
import { generateNickname, PASSWORD, PIN } from '@money-quests/server/test/accounts';
import { SessionManager } from '@/session/session-manager';
import type { SharedStore } from '@/sync/shared-store';
import { simulateAttemptsBefore } from '@money-quests/server/test/attempts';
import type { Backend, TestDevice } from './device';

export { PASSWORD, PIN };

/** Creates a store that no device owns. Without `tokens` it can call only public endpoints. */
export function createDirectStore(backend: Backend, tokens: Tokens | null = null): SharedStore {
  let currentTokens = tokens;
  return backend.createSharedStore({
    loadTokens: async () => currentTokens,
    saveTokens: async (newTokens) => {
      currentTokens = newTokens;
    },
  });
}

/** Creates a learner with an avatar who has completed every activity before `nextActivityId`. */
export async function createLearner(
  backend: Backend,
  {
    nickname = generateNickname(),
    nextActivityId,
  }: { nickname?: string; nextActivityId?: string } = {},
) {
  const body = { nickname, pin: PIN };
  const session = await createDirectStore(backend).signUpLearner({ body });
  const { id } = session.profile;
  const store = createDirectStore(backend, session);
  await store.pushAvatar({
    body: { id, avatar: createRandomAvatar(1), changedAt: new Date(0).toISOString() },
  });
  const attempts = nextActivityId ? simulateAttemptsBefore(COURSE, nextActivityId) : [];
  for (const attempt of attempts) await store.pushProgress({ body: attempt });
  const createSession = () => store.signInLearner({ body });
  return { id, nickname, recoveryCode: session.recoveryCode, store, createSession };
}

export async function createLeader(
  backend: Backend,
  email = `${generateNickname().toLowerCase()}@example.org`,
) {
  const body = { email, password: PASSWORD };
  const session = await createDirectStore(backend).signUpLeader({ body });
  const store = createDirectStore(backend, session);
  return {
    id: session.profile.id,
    email,
    store,
    createSession: () => store.signInLeader({ body }),
  };
}

/** Stores a new session of `account` on `device`, so that the app starts signed in. */
export async function signInDevice(
  device: TestDevice,
  account: { createSession(): Promise<Session> },
): Promise<void> {
  await new SessionManager(device).startSession(await account.createSession());
}
