import type { Role } from '@money-quests/rules/accounts';
import type { Avatar } from '@money-quests/rules/avatars';
import type { MemberSummary } from '@money-quests/rules/groups';
import type { AttemptResult, Progress } from '@money-quests/rules/progress';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';

/** pg returns bigint columns as strings. */
type GeneratedBigint = GeneratedAlways<string>;

export interface UsersTable {
  id: Generated<string>;
  role: Role;
  nickname: string | null;
  email: string | null;
  /** The Argon2id hash of a learner's PIN or a leader's password. */
  credentialHash: string;
  failedPinCount: Generated<number>;
  pinLockedUntil: Date | null;
  recoveryCodeHash: string | null;
  recoveryCodeCiphertext: string | null;
  recoveryCodeExpiresAt: Date | null;
  avatar: JSONColumnType<Avatar | null, string | null>;
  avatarChangeId: string | null;
  avatarChangedAt: Date | null;
  /** The fold of the user's rows in `attempts`. */
  progress: JSONColumnType<Progress>;
  startedActivityIds: Generated<string[]>;
  summary: JSONColumnType<MemberSummary>;
  summaryCourseHash: string;
  coursePercent: GeneratedAlways<number>;
  totalPoints: Generated<number>;
  /** Renewed by a trigger when `totalPoints` changes. The lower value wins a tie. */
  pointsSequence: GeneratedBigint;
  isOnGlobalLeaderboard: boolean;
  /** Ascends in leaderboard order. Null when the user is not on the global leaderboard. */
  rankKey: GeneratedAlways<string | null>;
  /** A column instead of a table, so that a learner cannot have two memberships. */
  groupId: string | null;
  joinedAt: Date | null;
  createdAt: Date;
  lastActiveAt: Date;
  /** Renewed by a trigger on every update, from one sequence for all users. */
  rowVersion: GeneratedBigint;
}

interface GroupsTable {
  id: Generated<string>;
  leaderId: string;
  name: string;
  joinCode: string;
  status: Generated<'open' | 'closed'>;
  createdAt: Date;
}

interface SessionsTable {
  id: Generated<string>;
  userId: string;
  /** The generation of the latest refresh token. */
  generation: Generated<number>;
  expiresAt: Date;
}

interface AttemptsTable {
  userId: string;
  id: string;
  receiptSequence: GeneratedBigint;
  /** The pull cursor. */
  receiptId: GeneratedAlways<string>;
  result: JSONColumnType<AttemptResult>;
}

export interface Tables {
  users: UsersTable;
  groups: GroupsTable;
  sessions: SessionsTable;
  attempts: AttemptsTable;
  tombstones: { userIdHash: string };
  rateLimitCounters: { subjectHash: string; name: string; hitCount: number; expiresAt: Date };
  rankChanges: { rankKey: string; delta: number };
  rankCounts: { shift: number; prefix: string; learnerCount: number };
}
