import { randomUUID } from 'node:crypto';
import { ApiError, type IssuedRecoveryCode, type Session } from '@money-quests/api';
import {
  applyPinCheck,
  getRecoveryCodeExpiry,
  RECOVERY_CODE_LENGTH,
} from '@money-quests/rules/accounts';
import { convertToProfile, generateCode, type ServerState, type User } from './state';

export function createSession(state: ServerState, user: User): Session {
  const token = randomUUID();
  state.sessions.set(token, { userId: user.id, isRevoked: false });
  return { accessToken: token, refreshToken: token, profile: convertToProfile(user) };
}

export function authenticateCaller(state: ServerState, accessToken = ''): User {
  const session = state.sessions.get(accessToken);
  if (!session) throw new ApiError('session_expired');
  if (state.deletedUserIds.has(session.userId)) throw new ApiError('account_deleted');
  const user = state.users.get(session.userId);
  if (!user) throw new ApiError('account_unknown');
  if (session.isRevoked) throw new ApiError('session_expired');
  return user;
}

export function checkPin(user: User | undefined, pin: string): User {
  if (!user) throw new ApiError('invalid_credentials');
  const remainingLockMs = (user.pinLockedUntil?.getTime() ?? 0) - Date.now();
  if (remainingLockMs > 0)
    throw new ApiError('pin_locked', 'pin is locked', Math.ceil(remainingLockMs / 1000));
  Object.assign(user, applyPinCheck(user.failedPinCount, user.secret === pin, new Date()));
  if (user.secret !== pin) throw new ApiError('invalid_credentials');
  return user;
}

export function checkPassword(user: User | undefined, password: string): User {
  if (user?.secret !== password) throw new ApiError('invalid_credentials');
  return user;
}

export function issueRecoveryCode(
  user: User,
  expiresAt = getRecoveryCodeExpiry(new Date()),
): IssuedRecoveryCode {
  user.recovery = {
    recoveryCode: generateCode(RECOVERY_CODE_LENGTH),
    expiresAt: expiresAt.toISOString(),
  };
  return user.recovery;
}

/** Consumes the recovery code, sets `secret`, clears the PIN lock and revokes every session. */
export function recoverAccount(
  state: ServerState,
  user: User | undefined,
  recoveryCode: string,
  secret: string,
): User {
  if (
    user?.recovery?.recoveryCode !== recoveryCode ||
    Date.parse(user.recovery.expiresAt) <= Date.now()
  ) {
    throw new ApiError('recovery_code_rejected');
  }
  for (const session of state.sessions.values()) {
    if (session.userId === user.id) session.isRevoked = true;
  }
  return Object.assign(user, { secret, recovery: null, failedPinCount: 0, pinLockedUntil: null });
}
