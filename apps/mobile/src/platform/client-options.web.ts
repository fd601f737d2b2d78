import type { ClientOptions } from '@money-quests/api';

/** The server that serves the page also serves the API. */
export function getClientOptions(): ClientOptions {
  return { baseUrl: '', fetch: (url, init) => fetch(url, init), refreshMode: 'cookie' };
}
