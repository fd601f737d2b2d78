import {
  ApiError,
  ENDPOINTS,
  inputErrorCodeSchema,
  type Endpoint,
  type RequestParts,
  type TokenStorage,
} from '@money-quests/api';
import { COURSE } from '@money-quests/course';
import type { Course } from '@money-quests/rules/content';
import { attemptSchema } from '@money-quests/rules/progress';
import type { z } from 'zod';
import type { SharedStore } from '@/sync/shared-store';
import { accountHandlers } from './account-handlers';
import { authenticateCaller } from './credentials';
import { groupHandlers } from './group-handlers';
import { progressHandlers } from './progress-handlers';
import type { Handlers, ServerState, User } from './state';

const HANDLERS: Handlers = { ...accountHandlers, ...progressHandlers, ...groupHandlers };

function parseRequestPart(schema: z.ZodType | undefined, value: unknown): unknown {
  const parsed = schema?.safeParse(value);
  if (!parsed?.error) return parsed?.data;
  if (schema === attemptSchema) throw new ApiError('invalid_attempt');
  const inputErrorCode = inputErrorCodeSchema.safeParse(parsed.error.issues[0]?.message).data;
  throw new ApiError(inputErrorCode ?? 'invalid_request');
}

function handleRequest(
  state: ServerState,
  name: keyof Handlers,
  parts: RequestParts,
  accessToken?: string,
): unknown {
  const endpoint: Endpoint = ENDPOINTS[name];
  const caller = endpoint.auth === 'public' ? undefined : authenticateCaller(state, accessToken);
  if (endpoint.auth === 'learner' && caller?.role !== 'learner') throw new ApiError('forbidden');
  const request = {
    params: parseRequestPart(endpoint.params, parts.params),
    query: parseRequestPart(endpoint.query, parts.query),
    body: parseRequestPart(endpoint.body, parts.body),
  };
  const handler = HANDLERS[name] as (
    state: ServerState,
    request: unknown,
    caller?: User,
  ) => unknown;
  return endpoint.response.parse(handler(state, request, caller));
}

/** An in-memory SharedStore backend. The contract suite holds it to the real server's behaviour. */
export function createMemoryServer(course: Course = COURSE) {
  const state: ServerState = {
    course,
    users: new Map(),
    deletedUserIds: new Set(),
    sessions: new Map(),
    groups: new Map(),
    nextJoinCodes: [],
    sentMails: [],
    lastPointsSequence: 0,
  };

  function createSharedStore(tokenStorage: TokenStorage): SharedStore {
    const methods = (Object.keys(HANDLERS) as (keyof Handlers)[]).map((name) => [
      name === 'pushAttempt' ? 'pushProgress' : name,
      async (parts: RequestParts = {}) => {
        const tokens = await tokenStorage.loadTokens();
        return handleRequest(state, name, parts, tokens?.accessToken);
      },
    ]);
    return Object.fromEntries(methods) as SharedStore;
  }

  const { users, nextJoinCodes, sentMails } = state;
  return { createSharedStore, users, nextJoinCodes, sentMails };
}
