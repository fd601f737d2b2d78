import type { Fetch, FetchInit } from '@money-quests/api';

export interface HttpResponse {
  status: number;
  body: string;
}

/** A request in flight, or its response once the server has handled it. */
export interface Exchange {
  url: string;
  init: FetchInit;
  response?: HttpResponse;
  /** Only the first call of `respond` or `fail` reaches the app. */
  respond(response: HttpResponse): void;
  fail(): void;
}

/** Returns a `fetch` whose requests wait in `exchanges` until the schedule acts on them. */
export function createQueueingFetch(exchanges: Set<Exchange>): Fetch {
  return (url, init) =>
    new Promise((resolve, reject) => {
      exchanges.add({
        url,
        init,
        respond: ({ status, body }) => resolve({ status, text: async () => body }),
        fail: () => reject(new TypeError('connection reset')),
      });
    });
}
