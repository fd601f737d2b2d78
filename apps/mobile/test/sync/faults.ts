import { ApiError, type ApiErrorCode, type Fetch } from '@money-quests/api';

export function respondWithError(code: ApiErrorCode, retryAfterSec?: number): Fetch {
  return async () =>
    Response.json({ code, message: code, retryAfterSec }, { status: new ApiError(code).status });
}

export function respondWithCaptivePortal(status: number): Fetch {
  return async () => new Response('<html>Accept the Wi-Fi terms</html>', { status });
}

/** The server processes a request to `path`, but its response never arrives. */
export function dropResponse(path: string): Fetch {
  return async (url, init) => {
    const response = await fetch(url, init);
    if (url.endsWith(path)) throw new TypeError('connection reset');
    return response;
  };
}
