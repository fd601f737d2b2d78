import type { RefreshCredential, Tokens, TokenStorage } from '@money-quests/api';
import { Mutex } from 'async-mutex';
import type { StoredSession, TokenStore } from '@/services/device-services';

export function createReadOnlyTokenStorage(tokens: Partial<Tokens> | null): TokenStorage {
  return { loadTokens: () => Promise.resolve(tokens), saveTokens: () => Promise.resolve() };
}

/**
 * The in-memory copy of one StoredSession. Once deleted it ignores all writes, so that a late
 * refresh response cannot undo a sign-out or overwrite the next account's tokens.
 */
export class SessionCredentials implements TokenStorage {
  private readonly tokenStore: TokenStore;
  private readonly mutex = new Mutex();
  private storedSession: StoredSession | null;

  constructor(tokenStore: TokenStore, storedSession: StoredSession) {
    this.tokenStore = tokenStore;
    this.storedSession = storedSession;
  }

  async loadTokens(): Promise<Partial<Tokens> | null> {
    return this.storedSession?.tokens ?? null;
  }

  saveTokens(tokens: Tokens): Promise<void> {
    return this.updateSession({ tokens });
  }

  updateSession(changes: Partial<StoredSession>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.storedSession === null) return;
      const updatedSession = { ...this.storedSession, ...changes };
      await this.tokenStore.saveSession(updatedSession);
      this.storedSession = updatedSession;
    });
  }

  /** Resolves to the deleted refresh credential, or to null when it was already deleted. */
  deleteSession(): Promise<RefreshCredential | null> {
    return this.mutex.runExclusive(async () => {
      if (this.storedSession === null) return null;
      const { refreshToken, refreshSecret } = this.storedSession.tokens;
      await this.tokenStore.deleteSession();
      this.storedSession = null;
      return { refreshToken, refreshSecret };
    });
  }
}
