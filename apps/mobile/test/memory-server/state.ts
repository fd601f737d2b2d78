import { randomInt } from 'node:crypto';
import type {
  AvatarChange,
  EndpointName,
  EndpointRequest,
  EndpointResponse,
  Group,
  Profile,
} from '@money-quests/api';
import { CODE_ALPHABET, type PinLock } from '@money-quests/rules/accounts';
import type { Course } from '@money-quests/rules/content';
import {
  getTotalPoints,
  summarizeProgress,
  type AttemptResult,
} from '@money-quests/rules/progress';

export interface User
  extends
    PinLock,
    Pick<Profile, 'id' | 'role' | 'nickname' | 'email' | 'isOnGlobalLeaderboard' | 'createdAt'> {
  /** The PIN or the password. */
  secret: string;
  recovery: { recoveryCode: string; expiresAt: string } | null;
  avatarChange: AvatarChange | null;
  /** In order of receipt. */
  results: AttemptResult[];
  startedActivityIds: string[];
  /** Breaks leaderboard ties: a lower value reached its total earlier. */
  pointsSequence: number;
  membership: { group: Group; joinedAt: string } | null;
  lastActiveAt: string;
}

export interface ServerState {
  course: Course;
  users: Map<string, User>;
  deletedUserIds: Set<string>;
  /** Keyed by token. One value serves as both access token and refresh token. */
  sessions: Map<string, { userId: string; isRevoked: boolean }>;
  /** Open groups only. */
  groups: Map<string, Group & { leaderId: string }>;
  /** Push a code here to give it to the next group. */
  nextJoinCodes: string[];
  sentMails: { to: string; text: string }[];
  lastPointsSequence: number;
}

/** `caller` is undefined for a public endpoint. */
export type Handlers = {
  [Name in Exclude<EndpointName, 'getHealth' | 'refreshSession'>]: (
    state: ServerState,
    request: EndpointRequest<Name>,
    caller: User,
  ) => EndpointResponse<Name>;
};

export const OK = { ok: true } as const;

export function generateCode(length: number): string {
  return Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}

export function getNextPointsSequence(state: ServerState): number {
  state.lastPointsSequence += 1;
  return state.lastPointsSequence;
}

export function listMembers(state: ServerState, groupId: string): User[] {
  return [...state.users.values()].filter((user) => user.membership?.group.id === groupId);
}

/** The response schema removes the private fields of `user`. */
export function convertToProfile(user: User): Profile {
  return {
    ...user,
    avatar: user.avatarChange?.avatar ?? null,
    avatarChangedAt: user.avatarChange?.changedAt ?? null,
    totalPoints: getTotalPoints(summarizeProgress(user.results)),
    group: user.membership?.group ?? null,
    recoveryCodeExpiresAt: user.role === 'learner' ? user.recovery!.expiresAt : null,
  };
}
