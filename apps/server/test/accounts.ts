import { randomInt, randomUUID } from 'node:crypto';
import {
  ApiError,
  createApiClient,
  createSessionClient,
  type ApiClient,
  type ClientOptions,
  type Session,
  type Tokens,
} from '@money-quests/api';

export const PIN = '004821';
export const WRONG_PIN = '917364';
export const PASSWORD = 'tangerine-kettle-42';

export interface ClientTarget {
  url: string;
  /** Sent as X-Forwarded-For. */
  forwardedFor?: string;
}

function createClientOptions({ url, forwardedFor }: ClientTarget): ClientOptions {
  if (!forwardedFor) return { baseUrl: url, fetch, timeoutMs: 120_000 };
  return {
    ...createClientOptions({ url }),
    fetch: (input, init) =>
      fetch(input, { ...init, headers: { ...init.headers, 'x-forwarded-for': forwardedFor } }),
  };
}

/** Creates a client that sends `accessToken`, if given, and never refreshes it. */
export function createTestClient(target: ClientTarget, accessToken?: string): ApiClient {
  return createApiClient(createClientOptions(target), accessToken);
}

function createRefreshingClient(target: ClientTarget, session: Session): ApiClient {
  let tokens: Tokens = session;
  return createSessionClient(createClientOptions(target), {
    loadTokens: async () => tokens,
    saveTokens: async (newTokens) => void (tokens = newTokens),
  });
}

export function generateNickname(): string {
  return `Otter_${randomInt(1e9, 1e10)}`;
}

export async function createLearner(target: ClientTarget, nickname = generateNickname()) {
  const session = await createTestClient(target).signUpLearner({ body: { nickname, pin: PIN } });
  const client = createRefreshingClient(target, session);
  return { ...session, id: session.profile.id, nickname, client };
}
export type TestLearner = Awaited<ReturnType<typeof createLearner>>;

export async function createLeader(target: ClientTarget, email = `${randomUUID()}@example.org`) {
  const body = { email, password: PASSWORD };
  const session = await createTestClient(target).signUpLeader({ body });
  const client = createRefreshingClient(target, session);
  return { ...session, id: session.profile.id, email, client };
}

export async function createGroupWithMember(target: ClientTarget) {
  const [leader, member] = await Promise.all([createLeader(target), createLearner(target)]);
  const group = await leader.client.createGroup({ body: { name: 'Tuesday club' } });
  await member.client.joinGroup({ body: { code: group.joinCode } });
  const groupParams = { groupId: group.id };
  return {
    leader,
    member,
    group,
    groupParams,
    memberParams: { ...groupParams, memberId: member.id },
  };
}

/** Resolves to 'ok' or to the API's error code. */
export async function getOutcome(response: Promise<unknown>): Promise<string> {
  try {
    await response;
    return 'ok';
  } catch (error) {
    if (error instanceof ApiError) return error.code;
    throw error;
  }
}

export async function countOutcomes(
  responses: Promise<unknown>[],
): Promise<Record<string, number>> {
  const counts: Record<string, number> = {};
  for (const outcome of await Promise.all(responses.map(getOutcome))) {
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
