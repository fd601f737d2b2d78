import type { StoredSession, TokenStore } from '@/services/device-services';

const SESSION_KEY = 'money-quests.session';

/** Persists no token: the access token stays in memory and the refresh token is an HttpOnly cookie. */
export const tokenStore: TokenStore = {
  async loadSession() {
    const json = localStorage.getItem(SESSION_KEY);
    return json === null ? null : (JSON.parse(json) as StoredSession);
  },
  async saveSession(session) {
    const tokens = { refreshSecret: session.tokens.refreshSecret };
    localStorage.setItem(SESSION_KEY, JSON.stringify({ ...session, tokens }));
  },
  async deleteSession() {
    localStorage.removeItem(SESSION_KEY);
  },
};
