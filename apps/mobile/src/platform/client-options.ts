import type { ClientOptions } from '@money-quests/api';

export function getClientOptions(): ClientOptions {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!serverUrl) throw new Error('EXPO_PUBLIC_SERVER_URL was not set when the app was bundled');
  return { baseUrl: serverUrl.replace(/\/+$/, ''), fetch, refreshMode: 'token' };
}
