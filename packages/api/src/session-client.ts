import { bindEndpoints, createApiClient, type ApiClient } from './client.ts';
import { ApiError, hasErrorCode } from './errors.ts';
import type { Tokens } from './schemas/accounts.ts';
import { sendRequest, type ClientOptions } from './transport.ts';

/** The tokens of one account. */
export interface TokenStorage {
  /** Returns null after sign-out. `accessToken` may be absent, as after a page load. */
  loadTokens(): Promise<Partial<Tokens> | null>;
  saveTokens(tokens: Tokens): Promise<void>;
}

/**
 * Creates a client that refreshes a missing or expired access token and repeats the request once.
 * Concurrent requests share one refresh. The client never deletes tokens: the caller decides what
 * `session_expired`, `account_unknown` and `account_deleted` do to local data.
 */
export function createSessionClient(options: ClientOptions, storage: TokenStorage): ApiClient {
  const publicClient = createApiClient(options);
  let pendingRefresh: Promise<string> | undefined;

  async function requireTokens(): Promise<Partial<Tokens>> {
    const tokens = await storage.loadTokens();
    if (tokens === null) throw new ApiError('session_expired', 'token storage is empty');
    return tokens;
  }

  async function refreshAccessToken(rejectedToken: string | undefined): Promise<string> {
    const { accessToken, refreshToken, refreshSecret } = await requireTokens();
    const isAlreadyRefreshed = accessToken !== undefined && accessToken !== rejectedToken;
    if (isAlreadyRefreshed) return accessToken;
    const tokens = await publicClient.refreshSession({ body: { refreshToken, refreshSecret } });
    await storage.saveTokens(tokens);
    return tokens.accessToken;
  }

  function joinRefresh(rejectedToken?: string): Promise<string> {
    pendingRefresh ??= refreshAccessToken(rejectedToken).finally(() => {
      pendingRefresh = undefined;
    });
    return pendingRefresh;
  }

  return bindEndpoints(async (endpoint, parts) => {
    if (endpoint.auth === 'public') return sendRequest(options, endpoint, parts);
    const accessToken = (await requireTokens()).accessToken ?? (await joinRefresh());
    try {
      return await sendRequest(options, endpoint, parts, accessToken);
    } catch (error) {
      if (!hasErrorCode(error, 'unauthorized')) throw error;
      return sendRequest(options, endpoint, parts, await joinRefresh(accessToken));
    }
  });
}
