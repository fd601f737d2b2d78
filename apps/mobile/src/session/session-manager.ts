import { hasErrorCode, type EndpointRequest, type Profile, type Session } from '@money-quests/api';
import { createStore } from 'zustand/vanilla';
import type { DeviceServices, StoredSession } from '@/services/device-services';
import { eraseAccount, findProfile, upsertProfile } from '@/storage/accounts';
import { pullProgress } from '@/sync/pull';
import type { SharedStore } from '@/sync/shared-store';
import { createAccountSession, type AccountSession } from './account-session';
import { createReadOnlyTokenStorage, SessionCredentials } from './session-credentials';

export type SignOutReason = 'requested' | 'expired' | 'deleted';

export interface SessionState {
  /** False until the stored session has been read. */
  isRestored: boolean;
  session: AccountSession | null;
  unconfirmedRecoveryCode?: string;
  /** The server has neither the account nor its tombstone. The local data is kept. */
  isAccountUnknown?: boolean;
  signOutReason?: SignOutReason;
}

/** Starts and ends sessions, and decides what each way of ending does to local data. */
export class SessionManager {
  readonly store = createStore<SessionState>(() => ({ isRestored: false, session: null }));
  /** For the public endpoints. */
  readonly anonymousStore: SharedStore;
  private readonly services: DeviceServices;

  constructor(services: DeviceServices) {
    this.services = services;
    this.anonymousStore = services.createSharedStore(createReadOnlyTokenStorage(null));
  }

  /** Makes no request. A storage error rejects and deletes nothing, so the caller can retry. */
  async restoreSession(): Promise<void> {
    const { tokenStore, database } = this.services;
    const storedSession = await tokenStore.loadSession();
    const profile = storedSession && (await findProfile(database, storedSession.accountId));
    if (storedSession && profile) return this.activateSession(storedSession, profile);
    // The iOS keychain outlives an uninstall, but the database does not.
    if (storedSession) await tokenStore.deleteSession();
    this.store.setState({ isRestored: true });
  }

  /** Takes the response of a sign-up, sign-in or recovery endpoint. */
  async startSession({
    profile,
    recoveryCode,
    ...tokens
  }: Session & { recoveryCode?: string }): Promise<void> {
    const storedSession = { accountId: profile.id, tokens, unconfirmedRecoveryCode: recoveryCode };
    await upsertProfile(this.services.database, profile);
    await this.services.tokenStore.saveSession(storedSession);
    if (profile.totalPoints > 0) await this.prefetchProgress(storedSession);
    this.activateSession(storedSession, profile);
  }

  async confirmRecoveryCode(): Promise<void> {
    await this.getSession().credentials.updateSession({ unconfirmedRecoveryCode: undefined });
    this.store.setState({ unconfirmedRecoveryCode: undefined });
  }

  /** Works offline. The account's local data and queue are kept for its next sign-in. */
  async signOut(): Promise<void> {
    const session = this.getSession();
    const credential = await session.credentials.deleteSession();
    this.deactivateSession(session, 'requested');
    // Revocation is best effort: the device no longer holds the credential in either case.
    if (credential) this.anonymousStore.signOut({ body: credential }).catch(() => undefined);
  }

  async deleteAccount(confirmation: EndpointRequest<'deleteAccount'>['body']): Promise<void> {
    const session = this.getSession();
    await session.sharedStore.deleteAccount({ body: confirmation });
    await this.eraseLocalAccount(session);
  }

  getSession(): AccountSession {
    const { session } = this.store.getState();
    if (session === null) throw new Error('no account is signed in');
    return session;
  }

  private activateSession(storedSession: StoredSession, profile: Profile): void {
    const credentials = new SessionCredentials(this.services.tokenStore, storedSession);
    const session: AccountSession = createAccountSession(
      this.services,
      profile,
      credentials,
      (error) => this.handleRequestError(session, error),
    );
    const { unconfirmedRecoveryCode } = storedSession;
    this.replaceState({ isRestored: true, session, unconfirmedRecoveryCode });
  }

  /** Keeps a new device from first showing zero points. The SyncEngine retries after a failure. */
  private async prefetchProgress({ accountId, tokens }: StoredSession): Promise<void> {
    const { database, createSharedStore } = this.services;
    const sharedStore = createSharedStore(createReadOnlyTokenStorage(tokens));
    await pullProgress({ accountId, database, sharedStore }).catch(() => undefined);
  }

  private deactivateSession(session: AccountSession, signOutReason: SignOutReason): void {
    session.syncEngine.stop();
    if (this.isActive(session))
      this.replaceState({ isRestored: true, session: null, signOutReason });
  }

  /** Deletes the tokens last, so that an interrupted erasure repeats on the next request. */
  private async eraseLocalAccount(session: AccountSession): Promise<void> {
    session.syncEngine.stop();
    await eraseAccount(this.services.database, session.accountId);
    await session.credentials.deleteSession();
    this.deactivateSession(session, 'deleted');
  }

  private async handleRequestError(session: AccountSession, error: unknown): Promise<void> {
    if (hasErrorCode(error, 'account_deleted')) {
      await this.eraseLocalAccount(session);
    } else if (hasErrorCode(error, 'session_expired')) {
      const credential = await session.credentials.deleteSession();
      if (credential) this.deactivateSession(session, 'expired');
    } else if (hasErrorCode(error, 'account_unknown') && this.isActive(session)) {
      session.syncEngine.stop();
      this.store.setState({ isAccountUnknown: true });
    }
  }

  private isActive(session: AccountSession): boolean {
    return this.store.getState().session === session;
  }

  private replaceState(state: SessionState): void {
    this.store.setState(state, true);
  }
}
