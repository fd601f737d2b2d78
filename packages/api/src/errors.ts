import { ACCOUNT_INPUT_ERROR_CODES } from '@money-quests/rules/accounts';
import { GROUP_INPUT_ERROR_CODES } from '@money-quests/rules/groups';
import { z } from 'zod';

/** The codes that input schemas use as issue messages. Their HTTP status is 400. */
export const inputErrorCodeSchema = z.enum([
  ...ACCOUNT_INPUT_ERROR_CODES,
  ...GROUP_INPUT_ERROR_CODES,
]);
type InputErrorCode = z.infer<typeof inputErrorCodeSchema>;

const STATUS_BY_CODE = {
  invalid_request: 400,
  nickname_blocked: 400,
  /** The nickname and PIN, or the e-mail address and password, do not match. */
  invalid_credentials: 401,
  /** The recovery code is wrong, used or expired. */
  recovery_code_rejected: 401,
  /** The access token is missing, invalid or expired: refresh it. */
  unauthorized: 401,
  /** The session is expired or revoked: sign in again. */
  session_expired: 401,
  /** The account is absent and has no tombstone: the device keeps its local data. */
  account_unknown: 401,
  /** The permission error. No other error discards a queued write. */
  forbidden: 403,
  not_found: 404,
  member_not_found: 404,
  nickname_taken: 409,
  email_taken: 409,
  already_in_group: 409,
  group_full: 409,
  too_many_groups: 409,
  /** The server's course lacks the activity: retry later. */
  unknown_activity: 409,
  /** The server's course has an earlier revision of the activity: retry later. */
  newer_revision: 409,
  /** The owner deleted the account: the device erases its local data. */
  account_deleted: 410,
  payload_too_large: 413,
  /** The attempt can never be accepted: set it aside. */
  invalid_attempt: 422,
  pin_locked: 429,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;
type RequestErrorCode = keyof typeof STATUS_BY_CODE;

export type ApiErrorCode = InputErrorCode | RequestErrorCode;

const API_ERROR_CODES: readonly ApiErrorCode[] = [
  ...inputErrorCodeSchema.options,
  ...(Object.keys(STATUS_BY_CODE) as RequestErrorCode[]),
];

export const errorBodySchema = z.object({
  code: z.enum(API_ERROR_CODES),
  /** For developers. The app shows its own text for `code`. */
  message: z.string(),
  /** Set for `pin_locked` and `rate_limited`. */
  retryAfterSec: z.int().optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;

function getErrorStatus(code: ApiErrorCode): number {
  const statuses: Partial<Record<ApiErrorCode, number>> = STATUS_BY_CODE;
  return statuses[code] ?? 400;
}

/** An error response from the API itself. */
export class ApiError extends Error {
  override name = 'ApiError';
  readonly code: ApiErrorCode;
  readonly status: number;
  readonly retryAfterSec: number | undefined;

  constructor(code: ApiErrorCode, message: string = code, retryAfterSec?: number) {
    super(message);
    this.code = code;
    this.status = getErrorStatus(code);
    this.retryAfterSec = retryAfterSec;
  }
}

/** `unexpected_response` covers any response that is not the API's, such as a captive portal's. */
type TransportFailure = 'network' | 'timeout' | 'unexpected_response';

/** No API response arrived. The server may or may not have processed the request. */
export class TransportError extends Error {
  override name = 'TransportError';
  readonly reason: TransportFailure;

  constructor(reason: TransportFailure, message: string = reason, options?: ErrorOptions) {
    super(message, options);
    this.reason = reason;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}
