import { randomUUID } from 'node:crypto';
import { ApiError } from '@money-quests/api';
import {
  LEADER_RECOVERY_CODE_LIFETIME_MINUTES,
  normalizeNickname,
} from '@money-quests/rules/accounts';
import { addMinutes } from 'date-fns/addMinutes';
import { assertNicknameAllowed } from '../../../server/src/accounts/nickname-blocklist.ts';
import {
  checkPassword,
  checkPin,
  createSession,
  issueRecoveryCode,
  recoverAccount,
} from './credentials';
import { closeGroup } from './group-handlers';
import {
  convertToProfile,
  getNextPointsSequence,
  OK,
  type Handlers,
  type ServerState,
  type User,
} from './state';

function findLearner(state: ServerState, nickname: string): User | undefined {
  return [...state.users.values()].find(
    (user) =>
      user.nickname !== null && normalizeNickname(user.nickname) === normalizeNickname(nickname),
  );
}

function findLeader(state: ServerState, email: string): User | undefined {
  return [...state.users.values()].find((user) => user.email === email);
}

function insertUser(
  state: ServerState,
  fields: Pick<User, 'role' | 'nickname' | 'email' | 'secret'>,
): User {
  const createdAt = new Date().toISOString();
  const user: User = {
    ...fields,
    id: randomUUID(),
    createdAt,
    lastActiveAt: createdAt,
    isOnGlobalLeaderboard: fields.role === 'learner',
    failedPinCount: 0,
    pinLockedUntil: null,
    recovery: null,
    avatarChange: null,
    results: [],
    startedActivityIds: [],
    pointsSequence: getNextPointsSequence(state),
    membership: null,
  };
  state.users.set(user.id, user);
  return user;
}

export const accountHandlers = {
  signUpLearner(state, { body: { nickname, pin } }) {
    assertNicknameAllowed(nickname);
    if (findLearner(state, nickname)) throw new ApiError('nickname_taken');
    const user = insertUser(state, { role: 'learner', nickname, email: null, secret: pin });
    return { ...issueRecoveryCode(user), ...createSession(state, user) };
  },
  signInLearner: (state, { body }) =>
    createSession(state, checkPin(findLearner(state, body.nickname), body.pin)),
  recoverLearner(state, { body }) {
    const user = recoverAccount(
      state,
      findLearner(state, body.nickname),
      body.recoveryCode,
      body.newPin,
    );
    return { ...issueRecoveryCode(user), ...createSession(state, user) };
  },
  signUpLeader(state, { body: { email, password } }) {
    if (findLeader(state, email)) throw new ApiError('email_taken');
    return createSession(
      state,
      insertUser(state, { role: 'leader', nickname: null, email, secret: password }),
    );
  },
  signInLeader: (state, { body }) =>
    createSession(state, checkPassword(findLeader(state, body.email), body.password)),
  requestLeaderRecovery(state, { body: { email } }) {
    const user = findLeader(state, email);
    const expiresAt = addMinutes(new Date(), LEADER_RECOVERY_CODE_LIFETIME_MINUTES);
    if (user)
      state.sentMails.push({ to: email, text: issueRecoveryCode(user, expiresAt).recoveryCode });
    return OK;
  },
  recoverLeader(state, { body }) {
    return createSession(
      state,
      recoverAccount(state, findLeader(state, body.email), body.recoveryCode, body.newPassword),
    );
  },
  signOut(state, { body }) {
    const session = state.sessions.get(body.refreshToken ?? '');
    if (session) session.isRevoked = true;
    return OK;
  },
  getProfile: (_state, _request, caller) => convertToProfile(caller),
  updateProfile: (_state, { body }, caller) => convertToProfile(Object.assign(caller, body)),
  revealRecoveryCode: (_state, { body }, caller) => checkPin(caller, body.pin).recovery!,
  renewRecoveryCode: (_state, { body }, caller) => issueRecoveryCode(checkPin(caller, body.pin)),
  deleteAccount(state, { body }, caller) {
    if ('pin' in body) checkPin(caller, body.pin);
    else checkPassword(caller, body.password);
    for (const group of state.groups.values()) {
      if (group.leaderId === caller.id) closeGroup(state, group.id);
    }
    state.users.delete(caller.id);
    state.deletedUserIds.add(caller.id);
    return OK;
  },
} satisfies Partial<Handlers>;
