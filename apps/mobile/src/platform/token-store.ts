import * as SecureStore from 'expo-secure-store';
import type { StoredSession, TokenStore } from '@/services/device-services';

const SESSION_KEY = 'money-quests.session';

// Readable while the screen is locked, and never restored to another device.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore: TokenStore = {
  async loadSession() {
    const json = await SecureStore.getItemAsync(SESSION_KEY, OPTIONS);
    return json === null ? null : (JSON.parse(json) as StoredSession);
  },
  saveSession: (session) => SecureStore.setItemAsync(SESSION_KEY, JSON.stringify(session), OPTIONS),
  deleteSession: () => SecureStore.deleteItemAsync(SESSION_KEY, OPTIONS),
};
