import type { Endpoint } from './endpoints.ts';
import { ApiError, errorBodySchema, TransportError } from './errors.ts';

/** With the value `cookie`, asks the server to keep the refresh token in an HttpOnly cookie. */
export const REFRESH_MODE_HEADER = 'x-refresh-mode';

const DEFAULT_TIMEOUT_MS = 20_000;

export interface FetchInit {
  method: string;
  headers: Record<string, string>;
  body: string | undefined;
  credentials: 'same-origin' | 'omit';
  signal: AbortSignal;
}

/** The subset of `fetch` that the client uses. */
export type Fetch = (
  url: string,
  init: FetchInit,
) => Promise<{ status: number; text(): Promise<string> }>;

export interface ClientOptions {
  /** The server's origin without a trailing slash, or '' for the page's own origin. */
  baseUrl: string;
  fetch: Fetch;
  timeoutMs?: number;
  /** Browsers use `cookie`. The default is `token`. */
  refreshMode?: 'token' | 'cookie';
}

export interface RequestParts {
  params?: Record<string, string>;
  query?: Record<string, string | undefined>;
  body?: unknown;
}

export function buildPath(endpoint: Endpoint, { params = {}, query = {} }: RequestParts): string {
  const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const queryString = Object.entries(query)
    .flatMap(([name, value]) => (value === undefined ? [] : `${name}=${encodeURIComponent(value)}`))
    .join('&');
  return queryString === '' ? path : `${path}?${queryString}`;
}

async function fetchText(
  { baseUrl, fetch, timeoutMs = DEFAULT_TIMEOUT_MS }: ClientOptions,
  path: string,
  init: Omit<FetchInit, 'signal'>,
): Promise<{ status: number; text: string }> {
  // React Native has no AbortSignal.timeout.
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(baseUrl + path, { ...init, signal: controller.signal });
    return { status: response.status, text: await response.text() };
  } catch (cause) {
    throw controller.signal.aborted
      ? new TransportError('timeout', `${init.method} ${path} timed out after ${timeoutMs} ms`)
      : new TransportError('network', `${init.method} ${path} failed`, { cause });
  } finally {
    clearTimeout(timer);
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** A response counts as the API's only when both its status and its body match the contract. */
function parseResponse(endpoint: Endpoint, status: number, text: string): unknown {
  const json = parseJson(text);
  if (status === 200) {
    const response = endpoint.response.safeParse(json);
    if (response.success) return response.data;
  }
  const errorBody = errorBodySchema.safeParse(json).data;
  const error =
    errorBody && new ApiError(errorBody.code, errorBody.message, errorBody.retryAfterSec);
  if (error?.status === status) throw error;
  throw new TransportError(
    'unexpected_response',
    `${endpoint.method} ${endpoint.path} returned status ${status} with an unrecognized body`,
  );
}

/** Rejects with ApiError for the API's own errors and with TransportError for all other failures. */
export async function sendRequest(
  options: ClientOptions,
  endpoint: Endpoint,
  parts: RequestParts,
  accessToken?: string,
): Promise<unknown> {
  const isCookieMode = options.refreshMode === 'cookie';
  const body = parts.body === undefined ? undefined : JSON.stringify(parts.body);
  const headers: Record<string, string> = { accept: 'application/json' };
  if (body !== undefined) headers['content-type'] = 'application/json';
  if (accessToken !== undefined) headers.authorization = `Bearer ${accessToken}`;
  if (isCookieMode) headers[REFRESH_MODE_HEADER] = 'cookie';

  const { status, text } = await fetchText(options, buildPath(endpoint, parts), {
    method: endpoint.method,
    headers,
    body,
    credentials: isCookieMode ? 'same-origin' : 'omit',
  });
  return parseResponse(endpoint, status, text);
}
