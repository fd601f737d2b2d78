import type { Role } from '@money-quests/rules/accounts';
import { createContext, use } from 'react';
import type { AccountSession } from './account-session';
import type { SessionState } from './session-manager';

export const INITIAL_SESSION_STATE: SessionState = { isRestored: false, session: null };

export const SessionStateContext = createContext(INITIAL_SESSION_STATE);

export function useSessionState(): SessionState {
  return use(SessionStateContext);
}

export function useSession(): AccountSession {
  const { session } = useSessionState();
  if (session === null) throw new Error('useSession requires an AccountGate ancestor');
  return session;
}

export type AccessLevel = Role | 'signed-out' | 'unknown-account' | 'unconfirmed-recovery-code';

/** Determines which routes are reachable. */
export function useAccessLevel(): AccessLevel {
  const { session, isAccountUnknown, unconfirmedRecoveryCode } = useSessionState();
  if (session === null) return 'signed-out';
  if (isAccountUnknown) return 'unknown-account';
  if (unconfirmedRecoveryCode !== undefined) return 'unconfirmed-recovery-code';
  return session.role;
}
